import dayjs from 'dayjs';
import {sortBy} from 'es-toolkit';

import type {Kindergarten} from '@naranhi/core/api/kindergarten';

import {getKoreanDate} from '../clock';
import type {Queries} from '../database/connection';
import type {ReviewProvider, SourceType} from './providers/ReviewProvider';
import {isSupportedRegion} from './supportedRegions';

/** A third of the retention period, so that a review survives two failed refreshes. */
const REFRESH_INTERVAL_DAYS = 7;
const SOURCE_TYPES: SourceType[] = ['blog', 'cafe'];

/** The unit of collection: one provider call for one kindergarten. */
export interface Search {
  provider: ReviewProvider;
  kindergarten: Kindergarten;
  sourceType: SourceType;
}

/** Returns the searches without a recent success, least recently attempted first. */
export async function listDueSearches(
  queries: Queries,
  provider: ReviewProvider,
  kindergartens: Kindergarten[],
  now: Date,
): Promise<Search[]> {
  const rows = await queries
    .selectFrom('reviewSearch')
    .selectAll()
    .where('provider', '=', provider.name)
    .execute();
  const history = new Map(rows.map(row => [`${row.kindergartenId}:${row.sourceType}`, row]));
  const getTime = (search: Search, column: 'attemptedAt' | 'succeededAt'): number =>
    history.get(`${search.kindergarten.id}:${search.sourceType}`)?.[column]?.getTime() ?? 0;

  const refreshCutoff = dayjs(now).subtract(REFRESH_INTERVAL_DAYS, 'day').valueOf();
  const dueSearches = kindergartens
    .filter(({regionCode}) => isSupportedRegion(regionCode))
    .flatMap(kindergarten => SOURCE_TYPES.map(sourceType => ({provider, kindergarten, sourceType})))
    .filter(search => getTime(search, 'succeededAt') <= refreshCutoff);
  // Ordering by attempt keeps a search that always fails from blocking the others.
  return sortBy(dueSearches, [search => getTime(search, 'attemptedAt')]);
}

/** Without `succeededAt`, the search keeps its previous success time and stays due. */
export async function recordSearch(
  queries: Queries,
  {provider, kindergarten, sourceType}: Search,
  times: {attemptedAt: Date; succeededAt?: Date},
): Promise<void> {
  await queries
    .insertInto('reviewSearch')
    .values({provider: provider.name, kindergartenId: kindergarten.id, sourceType, ...times})
    .onConflict(conflict =>
      conflict.columns(['provider', 'kindergartenId', 'sourceType']).doUpdateSet(times),
    )
    .execute();
}

/**
 * Counts one call against today's budget, or returns false if the budget is spent. The increment
 * is atomic and precedes the call, so neither a crash nor a concurrent run can exceed the budget.
 */
export async function reserveCall(
  queries: Queries,
  provider: ReviewProvider,
  now: Date,
): Promise<boolean> {
  const usage = await queries
    .insertInto('reviewProviderUsage')
    .values({provider: provider.name, day: getKoreanDate(now), callCount: 1})
    .onConflict(conflict =>
      conflict
        .columns(['provider', 'day'])
        .doUpdateSet(builder => ({callCount: builder('reviewProviderUsage.callCount', '+', 1)}))
        .where('reviewProviderUsage.callCount', '<', provider.dailyBudget),
    )
    .returning('callCount')
    .executeTakeFirst();
  return usage !== undefined;
}
