import type {IncomingHttpHeaders} from 'node:http';

import {escapeUTF8} from 'entities';
import {escapeRegExp} from 'es-toolkit';
import {z} from 'zod';

import type {FailureKind, Post} from '../../server/src/reviews/providers/ReviewProvider';

export type Fault = Exclude<FailureKind, 'budget_spent'>;
export type Reply = [status: number, body: unknown];

interface WireFormat {
  hasKey: (headers: IncomingHttpHeaders, key: string) => boolean;
  parametersSchema: z.ZodType<{query: string; pageSize: number}>;
  faults: Record<Fault, Reply>;
  buildBody: (posts: Post[], query: string) => unknown;
}

const positiveIntegerSchema = z.coerce.number().int().min(1);

export const NAVER_FORMAT: WireFormat = {
  hasKey: (headers, key) =>
    headers['x-ncp-apigw-api-key-id'] === key && headers['x-ncp-apigw-api-key'] === key,
  parametersSchema: z
    .strictObject({
      query: z.string().min(1),
      display: positiveIntegerSchema.max(100).default(10),
      sort: z.enum(['sim', 'date']).optional(),
    })
    .transform(({query, display}) => ({query, pageSize: display})),
  faults: {
    invalid_request: [400, {errorCode: 'SE01', errorMessage: 'Incorrect query request'}],
    unauthorized: [401, {error: {errorCode: '200', message: 'Authentication Failed'}}],
    quota_exceeded: [429, {error: {errorCode: '400', message: 'Quota Exceeded'}}],
    throttled: [429, {error: {errorCode: '420', message: 'Rate Limited'}}],
    unavailable: [500, {errorCode: 'SE99', errorMessage: 'System Error'}],
  },
  buildBody: (posts, query) => ({
    lastBuildDate: 'Mon, 01 Jun 2026 09:00:00 +0900',
    total: posts.length,
    start: 1,
    display: posts.length,
    items: posts.map(post => ({
      title: highlightQuery(post.title, query),
      link: post.url,
      description: highlightQuery(post.snippet, query),
      ...(post.sourceType === 'blog'
        ? {bloggername: escapeUTF8(post.sourceName), postdate: post.postedAt?.replaceAll('-', '')}
        : {cafename: escapeUTF8(post.sourceName)}),
    })),
  }),
};

export const DAUM_FORMAT: WireFormat = {
  hasKey: (headers, key) => headers.authorization === `KakaoAK ${key}`,
  parametersSchema: z
    .strictObject({
      query: z.string().min(1),
      size: positiveIntegerSchema.max(50).default(10),
      sort: z.enum(['accuracy', 'recency']).optional(),
    })
    .transform(({query, size}) => ({query, pageSize: size})),
  faults: {
    invalid_request: [400, {errorType: 'InvalidArgument', message: 'size is more than max'}],
    unauthorized: [401, {errorType: 'AccessDeniedError', message: 'wrong appKey format'}],
    quota_exceeded: [400, {code: -10, msg: 'API limit has been exceeded.'}],
    throttled: [429, {errorType: 'RequestThrottled', message: 'API limit has been exceeded.'}],
    unavailable: [503, {code: -1, msg: 'Service unavailable'}],
  },
  buildBody: (posts, query) => ({
    meta: {total_count: posts.length, pageable_count: posts.length, is_end: true},
    documents: posts.map(post => ({
      title: highlightQuery(post.title, query),
      contents: highlightQuery(post.snippet, query),
      url: post.url,
      thumbnail: '',
      datetime: post.postedAt && `${post.postedAt}T07:30:00.000+09:00`,
      [`${post.sourceType}name`]: escapeUTF8(post.sourceName),
    })),
  }),
};

/** Escapes `text` and wraps each word of `query` in `<b>`, as both portals do. */
function highlightQuery(text: string, query: string): string {
  const queryWords = new RegExp(query.split(' ').map(escapeRegExp).join('|'), 'g');
  return escapeUTF8(text).replace(queryWords, '<b>$&</b>');
}
