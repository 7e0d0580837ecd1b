import {isUtf8} from 'node:buffer';
import fs from 'node:fs/promises';
import path from 'node:path';

import {type CellObject, read as readWorkbook} from '@e965/xlsx';
import {parse as parseCsv} from 'csv-parse/sync';
import {maxBy} from 'es-toolkit';
import iconv from 'iconv-lite';
import {z} from 'zod';

import {OperatorError} from '../operatorError';
import {buildTableFromRecords, formatCell, type Table} from './table';

const BYTES_PER_MB = 1024 * 1024;
const DELIMITERS = [',', '\t', ';', '|'] as const;
const DELIMITER_SAMPLE_LENGTH = 20_000;

interface FileFormat {
  maxSizeMb: number;
  parse: (name: string, bytes: Buffer) => Table[];
}

const DELIMITED_FORMAT: FileFormat = {maxSizeMb: 100, parse: parseDelimitedText};
const WORKBOOK_FORMAT: FileFormat = {maxSizeMb: 50, parse: parseWorkbook};
const FORMATS_BY_EXTENSION = new Map<string, FileFormat>([
  ['.csv', DELIMITED_FORMAT],
  ['.tsv', DELIMITED_FORMAT],
  ['.txt', DELIMITED_FORMAT],
  ['.json', {maxSizeMb: 100, parse: parseJson}],
  ['.xlsx', WORKBOOK_FORMAT],
  ['.xls', WORKBOOK_FORMAT],
]);

/** The ministry's JSON download, or a saved Open API response. */
const jsonTableSchema = z.union([
  z.object({header: z.array(z.string()), body: z.array(z.custom<unknown[]>(Array.isArray))}),
  z.object({kinderInfo: z.array(z.record(z.string(), z.unknown()))}),
]);

export function isTableFile(filePath: string): boolean {
  return findFormat(filePath) !== undefined;
}

/** Returns one table for each sheet of a workbook, and one table for any other file. */
export async function readTables(filePath: string): Promise<Table[]> {
  try {
    const {size} = await fs.stat(filePath);
    const format = findFormat(filePath);
    if (!format) {
      throw new Error(`the extension must be one of ${[...FORMATS_BY_EXTENSION.keys()].join(' ')}`);
    }
    if (size > format.maxSizeMb * BYTES_PER_MB) {
      throw new Error(`the file exceeds the size limit of ${format.maxSizeMb} MB`);
    }
    return format.parse(path.basename(filePath), await fs.readFile(filePath));
  } catch (error) {
    const reason = error instanceof Error ? error.message : String(error);
    throw new OperatorError(`Cannot read ${filePath}: ${reason}`, {cause: error});
  }
}

function findFormat(filePath: string): FileFormat | undefined {
  return FORMATS_BY_EXTENSION.get(path.extname(filePath).toLowerCase());
}

export function decodeText(bytes: Buffer): string {
  if (bytes.includes(0)) throw new Error('found a NUL byte; the encoding must be UTF-8 or CP949');
  return iconv.decode(bytes, isUtf8(bytes) ? 'utf8' : 'cp949');
}

function parseDelimitedText(name: string, bytes: Buffer): Table[] {
  const text = decodeText(bytes);
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const rows = parseCsv(text, {
    delimiter: maxBy(DELIMITERS, delimiter => sample.split(delimiter).length),
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: true,
    relax_column_count: true,
    relax_quotes: true,
  });
  if (isTruncated(text, rows)) throw new Error(`the file ends in the middle of row ${rows.length}`);
  return [{name, rows}];
}

/** A last row of one cell is a footnote, not a truncated row. */
function isTruncated(text: string, rows: string[][]): boolean {
  const [previousRow = [], lastRow = []] = rows.slice(-2);
  return !text.endsWith('\n') && lastRow.length > 1 && lastRow.length < previousRow.length;
}

function parseJson(name: string, bytes: Buffer): Table[] {
  const {data} = jsonTableSchema.safeParse(JSON.parse(decodeText(bytes)));
  if (!data) throw new Error('the JSON must have "header" and "body", or "kinderInfo"');
  if ('kinderInfo' in data) return [buildTableFromRecords(name, data.kinderInfo)];

  // Converts in place, because a copy of the rows would double the memory of a large download.
  for (const row of data.body) {
    for (const [index, cell] of row.entries()) row[index] = formatCell(cell);
  }
  return [{name, rows: [data.header, ...(data.body as string[][])]}];
}

function parseWorkbook(name: string, bytes: Buffer): Table[] {
  const options = {dense: true, cellDates: true, cellText: false, cellHTML: false, UTC: true};
  const sheets = Object.entries(readWorkbook(bytes, options).Sheets);
  return sheets.map(([sheetName, sheet]) => ({
    name: sheets.length > 1 ? `${name} (${sheetName})` : name,
    sheetName,
    // Array.from visits the holes that stand for empty rows and cells.
    rows: Array.from(sheet['!data'] ?? [], row => Array.from(row ?? [], formatWorkbookCell)),
  }));
}

function formatWorkbookCell(cell: CellObject | undefined): string {
  // The value of an error cell is a numeric error code.
  if (cell?.t === 'e') return '#ERROR';
  if (cell?.v instanceof Date) return cell.v.toISOString();
  return String(cell?.v ?? '');
}
