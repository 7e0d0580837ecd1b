import {range} from 'es-toolkit';
import fc from 'fast-check';
import {describe, expect, test} from 'vitest';

import {type Kindergarten, kindergartenSchema} from '@naranhi/core/api/kindergarten';
import {countOpenPlaces} from '@naranhi/core/rules/openPlaces';

import {PROPERTY_OPTIONS} from '../../../test/support/arbitraries';
import {
  buildDatasetTable,
  buildRow,
  type Cells,
  DATASET_CELLS,
} from '../../../test/support/disclosure';
import {buildKindergarten} from '../../../test/support/kindergartens';
import {buildTableFromRecords, type Table} from '../tabular/table';
import {DATASET_NAMES, type DatasetName} from './datasets';
import {parseDisclosure} from './parseDisclosure';

function parseTables(...tables: Table[]) {
  return parseDisclosure({term: '2026-1', tables});
}

async function parseRow(dataset: DatasetName, overrides: Cells = {}) {
  const table = buildDatasetTable(dataset, [buildRow(1, overrides)]);
  const {general, sectionEntries, findings} = await parseTables(table);
  const [entry] = sectionEntries.values();
  const fields = dataset === 'general' ? general[0]?.fields : entry?.fieldsBySection[dataset];
  return {fields, ...findings};
}

describe('fields', () => {
  const EXPECTED_FIELDS: Record<DatasetName, Partial<Kindergarten>> = {
    general: {
      name: '새싹1유치원',
      type: 'private',
      kind: 'private_individual',
      address: '서울특별시 중구 퇴계로 1',
      lat: 37.5601234567,
      lng: 126.9901234567,
      regionCode: '11',
      district: '서울 중구',
      phone: '02-000-1001',
      homepage: 'https://kindergarten.example/',
      openTime: '07:30',
      closeTime: '19:30',
      licensedCapacity: 150,
      enrolment: [
        {age: 3, quota: 20, current: 15, classCount: 1},
        {age: 4, quota: 40, current: 40, classCount: 2},
        {age: 5, quota: 60, current: 60, classCount: 3},
        {age: 'mixed', quota: 0, current: 0, classCount: 0},
        {age: 'special', quota: 4, current: 2, classCount: 1},
      ],
    },
    rooms: {classroomAreaM2: 310, indoorPlaygroundAreaM2: 120, largeIndoorPlayground: true},
    staff: {staffTotal: 18, teacherCount: 8},
    tenure: {staffByExperience: {lt1: 1, y1to2: 0, y2to4: 2, y4to6: 4, gte6: 3}},
    afterSchool: {afterSchool: true, afterSchoolCloseTime: '19:00'},
    meals: {mealType: 'in_house', mealWording: '직영'},
    bus: {hasBus: true, busCount: 2},
    safety: {
      cctvCount: 13,
      cctvIndoorCount: 9,
      cctvOutdoorCount: 4,
      inspections: [
        {kind: 'fire_drill', status: 'done', date: '2026-03-03'},
        {kind: 'fire_safety', status: 'done', date: '2026-02-24'},
        {kind: 'electrical', status: 'not_done', date: null},
        {kind: 'play_equipment', status: 'passed', date: '2025-10-23'},
      ],
    },
  };

  test.each(DATASET_NAMES)('recognises and maps the %s dataset', async dataset => {
    expect(await parseRow(dataset)).toEqual({
      fields: EXPECTED_FIELDS[dataset],
      skipped: [],
      warnings: [],
    });
  });

  test.each<[DatasetName, Cells, Partial<Kindergarten>]>([
    ['general', {설립유형: '국립'}, {type: 'public', kind: 'national'}],
    ['general', {설립유형: '공립(병설)'}, {type: 'public', kind: 'public_annex'}],
    ['general', {주소: '퇴계로 1'}, {regionCode: '11', district: '서울'}],
    ['general', {인가총정원수: '-', 홈페이지: ' '}, {licensedCapacity: null, homepage: null}],
    ['rooms', {실내체육장: '100㎡'}, {largeIndoorPlayground: true}],
    ['rooms', {실내체육장: 99}, {largeIndoorPlayground: false}],
    ['rooms', {실내체육장: '㎡'}, {largeIndoorPlayground: null}],
    ['staff', {강사수: 2}, {staffTotal: 20}],
    ['staff', {직원수: null}, {staffTotal: null, teacherCount: 8}],
    ['tenure', {'6년이상교사수': '-'}, {staffByExperience: null}],
    ['afterSchool', {오후재편성학급수: 0, 오후재편성참여원아수: 0}, {afterSchool: false}],
    ['afterSchool', {오후재편성학급수: null, 오후재편성참여원아수: null}, {afterSchool: null}],
    ['meals', {급식운영방식구분: '직영(학교급식)'}, {mealType: 'in_house'}],
    ['meals', {급식운영방식구분: '위탁'}, {mealType: 'contracted'}],
    ['meals', {급식운영방식구분: '공동'}, {mealType: 'unknown', mealWording: '공동'}],
    ['bus', {차량운영여부: '미운영', 운행차량수: '-'}, {hasBus: false, busCount: 0}],
    ['bus', {운행차량수: '-'}, {hasBus: true, busCount: null}],
    ['safety', {'CCTV 총 설치수': '-'}, {cctvCount: 13}],
    ['safety', {'CCTV 총 설치수': '-', 'CCTV 건물 밖 설치수': '-'}, {cctvCount: null}],
  ])('maps %s %j to %j', async (dataset, cells, expected) => {
    expect(await parseRow(dataset, cells)).toMatchObject({fields: expected, warnings: []});
  });

  test.each<[DatasetName, Cells, Partial<Kindergarten>]>([
    ['general', {운영시간: '13시30분~19시00분'}, {openTime: null, closeTime: '19:00'}],
    ['general', {인가총정원수: 100}, {licensedCapacity: 100}],
    ['general', {전화번호: '031-1'}, {phone: null}],
    ['rooms', {실내체육장: 5001}, {indoorPlaygroundAreaM2: null, largeIndoorPlayground: null}],
    ['rooms', {교실면적: 0}, {classroomAreaM2: null}],
    ['rooms', {교실면적: 3001}, {classroomAreaM2: 3001}],
    ['tenure', {'1년미만교사수': 50, '6년이상교사수': 44}, {staffByExperience: null}],
    ['bus', {운행차량수: 0}, {hasBus: true, busCount: null}],
  ])('warns about %s %j and maps it to %j', async (dataset, cells, expected) => {
    expect(await parseRow(dataset, cells)).toMatchObject({
      fields: expected,
      warnings: [{subject: expect.stringContaining(`${dataset}.json row 2, 새싹1유치원`)}],
    });
  });

  test('gives 5 open places for an age-3 quota of 20 with 15 enrolled', async () => {
    const {fields} = await parseRow('general', {'3세정원수': 20, 만3세원아수: 15});
    expect(countOpenPlaces(buildKindergarten(fields))).toBe(5);
  });

  test('takes open places from the quotas, not from the licensed total', async () => {
    const quotas = {인가총정원수: 40, '3세정원수': 20, '4세정원수': 20, '5세정원수': 20};
    const childCounts = {만3세원아수: 10, 만4세원아수: 10, 만5세원아수: 10};
    const {fields} = await parseRow('general', {...quotas, ...childCounts});
    expect(countOpenPlaces(buildKindergarten(fields))).toBe(30);
  });
});

test.each([
  ['555-0100', '070-0000-1000', '02-555-0100'],
  ['5550100', '02-000-1000', '02-555-0100'],
  ['555-0100', '031-000-1000', null],
  ['25550100', '02-000-1000', null],
])('phone %s in a district that has 02 and %s becomes %s', async (phone, peerPhone, expected) => {
  const rows = [buildRow(1, {전화번호: phone}), buildRow(2), buildRow(3, {전화번호: peerPhone})];
  const {general} = await parseTables(buildDatasetTable('general', rows));
  expect(general[0]?.fields.phone).toBe(expected);
});

describe('tables', () => {
  test.each<[DatasetName, string]>([
    ['general', '3세정원수'],
    ['general', '주소'],
    ['general', '경도'],
    ['staff', '일반 교사수'],
    ['meals', '급식운영방식구분'],
    ['bus', '유치원명'],
  ])('names the renamed column of %s: %s', async (dataset, header) => {
    const table = buildDatasetTable(dataset, [buildRow(1)]);
    table.rows[0] = table.rows[0]!.map(cell => (cell === header ? '새 이름' : cell));
    await expect(parseTables(table)).rejects.toThrow(`lacks these columns: ${header}`);
  });

  test('rejects a column that is invalid in most rows', async () => {
    const rows = range(3).map(serial => buildRow(serial, {교실면적: '94평'}));
    await expect(parseTables(buildDatasetTable('rooms', rows))).rejects.toThrow(
      'Column 교실면적 has an unsupported format in 3 of 3 rows',
    );
  });

  test('skips a dataset that the app does not use', async () => {
    const {전화번호, ...row} = buildRow(1, {건축년도: '1979년'});
    const {findings} = await parseTables(buildTableFromRecords('building.json', [row]));
    expect(findings.skipped).toMatchObject([{subject: 'building.json'}]);
  });

  test('combines the tables of one dataset', async () => {
    const tables = [1, 2].map(serial => buildDatasetTable('bus', [buildRow(serial)]));
    expect((await parseTables(...tables)).rowCounts.bus).toBe(2);
  });

  test('warns about a file that is named for another term', async () => {
    const table = {...buildDatasetTable('bus', [buildRow(1)]), name: '20252_19.json'};
    expect((await parseTables(table)).findings.warnings).toEqual([
      {reason: 'Named for 2025-2, stored as 2026-1', subject: '20252_19.json'},
    ]);
  });

  test('skips a repeated row', async () => {
    expect(
      await parseTables(buildDatasetTable('general', [buildRow(1), buildRow(1)])),
    ).toMatchObject({general: [{}], findings: {skipped: [{reason: 'Repeats an earlier row'}]}});
  });

  test('skips a row that was filed for another term', async () => {
    expect(await parseRow('general', {pbnttmng: '20192'})).toMatchObject({
      fields: undefined,
      skipped: [{reason: 'Filed for 2019-2, not 2026-1'}],
    });
  });
});

test.each(DATASET_NAMES)('any text in a %s cell gives a valid or a skipped row', async dataset => {
  const textArbitrary = fc.oneof(
    fc.string({unit: 'binary'}),
    fc.string({unit: fc.constantFrom(...'0129.,-~: 시분개㎡%')}),
    fc.double().map(String),
  );
  const headerArbitrary = fc.constantFrom(...Object.keys(buildRow(1, DATASET_CELLS[dataset])));
  const property = fc.asyncProperty(headerArbitrary, textArbitrary, async (header, text) => {
    const {fields, skipped} = await parseRow(dataset, {[header]: text});
    if (fields) expect(kindergartenSchema.partial().parse(fields)).toEqual(fields);
    else expect(skipped).toHaveLength(1);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});
