import {expect, onTestFinished, test} from 'vitest';

import {connectDatabase} from '../server/src/database/connection';
import {createTestDatabase} from '../test/support/database';
import {createDatabaseIfMissing, dropDatabase} from './database';

test('createDatabaseIfMissing creates a missing database as UTF-8', async () => {
  const {url, drop} = await createTestDatabase();
  await drop();

  await createDatabaseIfMissing(url);
  onTestFinished(() => dropDatabase(url));

  const database = connectDatabase(url);
  const {rows} = await database.pool.query('show server_encoding').finally(database.close);
  expect(rows).toEqual([{server_encoding: 'UTF8'}]);
});

test('createDatabaseIfMissing keeps the data of an existing database', async () => {
  const {url, pool, drop} = await createTestDatabase();
  onTestFinished(drop);
  await pool.query('create table marker as select 1 as value');

  await createDatabaseIfMissing(url);

  expect((await pool.query('select value from marker')).rows).toEqual([{value: 1}]);
});
