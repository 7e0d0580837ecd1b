import {round} from 'es-toolkit';

import type {Kindergarten} from '@naranhi/core/api/kindergarten';
import {type Coordinates, hasCoordinates} from '@naranhi/core/rules/distance';

import type {Clock} from '../clock';
import type {Database, Queries} from '../database/connection';
import {locateAddresses} from '../geocoding/locateAddresses';
import {type CoordinateFault, createCoordinateChecker, isInKorea} from './coordinateChecks';
import {describeKindergarten, type Finding} from './findings';
import {publishRelease} from './releases';
import {isSameSite} from './sites';

/** About 1 cm. Six decimals can change a distance that is rounded to the metre. */
const COORDINATE_DECIMAL_COUNT = 7;
/** Coordinates with no more decimals than this are off by up to 1 km. */
const IMPRECISE_DECIMAL_COUNT = 2;

type PlacementFault = CoordinateFault | 'missing' | 'imprecise';

const FAULT_DESCRIPTIONS: Record<PlacementFault, string> = {
  imprecise: 'Imprecise coordinates',
  missing: 'No coordinates',
  outside_korea: 'Coordinates outside Korea',
  placeholder: 'Placeholder coordinates',
  misplaced: 'Coordinates in another province',
};

/**
 * Replaces the missing or wrong coordinates of `imported` with those of the same site in `current`,
 * else with those of the exact address, else with null. `retained` is the rest of the next release.
 */
export async function placeKindergartens(
  queries: Queries,
  imported: readonly Kindergarten[],
  retained: readonly Kindergarten[],
  current: readonly Kindergarten[] = [],
): Promise<{kindergartens: Kindergarten[]; warnings: Finding[]}> {
  const records = imported.map(correctSwappedCoordinates);
  const checkCoordinates = createCoordinateChecker(
    [...records, ...retained].filter(hasCoordinates),
  );
  const currentById = new Map(current.filter(hasCoordinates).map(record => [record.id, record]));

  function findEarlierPoint({id, address}: Kindergarten): Coordinates | null {
    const earlier = currentById.get(id);
    return earlier && isSameSite(earlier.address, address) ? earlier : null;
  }

  function findFault(record: Kindergarten): PlacementFault | null {
    if (!hasCoordinates(record)) return 'missing';
    const hasLostPrecision =
      isImprecise(record) && !isImprecise(findEarlierPoint(record) ?? record);
    return checkCoordinates(record) ?? (hasLostPrecision ? 'imprecise' : null);
  }

  const faults = records.map(findFault);
  const addresses = records.filter((_, index) => faults[index]).map(({address}) => address);
  const coordinatesByAddress = await locateAddresses(queries, addresses);

  const warnings: Finding[] = [];
  const kindergartens = records.map((record, index) => {
    const fault = faults[index];
    if (!fault) return setCoordinates(record, record);

    const earlierPoint = findEarlierPoint(record);
    const coordinates = earlierPoint ?? coordinatesByAddress.get(record.address);
    const source = earlierPoint ? 'as before' : 'by address';
    const outcome = coordinates ? `placed ${source}` : 'left out of radius search';
    warnings.push({
      reason: `${FAULT_DESCRIPTIONS[fault]}, ${outcome}`,
      subject: describeKindergarten(record),
    });
    return setCoordinates(record, coordinates ?? {lat: null, lng: null});
  });
  return {kindergartens, warnings};
}

/** Looks up each record that has no coordinates by its address. Returns how many were placed. */
export async function placeUnplacedKindergartens(
  database: Database,
  clock: Clock,
): Promise<number> {
  let placedCount = 0;
  await publishRelease(database, 'Placement by address', async (current, transaction) => {
    const addresses = current.filter(record => !hasCoordinates(record)).map(({address}) => address);
    const coordinatesByAddress = await locateAddresses(transaction, addresses);
    const updatedAt = clock().toISOString();

    return current.map(record => {
      const coordinates = coordinatesByAddress.get(record.address);
      if (hasCoordinates(record) || !coordinates) return record;
      placedCount++;
      return setCoordinates({...record, updatedAt}, coordinates);
    });
  });
  return placedCount;
}

function correctSwappedCoordinates(record: Kindergarten): Kindergarten {
  const swapped = {lat: record.lng, lng: record.lat};
  return hasCoordinates(swapped) && isInKorea(swapped) ? {...record, ...swapped} : record;
}

function isImprecise({lat, lng}: Coordinates): boolean {
  return [lat, lng].some(degrees => degrees === round(degrees, IMPRECISE_DECIMAL_COUNT));
}

function setCoordinates(
  record: Kindergarten,
  {lat, lng}: Pick<Kindergarten, keyof Coordinates>,
): Kindergarten {
  return {
    ...record,
    lat: lat === null ? null : round(lat, COORDINATE_DECIMAL_COUNT),
    lng: lng === null ? null : round(lng, COORDINATE_DECIMAL_COUNT),
  };
}
