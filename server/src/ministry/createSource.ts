import {z} from 'zod';

import {parseEnvironment} from '../settings';
import {type ClientOptions, createClient} from './client';
import {createDownloadSource} from './downloadSource';
import {createOpenApiSource} from './openApiSource';
import type {MinistrySource} from './source';

const variablesSchema = z.object({
  MINISTRY_URL: z.url({protocol: /^https?$/}).default('https://e-childschoolinfo.moe.go.kr'),
  MINISTRY_API_KEY: z.string().trim().optional(),
});

export interface MinistrySettings extends ClientOptions {
  apiKey?: string;
}

export function readMinistrySettings(environment: NodeJS.ProcessEnv): MinistrySettings {
  const variables = parseEnvironment(variablesSchema, environment);
  return {
    baseUrl: variables.MINISTRY_URL,
    apiKey: variables.MINISTRY_API_KEY,
    requestIntervalMs: 500,
    timeoutMs: 120_000,
    retryDelayMs: 5000,
  };
}

export function createMinistrySource({apiKey, ...options}: MinistrySettings): MinistrySource {
  const fetchResource = createClient(options);
  return apiKey ? createOpenApiSource(fetchResource, apiKey) : createDownloadSource(fetchResource);
}
