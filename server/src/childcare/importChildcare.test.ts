import {omit, range} from 'es-toolkit';
import fc from 'fast-check';
import {afterAll, beforeAll, beforeEach, expect, test} from 'vitest';

import {kindergartenSchema} from '@naranhi/core/api/kindergarten';
import {countOpenPlaces} from '@naranhi/core/rules/openPlaces';

import {publishKindergartens} from '../../../test/support/api';
import {PROPERTY_OPTIONS} from '../../../test/support/arbitraries';
import {createTestDatabase, type TestDatabase} from '../../../test/support/database';
import {type Cells, clearCatalogue, loadKindergartens} from '../../../test/support/disclosure';
import {buildKindergarten} from '../../../test/support/kindergartens';
import {buildTableFromRecords} from '../tabular/table';
import {type ChildcareOptions, importChildcare} from './importChildcare';
import {parseChildcare} from './parseChildcare';

const TODAY = '2026-11-15';

function buildSeoulRow(serial: number, overrides: Cells = {}): Cells {
  // prettier-ignore
  return {
    어린이집코드: 11999000000 + serial, 어린이집명: `도담${serial}어린이집`, 어린이집유형: '가정',
    운영현황: '정상', 상세주소: `서울특별시 마포구 양화로 ${serial}`, 전화번호: '02-000-0101',
    홈페이지주소: '', '보육실 면적': 60, CCTV총설치수: 4, 보육교직원수: 7, 정원: 20, 현원: 17,
    '시설 위도(좌표값)': 37.555, '시설 경도(좌표값)': 126.921, 통학차량운영여부: '미운영',
    인가일자: '2012-03-02', 데이터기준일자: '2026-07-21', '교직원현황-원장': 1, '교직원현황-보육교사': 5,
    '근속년수-1년미만': 17, '근속년수-1년이상~2년미만': 0, '근속년수-2년이상~4년미만': 50,
    '근속년수-4년이상~6년미만': 0, '근속년수-6년이상': 33, ...overrides,
  };
}

function buildPortalRow(serial: number, overrides: Cells = {}): Cells {
  // prettier-ignore
  return {
    어린이집명: `새싹${serial}어린이집`, 어린이집유형구분: '가정', 운영현황: '정상',
    주소: `전남광주통합특별시 광산구 임방울대로 ${serial}`, 어린이집전화번호: '062-000-0101',
    보육실면적: 84, CCTV설치수: 5, 보육교직원수: 4, 정원수: 18, 현원수: 4, 위도: 35.19, 경도: 126.82,
    통학차량운영여부: '운영', 홈페이지주소: '', 인가일자: '2025-12-24', ...overrides,
  };
}

let database: TestDatabase;
beforeAll(async () => {
  database = await createTestDatabase();
});
beforeEach(() => clearCatalogue(database));
afterAll(() => database.drop());

async function importRows(rows: Cells[], options: Partial<ChildcareOptions> = {}) {
  const tables = [buildTableFromRecords('childcare.csv', rows)];
  const report = await importChildcare(database, {
    tables,
    clock: () => new Date(TODAY),
    ...options,
  });
  const records = await loadKindergartens(database);
  return {report, records, names: records.map(({name}) => name).sort()};
}

test('stores total quota and enrolment as one mixed row', async () => {
  const {records} = await importRows([buildSeoulRow(1)]);

  expect(records).toMatchObject([
    {type: 'home', enrolment: [{age: 'mixed', quota: 20, current: 17}]},
  ]);
  expect(countOpenPlaces(records[0]!)).toBe(3);
});

test('loads only operating home-based centres', async () => {
  const {names} = await importRows([
    buildSeoulRow(1),
    buildSeoulRow(2, {운영현황: '재개'}),
    buildSeoulRow(3, {운영현황: '휴지'}),
    buildSeoulRow(4, {운영현황: ''}),
    buildSeoulRow(5, {어린이집유형: '국공립'}),
  ]);

  expect(names).toEqual(['도담1어린이집', '도담2어린이집']);
});

test('converts tenure percentages to counts of the teachers and the head', async () => {
  const {records} = await importRows([buildSeoulRow(1)]);

  expect(records[0]?.staffByExperience).toEqual({lt1: 1, y1to2: 0, y2to4: 3, y4to6: 0, gte6: 2});
});

test.each([
  ['staffByExperience', {'근속년수-6년이상': 0}],
  ['lat', {'시설 위도(좌표값)': '37.566470', '시설 경도(좌표값)': '126.977963'}],
  ['phone', {전화번호: '02-0000-0000'}],
  ['homepage', {홈페이지주소: 'owner@example.com'}],
  ['staffTotal', {보육교직원수: 0}],
  ['licensedCapacity', {정원: 0}],
])('stores %s as unknown for %o', async (field, cells) => {
  const {records} = await importRows([buildSeoulRow(1, cells)]);

  expect(records[0]).toHaveProperty(field, null);
});

test('loads a repeated row once', async () => {
  const {names} = await importRows([buildPortalRow(1), buildPortalRow(1)]);

  expect(names).toEqual(['새싹1어린이집']);
});

test('changes nothing when the same file is imported again', async () => {
  await importRows([buildPortalRow(1)]);

  expect((await importRows([buildPortalRow(1)])).report.isChanged).toBe(false);
});

test('leaves kindergartens and the centres of other districts alone', async () => {
  await publishKindergartens(database, [buildKindergarten({district: '서울 마포구'})]);
  await importRows([buildPortalRow(1)]);
  await importRows([buildSeoulRow(2, {상세주소: '서울특별시 은평구 불광로 2'})]);

  const {names} = await importRows([
    buildSeoulRow(1),
    buildSeoulRow(3, {상세주소: '서울 양화로 3'}),
  ]);

  expect(names).toEqual(expect.arrayContaining(['하늘빛유치원', '새싹1어린이집', '도담2어린이집']));
});

test('keeps the id of a centre with no code when its province is renamed', async () => {
  const before = await importRows([buildPortalRow(1, {주소: '광주광역시 광산구 임방울대로 1'})]);

  const after = await importRows([buildPortalRow(1)]);

  expect(after.records).toMatchObject([{id: before.records[0]?.id}]);
});

test('removes a centre that the file lists as closed', async () => {
  const rows = range(1, 11).map(serial => buildSeoulRow(serial));
  await importRows(rows);

  const {names} = await importRows([buildSeoulRow(1, {운영현황: '폐지'})]);

  expect(names).toHaveLength(9);
  expect(names).not.toContain('도담1어린이집');
});

test('refuses a truncated file unless forced', async () => {
  await importRows([buildSeoulRow(1), buildSeoulRow(2)]);

  await expect(importRows([buildSeoulRow(1)])).rejects.toThrow('would remove 1 of 2');
  expect((await importRows([buildSeoulRow(1)], {force: true})).names).toEqual(['도담1어린이집']);
});

test('refuses an older file of the same term', async () => {
  await importRows([buildPortalRow(1)], {date: '2026-07-31'});

  await expect(importRows([buildPortalRow(1)], {date: '2026-06-30'})).rejects.toThrow('newer');
});

test('refuses a date in the future', async () => {
  await expect(importRows([buildPortalRow(1)], {date: '2062-06-30'})).rejects.toThrow(
    'later than today',
  );
});

test('names a missing column', async () => {
  await expect(importRows([omit(buildSeoulRow(1), ['현원'])])).rejects.toThrow('현원');
});

test.each([
  ['sheet name', {sheetName: '조회-기준일(20260630)'}, '2026-06-30'],
  ['file name', {name: 'childcare_2026-05-31.csv'}, '2026-05-31'],
  ['newest licence', {}, '2025-12-24'],
])('dates a portal file by its %s', (_, names, expectedDate) => {
  const table = {...buildTableFromRecords('childcare.csv', [buildPortalRow(1)]), ...names};

  expect(parseChildcare([table], TODAY).date).toBe(expectedDate);
});

test('builds a valid record or none from a row with any one malformed cell', () => {
  const headerArbitrary = fc.constantFrom(...Object.keys(buildSeoulRow(1)));
  const cellArbitrary = fc.oneof(
    fc.string({unit: 'binary'}),
    fc.double().map(String),
    fc.integer(),
  );
  const fieldsSchema = kindergartenSchema.omit({id: true, officialCode: true, updatedAt: true});

  fc.assert(
    fc.property(headerArbitrary, cellArbitrary, (header, cell) => {
      const rows = [buildSeoulRow(1), buildSeoulRow(2, {[header]: cell})];
      const file = parseChildcare([buildTableFromRecords('childcare.csv', rows)], TODAY);

      expect(file.operatingCentres[0]?.fields.name).toBe('도담1어린이집');
      for (const {fields} of file.operatingCentres)
        expect(fieldsSchema.parse(fields)).toEqual(fields);
    }),
    PROPERTY_OPTIONS,
  );
});
