import {maxBy} from 'es-toolkit';

import {OperatorError} from '../operatorError';
import {type CellParser, toLookupKey} from './cells';
import type {Table} from './table';

const HEADER_SEARCH_ROW_COUNT = 30;

export interface Column<T = unknown> {
  /** Accepted spellings in order of preference. Letter case, spaces and punctuation are ignored. */
  headers: readonly string[];
  parse: CellParser<T>;
  /** An optional column that the table lacks is null in every row. */
  optional?: boolean;
}

export type Columns = Record<string, Column>;

export interface Header {
  table: Table;
  rowIndex: number;
  /** The cell index of each column that was found, by its key in `Columns`. */
  cellIndexes: Map<string, number>;
}

export function defineColumn<T>(parse: CellParser<T>, ...headers: string[]): Column<T> {
  return {headers, parse};
}

export function defineOptionalColumn<T>(parse: CellParser<T>, ...headers: string[]): Column<T> {
  return {headers, parse, optional: true};
}

/** Finds the row near the top of any of `tables` that names the most columns. */
export function findHeader(tables: readonly Table[], columns: Columns): Header | null {
  const candidates = tables.flatMap(table =>
    table.rows
      .slice(0, HEADER_SEARCH_ROW_COUNT)
      .map((row, rowIndex) => ({table, rowIndex, cellIndexes: matchColumns(row, columns)})),
  );
  const header = maxBy(candidates, ({cellIndexes}) => cellIndexes.size);
  return header && header.cellIndexes.size > 0 ? header : null;
}

/** Like `findHeader`, but throws an error that names each missing or repeated column. */
export function requireHeader(tables: readonly Table[], columns: Columns): Header {
  const header = findHeader(tables, columns);
  const missingHeaders = Object.entries(columns)
    .filter(([key, {optional}]) => !optional && !header?.cellIndexes.has(key))
    .map(([, {headers}]) => headers.join(' or '));
  if (!header || missingHeaders.length > 0) {
    const tableName = (header?.table ?? tables[0])?.name;
    throw new OperatorError(`${tableName} lacks these columns: ${missingHeaders.join('; ')}.`);
  }

  const cells = header.table.rows[header.rowIndex] ?? [];
  const headerKeys = cells.map(toHeaderKey);
  for (const index of header.cellIndexes.values()) {
    if (headerKeys.filter(key => key === headerKeys[index]).length > 1) {
      throw new OperatorError(`${header.table.name} has more than one column ${cells[index]}.`);
    }
  }
  return header;
}

function matchColumns(row: readonly string[], columns: Columns): Map<string, number> {
  const headerKeys = row.map(toHeaderKey);
  const cellIndexes = new Map<string, number>();
  for (const [key, {headers}] of Object.entries(columns)) {
    const cellIndex = headers
      .map(header => headerKeys.indexOf(toHeaderKey(header)))
      .find(index => index >= 0);
    if (cellIndex !== undefined) cellIndexes.set(key, cellIndex);
  }
  return cellIndexes;
}

function toHeaderKey(header: string): string {
  return toLookupKey(header).replace(/[^\p{L}\p{N}]/gu, '');
}
