import {chunk} from 'es-toolkit';

import type {Kindergarten} from '@naranhi/core/api/kindergarten';

import type {Clock} from '../clock';
import type {Queries} from '../database/connection';
import type {ReportProgress} from '../progress';
import {buildProfileIndex} from './judging/profileIndex';
import {
  type FailureKind,
  ProviderError,
  type ReviewProvider,
  type SourceType,
} from './providers/ReviewProvider';
import {runSearch} from './runSearch';
import {listDueSearches, recordSearch, type Search} from './searchSchedule';

const CONCURRENT_SEARCH_COUNT = 4;
const MAX_CONSECUTIVE_FAILURES = 5;
const DEFAULT_RETRY_DELAY_MS = 1000;

/** Failures that every further call to the same endpoint would repeat today. */
const STOPPING_FAILURES: FailureKind[] = ['budget_spent', 'quota_exceeded', 'unauthorized'];

interface CollectionOptions {
  queries: Queries;
  clock: Clock;
  provider: ReviewProvider;
  kindergartens: Kindergarten[];
  retryDelayMs?: number;
  reportProgress?: ReportProgress;
}

export interface CollectionReport {
  dueCount: number;
  completedCount: number;
  reviewCount: number;
  /** The last error of each endpoint that had a failed search. */
  errors: Partial<Record<SourceType, ProviderError>>;
}

/**
 * Runs one provider's due searches. Blog and café search stop independently, because a key can be
 * enabled for only one of them.
 */
export async function collectReviews(options: CollectionOptions): Promise<CollectionReport> {
  const {queries, clock, provider, kindergartens, retryDelayMs = DEFAULT_RETRY_DELAY_MS} = options;
  const searches = await listDueSearches(queries, provider, kindergartens, clock());
  const context = {queries, clock, retryDelayMs, profileIndex: buildProfileIndex(kindergartens)};
  const report: CollectionReport = {
    dueCount: searches.length,
    completedCount: 0,
    reviewCount: 0,
    errors: {},
  };
  const consecutiveFailures = {blog: 0, cafe: 0};
  const stoppedSourceTypes = new Set<SourceType>();

  async function attemptSearch(search: Search): Promise<void> {
    try {
      const reviewCount = await runSearch(context, search);
      report.reviewCount += reviewCount;
      report.completedCount += 1;
      consecutiveFailures[search.sourceType] = 0;
    } catch (error) {
      if (!(error instanceof ProviderError)) throw error;
      await handleFailure(search, error);
    }
  }

  async function handleFailure(search: Search, error: ProviderError): Promise<void> {
    const {sourceType} = search;
    if (error.kind !== 'budget_spent') report.errors[sourceType] = error;
    if (STOPPING_FAILURES.includes(error.kind)) {
      stoppedSourceTypes.add(sourceType);
      return;
    }
    consecutiveFailures[sourceType] += 1;
    if (consecutiveFailures[sourceType] >= MAX_CONSECUTIVE_FAILURES) {
      stoppedSourceTypes.add(sourceType);
    }
    await recordSearch(queries, search, {attemptedAt: clock()});
  }

  let processedCount = 0;
  for (const batch of chunk(searches, CONCURRENT_SEARCH_COUNT)) {
    const runnableSearches = batch.filter(search => !stoppedSourceTypes.has(search.sourceType));
    await Promise.all(runnableSearches.map(attemptSearch));
    processedCount += batch.length;
    options.reportProgress?.(`Searching ${provider.name}`, processedCount, searches.length);
  }
  return report;
}
