import {test as base, expect} from '@playwright/test';

import type {Kindergarten} from '@naranhi/core/api/kindergarten';

import {findChromiumPath} from '../../../dev/chromium';
import {serveBuiltPreview} from '../../../dev/previewServer/productionBuild';
import {buildTestApp, publishKindergartens, TEST_TIME} from '../../support/api';
import {createTestDatabase, type TestDatabase} from '../../support/database';
import {AppDriver} from './AppDriver';
import {DEFAULT_CATALOGUE} from './catalogue';

/** The real API on a throw-away database. A worker's tests share it, one at a time. */
export interface TestServer {
  url: string;
  database: TestDatabase;
  /** Replaces the catalogue until the end of the test. */
  publishCatalogue: (kindergartens: Kindergarten[]) => Promise<void>;
}

export const test = base.extend<{app: AppDriver}, {server: TestServer}>({
  launchOptions: ({launchOptions}, use) =>
    use({...launchOptions, executablePath: findChromiumPath()}),

  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, use) => {
      const database = await createTestDatabase();
      const api = buildTestApp(database);
      const preview = await serveBuiltPreview(process.env.PREVIEW_BUILD_DIRECTORY!, api);
      await use({
        url: preview.url,
        database,
        publishCatalogue: async kindergartens => {
          await publishKindergartens(database, kindergartens);
          await api.catalogue.refresh();
        },
      });
      await preview.close();
      await api.close();
      await database.drop();
    },
    {scope: 'worker'},
  ],

  baseURL: ({server}, use) => use(server.url),

  app: [
    async ({page, server, locale}, use) => {
      const pageErrors: Error[] = [];
      page.on('pageerror', error => pageErrors.push(error));
      const externalUrls: string[] = [];
      page.on('request', request => {
        const url = request.url();
        if (/^https?:/.test(url) && !url.startsWith(`${server.url}/`)) externalUrls.push(url);
      });
      await server.publishCatalogue(DEFAULT_CATALOGUE);
      await page.clock.install({time: TEST_TIME});

      await use(new AppDriver(page, locale));

      expect(pageErrors, 'uncaught errors in the page').toEqual([]);
      expect(externalUrls, 'requests to other hosts').toEqual([]);
    },
    {auto: true},
  ],
});

export {expect};

/** Waits until the list has exactly these rows, from top to bottom. Each pattern spans lines. */
export async function expectResults(app: AppDriver, rowPatterns: string[]): Promise<void> {
  const expectedRows = rowPatterns.map(pattern => expect.stringMatching(new RegExp(pattern, 's')));
  await expect.poll(() => app.getResultTexts()).toEqual(expectedRows);
}
