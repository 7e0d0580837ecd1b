import {compact, retry, uniqBy} from 'es-toolkit';

import type {Clock} from '../clock';
import type {Queries} from '../database/connection';
import {anonymizePost, cleanPost} from './cleaning';
import {computeAdScore} from './judging/adScore';
import {type ProfileIndex, getProfile, hasNamesake} from './judging/profileIndex';
import {isRelevant} from './judging/relevance';
import {type Post, ProviderError} from './providers/ReviewProvider';
import {saveReviews} from './reviewStore';
import {recordSearch, reserveCall, type Search} from './searchSchedule';

const RETRY_COUNT = 3;

export interface SearchContext {
  queries: Queries;
  clock: Clock;
  profileIndex: ProfileIndex;
  /** Delay before the first retry. It doubles for each further retry. */
  retryDelayMs: number;
}

/** Fetches, judges and stores one search. Returns the number of relevant posts. */
export async function runSearch(context: SearchContext, search: Search): Promise<number> {
  const {queries, clock, profileIndex} = context;
  const {provider, kindergarten} = search;
  const profile = getProfile(profileIndex, kindergarten);
  // Without its town, a common name's results are mostly about its namesakes.
  const town = hasNamesake(profileIndex, profile) ? profile.places.town : '';
  const posts = await fetchPosts(context, search, `${town} ${kindergarten.name} 후기`.trim());

  const now = clock();
  const relevantPosts = compact(posts.map(cleanPost)).filter(post =>
    isRelevant(post, profile, profileIndex),
  );
  const reviews = uniqBy(relevantPosts, post => post.url).map(post => ({
    ...anonymizePost(post),
    kindergartenId: kindergarten.id,
    provider: provider.name,
    adScore: computeAdScore(post),
    seenAt: now,
  }));
  // Saving is idempotent, so a crash between these two statements only repeats the search.
  await saveReviews(queries, reviews);
  await recordSearch(queries, search, {attemptedAt: now, succeededAt: now});
  return reviews.length;
}

function fetchPosts(context: SearchContext, search: Search, query: string): Promise<Post[]> {
  const {provider, sourceType} = search;
  return retry(
    async () => {
      if (!(await reserveCall(context.queries, provider, context.clock()))) {
        throw new ProviderError('budget_spent', `${provider.dailyBudget} calls`);
      }
      return provider.searchPosts(sourceType, query);
    },
    {
      retries: RETRY_COUNT,
      delay: attemptIndex => context.retryDelayMs * 2 ** attemptIndex,
      shouldRetry: error =>
        error instanceof ProviderError && ['throttled', 'unavailable'].includes(error.kind),
    },
  );
}
