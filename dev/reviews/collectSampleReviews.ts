import {sortBy} from 'es-toolkit';

import {computeDistanceM, hasCoordinates} from '@naranhi/core/rules/distance';

import {loadActiveRelease} from '../../server/src/catalogue/releases';
import type {Clock} from '../../server/src/clock';
import type {Database} from '../../server/src/database/connection';
import {collectReviews} from '../../server/src/reviews/collectReviews';
import {createReviewProviders} from '../../server/src/reviews/providers/createReviewProviders';
import {createRandom} from '../sample/random';
import {CITY_HALL} from '../sample/sites';
import {startPortalStandIn} from './portalStandIn';
import {generateSamplePosts} from './samplePosts';

const SEED = 7;
/** How many kindergartens each provider searches for, counted from the preview's default position. */
const KINDERGARTEN_COUNTS = {naver: 200, daum: 20};
/** The nearest kindergartens get every template, so that each badge is easy to find. */
const FULLY_REVIEWED_COUNT = 3;
const TEMPLATE_PROBABILITY = 0.5;

/** Runs the real collector against the portal stand-in. Does nothing while the sample is fresh. */
export async function collectSampleReviews({queries}: Database, clock: Clock): Promise<void> {
  const release = await loadActiveRelease(queries);
  const nearestKindergartens = sortBy(release?.kindergartens.filter(hasCoordinates) ?? [], [
    kindergarten => computeDistanceM(CITY_HALL, kindergarten),
  ]).slice(0, KINDERGARTEN_COUNTS.naver);

  const random = createRandom(SEED);
  const posts = nearestKindergartens.flatMap((kindergarten, index) => {
    const probability = index < FULLY_REVIEWED_COUNT ? 1 : TEMPLATE_PROBABILITY;
    return generateSamplePosts(kindergarten, {random, probability, now: clock()});
  });
  // Daum has every fourth post, so that both credits and dated café posts appear.
  const postsByProvider = {
    naver: posts.filter((_, index) => index % 4 !== 0),
    daum: posts.filter((_, index) => index % 4 === 0),
  };
  const portal = await startPortalStandIn(({provider, sourceType, query}) => {
    const name = query.split(' ').at(-2) ?? '';
    return postsByProvider[provider].filter(
      post => post.sourceType === sourceType && post.title.includes(name),
    );
  });

  try {
    const {naver, daum} = portal.environments;
    for (const provider of createReviewProviders({...naver, ...daum})) {
      const kindergartens = nearestKindergartens.slice(0, KINDERGARTEN_COUNTS[provider.name]);
      await collectReviews({queries, clock, provider, kindergartens});
    }
  } finally {
    await portal.close();
  }
}
