import type {Database} from '../../server/src/database/connection';
import type {Post} from '../../server/src/reviews/providers/ReviewProvider';
import type {NewReview} from '../../server/src/reviews/reviewStore';
import {TEST_TIME} from './api';

/** A parent's post about the default kindergarten of `buildKindergarten`. */
export function buildPost(overrides: Partial<Post> = {}): Post {
  return {
    sourceType: 'blog',
    sourceName: '육아 기록장',
    url: 'https://blog.example.com/1',
    title: '하늘빛유치원 입학설명회 후기',
    snippet: '하늘빛유치원은 교실이 넓고 환했어요.',
    postedAt: '2026-05-01',
    ...overrides,
  };
}

export function buildReview(overrides: Partial<NewReview> = {}): NewReview {
  return {
    ...buildPost({sourceName: 'blog.example.com'}),
    kindergartenId: 'K1',
    provider: 'naver',
    adScore: 0,
    seenAt: TEST_TIME,
    ...overrides,
  };
}

export async function clearReviews({pool}: Database): Promise<void> {
  const tables = ['review', 'hidden_review', 'review_search', 'review_provider_usage'];
  await pool.query(tables.map(table => `delete from ${table}`).join(';'));
}
