import {type Command, InvalidArgumentError} from 'commander';

import type {CommandContext} from '../cli/context';

const DEFAULT_LIMIT = 100;

export function registerFeedbackCommands(
  program: Command,
  {runWithDatabase, printLine}: CommandContext,
): void {
  program
    .command('feedback')
    .description('list the feedback that parents sent, newest first')
    .option('--limit <count>', 'maximum number of messages', parseLimit, DEFAULT_LIMIT)
    .action(async ({limit}: {limit: number}) => {
      const messages = await runWithDatabase(({queries}) =>
        queries
          .selectFrom('feedback')
          .select(({fn}) => ['text', 'createdAt', fn.countAll().over().as('totalCount')])
          .orderBy('id', 'desc')
          .limit(limit)
          .execute(),
      );
      for (const {text, createdAt} of messages) {
        printLine(createdAt.toISOString());
        // The indent prevents a message from imitating the timestamp of another.
        for (const line of text.split(/\r?\n/)) printLine(`  ${line}`);
      }
      printLine(`Showing ${messages.length} of ${messages[0]?.totalCount ?? 0} messages.`);
    });
}

function parseLimit(value: string): number {
  if (!/^[1-9]\d{0,8}$/.test(value)) throw new InvalidArgumentError('Expected a positive integer.');
  return Number(value);
}
