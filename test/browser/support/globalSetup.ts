import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {findChromiumPath} from '../../../dev/chromium';
import {buildPreview} from '../../../dev/previewServer/productionBuild';
import {exitWithFailure} from '../../../server/src/cli/describeFailure';

/** Builds the preview once for all workers. Returns the teardown function. */
export default async function setUpBrowserTests(): Promise<() => Promise<void>> {
  try {
    findChromiumPath();
  } catch (error) {
    exitWithFailure(error);
  }

  const buildDirectory = await mkdtemp(path.join(tmpdir(), 'naranhi-preview-'));
  await buildPreview(buildDirectory);
  process.env.PREVIEW_BUILD_DIRECTORY = buildDirectory;
  return () => rm(buildDirectory, {recursive: true});
}
