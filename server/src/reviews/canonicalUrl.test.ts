import {expect, test} from 'vitest';

import {canonicalizeUrl} from './canonicalUrl';

test.each([
  ['http://blog.naver.com/sample/1', 'https://blog.naver.com/sample/1'],
  ['https://m.blog.naver.com/sample/1/?fromRss=true#top', 'https://blog.naver.com/sample/1'],
  [
    'https://blog.naver.com/PostView.naver?blogId=sample&logNo=1',
    'https://blog.naver.com/sample/1',
  ],
  ['https://blog.naver.com/sample?Redirect=Log&logNo=1', 'https://blog.naver.com/sample/1'],
  ['http://m.cafe.naver.com/sample/2?art=token', 'https://cafe.naver.com/sample/2'],
  ['https://m.cafe.naver.com/ca-fe/web/cafes/sample/articles/2', 'https://cafe.naver.com/sample/2'],
  ['http://m.cafe.daum.net/sample/Ab1/3?svc=search', 'https://cafe.daum.net/sample/Ab1/3'],
  ['http://Sample.tistory.com/m/4?category=9', 'https://sample.tistory.com/4'],
  ['http://example.com/?p=5&utm_source=feed', 'https://example.com/?p=5'],
])('%s becomes %s', (url, expected) => {
  expect(canonicalizeUrl(url)).toBe(expected);
});

test.each(['', 'blog.naver.com/sample/1', 'javascript:void(0)', 'https://user@example.com/'])(
  'rejects "%s"',
  url => expect(canonicalizeUrl(url)).toBeNull(),
);
