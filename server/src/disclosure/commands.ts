import {type Command, InvalidArgumentError} from 'commander';

import {rollBackRelease} from '../catalogue/releases';
import type {CommandContext} from '../cli/context';
import {parseTerm} from './cells';
import {importTerm, type ImportTermOptions} from './importTerm';
import {formatImportReport} from './report';
import {listTermFiles, readTermFiles} from './termFiles';

export function registerDisclosureCommands(program: Command, context: CommandContext): void {
  const {clock, runWithDatabase, printLine, reportProgress} = context;

  program
    .command('import-term')
    .description("import the ministry's downloads for one term")
    .argument('<path>', 'a JSON, CSV or Excel file, or a directory of them')
    .requiredOption('--term <term>', 'the term of the files, such as 2025-1', parseTermOption)
    .option('--partial', 'add or update the listed kindergartens and keep the rest')
    .option(
      '--force',
      'allow many removals or cleared values, or older records in place of newer ones',
    )
    .action(
      async (sourcePath: string, flags: Pick<ImportTermOptions, 'term' | 'partial' | 'force'>) => {
        const tables = readTermFiles(await listTermFiles(sourcePath), reportProgress);
        const report = await runWithDatabase(database =>
          importTerm(database, {...flags, tables, clock, reportProgress}),
        );
        formatImportReport(report).forEach(printLine);
      },
    );

  program
    .command('rollback')
    .description('discard the active release and restore the previous one')
    .action(async () => {
      const {removed, restored} = await runWithDatabase(rollBackRelease);
      printLine(`Removed the release "${removed}" and restored "${restored}".`);
    });
}

function parseTermOption(text: string): string {
  const term = parseTerm(text);
  if (!term) throw new InvalidArgumentError('Expected a term such as 2025-1.');
  return term;
}
