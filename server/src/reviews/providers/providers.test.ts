import {afterAll, beforeAll, describe, expect, test, vi} from 'vitest';

import {
  type PortalStandIn,
  type SearchHandler,
  startPortalStandIn,
} from '../../../../dev/reviews/portalStandIn';
import {buildPost} from '../../../../test/support/reviews';
import {createReviewProviders} from './createReviewProviders';
import type {ProviderName} from './ReviewProvider';

const handleSearch = vi.fn<SearchHandler>();
let portal: PortalStandIn;

beforeAll(async () => {
  portal = await startPortalStandIn(handleSearch);
});
afterAll(() => portal.close());

function createProvider(name: ProviderName, overrides: NodeJS.ProcessEnv = {}) {
  return createReviewProviders({...portal.environments[name], ...overrides})[0]!;
}

describe.each(['naver', 'daum'] as const)('%s', name => {
  test('maps a blog result', async () => {
    handleSearch.mockReturnValue([buildPost()]);
    expect(await createProvider(name).searchPosts('blog', '후기')).toEqual([
      buildPost({title: '하늘빛유치원 입학설명회 <b>후기</b>'}),
    ]);
  });

  test.each(['quota_exceeded', 'throttled', 'invalid_request', 'unavailable'] as const)(
    'classifies the error for %s',
    async kind => {
      handleSearch.mockReturnValue(kind);
      await expect(createProvider(name).searchPosts('blog', '후기')).rejects.toMatchObject({kind});
    },
  );

  test('classifies a wrong key as unauthorized', async () => {
    const provider = createProvider(name, {[`${name.toUpperCase()}_API_KEY`]: 'wrong'});
    await expect(provider.searchPosts('blog', '후기')).rejects.toMatchObject({
      kind: 'unauthorized',
    });
  });
});

test.each([
  ['naver', null],
  ['daum', '2026-05-01'],
] as const)('a %s café result has the date %s', async (name, postedAt) => {
  handleSearch.mockReturnValue([buildPost({sourceType: 'cafe'})]);
  expect(await createProvider(name).searchPosts('cafe', '후기')).toMatchObject([{postedAt}]);
});

describe('settings', () => {
  test('no provider is on without a key', () => {
    expect(createReviewProviders({DAUM_API_KEY: ''})).toEqual([]);
  });

  test('half of a Naver key is an error', () => {
    expect(() => createReviewProviders({NAVER_API_KEY: 'key'})).toThrow('NAVER_API_KEY_ID');
  });

  test("a budget above the provider's quota is an error", () => {
    expect(() => createReviewProviders({NAVER_DAILY_BUDGET: '25001'})).toThrow(
      'NAVER_DAILY_BUDGET',
    );
  });
});
