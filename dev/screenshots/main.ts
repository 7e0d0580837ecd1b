import path from 'node:path';

import {exitWithFailure} from '../../server/src/cli/describeFailure';
import type {AppDriver} from '../../test/browser/support/AppDriver';
import {TEST_TIME} from '../../test/support/api';
import {runPreviewSession} from '../previewServer/previewSession';
import {loadSample} from '../sample/loadSample';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../docs/screenshots');
const LANGUAGES = ['ko', 'en'];
const COMPARED_RESULT_COUNT = 3;
/** Longer than a toast is visible. */
const SETTLE_DELAY_MS = 3500;

async function captureScreens(app: AppDriver, language: string): Promise<void> {
  const {page, labels, resultRows} = app;

  async function captureScreen(screenName: string): Promise<void> {
    const filePath = path.join(OUTPUT_DIRECTORY, `${screenName}-${language}.png`);
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({path: filePath});
    console.log(`Wrote ${path.relative(process.cwd(), filePath)}`);
  }

  await page.clock.install({time: TEST_TIME});
  await app.launchAndSearch();
  await resultRows.first().waitFor();
  await captureScreen('search');

  await app.getButton(labels.search.view.map).click();
  await captureScreen('map');
  await app.getButton(labels.search.view.list).click();

  await resultRows.first().getByRole('button').first().click();
  await captureScreen('detail');
  await app.goBack();

  for (let index = 0; index < COMPARED_RESULT_COUNT; index++) {
    await app.openTab(labels.common.tabs.search);
    await resultRows.nth(index).getByRole('button').last().click();
  }
  await app.openTab(labels.common.tabs.compare);
  await captureScreen('compare');
}

await runPreviewSession(
  database => loadSample(database, () => TEST_TIME),
  async createDriver => {
    for (const language of LANGUAGES) {
      await captureScreens(
        await createDriver({locale: language, deviceScaleFactor: 1.25}),
        language,
      );
    }
  },
).catch(exitWithFailure);
