import axios, {type AxiosError} from 'axios';
import type {z} from 'zod';

import {type FailureKind, ProviderError} from './ReviewProvider';

const REQUEST_TIMEOUT_MS = 10_000;
const MAX_RESPONSE_BYTES = 2 * 1024 * 1024;

interface SearchRequest<Body> {
  url: string;
  headers: Record<string, string>;
  params: Record<string, string | number>;
  bodySchema: z.ZodType<Body>;
  /** Matches the error body that means the quota is spent, as opposed to too high a rate. */
  quotaErrorSchema: z.ZodType;
}

export async function requestSearch<Body>(request: SearchRequest<Body>): Promise<Body> {
  const {status, data} = await axios
    .get<unknown>(request.url, {
      headers: request.headers,
      params: request.params,
      timeout: REQUEST_TIMEOUT_MS,
      maxContentLength: MAX_RESPONSE_BYTES,
      // A redirect would forward the key headers to another host.
      maxRedirects: 0,
      validateStatus: null,
    })
    .catch((error: AxiosError) => {
      // The AxiosError is not kept as `cause`, because it holds the key headers.
      throw new ProviderError('unavailable', error.code ?? error.message);
    });

  if (request.quotaErrorSchema.safeParse(data).success) {
    throw new ProviderError('quota_exceeded', `HTTP ${status}`);
  }
  if (status !== 200) throw new ProviderError(classifyStatus(status), `HTTP ${status}`);
  const body = request.bodySchema.safeParse(data);
  if (!body.success) throw new ProviderError('unavailable', 'unexpected response body');
  return body.data;
}

function classifyStatus(status: number): FailureKind {
  if (status === 401 || status === 403) return 'unauthorized';
  if (status === 429) return 'throttled';
  return status >= 500 ? 'unavailable' : 'invalid_request';
}
