import dayjs from 'dayjs';

import type {Review} from '../api/reviews';

export const RECENT_REVIEW_DAYS = 180;
const LOW_AD_SCORE_LIMIT = 0.3;
const NEEDS_CHECK_AD_SCORE = 0.6;

/** `today` is an ISO date in the same time zone as `postedAt`. */
export function computeReviewFlags(
  {postedAt, adScore, snippet}: Pick<Review, 'postedAt' | 'adScore' | 'snippet'>,
  kindergartenName: string,
  today: string,
): Review['flags'] {
  return {
    recent: postedAt !== null && dayjs(today).diff(postedAt, 'day') <= RECENT_REVIEW_DAYS,
    needsCheck: adScore >= NEEDS_CHECK_AD_SCORE || !snippet.includes(kindergartenName),
    lowAd: adScore < LOW_AD_SCORE_LIMIT,
  };
}
