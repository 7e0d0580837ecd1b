import {omit} from 'es-toolkit';
import fc from 'fast-check';
import {afterAll, beforeAll, beforeEach, expect, test} from 'vitest';

import {kindergartenSchema} from '@naranhi/core/api/kindergarten';
import {countOpenPlaces} from '@naranhi/core/rules/openPlaces';

import {publishKindergartens} from '../../../test/support/api';
import {PROPERTY_OPTIONS} from '../../../test/support/arbitraries';
import {createTestDatabase, type TestDatabase} from '../../../test/support/database';
import {type Cells, loadKindergartens} from '../../../test/support/disclosure';
import {buildEnrolment, buildKindergarten} from '../../../test/support/kindergartens';
import {parseRows} from '../tabular/rows';
import {buildTableFromRecords} from '../tabular/table';
import {buildVacancy} from './buildVacancy';
import {parseAges, VACANCY_COLUMNS} from './columns';
import {importVacancies} from './importVacancies';

const TODAY = '2026-08-20';
const KINDERGARTEN = buildKindergarten({
  licensedCapacity: 153,
  enrolment: buildEnrolment({3: [45, 35], 4: [52, 40], 5: [56, 45]}),
});
const NAMESAKES = [
  buildKindergarten({id: 'K2', district: '서울 마포구', address: '서울 마포구 양화로 1'}),
  buildKindergarten({id: 'K3', district: '서울 마포구', address: '서울 마포구 월드컵로 9'}),
  buildKindergarten({id: 'K4', regionCode: '28', district: '인천 서구', officialCode: 'ab-4'}),
];

function buildRow(overrides: Cells = {}): Cells {
  return {
    유치원코드: '',
    유치원명: '하늘빛유치원',
    주소: '서울특별시 중구 태평로1가 31',
    연령: '3세',
    과정: '교육과정',
    결원: 4,
    기준일: '2026-08-10',
    ...overrides,
  };
}

let database: TestDatabase;
beforeAll(async () => {
  database = await createTestDatabase();
});
beforeEach(() => publishKindergartens(database, [KINDERGARTEN, ...NAMESAKES]));
afterAll(() => database.drop());

async function importRows(rows: Cells[]) {
  const tables = [buildTableFromRecords('vacancies.csv', rows)];
  const report = await importVacancies(database, {tables, clock: () => new Date(TODAY)});
  const reported = (await loadKindergartens(database)).filter(({vacancy}) => vacancy);
  return {report, reported, reasons: report.skipped.map(({reason}) => reason)};
}

test('shows a kindergarten with spare quota as full after a dated report of 0', async () => {
  const {reported} = await importRows([buildRow({연령: '', 과정: '', 결원: 0})]);

  expect(countOpenPlaces(KINDERGARTEN)).toBe(33);
  expect(countOpenPlaces(reported[0]!)).toBe(0);
});

test('adds up the rows of one kindergarten', async () => {
  const {reported} = await importRows([
    buildRow({기준일: '2026-08-01'}),
    buildRow({과정: '교육과정+방과후과정', 결원: 5}),
    buildRow({연령: '혼합연령(4~5세)', 결원: 1}),
  ]);

  expect(reported[0]?.vacancy).toEqual({
    asOf: '2026-08-10',
    openPlaces: 10,
    byAge: [
      {ages: [3], openPlaces: 4},
      {ages: [3], openPlaces: 5},
      {ages: [4, 5], openPlaces: 1},
    ],
  });
});

test.each([
  ['the same class', {결원: 1}, 1],
  ['the whole kindergarten', {연령: '', 결원: 0}, 0],
])('replaces an older row with a newer one for %s', async (_, cells, expectedCount) => {
  const {reported} = await importRows([buildRow({기준일: '2026-05-01'}), buildRow(cells)]);

  expect(reported[0]?.vacancy?.openPlaces).toBe(expectedCount);
});

test.each([
  ['official code', {유치원코드: 'AB-4', 유치원명: '바뀐유치원'}, 'K4'],
  ['name and district', {유치원명: '하늘빛 유치원'}, 'K1'],
  ['a successor of its district', {주소: '인천광역시 검단구 이음대로 1'}, 'K4'],
  ['road among namesakes', {주소: '서울특별시 마포구 월드컵로 9 (합정동)'}, 'K3'],
])('matches by %s', async (_, cells, expectedId) => {
  const {reported} = await importRows([buildRow(cells)]);

  expect(reported.map(({id}) => id)).toEqual([expectedId]);
});

test.each([
  ['Unmatched', {주소: '부산광역시 중구 중앙대로 1'}],
  ['Unmatched', {주소: '서울특별시 마포구 독막로 5'}],
  ['Unmatched', {유치원코드: 'cd-5', 주소: '인천광역시 서구 청라로 1'}],
  ['Undated', {기준일: '', 결원: 0}],
  ['Over capacity', {결원: 154}],
  ['Older than the term', {기준일: '2026-03-31'}],
  ['Dated in the future', {기준일: '2062-08-10'}],
  ['Invalid 결원', {결원: -1}],
  ['Invalid 기준일', {기준일: '08/10/2026'}],
  ['No count of open places', {결원: ''}],
])('skips a row as "%s": %o', async (expectedReason, cells) => {
  const {reported, reasons} = await importRows([buildRow(cells)]);

  expect(reported).toEqual([]);
  expect(reasons).toEqual([expectedReason]);
});

test('stores no partial sum when one row of a kindergarten is invalid', async () => {
  const {reported} = await importRows([buildRow(), buildRow({연령: '4세', 결원: '약간'})]);

  expect(reported).toEqual([]);
});

test('matches every row of an official code when one of them matches', async () => {
  const {reported} = await importRows([
    buildRow({유치원코드: 'a'}),
    buildRow({유치원코드: 'a', 주소: '', 연령: '4세'}),
  ]);

  expect(reported[0]?.vacancy?.openPlaces).toBe(8);
});

test('does not add the report of a namesake that the catalogue lacks', async () => {
  const {reported} = await importRows([
    buildRow({유치원코드: 'a', 주소: KINDERGARTEN.address}),
    buildRow({유치원코드: 'b', 주소: '서울특별시 중구 퇴계로 7', 결원: 9}),
  ]);

  expect(reported[0]?.vacancy?.openPlaces).toBe(4);
});

test('keeps a stored report that is newer than the file', async () => {
  await importRows([buildRow()]);

  const {reported} = await importRows([buildRow({기준일: '2026-07-01', 결원: 9})]);

  expect(reported[0]?.vacancy?.openPlaces).toBe(4);
});

test('changes nothing when the same rows are imported in another order', async () => {
  const rows = [buildRow(), buildRow({연령: '5세'})];
  await importRows(rows);

  expect((await importRows(rows.toReversed())).report.isChanged).toBe(false);
});

test('names a missing column', async () => {
  await expect(importRows([omit(buildRow(), ['결원'])])).rejects.toThrow('결원');
});

test.each([
  ['3', [3]],
  ['만 4세', [4]],
  ['혼합연령(3~5세)', [3, 4, 5]],
  ['4세-5세', [4, 5]],
  ['혼합연령', []],
  ['6세', null],
  ['5~3세', null],
  ['()', null],
])('parses the ages %s as %o', (text, expectedAges) => {
  expect(parseAges(text)).toEqual(expectedAges);
});

test('either counts or reports a row with any one malformed cell', () => {
  const headerArbitrary = fc.constantFrom('연령', '과정', '결원', '기준일');
  const cellArbitrary = fc.oneof(
    fc.string({unit: 'binary'}),
    fc.double().map(String),
    fc.integer(),
  );

  fc.assert(
    fc.property(headerArbitrary, cellArbitrary, (header, cell) => {
      const table = buildTableFromRecords('vacancies.csv', [buildRow({[header]: cell})]);
      const rows = [...parseRows([table], VACANCY_COLUMNS)];
      let skippedCount = 0;
      const vacancy = buildVacancy(KINDERGARTEN, rows, TODAY, () => skippedCount++);

      expect(kindergartenSchema.shape.vacancy.parse(vacancy)).toEqual(vacancy);
      expect(skippedCount).toBe(vacancy ? 0 : 1);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['a repeated row', [{}, {}], 4],
  [
    'a total beside its age rows',
    [{결원: 2}, {연령: '4세', 결원: 3}, {연령: '', 과정: '', 결원: 5}],
    5,
  ],
  [
    'a course that a newer row for its age replaces',
    [{기준일: '2026-05-01'}, {과정: '', 결원: 0}],
    0,
  ],
])('does not count %s', async (_, overridesList, expectedOpenPlaces) => {
  const {reported} = await importRows(overridesList.map(buildRow));

  expect(reported[0]?.vacancy?.openPlaces).toBe(expectedOpenPlaces);
});
