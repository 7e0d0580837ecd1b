import type {Command} from 'commander';

import {formatFindings} from '../catalogue/findings';
import {placeUnplacedKindergartens} from '../catalogue/placement';
import type {CommandContext} from '../cli/context';
import {readTables} from '../tabular/readTables';
import type {AppliedChanges} from './addresses/applyStagedAddresses';
import {type AddressImportReport, importAddresses} from './addresses/importAddresses';
import {importPlaces} from './places/importPlaces';

export function registerGeocodingCommands(
  program: Command,
  {clock, runWithDatabase, printLine, reportProgress}: CommandContext,
): void {
  program
    .command('import-addresses')
    .description('load national road and lot addresses, or their changes')
    .argument('<path>', 'a zip, a directory or one entrc or match_jibun file')
    .action((inputPath: string) =>
      runWithDatabase(async database => {
        const report = await importAddresses(database, inputPath, reportProgress);
        for (const line of formatAddressReport(report)) printLine(line);
        const placedCount = await placeUnplacedKindergartens(database, clock);
        printLine(`Kindergartens placed by address: ${placedCount}`);
      }),
    );

  program
    .command('import-places')
    .description('add stations, schools, apartments or other named places to address search')
    .argument('<file>', 'a public list, or a table of name, latitude and longitude')
    .option('--replace', 'remove the places of all earlier lists')
    .action((filePath: string, options: {replace?: boolean}) =>
      runWithDatabase(async database => {
        const report = await importPlaces(database, await readTables(filePath), options);
        printLine(`Places: ${report.importedCount} imported, ${report.totalCount} in all lists`);
        for (const line of formatFindings('Skipped', report.skipped)) printLine(line);
      }),
    );
}

function formatAddressReport({roads, lots, malformedLines}: AddressImportReport): string[] {
  const skipped = malformedLines.map(subject => ({reason: 'Malformed line', subject}));
  return [
    ...formatChanges('Road addresses', roads),
    ...formatChanges('Lot addresses', lots),
    ...formatFindings('Skipped', skipped),
  ];
}

function formatChanges(heading: string, changes: AppliedChanges): string[] {
  const {storedCount, abolishedCount, unlocatedCount, mergedDistricts} = changes;
  const summary = `${heading}: ${storedCount} stored, ${abolishedCount} abolished, ${unlocatedCount} without coordinates`;
  if (mergedDistricts.length === 0) return [summary];
  return [
    summary,
    `  Covered only in part, so earlier addresses were kept: ${mergedDistricts.join(', ')}`,
  ];
}
