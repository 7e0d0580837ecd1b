import {range} from 'es-toolkit';
import {afterAll, beforeAll, beforeEach, expect, test} from 'vitest';

import {publishKindergartens} from '../../../test/support/api';
import {createTestDatabase, type TestDatabase} from '../../../test/support/database';
import {clearCatalogue, loadKindergartens} from '../../../test/support/disclosure';
import {buildKindergarten} from '../../../test/support/kindergartens';
import {rollBackRelease} from './releases';

const FIRST = buildKindergarten({id: 'K1'});
const SECOND = buildKindergarten({id: 'K2'});

let database: TestDatabase;
beforeAll(async () => {
  database = await createTestDatabase();
});
beforeEach(async () => {
  await clearCatalogue(database);
  await publishKindergartens(database, [FIRST, SECOND]);
});
afterAll(() => database.drop());

test('only a changed record gets a new updatedAt', async () => {
  const updatedAt = '2026-11-01T00:00:00.000Z';
  await publishKindergartens(database, [
    {...FIRST, updatedAt},
    {...SECOND, updatedAt, busCount: 9},
  ]);
  expect(await loadKindergartens(database)).toMatchObject([FIRST, {updatedAt}]);
});

test('rollback restores the previous release', async () => {
  await publishKindergartens(database, [{...FIRST, busCount: 9}]);
  await rollBackRelease(database);
  expect(await loadKindergartens(database)).toEqual([FIRST, SECOND]);
});

test('rollback refuses to remove the only release', async () => {
  await expect(rollBackRelease(database)).rejects.toThrow('no previous release');
});

test('only the ten newest releases are retained', async () => {
  for (const busCount of range(12)) await publishKindergartens(database, [{...FIRST, busCount}]);
  const rows = await database.queries
    .selectFrom('releaseKindergarten')
    .select('record')
    .orderBy('releaseId')
    .execute();
  expect(rows.map(({record}) => record.busCount)).toEqual(range(2, 12));
});
