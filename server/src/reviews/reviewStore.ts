import dayjs from 'dayjs';
import {type Insertable, sql} from 'kysely';

import type {Review} from '@naranhi/core/api/reviews';

import type {Queries} from '../database/connection';
import type {ReviewTables} from './tables';

const MAX_REVIEW_COUNT = 20;
const RETENTION_DAYS = 21;

export type NewReview = Insertable<ReviewTables['review']>;

interface ReviewStatus {
  reviewCount: number;
  kindergartenCount: number;
}

/** Returns the newest reviews, undated ones last. Expired rows are excluded before their deletion. */
export function listReviews(
  queries: Queries,
  kindergartenId: string,
  now: Date,
): Promise<Omit<Review, 'flags'>[]> {
  return (
    queries
      .selectFrom('review')
      .select(['id', 'kindergartenId', 'provider', 'sourceType', 'sourceName', 'url'])
      .select(['title', 'snippet', 'adScore'])
      .select(sql<string | null>`to_char(posted_at, 'YYYY-MM-DD')`.as('postedAt'))
      .where('kindergartenId', '=', kindergartenId)
      .where('seenAt', '>', getExpiryCutoff(now))
      // Covers a row that a collection inserted while `hideReview` was running.
      .where('url', 'not in', queries.selectFrom('hiddenReview').select('url'))
      .orderBy('review.postedAt', order => order.desc().nullsLast())
      .orderBy('id')
      .limit(MAX_REVIEW_COUNT)
      .execute()
  );
}

/** Inserts or refreshes `reviews`, except those whose URL is hidden. */
export async function saveReviews(queries: Queries, reviews: NewReview[]): Promise<void> {
  if (reviews.length === 0) return;
  const urls = reviews.map(({url}) => url);
  const hiddenRows = await queries
    .selectFrom('hiddenReview')
    .select('url')
    .where('url', 'in', urls)
    .execute();
  const visibleReviews = reviews.filter(({url}) => !hiddenRows.some(row => row.url === url));
  if (visibleReviews.length === 0) return;

  await queries
    .insertInto('review')
    .values(visibleReviews)
    .onConflict(conflict =>
      conflict.columns(['kindergartenId', 'url']).doUpdateSet(({ref, fn}) => ({
        provider: ref('excluded.provider'),
        sourceName: ref('excluded.sourceName'),
        title: ref('excluded.title'),
        snippet: ref('excluded.snippet'),
        postedAt: fn.coalesce('excluded.postedAt', 'review.postedAt'),
        adScore: ref('excluded.adScore'),
        seenAt: ref('excluded.seenAt'),
      })),
    )
    .execute();
}

/** Deletes the post at the canonical `url` and blocks its return. Returns the deleted row count. */
export async function hideReview(queries: Queries, url: string): Promise<number> {
  await queries
    .insertInto('hiddenReview')
    .values({url})
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const result = await queries.deleteFrom('review').where('url', '=', url).executeTakeFirst();
  return Number(result.numDeletedRows);
}

/** Deletes the reviews that no search has returned for 21 days. Returns the deleted row count. */
export async function deleteExpiredReviews(queries: Queries, now: Date): Promise<number> {
  const result = await queries
    .deleteFrom('review')
    .where('seenAt', '<=', getExpiryCutoff(now))
    .executeTakeFirst();
  return Number(result.numDeletedRows);
}

export function getReviewStatus(queries: Queries, now: Date): Promise<ReviewStatus> {
  return queries
    .selectFrom('review')
    .select([
      sql<number>`count(*)::integer`.as('reviewCount'),
      sql<number>`count(distinct kindergarten_id)::integer`.as('kindergartenCount'),
    ])
    .where('seenAt', '>', getExpiryCutoff(now))
    .executeTakeFirstOrThrow();
}

function getExpiryCutoff(now: Date): Date {
  return dayjs(now).subtract(RETENTION_DAYS, 'day').toDate();
}
