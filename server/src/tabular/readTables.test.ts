import fs from 'node:fs/promises';

import {type BookType, utils, write} from '@e965/xlsx';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import {expect, test} from 'vitest';

import {PROPERTY_OPTIONS} from '../../../test/support/arbitraries';
import {writeTemporaryFile} from '../../../test/support/temporaryFiles';
import {OperatorError} from '../operatorError';
import {readTables} from './readTables';

// 똠 is in CP949 but not in EUC-KR.
const HEADER = ['유치원명', '주소', '정원'];
const ROW = ['똠방유치원', '퇴계로 1 (필동, 새싹아파트)', '20'];
const CSV = formatDelimitedText(',');

function formatDelimitedText(delimiter: string, lineBreak = '\n') {
  return [HEADER, ROW.map(cell => `"${cell}"`)].map(row => row.join(delimiter)).join(lineBreak);
}

function formatWorkbook(bookType: BookType, rows: unknown[][] = [HEADER, ROW]): Buffer {
  return write(utils.book_new(utils.aoa_to_sheet(rows)), {type: 'buffer', bookType});
}

async function readRows(fileName: string, content: string | Uint8Array) {
  const [table] = await readTables(await writeTemporaryFile(fileName, content));
  return table?.rows;
}

test.each([
  ['utf8.csv', CSV],
  ['bom.CSV', `\ufeff${CSV}`],
  ['cp949.csv', iconv.encode(CSV, 'cp949')],
  ['crlf.csv', formatDelimitedText(',', '\r\n')],
  ['semicolons.csv', formatDelimitedText(';')],
  ['spaces.csv', formatDelimitedText(', ')],
  ['tabs.txt', formatDelimitedText('\t')],
  ['download.json', `\ufeff${JSON.stringify({header: HEADER, body: [[ROW[0], ROW[1], 20]]})}`],
  ['api.json', JSON.stringify({kinderInfo: [{유치원명: ROW[0], 주소: ROW[1], 정원: '20'}]})],
  ['workbook.xlsx', formatWorkbook('xlsx')],
  ['legacy.xls', formatWorkbook('biff8')],
])('reads %s', async (fileName, content) => {
  expect(await readRows(fileName, content)).toEqual([HEADER, ROW]);
});

test.each([
  ['a date', {t: 'n', v: 46082, z: 'm/d/yy'}, '2026-03-01T00:00:00.000Z'],
  ['a time', {t: 'n', v: 19 / 24, z: 'h:mm'}, '1899-12-31T19:00:00.000Z'],
  ['a number that is displayed rounded', {t: 'n', v: 37.566512, z: '0.00'}, '37.566512'],
  ['an error', {t: 'e', v: 7}, '#ERROR'],
])('reads a workbook cell that holds %s', async (_, cell, expected) => {
  expect(await readRows('cell.xlsx', formatWorkbook('xlsx', [[cell]]))).toEqual([[expected]]);
});

test.each([
  ['report.pdf', CSV, 'the extension must be one of'],
  ['binary.csv', Buffer.from([1, 0, 2]), 'found a NUL byte'],
  ['unclosed.csv', CSV.slice(0, -1), 'Quote Not Closed'],
  ['truncated.csv', `${CSV}\n한별유치원,다산`, 'the file ends in the middle of row 3'],
  ['denied.json', '{"status":"DENIED"}', 'the JSON must have "header" and "body"'],
])('rejects %s with the cause', async (fileName, content, expectedMessage) => {
  await expect(readRows(fileName, content)).rejects.toThrow(`${fileName}: ${expectedMessage}`);
});

test.each([
  ['large.csv', 100],
  ['large.json', 100],
  ['large.xlsx', 50],
])('rejects %s over %d MB', async (fileName, limitMb) => {
  const filePath = await writeTemporaryFile(fileName, '');
  await fs.truncate(filePath, limitMb * 1024 * 1024 + 1);
  await expect(readTables(filePath)).rejects.toThrow(`exceeds the size limit of ${limitMb} MB`);
});

test('returns text cells or an OperatorError for arbitrary bytes', async () => {
  const property = fc.asyncProperty(
    fc.constantFrom('bytes.csv', 'bytes.json', 'bytes.xlsx'),
    fc.uint8Array({maxLength: 200}),
    (fileName, bytes) =>
      readRows(fileName, bytes).then(
        rows => (rows ?? []).flat().every(cell => typeof cell === 'string'),
        error => error instanceof OperatorError,
      ),
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});
