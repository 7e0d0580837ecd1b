import {afterEach, beforeEach, expect, test} from 'vitest';

import {publishKindergartens, TEST_TIME} from '../../test/support/api';
import {createTestDatabase, type TestDatabase} from '../../test/support/database';
import {loadKindergartens} from '../../test/support/disclosure';
import {buildKindergarten} from '../../test/support/kindergartens';
import {loadSample} from './loadSample';
import {reserveForSample} from './sampleDatabase';

let database: TestDatabase;
beforeEach(async () => {
  database = await createTestDatabase();
});
afterEach(() => database.drop());

function loadSmallSample(): Promise<boolean> {
  return loadSample(database, () => TEST_TIME, 16);
}

test('finishes a load that failed after its first release', async () => {
  await database.pool.query('alter table release add constraint first_only check (id = 1)');
  await expect(loadSmallSample()).rejects.toThrow('first_only');
  await database.pool.query('alter table release drop constraint first_only');

  expect(await loadSmallSample()).toBe(true);

  const records = await loadKindergartens(database);
  expect(records).toHaveLength(18);
  expect(records.some(({vacancy}) => vacancy)).toBe(true);
});

test('leaves a database with real data alone', async () => {
  await publishKindergartens(database, [buildKindergarten()]);

  expect(await loadSmallSample()).toBe(false);
  expect(await loadKindergartens(database)).toEqual([buildKindergarten()]);
});

test('rejects real data in a database that is reserved for the sample', async () => {
  await reserveForSample(database.queries);

  await expect(publishKindergartens(database, [buildKindergarten()])).rejects.toThrow(
    'fictional sample',
  );
});
