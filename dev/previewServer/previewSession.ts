import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {type BrowserContextOptions, chromium} from '@playwright/test';

import type {Database} from '../../server/src/database/connection';
import {AppDriver} from '../../test/browser/support/AppDriver';
import {buildTestApp} from '../../test/support/api';
import {createTestDatabase} from '../../test/support/database';
import {findChromiumPath} from '../chromium';
import {PHONE_VIEWPORT} from '../preview/deviceState';
import {buildPreview, serveBuiltPreview} from './productionBuild';

/** Returns a driver for a new phone, on which the app is not launched yet. */
export type CreateDriver = (options?: BrowserContextOptions) => Promise<AppDriver>;

/** Calls `run` with the production build in Chromium, on a throw-away database that `loadData` fills. */
export async function runPreviewSession(
  loadData: (database: Database) => Promise<unknown>,
  run: (createDriver: CreateDriver) => Promise<void>,
): Promise<void> {
  const cleanups: (() => Promise<unknown>)[] = [];
  try {
    const browser = await chromium.launch({executablePath: findChromiumPath()});
    cleanups.push(() => browser.close());

    const database = await createTestDatabase();
    cleanups.push(database.drop);
    await loadData(database);

    const buildDirectory = await mkdtemp(path.join(tmpdir(), 'naranhi-preview-'));
    cleanups.push(() => rm(buildDirectory, {recursive: true}));
    await buildPreview(buildDirectory);

    const api = buildTestApp(database);
    cleanups.push(() => api.close());
    const preview = await serveBuiltPreview(buildDirectory, api);
    cleanups.push(preview.close);

    await run(async options => {
      const page = await browser.newPage({
        baseURL: preview.url,
        viewport: PHONE_VIEWPORT,
        ...options,
      });
      return new AppDriver(page, options?.locale);
    });
  } finally {
    for (const cleanup of cleanups.reverse()) await cleanup();
  }
}
