import {expect, test} from 'vitest';

import {computeReviewFlags} from './reviewFlags';

function computeFlags(overrides: Partial<Parameters<typeof computeReviewFlags>[0]>) {
  const review = {postedAt: null, adScore: 0, snippet: '하늘빛유치원에 다녀요.', ...overrides};
  return computeReviewFlags(review, '하늘빛유치원', '2026-06-30');
}

test.each([
  ['2026-06-30', true],
  ['2026-01-01', true],
  ['2025-12-31', false],
  [null, false],
])('recent covers 180 days: a post dated %s gives %s', (postedAt, expected) => {
  expect(computeFlags({postedAt}).recent).toBe(expected);
});

test.each([
  [0.29, {lowAd: true, needsCheck: false}],
  [0.3, {lowAd: false, needsCheck: false}],
  [0.59, {lowAd: false, needsCheck: false}],
  [0.6, {lowAd: false, needsCheck: true}],
])('an adScore of %s gives %o', (adScore, expected) => {
  expect(computeFlags({adScore})).toMatchObject(expected);
});

test('a snippet without the exact name needs checking', () => {
  expect(computeFlags({snippet: '하늘빛 유치원에 다녀요.'}).needsCheck).toBe(true);
});
