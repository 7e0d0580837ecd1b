import axios, {type AxiosRequestConfig, isAxiosError} from 'axios';
import type {z} from 'zod';

import {type ErrorResponse, errorResponseSchema} from '@naranhi/core/api/error';
import {kindergartenDetailSchema, termRangeSchema} from '@naranhi/core/api/kindergarten';
import {reviewsResponseSchema} from '@naranhi/core/api/reviews';
import {
  type NearestParameters,
  nearestResponseSchema,
  searchResponseSchema,
} from '@naranhi/core/api/search';
import {geocodeResponseSchema, nameSearchResponseSchema} from '@naranhi/core/api/suggestions';

import type {Api} from './Api';

const REQUEST_TIMEOUT_MS = 10_000;

export function createHttpApi(baseUrl: string): Api {
  const client = axios.create({baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS});

  async function getJson<T>(
    path: string,
    schema: z.ZodType<T>,
    config: AxiosRequestConfig,
  ): Promise<T> {
    const response = await client.get(path, config);
    return schema.parse(response.data);
  }

  return {
    searchKindergartens: (parameters, signal) =>
      getJson('/kindergartens', searchResponseSchema, {
        params: serializeParameters(parameters),
        signal,
      }),
    findNearest: (parameters, signal) =>
      getJson('/kindergartens/nearest', nearestResponseSchema, {
        params: serializeParameters(parameters),
        signal,
      }),
    findByName: (q, signal) =>
      getJson('/kindergartens/by-name', nameSearchResponseSchema, {params: {q}, signal}),
    getReviews: (id, signal) =>
      getJson(`/kindergartens/${encodeURIComponent(id)}/reviews`, reviewsResponseSchema, {signal}),
    getDataTerms: signal => getJson('/data-terms', termRangeSchema, {signal}),
    geocodeAddress: (q, signal) =>
      getJson('/geocode', geocodeResponseSchema, {params: {q}, signal}),

    async getKindergarten(id, signal) {
      try {
        return await getJson(`/kindergartens/${encodeURIComponent(id)}`, kindergartenDetailSchema, {
          signal,
        });
      } catch (error) {
        // A proxy or captive portal can also answer 404, so the status alone proves nothing.
        if (getErrorCode(error) === 'kindergarten_not_found') return null;
        throw error;
      }
    },

    async sendFeedback(text) {
      try {
        // A captive portal answers 200, which must not count as delivered.
        await client.post('/feedback', {text}, {validateStatus: status => status === 204});
        return 'sent';
      } catch (error) {
        if (getErrorCode(error) === 'rate_limited') return 'rate_limited';
        throw error;
      }
    },
  };
}

function serializeParameters(parameters: NearestParameters): Record<string, unknown> {
  return {...parameters, types: parameters.types?.length ? parameters.types.join(',') : undefined};
}

function getErrorCode(error: unknown): ErrorResponse['code'] | undefined {
  if (!isAxiosError(error)) return undefined;
  return errorResponseSchema.safeParse(error.response?.data).data?.code;
}
