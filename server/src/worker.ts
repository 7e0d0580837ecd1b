import {exitWithFailure} from './cli/describeFailure';
import {runWorker} from './jobs/runWorker';
import {createMinistrySource, readMinistrySettings} from './ministry/createSource';

try {
  await runWorker(process.env, createMinistrySource(readMinistrySettings(process.env)));
} catch (error) {
  exitWithFailure(error);
}
