import {afterAll, beforeAll, expect, onTestFinished, test} from 'vitest';

import {replaceDatabaseName} from '../../../dev/database';
import {startMinistryStandIn} from '../../../dev/ministry/ministryStandIn';
import {createStandInSource} from '../../../dev/ministry/standInSource';
import {publishKindergartens, TEST_TIME} from '../../../test/support/api';
import {runDataCommand} from '../../../test/support/commands';
import {createTestDatabase, type TestDatabase} from '../../../test/support/database';
import {startDatabaseProxy} from '../../../test/support/databaseProxy';
import {buildKindergarten} from '../../../test/support/kindergartens';
import {runWithJobLock} from '../jobs/jobRuns';

let database: TestDatabase;
beforeAll(async () => {
  database = await createTestDatabase();
  await publishKindergartens(database, [
    buildKindergarten({id: 'K1', dataTerm: '2026-2', sectionTerms: {rooms: '2026-1'}}),
    buildKindergarten({id: 'K2', dataTerm: '2026-2', cctvCount: null}),
  ]);
});
afterAll(() => database.drop());

function runCommand(args: string[], databaseUrl = database.url) {
  return runDataCommand(args, {environment: {DATABASE_URL: databaseUrl}});
}

async function runFailingRefresh() {
  const standIn = await startMinistryStandIn({
    kindergartensByTerm: {},
    selectFault: () => 'http_500',
  });
  return runDataCommand(['refresh'], {
    environment: {DATABASE_URL: database.url},
    clock: () => TEST_TIME,
    createSource: () => createStandInSource(standIn, 'download'),
  }).finally(standIn.close);
}

function matchOneLineError(text: string) {
  return {exitCode: 1, stdout: '', stderr: expect.stringMatching(`^error: .*${text}.*\n$`)};
}

test('prints help without DATABASE_URL', async () => {
  expect(await runDataCommand(['--help'])).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('import-term'),
  });
});

test('requires DATABASE_URL', async () => {
  expect(await runDataCommand(['status'])).toEqual(matchOneLineError('DATABASE_URL is not set'));
});

test('names a missing file with its control characters escaped', async () => {
  const {stderr} = await runCommand(['import-term', 'absent\u001b[2J', '--term', '2026-1']);

  expect(stderr).toBe('error: absent\\u001b[2J does not exist.\n');
});

test('names a missing database', async () => {
  const databaseUrl = replaceDatabaseName(database.url, 'naranhi_test_absent');

  expect(await runCommand(['status'], databaseUrl)).toEqual(matchOneLineError('createdb'));
});

test('reports that PostgreSQL is unreachable', async () => {
  const proxy = await startDatabaseProxy(database.url);
  onTestFinished(proxy.close);
  proxy.interrupt();

  expect(await runCommand(['status'], proxy.url)).toEqual(matchOneLineError('not reachable'));
});

test('refuses to refresh while another process does', async () => {
  expect.assertions(1);
  await runWithJobLock(database.queries, 'refresh', async () => {
    expect(await runFailingRefresh()).toEqual(matchOneLineError('already running'));
  });
});

test('status shows the term of each dataset', async () => {
  const {stdout} = await runCommand(['status']);

  expect(stdout).toMatch(/general +2026-2 \(2\)\s+rooms +2026-1 \(1\)\s+staff +not loaded/);
});

test('status shows the coverage of each field', async () => {
  expect((await runCommand(['status'])).stdout).toMatch(/cctvCount +1 +50\.0%/);
});

test('status shows the time and error of the last run', async () => {
  await runFailingRefresh();

  expect((await runCommand(['status'])).stdout).toMatch(/refresh +failed 2026-06-01T.*code 500/);
});
