import {sql} from 'kysely';

import type {Clock} from '../clock';
import type {Queries} from '../database/connection';
import type {JobRun} from './tables';

export const JOB_NAMES = ['refresh', 'collect-reviews', 'expire-reviews'] as const;
export type JobName = (typeof JOB_NAMES)[number];

/**
 * Runs `action` unless another process holds the lock of job `name`, and returns whether it ran.
 * PostgreSQL releases the lock of a killed process.
 */
export function runWithJobLock(
  queries: Queries,
  name: JobName,
  action: () => Promise<void>,
): Promise<boolean> {
  return queries.connection().execute(async connection => {
    const {isLocked} = await connection
      .selectNoFrom(sql<boolean>`pg_try_advisory_lock(hashtext(${name}))`.as('isLocked'))
      .executeTakeFirstOrThrow();
    if (!isLocked) return false;
    try {
      await action();
      return true;
    } finally {
      await sql`select pg_advisory_unlock(hashtext(${name}))`.execute(connection);
    }
  });
}

/** Runs `action` and stores its start, end and error as the last run of job `name`. */
export async function recordJobRun(
  queries: Queries,
  clock: Clock,
  name: JobName,
  action: () => Promise<unknown>,
): Promise<void> {
  const run: JobRun = {name, startedAt: clock(), finishedAt: null, error: null};
  await saveJobRun(queries, run);
  try {
    await action();
  } catch (error) {
    run.error = error instanceof Error ? error.message : String(error);
    throw error;
  } finally {
    await saveJobRun(queries, {...run, finishedAt: clock()});
  }
}

export function findLastRun(queries: Queries, name: JobName): Promise<JobRun | undefined> {
  return queries.selectFrom('jobRun').selectAll().where('name', '=', name).executeTakeFirst();
}

async function saveJobRun(queries: Queries, run: JobRun): Promise<void> {
  await queries
    .insertInto('jobRun')
    .values(run)
    .onConflict(conflict => conflict.column('name').doUpdateSet(run))
    .execute();
}
