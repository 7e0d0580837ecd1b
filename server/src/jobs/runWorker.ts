import closeWithGrace from 'close-with-grace';

import {systemClock} from '../clock';
import {connectDatabase} from '../database/connection';
import {migrateDatabase} from '../database/migrate';
import {createLogger} from '../logger';
import type {MinistrySource} from '../ministry/source';
import {createReviewProviders} from '../reviews/providers/createReviewProviders';
import {readDatabaseUrl} from '../settings';
import {createJobs} from './jobs';
import {startScheduler} from './scheduler';

/** Runs the scheduled jobs until the process receives a signal. */
export async function runWorker(
  environment: NodeJS.ProcessEnv,
  source: MinistrySource,
): Promise<void> {
  const logger = createLogger();
  const reviewProviders = createReviewProviders(environment);
  const database = connectDatabase(readDatabaseUrl(environment));
  await migrateDatabase(database);

  const jobs = createJobs({database, clock: systemClock, source, reviewProviders});
  const scheduler = await startScheduler(jobs, {database, clock: systemClock, logger});
  // The pool stays open: closing it would wait for a running job, which the exit rolls back.
  closeWithGrace({logger}, async ({err, signal}) => {
    logger[err ? 'fatal' : 'info']({err, signal}, 'Worker stopping');
    await scheduler.stop();
  });
  logger.info('Worker started');
}
