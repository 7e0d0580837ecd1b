import type {Command} from 'commander';

import type {CommandContext} from '../cli/context';
import {recordJobRun, runWithJobLock} from '../jobs/jobRuns';
import {OperatorError} from '../operatorError';
import {refreshDisclosure} from './refresh';
import type {MinistrySource} from './source';

export function registerMinistryCommands(
  program: Command,
  {clock, runWithDatabase, printLine, reportProgress}: CommandContext,
  createSource: () => MinistrySource,
): void {
  program
    .command('refresh')
    .description("fetch and import the ministry's newest term")
    .option('--force', 'allow many removals, or older records in place of newer ones')
    .action(({force}: {force?: boolean}) =>
      runWithDatabase(async database => {
        const source = createSource();
        const hasRun = await runWithJobLock(database.queries, 'refresh', () =>
          recordJobRun(database.queries, clock, 'refresh', () =>
            refreshDisclosure({database, source, clock, force, printLine, reportProgress}),
          ),
        );
        if (!hasRun) throw new OperatorError('Another process is already running refresh.');
      }),
    );
}
