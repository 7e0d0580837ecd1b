import type {Command} from 'commander';

import {formatFindings} from '../catalogue/findings';
import type {CommandContext} from '../cli/context';
import {readTables} from '../tabular/readTables';
import {importVacancies, type VacancyImportReport} from './importVacancies';

export function registerVacancyCommands(
  program: Command,
  {clock, runWithDatabase, printLine, reportProgress}: CommandContext,
): void {
  program
    .command('import-vacancies')
    .description('import dated reports of open places by age')
    .argument('<file>', 'a CSV or Excel file with the columns in docs/operations.md')
    .action(async (filePath: string) => {
      reportProgress('Reading the file', 0, 2);
      const tables = await readTables(filePath);
      reportProgress('Saving the release', 1, 2);
      const report = await runWithDatabase(database => importVacancies(database, {tables, clock}));
      formatReport(report).forEach(printLine);
    });
}

function formatReport(report: VacancyImportReport): string[] {
  const {rowCount, matchedCount, unmatchedCount, loadedCount} = report;
  return [
    `Vacancies: ${rowCount} rows, ${matchedCount} of ${matchedCount + unmatchedCount} ` +
      `kindergartens recognised, ${loadedCount} reports loaded.`,
    ...formatFindings('Skipped', report.skipped),
    report.isChanged ? 'Published a new release.' : 'Nothing changed.',
  ];
}
