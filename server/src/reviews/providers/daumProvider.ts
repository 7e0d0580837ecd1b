import {z} from 'zod';

import {getKoreanDate} from '../../clock';
import {requestSearch} from './requestSearch';
import type {ReviewProvider} from './ReviewProvider';

const MAX_PAGE_SIZE = 50;

const bodySchema = z.object({
  documents: z.array(
    z.object({
      title: z.string(),
      contents: z.string(),
      url: z.string(),
      blogname: z.string().optional(),
      cafename: z.string().optional(),
      datetime: z.iso.datetime({offset: true}).optional().catch(undefined),
    }),
  ),
});

const quotaErrorSchema = z.object({code: z.literal(-10)});

interface DaumOptions {
  baseUrl: string;
  key: string;
  dailyBudget: number;
}

/** Daum's blog and café search on Kakao Developers. */
export function createDaumProvider(options: DaumOptions): ReviewProvider {
  return {
    name: 'daum',
    dailyBudget: options.dailyBudget,
    searchPosts: async (sourceType, query) => {
      const {documents} = await requestSearch({
        url: new URL(`/v2/search/${sourceType}`, options.baseUrl).href,
        headers: {Authorization: `KakaoAK ${options.key}`},
        params: {query, size: MAX_PAGE_SIZE, sort: 'accuracy'},
        bodySchema,
        quotaErrorSchema,
      });
      return documents.map(document => ({
        sourceType,
        sourceName: document.blogname ?? document.cafename ?? '',
        url: document.url,
        title: document.title,
        snippet: document.contents,
        postedAt: document.datetime ? getKoreanDate(new Date(document.datetime)) : null,
      }));
    },
  };
}
