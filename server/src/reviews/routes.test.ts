import {range} from 'es-toolkit';
import type {FastifyInstance} from 'fastify';
import {afterAll, beforeAll, beforeEach, expect, test} from 'vitest';

import type {ReviewsResponse} from '@naranhi/core/api/reviews';

import {buildTestApp, publishKindergartens, TEST_TIME} from '../../../test/support/api';
import {createTestDatabase, type TestDatabase} from '../../../test/support/database';
import {buildKindergarten} from '../../../test/support/kindergartens';
import {buildReview, clearReviews} from '../../../test/support/reviews';
import {saveReviews} from './reviewStore';

let database: TestDatabase;
let app: FastifyInstance;
let now: Date;

beforeAll(async () => {
  database = await createTestDatabase();
  app = buildTestApp(database, {clock: () => now});
});
beforeEach(async () => {
  now = TEST_TIME;
  await clearReviews(database);
  await publishKindergartens(database, [buildKindergarten()]);
});
afterAll(async () => {
  await app.close();
  await database.drop();
});

async function getReviews(id = 'K1'): Promise<ReviewsResponse> {
  await app.catalogue.refresh();
  return (await app.inject(`/kindergartens/${id}/reviews`)).json();
}

test('returns a review with its flags', async () => {
  const {seenAt, ...review} = buildReview();
  await saveReviews(database.queries, [{...review, seenAt}]);
  const flags = {recent: true, needsCheck: false, lowAd: true};
  expect(await getReviews()).toEqual({
    supported: true,
    reviews: [{...review, id: expect.any(String), flags}],
  });
});

test('sorts newest first and undated last', async () => {
  const dates = [null, '2025-01-01', '2026-01-01'];
  await saveReviews(
    database.queries,
    dates.map(postedAt => buildReview({postedAt, url: `https://example.com/${postedAt}`})),
  );
  const {reviews} = await getReviews();
  expect(reviews.map(({postedAt}) => postedAt)).toEqual(['2026-01-01', '2025-01-01', null]);
});

test('returns at most 20 reviews', async () => {
  const reviews = range(21).map(index => buildReview({url: `https://example.com/${index}`}));
  await saveReviews(database.queries, reviews);
  expect((await getReviews()).reviews).toHaveLength(20);
});

test('a review stops being recent at midnight in Korea after 180 days', async () => {
  await saveReviews(database.queries, [buildReview({postedAt: '2025-12-03'})]);
  now = new Date('2026-06-01T23:59:00+09:00');
  expect((await getReviews()).reviews[0]?.flags.recent).toBe(true);
  now = new Date('2026-06-02T00:00:00+09:00');
  expect((await getReviews()).reviews[0]?.flags.recent).toBe(false);
});

test('omits a review last seen 21 days ago, even if no job has deleted it', async () => {
  await saveReviews(database.queries, [buildReview()]);
  now = new Date('2026-06-22T00:00:00Z');
  expect(await getReviews()).toEqual({supported: true, reviews: []});
});

test('keeps reviews when a new term is published', async () => {
  await saveReviews(database.queries, [buildReview()]);
  await publishKindergartens(database, [buildKindergarten({dataTerm: '2026-2'})]);
  expect((await getReviews()).reviews).toHaveLength(1);
});

test.each([
  ['12', true],
  ['29', true],
  ['46', true],
  ['51', false],
  ['52', false],
])('region %s has supported: %s', async (regionCode, supported) => {
  await publishKindergartens(database, [buildKindergarten({regionCode})]);
  expect(await getReviews()).toEqual({supported, reviews: []});
});

test('answers kindergarten_not_found for an unknown id', async () => {
  expect(await getReviews('K404')).toMatchObject({code: 'kindergarten_not_found'});
});
