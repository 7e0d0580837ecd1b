import fs from 'node:fs/promises';
import path from 'node:path';

import {type Command, InvalidArgumentError} from 'commander';

import {rollBackRelease} from '../catalogue/releases';
import type {CommandContext} from '../cli/context';
import type {ReportProgress} from '../progress';
import {isTableFile, readTables} from '../tabular/readTables';
import type {Table} from '../tabular/table';
import {parseTerm} from './cells';
import {importTerm, type ImportTermOptions} from './importTerm';
import {formatImportReport} from './report';

/** Hidden files, and the lock file that Excel keeps beside an open workbook. */
const IGNORED_FILE_PATTERN = /^(\.|~\$)/;

export function registerDisclosureCommands(program: Command, context: CommandContext): void {
  const {clock, runWithDatabase, printLine, reportProgress} = context;

  program
    .command('import-term')
    .description("import the ministry's downloads for one term")
    .argument('<path>', 'a JSON, CSV or Excel file, or a directory of them')
    .requiredOption('--term <term>', 'the term of the files, such as 2025-1', parseTermOption)
    .option('--partial', 'add or update the listed kindergartens and keep the rest')
    .option('--force', 'allow many removals, or older records in place of newer ones')
    .action(
      async (sourcePath: string, flags: Pick<ImportTermOptions, 'term' | 'partial' | 'force'>) => {
        const tables = readFiles(await listTableFiles(sourcePath), reportProgress);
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

async function listTableFiles(sourcePath: string): Promise<string[]> {
  if (!(await fs.stat(sourcePath)).isDirectory()) return [sourcePath];
  const fileNames = await fs.readdir(sourcePath);
  return fileNames
    .filter(fileName => isTableFile(fileName) && !IGNORED_FILE_PATTERN.test(fileName))
    .sort()
    .map(fileName => path.join(sourcePath, fileName));
}

async function* readFiles(
  filePaths: string[],
  reportProgress: ReportProgress,
): AsyncGenerator<Table> {
  for (const [index, filePath] of filePaths.entries()) {
    reportProgress(`Reading ${path.basename(filePath)}`, index, filePaths.length);
    yield* await readTables(filePath);
  }
}
