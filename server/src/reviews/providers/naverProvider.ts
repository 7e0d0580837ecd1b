import {z} from 'zod';

import {requestSearch} from './requestSearch';
import type {ReviewProvider} from './ReviewProvider';

const SEARCH_PATHS = {blog: '/search/v1/blog', cafe: '/search/v1/cafearticle'};
const MAX_PAGE_SIZE = 100;

const postDateSchema = z
  .string()
  .transform(date => date.replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3'))
  .pipe(z.iso.date());

const bodySchema = z.object({
  items: z.array(
    z.object({
      title: z.string(),
      link: z.string(),
      description: z.string(),
      bloggername: z.string().optional(),
      cafename: z.string().optional(),
      // Café results have no date.
      postdate: postDateSchema.optional().catch(undefined),
    }),
  ),
});

const quotaErrorSchema = z.object({error: z.object({errorCode: z.literal([400, '400'])})});

interface NaverOptions {
  baseUrl: string;
  keyId: string;
  key: string;
  dailyBudget: number;
}

/** Naver's blog and café search on NAVER API HUB. */
export function createNaverProvider(options: NaverOptions): ReviewProvider {
  return {
    name: 'naver',
    dailyBudget: options.dailyBudget,
    searchPosts: async (sourceType, query) => {
      const {items} = await requestSearch({
        url: new URL(SEARCH_PATHS[sourceType], options.baseUrl).href,
        headers: {'X-NCP-APIGW-API-KEY-ID': options.keyId, 'X-NCP-APIGW-API-KEY': options.key},
        params: {query, display: MAX_PAGE_SIZE, sort: 'sim'},
        bodySchema,
        quotaErrorSchema,
      });
      return items.map(item => ({
        sourceType,
        sourceName: item.bloggername ?? item.cafename ?? '',
        url: item.link,
        title: item.title,
        snippet: item.description,
        postedAt: item.postdate ?? null,
      }));
    },
  };
}
