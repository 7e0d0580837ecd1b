import {loadActiveRelease} from '../catalogue/releases';
import type {Clock} from '../clock';
import type {Database} from '../database/connection';
import {OperatorError} from '../operatorError';
import type {ReportProgress} from '../progress';
import {type CollectionReport, collectReviews} from './collectReviews';
import type {FailureKind, ProviderName, ReviewProvider} from './providers/ReviewProvider';
import {deleteExpiredReviews} from './reviewStore';

const REMEDIES: Partial<Record<FailureKind, string>> = {
  unauthorized: 'Check the key and that this search is enabled for it.',
  quota_exceeded: 'Collection resumes when the quota resets. Lower the daily budget.',
};
const DEFAULT_REMEDY = 'The next run retries the failed searches.';

interface ReviewCollectionOptions {
  database: Database;
  clock: Clock;
  providers: ReviewProvider[];
  printLine?: (text: string) => void;
  reportProgress?: ReportProgress;
}

/** Runs every provider to its end, then throws an `OperatorError` if any search failed. */
export async function runReviewCollection(options: ReviewCollectionOptions): Promise<void> {
  const {database, clock, providers, printLine, reportProgress} = options;
  const {queries} = database;
  await deleteExpiredReviews(queries, clock());
  if (providers.length === 0) {
    printLine?.(
      'Review collection is off. Set NAVER_API_KEY_ID and NAVER_API_KEY, or DAUM_API_KEY, once you have the permission described in docs/reviews.md.',
    );
    return;
  }

  const kindergartens = (await loadActiveRelease(queries))?.kindergartens ?? [];
  const failures: string[] = [];
  for (const provider of providers) {
    const report = await collectReviews({queries, clock, provider, kindergartens, reportProgress});
    printLine?.(describeProgress(provider, report));
    failures.push(...describeFailures(provider.name, report));
  }
  if (failures.length > 0) throw new OperatorError(failures.join(' '));
}

function describeProgress(provider: ReviewProvider, report: CollectionReport): string {
  const {completedCount, dueCount, reviewCount} = report;
  return `${provider.name}: completed ${completedCount} of ${dueCount} due searches (daily budget ${provider.dailyBudget}) and found ${reviewCount} reviews.`;
}

function describeFailures(providerName: ProviderName, {errors}: CollectionReport): string[] {
  return Object.entries(errors).map(
    ([sourceType, {kind, message}]) =>
      `${providerName} ${sourceType} search failed: ${message}. ${REMEDIES[kind] ?? DEFAULT_REMEDY}`,
  );
}
