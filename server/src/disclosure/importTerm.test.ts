import {range} from 'es-toolkit';
import {afterAll, beforeAll, beforeEach, describe, expect, test} from 'vitest';

import {publishKindergartens} from '../../../test/support/api';
import {createTestDatabase, type TestDatabase} from '../../../test/support/database';
import {
  buildDatasetTable,
  buildRow,
  type Cells,
  clearCatalogue,
  loadKindergartens,
} from '../../../test/support/disclosure';
import {buildKindergarten} from '../../../test/support/kindergartens';
import {loadIdentities} from '../catalogue/identities';
import {rollBackRelease} from '../catalogue/releases';
import type {DatasetName} from './datasets';
import {importTerm, type ImportTermOptions} from './importTerm';

const BUSAN_CELLS = {
  교육청명: '부산광역시교육청',
  주소: '부산광역시 중구 대청로 1',
  위도: 35.1,
  경도: 129.03,
};

let database: TestDatabase;
beforeAll(async () => {
  database = await createTestDatabase();
});
beforeEach(() => clearCatalogue(database));
afterAll(() => database.drop());

function importRows(
  term: string,
  rowsByDataset: Partial<Record<DatasetName, Cells[]>>,
  options: Partial<ImportTermOptions> = {},
) {
  const tables = Object.entries(rowsByDataset).map(([dataset, rows]) =>
    buildDatasetTable(dataset as DatasetName, rows),
  );
  return importTerm(database, {term, tables, clock: () => new Date('2026-05-01'), ...options});
}

function buildRows(count: number) {
  return range(count).map(index => buildRow(index + 1));
}

async function loadIds() {
  return (await loadKindergartens(database)).map(({id}) => id);
}

describe('ids', () => {
  const RELOCATED = {주소: '서울특별시 중구 다산로 9', 전화번호: '02-000-9999'};
  const RESPELLED = {주소: '서울 중구 퇴계로 1 (필동)'};

  test.each<[string, Cells, Cells]>([
    ['a respelled address', {}, RESPELLED],
    ['a relocation', {}, RELOCATED],
    ['a relocation when the founding date was unknown', {설립일: null}, RELOCATED],
    ['a relocation when the founding date is unknown', {}, {...RELOCATED, 설립일: null}],
    ['a relocation to another office', {}, {...RELOCATED, 교육지원청명: '남부교육지원청'}],
    ['a rename with a relocation', {}, {유치원명: '한별유치원', 주소: RELOCATED.주소}],
    ['a rename with a new phone', {}, {...RELOCATED, ...RESPELLED, 유치원명: '한별유치원'}],
    [
      'the merger of Gwangju and Jeonnam',
      {교육청명: '전라남도교육청', 주소: '전라남도 순천시 중앙로 1', 설립일: null},
      {교육청명: '전남광주통합특별시교육청', 주소: '전남광주통합특별시 순천시 팔마로 2'},
    ],
    [
      'any change under the same official code',
      {유치원코드: 'a'},
      {...RELOCATED, 유치원코드: 'a', 유치원명: '한별유치원'},
    ],
  ])('survive %s', async (_, earlierCells, laterCells) => {
    await importRows('2025-1', {general: [buildRow(1, earlierCells)]});
    await importRows('2026-1', {general: [buildRow(1, laterCells)]});
    expect(await loadIds()).toEqual(['K1001']);
  });

  test.each<[string, Cells]>([
    ['a new kindergarten in the same building', {유치원명: '한별유치원', 설립일: '20260301'}],
    ['a namesake in another province', {...BUSAN_CELLS, 전화번호: '051-000-1001'}],
    ['a namesake with another founding date, road and phone', {...RELOCATED, 설립일: '20260301'}],
    ['another official code', {유치원코드: 'b'}],
  ])('are not inherited by %s', async (_, cells) => {
    await importRows('2025-1', {general: [buildRow(1, {유치원코드: 'a'})]});
    await importRows('2026-1', {general: [buildRow(1, cells)]}, {force: true});
    expect(await loadIds()).toEqual(['K1002']);
  });

  test('go to the row with the most evidence, whatever the row order', async () => {
    await importRows('2025-1', {general: [buildRow(1)]});
    await importRows('2026-1', {general: [buildRow(1, {유치원명: '한별유치원'}), buildRow(1)]});
    expect(await loadKindergartens(database)).toMatchObject([
      {id: 'K1001', name: '새싹1유치원'},
      {id: 'K1002', name: '한별유치원'},
    ]);
  });

  test('return with a kindergarten that had closed', async () => {
    await importRows('2025-1', {general: [buildRow(1)]});
    await importRows('2025-2', {general: [buildRow(2)]}, {force: true});
    await importRows('2026-1', {general: [buildRow(1)]}, {force: true});
    expect(await loadIds()).toEqual(['K1001']);
  });

  test('are not reused after a rollback', async () => {
    await importRows('2025-1', {general: [buildRow(1)]});
    await importRows('2025-2', {general: [buildRow(1), buildRow(2)]});
    await rollBackRelease(database);
    await importRows('2025-2', {general: [buildRow(1), buildRow(3)]});
    expect(await loadIds()).toEqual(['K1001', 'K1003']);
  });
});

describe('sections', () => {
  const rows = buildRows(2);

  test('carry forward with their term when a release lacks the dataset', async () => {
    await importRows('2026-1', {general: rows, rooms: rows, bus: rows});
    await importRows('2026-2', {general: rows, bus: rows});
    expect((await loadKindergartens(database))[0]).toMatchObject({
      classroomAreaM2: 310,
      dataTerm: '2026-2',
      sectionTerms: {rooms: '2026-1', bus: '2026-2'},
    });
  });

  test('carry forward in a province that the dataset does not cover', async () => {
    const general = [buildRow(1), buildRow(2, BUSAN_CELLS)];
    await importRows('2026-1', {general, bus: general});
    await importRows('2026-2', {general, bus: [buildRow(1)]});
    expect((await loadKindergartens(database))[1]?.sectionTerms).toEqual({bus: '2026-1'});
  });

  test('become unknown when the dataset lacks the row', async () => {
    await importRows('2026-1', {general: rows, bus: rows});
    await importRows('2026-2', {general: rows, bus: [buildRow(1)]});
    expect(await loadKindergartens(database)).toMatchObject([{hasBus: true}, {hasBus: null}]);
  });

  test('can come from an earlier term with respelled addresses', async () => {
    const rooms = [buildRow(1, {주소: '서울 중구 퇴계로 1'})];
    await importRows('2026-2', {general: rows, rooms}, {sectionTerms: {rooms: '2026-1'}});
    expect((await loadKindergartens(database))[0]?.sectionTerms).toEqual({rooms: '2026-1'});
  });

  test('can be imported alone with partial', async () => {
    await importRows('2026-1', {general: rows, bus: rows});
    await importRows('2026-1', {bus: [buildRow(2, {운행차량수: 5})]}, {partial: true});
    expect(await loadKindergartens(database)).toMatchObject([{busCount: 2}, {busCount: 5}]);
  });

  test('match a name that a rollback restored', async () => {
    await importRows('2026-1', {general: [buildRow(1)]});
    await importRows('2026-2', {general: [buildRow(1, {유치원명: '한별유치원'})]});
    await rollBackRelease(database);
    await importRows('2026-1', {bus: [buildRow(1)]}, {partial: true});
    expect(await loadKindergartens(database)).toMatchObject([{busCount: 2}]);
  });

  test('are skipped for an unknown kindergarten', async () => {
    const {skipped} = await importRows('2026-1', {general: rows, bus: buildRows(3)});
    expect(skipped).toMatchObject([{subject: expect.stringContaining('새싹3유치원')}]);
  });
});

describe('the next term', () => {
  test('removes a closed kindergarten', async () => {
    await importRows('2025-1', {general: buildRows(10)});
    await importRows('2026-1', {general: buildRows(9)});
    expect(await loadIds()).not.toContain('K1010');
  });

  test('keeps unlisted kindergartens with partial', async () => {
    await importRows('2025-1', {general: buildRows(2)});
    await importRows('2026-1', {general: [buildRow(2)]}, {partial: true});
    expect(await loadKindergartens(database)).toMatchObject([
      {dataTerm: '2025-1'},
      {dataTerm: '2026-1'},
    ]);
  });

  test('keeps the earlier record of a kindergarten whose row is incomplete', async () => {
    await importRows('2025-1', {general: buildRows(2)});
    await importRows('2026-1', {general: [buildRow(1, {주소: null}), buildRow(2)]});
    expect((await loadKindergartens(database))[0]).toMatchObject({id: 'K1001', dataTerm: '2025-1'});
  });

  test('keeps home-based centres', async () => {
    const homeCentre = buildKindergarten({id: 'K1', type: 'home', dataTerm: '2026-2'});
    await publishKindergartens(database, [homeCentre]);
    await importRows('2026-1', {general: buildRows(1)});
    expect(await loadKindergartens(database)).toContainEqual(homeCentre);
  });

  test('keeps the vacancy report and the official code', async () => {
    const vacancy = {asOf: '2026-10-05', openPlaces: 2, byAge: []};
    await importRows('2026-1', {general: [buildRow(1, {유치원코드: 'a'})]});
    await publishKindergartens(database, [{...(await loadKindergartens(database))[0]!, vacancy}]);
    await importRows('2026-2', {general: [buildRow(1)]});
    expect(await loadKindergartens(database)).toMatchObject([{vacancy, officialCode: 'a'}]);
  });

  test.each<[string, Cells, number | null]>([
    ['missing at a respelled address', {주소: '서울 중구 퇴계로 1 (필동)', 위도: ' '}, 37.5601235],
    ['missing at a new address', {주소: '서울특별시 중구 다산로 9', 위도: ' '}, null],
    ['zero', {위도: 0, 경도: 0}, 37.5601235],
    ['truncated', {위도: 37.5}, 37.5601235],
    ['swapped', {위도: 126.991, 경도: 37.561}, 37.561],
  ])('resolves coordinates that are %s', async (_, cells, expectedLat) => {
    await importRows('2025-1', {general: [buildRow(1)]});
    await importRows('2026-1', {general: [buildRow(1, cells)]});
    expect(await loadKindergartens(database)).toMatchObject([{lat: expectedLat}]);
  });
});

describe('refusals', () => {
  const general = [...buildRows(19), buildRow(20, BUSAN_CELLS)];
  const unplaced = general.map(row => ({...row, 주소: `${row.주소}-1`, 위도: null}));
  beforeEach(async () => {
    await importRows('2026-1', {general, bus: general});
  });

  describe.each([
    ['remove 3 of 20 records in the catalogue', '2026-2', {general: general.slice(3)}, false],
    ['clear the bus section of 17 of 20', '2026-2', {general, bus: buildRows(2)}, false],
    ['clear the coordinates of 20 of 20', '2026-2', {general: unplaced}, false],
    ['remove 1 of 1 records in 부산광역시', '2026-2', {general: buildRows(19)}, false],
    ['replace newer records (2026-1) with older ones (2025-2)', '2025-2', {general}, false],
    ['replace newer records (2026-1) with older ones (2025-1)', '2025-1', {bus: general}, true],
  ])('an import that would %s', (expectedMessage, term, rows, partial) => {
    test('is refused and changes nothing', async () => {
      const expected = await loadKindergartens(database);
      await expect(importRows(term, rows, {partial})).rejects.toThrow(expectedMessage);
      expect(await loadKindergartens(database)).toEqual(expected);
    });

    test('is published with force', async () => {
      expect(await importRows(term, rows, {partial, force: true})).toMatchObject({isChanged: true});
    });
  });

  test('a term in a future year is refused', async () => {
    await expect(importRows('2062-1', {general})).rejects.toThrow('2062-1 is in a future year');
  });

  test('a general dataset without rows is refused even with force', async () => {
    const table = buildDatasetTable('general', general);
    const tables = [{...table, rows: table.rows.slice(0, 1)}];
    await expect(importRows('2026-2', {}, {tables, force: true})).rejects.toThrow('No row');
  });
});

test('importing the same rows later changes nothing', async () => {
  const rows = {general: buildRows(3), safety: buildRows(2)};
  await importRows('2026-1', rows);
  const expected = await loadKindergartens(database);
  const {isChanged} = await importRows('2026-1', rows, {clock: () => new Date('2026-06-01')});
  expect(isChanged).toBe(false);
  expect(await loadKindergartens(database)).toEqual(expected);
});

test('concurrent imports assign distinct ids', async () => {
  await Promise.all(
    buildRows(3).map(row => importRows('2026-1', {general: [row]}, {partial: true})),
  );
  expect(await loadIds()).toEqual(['K1001', 'K1002', 'K1003']);
});

test("the owner's and the head's names are not stored", async () => {
  await importRows('2026-1', {general: [buildRow(1, {대표자명: '가대표', 원장명: '나원장'})]});
  const stored = [await loadKindergartens(database), await loadIdentities(database.queries)];
  expect(JSON.stringify(stored)).not.toMatch(/가대표|나원장/);
});
