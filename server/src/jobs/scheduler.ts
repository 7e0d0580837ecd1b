import dayjs from 'dayjs';
import {retry} from 'es-toolkit';
import {sql} from 'kysely';
import PgBoss from 'pg-boss';

import type {Clock} from '../clock';
import type {Database} from '../database/connection';
import {isConnectionError} from '../database/errors';
import type {Logger} from '../logger';
import {findLastRun, type JobName, recordJobRun, runWithJobLock} from './jobRuns';

const TIME_ZONE = 'Asia/Seoul';
const RETRY_LIMIT = 3;
const JOB_TIMEOUT_SECONDS = 3 * 60 * 60;
const RECONNECT_DELAY_MS = 2000;
const STOP_TIMEOUT_MS = 5000;

export interface Job {
  name: JobName;
  cron: string;
  /** A trigger is ignored if a successful run started less than this long ago. */
  minIntervalHours: number;
  /** The pause before the first retry. It doubles for each further one. */
  retryDelaySeconds: number;
  run: (printLine: (text: string) => void) => Promise<unknown>;
}

interface SchedulerOptions {
  database: Database;
  clock: Clock;
  logger: Logger;
}

export interface Scheduler {
  stop: () => Promise<void>;
}

export async function startScheduler(jobs: Job[], options: SchedulerOptions): Promise<Scheduler> {
  const boss = new PgBoss({db: createReconnectingAdapter(options)});
  boss.on('error', err => options.logger.error({err}, 'Job queue failed'));
  // Two workers that create their queues at the same time can deadlock.
  await options.database.queries.transaction().execute(async transaction => {
    await sql`select pg_advisory_xact_lock(hashtext('create-queues'))`.execute(transaction);
    await boss.start();
    // The `short` policy keeps at most one trigger waiting.
    for (const {name} of jobs) await boss.createQueue(name, {name, policy: 'short'});
  });

  for (const job of jobs) {
    const sendOptions = {
      retryLimit: RETRY_LIMIT,
      retryDelay: job.retryDelaySeconds,
      retryBackoff: true,
      expireInSeconds: JOB_TIMEOUT_SECONDS,
    };
    await boss.schedule(job.name, job.cron, {}, {...sendOptions, tz: TIME_ZONE});
    // Covers the first start, an interrupted run and a schedule missed while no worker was up.
    await boss.send(job.name, {}, sendOptions);
    await boss.work(job.name, () => runJobIfDue(job, options));
  }
  return {stop: () => boss.stop({timeout: STOP_TIMEOUT_MS})};
}

async function runJobIfDue(job: Job, {database, clock, logger}: SchedulerOptions): Promise<void> {
  const {queries} = database;
  const jobLogger = logger.child({job: job.name});
  try {
    await runWithJobLock(queries, job.name, async () => {
      const lastRun = await findLastRun(queries, job.name);
      const hasSucceededRecently =
        lastRun?.finishedAt &&
        lastRun.error === null &&
        dayjs(clock()).diff(lastRun.startedAt, 'hour', true) < job.minIntervalHours;
      if (hasSucceededRecently) return;

      jobLogger.info('Job started');
      await recordJobRun(queries, clock, job.name, () => job.run(text => jobLogger.info(text)));
      jobLogger.info('Job succeeded');
    });
  } catch (err) {
    jobLogger.error({err}, 'Job failed');
    throw err;
  }
}

/**
 * Makes pg-boss's statements wait out a PostgreSQL outage. pg-boss 10 does not await the statement
 * that completes or fails a job, so its rejection would end the process and lose the retry.
 */
function createReconnectingAdapter({database, logger}: SchedulerOptions): PgBoss.Db {
  function shouldRetry(err: unknown, attemptIndex: number): boolean {
    const isOutage = err instanceof Error && isConnectionError(err);
    if (isOutage && attemptIndex === 0) logger.warn({err}, 'Waiting for PostgreSQL');
    return isOutage;
  }
  return {
    executeSql: (text, values) =>
      retry(() => database.pool.query(text, values), {delay: RECONNECT_DELAY_MS, shouldRetry}),
  };
}
