import {type ChildProcess, spawn} from 'node:child_process';
import {once} from 'node:events';

import {sql} from 'kysely';
import {expect, onTestFinished, test} from 'vitest';

import {findLastRun, JOB_NAMES} from '../../server/src/jobs/jobRuns';
import {createTestDatabase} from '../support/database';
import {loadKindergartens} from '../support/disclosure';

const POLL_OPTIONS = {timeout: 50_000, interval: 100};

function spawnWorker(databaseUrl: string): ChildProcess {
  const args = [
    '--import',
    'tsx',
    'dev/ministry/main.ts',
    'worker',
    '--count',
    '10',
    '--term',
    '2026-1',
  ];
  const worker = spawn(process.execPath, args, {
    env: {...process.env, DATABASE_URL: databaseUrl},
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  onTestFinished(() => void worker.kill('SIGKILL'));
  return worker;
}

test('a restarted worker finishes the refresh of a killed one', {timeout: 120_000}, async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  // The lock holds the import inside its transaction until the worker is killed.
  await database.queries.transaction().execute(async transaction => {
    await sql`lock table release_kindergarten in share mode`.execute(transaction);
    const killedWorker = spawnWorker(database.url);
    const findBlockedInsert = () =>
      database.pool.query(
        "select from pg_locks where relation = 'release_kindergarten'::regclass and not granted",
      );
    await expect.poll(findBlockedInsert, POLL_OPTIONS).toMatchObject({rowCount: 1});
    killedWorker.kill('SIGKILL');
    await once(killedWorker, 'exit');
  });
  expect(await loadKindergartens(database)).toEqual([]);

  const worker = spawnWorker(database.url);

  for (const name of JOB_NAMES) {
    await expect
      .poll(() => findLastRun(database.queries, name), POLL_OPTIONS)
      .toMatchObject({finishedAt: expect.any(Date), error: null});
  }
  expect(await loadKindergartens(database)).toHaveLength(10);
  worker.kill('SIGTERM');
  expect(await once(worker, 'exit')).toEqual([0, null]);
});
