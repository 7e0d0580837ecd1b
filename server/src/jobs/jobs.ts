import type {Clock} from '../clock';
import type {Database} from '../database/connection';
import {refreshDisclosure} from '../ministry/refresh';
import type {MinistrySource} from '../ministry/source';
import type {ReviewProvider} from '../reviews/providers/ReviewProvider';
import {deleteExpiredReviews} from '../reviews/reviewStore';
import {runReviewCollection} from '../reviews/runReviewCollection';
import type {Job} from './scheduler';

const RETRY_DELAY_SECONDS = 300;

interface JobDependencies {
  database: Database;
  clock: Clock;
  source: MinistrySource;
  reviewProviders: ReviewProvider[];
}

export function createJobs({database, clock, source, reviewProviders}: JobDependencies): Job[] {
  return [
    {
      name: 'refresh',
      cron: '10 3 * * *',
      // Half a day short, so that a run that started late does not suppress the next trigger.
      minIntervalHours: source.refreshIntervalDays * 24 - 12,
      retryDelaySeconds: RETRY_DELAY_SECONDS,
      run: printLine =>
        refreshDisclosure({database, clock, source, printLine, skipIfUnchanged: true}),
    },
    {
      name: 'collect-reviews',
      cron: '10 5 * * *',
      minIntervalHours: 1,
      retryDelaySeconds: RETRY_DELAY_SECONDS,
      run: printLine =>
        runReviewCollection({database, clock, providers: reviewProviders, printLine}),
    },
    {
      name: 'expire-reviews',
      cron: '40 * * * *',
      minIntervalHours: 0.25,
      retryDelaySeconds: RETRY_DELAY_SECONDS,
      run: () => deleteExpiredReviews(database.queries, clock()),
    },
  ];
}
