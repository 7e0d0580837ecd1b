import {createMinistrySource, type MinistrySettings} from '../../server/src/ministry/createSource';
import type {MinistrySource} from '../../server/src/ministry/source';
import {type MinistryStandIn, STAND_IN_API_KEY} from './ministryStandIn';

export const ROUTES = ['download', 'open-api'] as const;
export type Route = (typeof ROUTES)[number];

/** Points the production client at `standIn`, without the pauses that spare the real site. */
export function createStandInSource(
  {baseUrl}: MinistryStandIn,
  route: Route,
  overrides: Partial<MinistrySettings> = {},
): MinistrySource {
  return createMinistrySource({
    apiKey: route === 'open-api' ? STAND_IN_API_KEY : undefined,
    requestIntervalMs: 0,
    retryDelayMs: 0,
    timeoutMs: 60_000,
    ...overrides,
    baseUrl,
  });
}
