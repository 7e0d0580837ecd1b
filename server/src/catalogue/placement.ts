import {round} from 'es-toolkit';

import type {Kindergarten} from '@naranhi/core/api/kindergarten';
import {type Coordinates, hasCoordinates} from '@naranhi/core/rules/distance';

import type {Clock} from '../clock';
import type {Database, Queries} from '../database/connection';
import {locateAddresses} from '../geocoding/locateAddresses';
import {type CoordinateFault, createCoordinateChecker} from './coordinateChecks';
import {describeKindergarten, type Finding} from './findings';
import {publishRelease} from './releases';

/** About 1 cm. Six decimals can change a distance that is rounded to the metre. */
const COORDINATE_DECIMAL_COUNT = 7;

const FAULT_DESCRIPTIONS: Record<CoordinateFault | 'missing', string> = {
  missing: 'No coordinates',
  outside_korea: 'Coordinates outside Korea',
  placeholder: 'Placeholder coordinates',
  misplaced: 'Coordinates in another province',
};

/**
 * Replaces the missing or wrong coordinates of `imported` with those of the exact address, or with
 * null. `retained` is the rest of the next release, and serves only as a reference.
 */
export async function placeKindergartens(
  queries: Queries,
  imported: readonly Kindergarten[],
  retained: readonly Kindergarten[],
): Promise<{kindergartens: Kindergarten[]; doubted: Finding[]}> {
  const findFault = createCoordinateChecker([...imported, ...retained].filter(hasCoordinates));
  const faults = imported.map(record => (hasCoordinates(record) ? findFault(record) : 'missing'));
  const addresses = imported.filter((_, index) => faults[index]).map(({address}) => address);
  const coordinatesByAddress = await locateAddresses(queries, addresses);

  const doubted: Finding[] = [];
  const kindergartens = imported.map((record, index) => {
    const fault = faults[index];
    if (!fault) return setCoordinates(record, record);

    const coordinates = coordinatesByAddress.get(record.address);
    const outcome = coordinates ? 'placed by address' : 'left out of radius search';
    doubted.push({
      reason: `${FAULT_DESCRIPTIONS[fault]}, ${outcome}`,
      subject: describeKindergarten(record),
    });
    return setCoordinates(record, coordinates ?? {lat: null, lng: null});
  });
  return {kindergartens, doubted};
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
