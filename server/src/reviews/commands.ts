import {readFile} from 'node:fs/promises';

import type {Command} from 'commander';

import {loadActiveRelease} from '../catalogue/releases';
import type {CommandContext} from '../cli/context';
import {OperatorError} from '../operatorError';
import {canonicalizeUrl} from './canonicalUrl';
import {judgeRow, parseRows} from './judgeRows';
import {buildProfileIndex} from './judging/profileIndex';
import {createReviewProviders} from './providers/createReviewProviders';
import {hideReview} from './reviewStore';
import {runReviewCollection} from './runReviewCollection';

const EMPTY_CATALOGUE_WARNING =
  'warning: No catalogue is loaded, so namesakes are unknown. Run import-term first.\n';

export function registerReviewCommands(
  program: Command,
  {clock, runWithDatabase, printLine, reportProgress}: CommandContext,
  environment: NodeJS.ProcessEnv,
): void {
  program
    .command('collect-reviews')
    .description("search blogs and cafés for reviews, stalest first, within today's budget")
    .action(async () => {
      const providers = createReviewProviders(environment);
      await runWithDatabase(database =>
        runReviewCollection({database, clock, providers, printLine, reportProgress}),
      );
    });

  program
    .command('judge-reviews')
    .description('print {id, relevant, adScore} for each search result in a JSON Lines file')
    .argument('<file>')
    .action(async (filePath: string) => {
      const rows = parseRows(new TextDecoder().decode(await readFile(filePath)));
      if (rows.length === 0) throw new OperatorError(`${filePath} has no rows.`);
      const release = await runWithDatabase(({queries}) => loadActiveRelease(queries));
      if (!release) program.configureOutput().writeErr?.(EMPTY_CATALOGUE_WARNING);
      const profileIndex = buildProfileIndex(release?.kindergartens ?? []);
      for (const row of rows) printLine(JSON.stringify(judgeRow(row, profileIndex)));
    });

  program
    .command('hide-review')
    .description('delete a post from every kindergarten and never collect it again')
    .argument('<url>')
    .action(async (rawUrl: string) => {
      const url = canonicalizeUrl(rawUrl);
      if (!url) throw new OperatorError(`Expected an http:// or https:// URL, got "${rawUrl}".`);
      const deletedCount = await runWithDatabase(({queries}) => hideReview(queries, url));
      printLine(`Hid ${url}. Stored reviews deleted: ${deletedCount}.`);
    });
}
