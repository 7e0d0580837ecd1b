import {type Command, InvalidArgumentError} from 'commander';

import {formatFindings} from '../catalogue/findings';
import type {CommandContext} from '../cli/context';
import {parseDate} from '../tabular/cells';
import {readTables} from '../tabular/readTables';
import {type ChildcareOptions, type ChildcareReport, importChildcare} from './importChildcare';

export function registerChildcareCommands(
  program: Command,
  {clock, runWithDatabase, printLine, reportProgress}: CommandContext,
): void {
  program
    .command('import-childcare')
    .description("import the home-based centres in one region's childcare file")
    .argument('<file>', "Seoul's CSV or the childcare portal's workbook")
    .option('--date <date>', 'the date of a file whose rows have none', parseDateOption)
    .option('--force', 'allow many removals, or older records in place of newer ones')
    .action(async (filePath: string, flags: Pick<ChildcareOptions, 'date' | 'force'>) => {
      reportProgress('Reading the file', 0, 2);
      const tables = await readTables(filePath);
      reportProgress('Saving the release', 1, 2);
      const report = await runWithDatabase(database =>
        importChildcare(database, {...flags, tables, clock}),
      );
      formatReport(report).forEach(printLine);
    });
}

function parseDateOption(text: string): string {
  const date = parseDate(text);
  if (!date) throw new InvalidArgumentError('Expected a date such as 2026-06-30.');
  return date;
}

function formatReport(report: ChildcareReport): string[] {
  const {date, loadedCount, addedCount, placedCount, removedCount} = report;
  return [
    `Childcare as of ${date}: ${loadedCount} home-based centres loaded (${addedCount} new), ` +
      `${placedCount} placed, ${removedCount} removed.`,
    `Closed or suspended: ${report.closedCount}`,
    ...formatFindings('Skipped', report.skipped),
    ...formatFindings('Warnings', report.warnings),
    report.isChanged ? 'Published a new release.' : 'Nothing changed.',
  ];
}
