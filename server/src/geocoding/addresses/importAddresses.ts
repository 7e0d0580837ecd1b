import {compact, uniq} from 'es-toolkit';
import {sql} from 'kysely';

import type {Database, Queries} from '../../database/connection';
import {OperatorError} from '../../operatorError';
import type {ReportProgress} from '../../progress';
import {findProvince} from '../../regions/regions';
import {vacuumPlaces} from '../places/replacePlaces';
import {openAddressFiles} from './addressFiles';
import {replaceAddressPlaces} from './addressPlaces';
import {
  type AppliedChanges,
  applyStagedAddresses,
  listStagedDistricts,
} from './applyStagedAddresses';
import {createStagingTable, stageAddressFile} from './stageAddressFile';

export interface AddressImportReport {
  roads: AppliedChanges;
  lots: AppliedChanges;
  malformedLines: string[];
}

/** Imports national address files in one transaction. Searches see the earlier data until it ends. */
export async function importAddresses(
  {queries}: Database,
  inputPath: string,
  reportProgress: ReportProgress = () => {},
): Promise<AddressImportReport> {
  const report = await queries.transaction().execute(async transaction => {
    // Blocks other imports and no reader.
    await sql`lock table address in exclusive mode`.execute(transaction);
    await sql`set local work_mem = '64MB'`.execute(transaction);
    const malformedLines = await stageAddressFiles(transaction, inputPath, reportProgress);
    const provinces = uniq(compact((await listStagedDistricts(transaction)).map(findProvince)));
    if (provinces.length === 0) {
      throw new OperatorError(
        `${inputPath} has no address lines. Expected entrc_*.txt or match_jibun_*.txt.`,
      );
    }

    reportProgress('Storing addresses', 0, 2);
    const roads = await applyStagedAddresses(transaction, 'road');
    await sql`analyze address`.execute(transaction);
    reportProgress('Storing addresses', 1, 2);
    const lots = await applyStagedAddresses(transaction, 'lot');
    if (
      lots.unlocatedCount > 0 &&
      roads.storedCount + lots.storedCount + lots.abolishedCount === 0
    ) {
      throw new OperatorError(
        'No lot belongs to a stored road address. Import the entrc files of the same month first.',
      );
    }

    for (const [index, {regionCode, officialName}] of provinces.entries()) {
      reportProgress(`Indexing ${officialName}`, index, provinces.length);
      await replaceAddressPlaces(transaction, regionCode);
    }
    return {roads, lots, malformedLines};
  });
  // Otherwise the first searches write hint bits and compete with autovacuum.
  await sql`vacuum address`.execute(queries);
  await vacuumPlaces(queries);
  return report;
}

async function stageAddressFiles(
  transaction: Queries,
  inputPath: string,
  reportProgress: ReportProgress,
): Promise<string[]> {
  await createStagingTable(transaction);
  const malformedLines: string[] = [];
  for await (const file of openAddressFiles(inputPath)) {
    malformedLines.push(...(await stageAddressFile(transaction, file, reportProgress)));
  }
  // Autovacuum does not analyse temporary tables.
  await sql`analyze staged_address`.execute(transaction);
  return malformedLines;
}
