import dayjs from 'dayjs';
import {range} from 'es-toolkit';
import {afterAll, beforeAll, beforeEach, describe, expect, test, vi} from 'vitest';

import {
  type PortalStandIn,
  type SearchHandler,
  startPortalStandIn,
} from '../../../dev/reviews/portalStandIn';
import {TEST_TIME} from '../../../test/support/api';
import {createTestDatabase, type TestDatabase} from '../../../test/support/database';
import {buildKindergarten} from '../../../test/support/kindergartens';
import {buildPost, clearReviews} from '../../../test/support/reviews';
import {collectReviews} from './collectReviews';
import {createReviewProviders} from './providers/createReviewProviders';
import type {Post} from './providers/ReviewProvider';
import {deleteExpiredReviews, hideReview} from './reviewStore';

const MANY_KINDERGARTENS = range(10).map(index =>
  buildKindergarten({id: `K${index}`, name: `제${index}유치원`}),
);

const handleSearch = vi.fn<SearchHandler>();
let portal: PortalStandIn;
let database: TestDatabase;

beforeAll(async () => {
  portal = await startPortalStandIn(handleSearch);
  database = await createTestDatabase();
});
beforeEach(async () => {
  handleSearch.mockReset();
  servePosts([buildPost()]);
  await clearReviews(database);
});
afterAll(() => Promise.all([portal.close(), database.drop()]));

function servePosts(posts: Post[]): void {
  handleSearch.mockImplementation(({sourceType}) =>
    posts.filter(post => post.sourceType === sourceType),
  );
}

function getTimeOfDay(dayIndex: number): Date {
  return dayjs(TEST_TIME).add(dayIndex, 'day').toDate();
}

function runCollection({
  kindergartens = [buildKindergarten()],
  dayIndex = 0,
  dailyBudget = 1000,
} = {}) {
  handleSearch.mockClear();
  return collectReviews({
    queries: database.queries,
    clock: () => getTimeOfDay(dayIndex),
    provider: {...createReviewProviders(portal.environments.naver)[0]!, dailyBudget},
    kindergartens,
    retryDelayMs: 1,
  });
}

/** Returns the distinct queries of the latest run. */
function getSentQueries(): string[] {
  return [...new Set(handleSearch.mock.calls.map(([{query}]) => query))].sort();
}

function getStoredReviews() {
  return database.queries.selectFrom('review').selectAll().execute();
}

describe('storage', () => {
  test('stores a relevant post as clean text', async () => {
    servePosts([buildPost({sourceName: '홍길동', snippet: '숲 & 텃밭 010-0000-0000'})]);
    await runCollection();
    expect(await getStoredReviews()).toMatchObject([
      {title: buildPost().title, snippet: '숲 & 텃밭 [전화번호]', sourceName: 'blog.example.com'},
    ]);
  });

  test('does not store an irrelevant post', async () => {
    servePosts([buildPost({title: '하늘빛유치원 바닥 시공 후기'})]);
    await runCollection();
    expect(await getStoredReviews()).toEqual([]);
  });

  test('stores one post under http, https and mobile URLs once', async () => {
    const origins = ['http://blog.naver.com', 'https://blog.naver.com', 'https://m.blog.naver.com'];
    servePosts(origins.map(origin => buildPost({url: `${origin}/sample/1`})));
    await runCollection();
    expect(await getStoredReviews()).toMatchObject([{url: 'https://blog.naver.com/sample/1'}]);
  });

  test('stores a post only for the namesake that it is about', async () => {
    servePosts([buildPost({title: '인천 동심유치원 입학설명회 후기'})]);
    await runCollection({
      kindergartens: [
        buildKindergarten({id: 'K1', name: '동심유치원', address: '충청남도 천안시 번영로 1'}),
        buildKindergarten({id: 'K2', name: '동심유치원', address: '인천광역시 남동구 구월로 2'}),
      ],
    });
    expect(getSentQueries()).toEqual(['인천 동심유치원 후기', '천안 동심유치원 후기']);
    expect(await getStoredReviews()).toMatchObject([{kindergartenId: 'K2'}]);
  });

  test('keeps a post titled "○○초 병설유치원 입학 후기"', async () => {
    servePosts([buildPost({title: '새싹초 병설유치원 입학 후기'})]);
    await runCollection({kindergartens: [buildKindergarten({name: '서울새싹초등학교병설유치원'})]});
    expect(await getStoredReviews()).toHaveLength(1);
  });

  test('never stores a hidden post again', async () => {
    await hideReview(database.queries, buildPost().url);
    await runCollection();
    expect(await getStoredReviews()).toEqual([]);
  });

  test('deletes only the post that was not seen again within 21 days', async () => {
    servePosts([buildPost(), buildPost({url: 'https://blog.example.com/removed'})]);
    await runCollection();
    servePosts([buildPost()]);
    await runCollection({dayIndex: 14});
    await deleteExpiredReviews(database.queries, getTimeOfDay(21));
    expect(await getStoredReviews()).toMatchObject([{url: buildPost().url}]);
  });
});

describe('scheduling', () => {
  test('skips unsupported regions', async () => {
    await runCollection({kindergartens: [buildKindergarten({regionCode: '51'})]});
    expect(handleSearch).not.toHaveBeenCalled();
  });

  test('does not repeat a search within a week', async () => {
    await runCollection();
    await runCollection({dayIndex: 6});
    expect(handleSearch).not.toHaveBeenCalled();
  });

  test('stops at the daily budget without an error', async () => {
    const report = await runCollection({kindergartens: MANY_KINDERGARTENS, dailyBudget: 5});
    expect(handleSearch).toHaveBeenCalledTimes(5);
    expect(report).toEqual({dueCount: 20, completedCount: 5, reviewCount: 0, errors: {}});
  });

  test('shares the budget between concurrent runs', async () => {
    const options = {kindergartens: MANY_KINDERGARTENS, dailyBudget: 5};
    await Promise.all([runCollection(options), runCollection(options)]);
    expect(handleSearch).toHaveBeenCalledTimes(5);
  });

  test('takes the never-searched and then the stalest kindergarten first', async () => {
    await runCollection({kindergartens: MANY_KINDERGARTENS.slice(2, 3)});
    await runCollection({kindergartens: MANY_KINDERGARTENS.slice(0, 2), dayIndex: 1});
    await runCollection({
      kindergartens: MANY_KINDERGARTENS.slice(0, 4),
      dayIndex: 9,
      dailyBudget: 4,
    });
    expect(getSentQueries()).toEqual(['제2유치원 후기', '제3유치원 후기']);
  });
});

describe('failures', () => {
  test('retries a throttled search', async () => {
    handleSearch.mockReturnValueOnce('throttled').mockReturnValueOnce('throttled');
    expect(await runCollection()).toMatchObject({completedCount: 2, reviewCount: 1});
  });

  test('counts retries against the budget', async () => {
    handleSearch.mockReturnValue('throttled');
    await runCollection({dailyBudget: 3});
    expect(handleSearch).toHaveBeenCalledTimes(3);
  });

  test.each(['quota_exceeded', 'unauthorized'] as const)(
    'stops after one batch on %s',
    async kind => {
      handleSearch.mockReturnValue(kind);
      await runCollection({kindergartens: MANY_KINDERGARTENS});
      expect(handleSearch).toHaveBeenCalledTimes(4);
    },
  );

  test('stops early during an outage', async () => {
    handleSearch.mockReturnValue('unavailable');
    await runCollection({kindergartens: MANY_KINDERGARTENS});
    expect(getSentQueries()).toHaveLength(6);
  });

  test('continues blog search when the key is refused for café search', async () => {
    handleSearch.mockImplementation(({sourceType}) =>
      sourceType === 'cafe' ? 'unauthorized' : [],
    );
    expect(await runCollection({kindergartens: MANY_KINDERGARTENS})).toMatchObject({
      completedCount: 10,
      errors: {cafe: {kind: 'unauthorized'}},
    });
  });

  test.each(['quota_exceeded', 'throttled', 'unauthorized', 'unavailable'] as const)(
    'does not record %s as "no reviews"',
    async kind => {
      await runCollection();
      handleSearch.mockReturnValue(kind);
      await runCollection({dayIndex: 7});
      expect(await getStoredReviews()).toHaveLength(1);
      expect(await runCollection({dayIndex: 7})).toMatchObject({dueCount: 2});
    },
  );
});
