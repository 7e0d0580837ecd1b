import type {FastifyInstance} from 'fastify';

import type {Kindergarten} from '@naranhi/core/api/kindergarten';

import {type AppOptions, buildApp} from '../../server/src/app';
import {publishRelease} from '../../server/src/catalogue/releases';
import type {Database} from '../../server/src/database/connection';
import {createLogger} from '../../server/src/logger';
import {readServerSettings} from '../../server/src/settings';

export const TEST_TIME = new Date('2026-06-01T00:00:00Z');

/** Builds the API with default settings, a fixed clock and no log. The caller must close it. */
export function buildTestApp(
  database: Database,
  overrides: Partial<AppOptions> = {},
): FastifyInstance {
  return buildApp({
    database,
    clock: () => TEST_TIME,
    logger: createLogger('silent'),
    settings: readServerSettings({}),
    ...overrides,
  });
}

/** Replaces the whole catalogue. A running app sees it after `app.catalogue.refresh()`. */
export async function publishKindergartens(
  database: Database,
  kindergartens: Kindergarten[],
): Promise<void> {
  await publishRelease(database, 'Test release', async () => kindergartens);
}
