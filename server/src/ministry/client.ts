import axios from 'axios';
import {attempt, delay, retry} from 'es-toolkit';
import type {z} from 'zod';

import {OperatorError} from '../operatorError';

const RETRY_COUNT = 3;
const MAX_RESPONSE_BYTES = 100 * 1024 * 1024;

export interface ClientOptions {
  baseUrl: string;
  /** The pause before each request. */
  requestIntervalMs: number;
  /** Covers the whole response, body included. */
  timeoutMs: number;
  /** The pause before the first retry. It doubles for each further one. */
  retryDelayMs: number;
}

/**
 * Fetches `path` and parses its body. The ministry reports many failures as HTTP 200, so a body
 * that `parseBody` rejects is retried like a failed request.
 */
export type FetchResource = <T>(
  path: string,
  params: Record<string, string | number>,
  parseBody: (body: string) => T,
) => Promise<T>;

export function createClient(options: ClientOptions): FetchResource {
  const {baseUrl, requestIntervalMs, timeoutMs, retryDelayMs} = options;
  const http = axios.create({
    baseURL: baseUrl,
    responseType: 'text',
    maxContentLength: MAX_RESPONSE_BYTES,
    headers: {'User-Agent': 'Mozilla/5.0 (compatible; Naranhi)', Referer: `${baseUrl}/openData.do`},
  });

  return async (path, params, parseBody) => {
    try {
      return await retry(
        async () => {
          await delay(requestIntervalMs);
          const signal = AbortSignal.timeout(timeoutMs);
          return parseBody((await http.get<string>(path, {params, signal})).data);
        },
        {retries: RETRY_COUNT, delay: attemptIndex => retryDelayMs * 2 ** attemptIndex},
      );
    } catch (error) {
      if (!(error instanceof Error)) throw error;
      const reason = axios.isCancel(error) ? `Timed out after ${timeoutMs} ms` : error.message;
      // No `cause`: an axios error holds the query string, and with it the API key.
      throw new OperatorError(`GET ${baseUrl}${path} failed ${RETRY_COUNT + 1} times. ${reason}.`);
    }
  };
}

/** The error quotes nothing from `body`, because an error page can echo the API key. */
export function parseJsonBody<T>(schema: z.ZodType<T>, body: string): T {
  const [syntaxError, json] = attempt(() => JSON.parse(body));
  if (syntaxError) throw new Error('The response is not JSON');
  const {data, error} = schema.safeParse(json);
  if (error) throw new Error(`The response has no valid "${error.issues[0]?.path.join('.')}"`);
  return data;
}
