import {expect, test} from 'vitest';

import {parseCount, parseText} from './cells';
import {defineColumn, defineOptionalColumn} from './columns';
import {parseRows} from './rows';
import {buildTable} from './table';

const COLUMNS = {
  name: defineColumn(parseText, '유치원명', 'kindername'),
  cctvCount: defineColumn(parseCount, 'CCTV 설치수'),
  note: defineOptionalColumn(parseText, '비고'),
};
const HEADER = ['유치원명', 'CCTV 설치수'];
const ROW = ['새싹유치원', 3];
const EXPECTED_VALUES = {name: '새싹유치원', cctvCount: 3, note: null};

function parseTable(...rows: unknown[][]) {
  return [...parseRows([buildTable('safety.csv', rows)], COLUMNS)];
}

test.each([
  ['title rows', [['안전점검 현황'], [], HEADER, ROW]],
  ['empty rows', [HEADER, [], [' ', ''], ROW, ['']]],
  ['a repeated header', [HEADER, ROW, HEADER]],
  ['reordered columns', [HEADER.toReversed(), ROW.toReversed()]],
  ['aliases in another case and spacing', [['KinderName', ' cctv설치수 '], ROW]],
  ['trailing empty cells', [HEADER, [...ROW, '', '']]],
])('reads a table with %s', (_, rows) => {
  expect(parseTable(...rows).map(({values}) => values)).toEqual([EXPECTED_VALUES]);
});

test('reads the sheet that has the columns', () => {
  const sheets = [buildTable('notes', [['비고']]), buildTable('data', [HEADER, ROW])];
  expect([...parseRows(sheets, COLUMNS)]).toMatchObject([{values: EXPECTED_VALUES}]);
});

test('numbers rows as a spreadsheet does', () => {
  expect(parseTable(['Title'], HEADER, [], ROW)[0]?.location).toBe('safety.csv row 4');
});

test('reads a blank cell as null', () => {
  expect(parseTable(HEADER, ['새싹유치원', '-'])).toMatchObject([
    {values: {cctvCount: null}, invalidCells: []},
  ]);
});

test('reports an invalid cell and reads it as null', () => {
  expect(parseTable(HEADER, ['새싹유치원', '많음'])).toMatchObject([
    {values: {cctvCount: null}, invalidCells: [{header: 'CCTV 설치수', text: '많음'}]},
  ]);
});

test('names a missing column', () => {
  expect(() => parseTable(['유치원명', '카메라'], ROW)).toThrow(
    'safety.csv lacks these columns: CCTV 설치수.',
  );
});

test('names a repeated column', () => {
  expect(() => parseTable([...HEADER, '유치원명'], ROW)).toThrow('more than one column 유치원명');
});

test('names a row whose cells are shifted', () => {
  expect(() => parseTable(HEADER, ['새싹', 2, 3])).toThrow(
    'safety.csv row 2 has 3 cells but the header has 2',
  );
});
