import {partition, uniqBy} from 'es-toolkit';
import {sql} from 'kysely';

import type {Finding} from '../../catalogue/findings';
import type {Database, Queries} from '../../database/connection';
import {OperatorError} from '../../operatorError';
import type {Table} from '../../tabular/table';
import {formatPlaceLabel} from '../labels';
import type {Place} from '../tables';
import {deriveRegionPlaces} from './derivePlaces';
import {inferDistricts, partitionMisplaced} from './districtChecks';
import {isWithinDuplicateDistance} from './duplicates';
import {describeListedPlace, type ListedPlace, parsePlaceList} from './parsePlaceList';
import {replacePlaces, vacuumPlaces} from './replacePlaces';

export interface PlaceImportReport {
  importedCount: number;
  /** The number of places from all lists, this one included. */
  totalCount: number;
  skipped: Finding[];
}

/** Adds the places in `tables`. Each replaces an earlier listed place that has the same label. */
export async function importPlaces(
  {queries}: Database,
  tables: Table[],
  {replace = false}: {replace?: boolean} = {},
): Promise<PlaceImportReport> {
  const {listedPlaces, skipped} = parsePlaceList(tables);
  const references = await queries
    .selectFrom('place')
    .select(['district', 'lat', 'lng'])
    .where('kind', 'in', ['neighbourhood', 'road'])
    .execute();
  const [misplaced, located] = partitionMisplaced(listedPlaces, references);
  const [conflicting, accepted] = partitionConflicting(inferDistricts(located, references));
  const findings = [
    ...skipped,
    ...listFindings('Coordinates far from the district', misplaced),
    ...listFindings('Same name and area as an earlier row, but other coordinates', conflicting),
  ];
  if (accepted.length === 0) {
    const cause = findings[0] ? `${findings[0].reason}: ${findings[0].subject}` : 'It has no rows';
    throw new OperatorError(`The file has no usable place. ${cause}.`);
  }

  // A station is listed once for each of its lines.
  const imported = uniqBy(
    accepted.map(({place}) => place),
    formatPlaceLabel,
  );
  const totalCount = await queries.transaction().execute(async transaction => {
    // A concurrent import would otherwise merge into the same earlier places and lose these.
    await sql`select pg_advisory_xact_lock(hashtext('import-places'))`.execute(transaction);
    const earlierPlaces = replace ? [] : await loadListedPlaces(transaction);
    const places = uniqBy([...imported, ...earlierPlaces], formatPlaceLabel);
    await replacePlaces(transaction, {source: 'lists'}, [...deriveRegionPlaces(places), ...places]);
    return places.length;
  });
  await vacuumPlaces(queries);
  return {importedCount: imported.length, totalCount, skipped: findings};
}

/** A suggestion list cannot show two different places under one label. */
function partitionConflicting(
  listedPlaces: ListedPlace[],
): [conflicting: ListedPlace[], accepted: ListedPlace[]] {
  const firstPlaceByLabel = new Map(
    listedPlaces.toReversed().map(({place}) => [formatPlaceLabel(place), place]),
  );
  return partition(
    listedPlaces,
    ({place}) =>
      !isWithinDuplicateDistance(place, firstPlaceByLabel.get(formatPlaceLabel(place)) ?? place),
  );
}

function listFindings(reason: string, listedPlaces: ListedPlace[]): Finding[] {
  return listedPlaces.map(({place, location}) => ({
    reason,
    subject: describeListedPlace(place.name, location),
  }));
}

function loadListedPlaces(transaction: Queries): Promise<Place[]> {
  return transaction
    .selectFrom('place')
    .select(['kind', 'district', 'neighbourhood', 'name', 'aliases', 'lat', 'lng', 'pointCount'])
    .where('source', '=', 'lists')
    .where('kind', '<>', 'region')
    .orderBy('id')
    .execute();
}
