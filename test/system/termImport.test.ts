import {spawn} from 'node:child_process';
import {once} from 'node:events';

import {expect, onTestFinished, test, vi} from 'vitest';

import type {SearchResponse} from '@naranhi/core/api/search';

import {writeTermFiles} from '../../dev/sample/disclosure';
import {generateKindergartens} from '../../dev/sample/kindergartens';
import {loadIdentities} from '../../server/src/catalogue/identities';
import {buildTestApp} from '../support/api';
import {runDataCommand} from '../support/commands';
import {createTestDatabase, type TestDatabase} from '../support/database';
import {loadKindergartens} from '../support/disclosure';
import {createTemporaryDirectory} from '../support/temporaryFiles';

const PAUSE_TIMEOUT_MS = 50_000;

async function prepareImportArguments(term: string, kindergartenCount: number) {
  const directory = await createTemporaryDirectory();
  await writeTermFiles(directory, generateKindergartens(kindergartenCount), term);
  return ['import-term', directory, '--term', term];
}

async function runImport(database: TestDatabase, term: string, kindergartenCount: number) {
  const args = await prepareImportArguments(term, kindergartenCount);
  return runDataCommand(args, {environment: {DATABASE_URL: database.url}});
}

async function createDatabaseWithFirstTerm() {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  await runImport(database, '2026-1', 20);
  return database;
}

/** Starts an import of the second term and resolves when it is waiting to write to `tableName`. */
async function startPausedImport(database: TestDatabase, tableName: string) {
  const lockClient = await database.pool.connect();
  await lockClient.query(`begin; lock table ${tableName} in share mode`);
  const args = await prepareImportArguments('2026-2', 30);
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/cli/main.ts', ...args], {
    env: {...process.env, DATABASE_URL: database.url},
    stdio: 'ignore',
  });
  const exit = once(child, 'exit');
  onTestFinished(() => {
    child.kill('SIGKILL');
    lockClient.release(true);
  });

  const waitingLocks = `select from pg_locks where relation = $1::regclass and not granted`;
  await vi.waitUntil(async () => (await database.pool.query(waitingLocks, [tableName])).rowCount, {
    timeout: PAUSE_TIMEOUT_MS,
  });
  return {child, exit, releaseLock: () => lockClient.query('rollback')};
}

async function killImportBeforeWrite(database: TestDatabase, tableName: string) {
  const {child, exit, releaseLock} = await startPausedImport(database, tableName);
  child.kill('SIGKILL');
  await exit;
  await releaseLock();
}

// An import writes identities, then records, then places.
test.each(['release_kindergarten', 'place'])(
  'an import killed before it writes to %s changes nothing',
  async tableName => {
    const database = await createDatabaseWithFirstTerm();
    const expected = await loadKindergartens(database);

    await killImportBeforeWrite(database, tableName);
    // Waits for the killed process's transaction to end.
    await database.pool.query('begin; lock table release; commit');

    expect(await loadKindergartens(database)).toEqual(expected);
    expect(await loadIdentities(database.queries)).toHaveLength(expected.length);
  },
);

test('a killed import can be run again', async () => {
  const database = await createDatabaseWithFirstTerm();
  await killImportBeforeWrite(database, 'place');

  const {stdout} = await runImport(database, '2026-2', 30);

  expect(stdout).toContain('30 kindergartens loaded (20 kept their id, 10 new)');
});

test('searches see only the old release until the import commits', async () => {
  const database = await createDatabaseWithFirstTerm();
  const app = buildTestApp(database);
  onTestFinished(() => app.close());
  const searchTerms = async () => {
    await app.inject('/ready');
    const response = await app.inject('/kindergartens?lat=37.5665&lng=126.978&radiusKm=5');
    return new Set(response.json<SearchResponse>().kindergartens.map(({dataTerm}) => dataTerm));
  };

  const {exit, releaseLock} = await startPausedImport(database, 'place');
  expect(await searchTerms()).toEqual(new Set(['2026-1']));

  await releaseLock();
  await exit;
  expect(await searchTerms()).toEqual(new Set(['2026-2']));
});
