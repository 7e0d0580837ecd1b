import {type ChildProcess, spawn} from 'node:child_process';
import {once} from 'node:events';

import type {PoolClient} from 'pg';
import {afterEach, beforeEach, describe, expect, it, vi} from 'vitest';

import {importAddresses} from '../../server/src/geocoding/addresses/importAddresses';
import {buildEntranceLine} from '../support/addresses';
import {createTestDatabase, type TestDatabase} from '../support/database';
import {findLabels, writeAddressFile} from '../support/geocoding';

const EARLIER_LABEL = '서울 중구 세종대로 110 (태평로1가)';

describe('an address import that has replaced a district but not committed', () => {
  let database: TestDatabase;
  let lockClient: PoolClient;
  let importProcess: ChildProcess;

  beforeEach(async () => {
    database = await createTestDatabase();
    await importAddresses(database, await writeAddressFile([buildEntranceLine()]));
    // The import writes places last, so this lock pauses it just before its commit.
    lockClient = await database.pool.connect();
    await lockClient.query('begin; lock table place in share mode');

    const filePath = await writeAddressFile([buildEntranceLine({number: '200'})]);
    importProcess = spawn(
      process.execPath,
      ['--import', 'tsx', 'server/src/cli/main.ts', 'import-addresses', filePath],
      {
        env: {...process.env, DATABASE_URL: database.url},
      },
    );
    await vi.waitUntil(isImportPaused, {timeout: 100_000});
  });

  afterEach(async () => {
    importProcess.kill('SIGKILL');
    lockClient.release(true);
    await database.drop();
  });

  async function isImportPaused(): Promise<boolean> {
    const {rows} = await database.pool.query(
      `select from pg_stat_activity
       where datname = current_database() and wait_event_type = 'Lock' and query like 'delete%'`,
    );
    return rows.length > 0;
  }

  it('leaves search answering from the earlier data', async () => {
    expect(await findLabels(database, '세종대로 110')).toEqual([EARLIER_LABEL]);
  });

  it('changes nothing and blocks no later import when it is killed', async () => {
    importProcess.kill('SIGKILL');
    await once(importProcess, 'exit');
    await lockClient.query('rollback');

    await importAddresses(
      database,
      await writeAddressFile([buildEntranceLine({number: '1', changeCode: '31'})]),
    );

    expect(await findLabels(database, '세종대로 110')).toEqual([EARLIER_LABEL]);
    expect(await findLabels(database, '세종대로 200')).toEqual(['서울 중구 세종대로']);
  });
});
