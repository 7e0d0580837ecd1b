import {z} from 'zod';

import {OperatorError} from '../../operatorError';
import {parseEnvironment} from '../../settings';
import {createDaumProvider} from './daumProvider';
import {createNaverProvider} from './naverProvider';
import type {ReviewProvider} from './ReviewProvider';

const NAVER_DAILY_QUOTA = 25_000;
const DAUM_DAILY_QUOTA = 50_000;

const budgetSchema = z.coerce.number().int().positive();

const settingsSchema = z.object({
  NAVER_API_KEY_ID: z.string().trim().optional(),
  NAVER_API_KEY: z.string().trim().optional(),
  NAVER_API_URL: z.url().default('https://naverapihub.apigw.ntruss.com'),
  NAVER_DAILY_BUDGET: budgetSchema.max(NAVER_DAILY_QUOTA).default(20_000),
  DAUM_API_KEY: z.string().trim().optional(),
  DAUM_API_URL: z.url().default('https://dapi.kakao.com'),
  DAUM_DAILY_BUDGET: budgetSchema.max(DAUM_DAILY_QUOTA).default(20_000),
});

/** Returns a provider for each portal whose key is set in `environment`. */
export function createReviewProviders(environment: NodeJS.ProcessEnv): ReviewProvider[] {
  const settings = parseEnvironment(settingsSchema, environment);
  if (Boolean(settings.NAVER_API_KEY_ID) !== Boolean(settings.NAVER_API_KEY)) {
    throw new OperatorError('Set both NAVER_API_KEY_ID and NAVER_API_KEY, or neither.');
  }

  const providers: ReviewProvider[] = [];
  if (settings.NAVER_API_KEY_ID && settings.NAVER_API_KEY) {
    providers.push(
      createNaverProvider({
        baseUrl: settings.NAVER_API_URL,
        keyId: settings.NAVER_API_KEY_ID,
        key: settings.NAVER_API_KEY,
        dailyBudget: settings.NAVER_DAILY_BUDGET,
      }),
    );
  }
  if (settings.DAUM_API_KEY) {
    providers.push(
      createDaumProvider({
        baseUrl: settings.DAUM_API_URL,
        key: settings.DAUM_API_KEY,
        dailyBudget: settings.DAUM_DAILY_BUDGET,
      }),
    );
  }
  return providers;
}
