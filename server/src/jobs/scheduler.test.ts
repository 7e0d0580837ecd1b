import PgBoss from 'pg-boss';
import {afterEach, beforeEach, expect, test} from 'vitest';

import {type MinistryState, startMinistryStandIn} from '../../../dev/ministry/ministryStandIn';
import {createStandInSource, type Route, ROUTES} from '../../../dev/ministry/standInSource';
import {generateKindergartens} from '../../../dev/sample/kindergartens';
import {createTestDatabase, type TestDatabase} from '../../../test/support/database';
import {startDatabaseProxy} from '../../../test/support/databaseProxy';
import {clearCatalogue, loadKindergartens} from '../../../test/support/disclosure';
import {connectDatabase} from '../database/connection';
import {createLogger} from '../logger';
import {findLastRun} from './jobRuns';
import {createJobs} from './jobs';
import {startScheduler} from './scheduler';

const KINDERGARTENS = generateKindergartens(10);
const POLL_OPTIONS = {timeout: 50_000, interval: 100};

let database: TestDatabase;
let ministry: MinistryState;
let now: Date;
let logLines: string[];
let cleanups: (() => unknown)[];

beforeEach(async () => {
  database = await createTestDatabase();
  ministry = {kindergartensByTerm: {'2026-1': KINDERGARTENS}};
  now = new Date('2026-06-01');
  logLines = [];
  cleanups = [database.drop];
});

afterEach(async () => {
  for (const cleanup of cleanups.toReversed()) await cleanup();
});

async function startWorker(route: Route = 'download', databaseUrl = database.url): Promise<void> {
  const standIn = await startMinistryStandIn(ministry);
  const options = {
    database: connectDatabase(databaseUrl),
    clock: () => now,
    logger: createLogger('info', {write: line => logLines.push(line)}),
  };
  const source = createStandInSource(standIn, route);
  const jobs = createJobs({...options, source, reviewProviders: []})
    .filter(({name}) => name === 'refresh')
    .map(job => ({...job, retryDelaySeconds: 1}));
  const scheduler = await startScheduler(jobs, options);
  cleanups.push(standIn.close, options.database.close, scheduler.stop);
}

/** Moves the worker's stored schedule to every minute, which makes pg-boss fire it now. */
async function fireSchedule(): Promise<void> {
  const boss = await new PgBoss({
    connectionString: database.url,
    cronMonitorIntervalSeconds: 1,
    cronWorkerIntervalSeconds: 1,
  }).start();
  cleanups.push(() => boss.stop());
  for (const {name} of await boss.getSchedules()) await boss.schedule(name, '* * * * *');
}

async function waitForTerm(term: string, recordCount: number): Promise<void> {
  await expect
    .poll(
      async () => (await loadKindergartens(database)).map(({dataTerm}) => dataTerm),
      POLL_OPTIONS,
    )
    .toEqual(Array(recordCount).fill(term));
}

async function waitForLog(text: string): Promise<void> {
  await expect.poll(() => logLines.join(''), POLL_OPTIONS).toContain(text);
}

test.each(ROUTES)('loads the newest term at once and the next on schedule by %s', async route => {
  await startWorker(route);
  await waitForTerm('2026-1', 10);

  ministry.kindergartensByTerm['2026-2'] = KINDERGARTENS.slice(1);
  now = new Date('2026-11-01');
  await fireSchedule();

  await waitForTerm('2026-2', 9);
});

test('runs a job once when two workers start together', async () => {
  await Promise.all([startWorker(), startWorker()]);

  const boss = new PgBoss({db: {executeSql: (text, values) => database.pool.query(text, values)}});
  await expect
    .poll(() => boss.getQueueSize('refresh', {before: 'completed'}), POLL_OPTIONS)
    .toBe(0);
  expect(logLines.filter(line => line.includes('Job started'))).toHaveLength(1);
});

test('retries a failed run and clears its error', async () => {
  ministry.selectFault = () => 'html';
  await startWorker();
  await waitForLog('Job failed');

  ministry.selectFault = undefined;

  await waitForLog('Job succeeded');
  expect(await findLastRun(database.queries, 'refresh')).toMatchObject({
    finishedAt: now,
    error: null,
  });
});

test('finishes a run that a PostgreSQL outage interrupted', async () => {
  const proxy = await startDatabaseProxy(database.url);
  cleanups.push(proxy.close);
  ministry.selectFault = () => void proxy.interrupt();
  await startWorker('download', proxy.url);
  await waitForLog('Job failed');
  await waitForLog('Waiting for PostgreSQL');

  ministry.selectFault = undefined;
  proxy.restore();

  await waitForTerm('2026-1', 10);
});

test('does not restore a discarded release while the source is unchanged', async () => {
  await startWorker();
  await waitForLog('Job succeeded');
  await clearCatalogue(database);

  now = new Date('2026-06-02');
  await fireSchedule();

  await waitForLog('unchanged since the last refresh');
  expect(await loadKindergartens(database)).toEqual([]);
});
