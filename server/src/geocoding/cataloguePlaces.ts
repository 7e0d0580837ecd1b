import type {Kindergarten} from '@naranhi/core/api/kindergarten';
import {hasCoordinates} from '@naranhi/core/rules/distance';

import type {Queries} from '../database/connection';
import {parseAddressAreas} from './addressText';
import {deriveAreaPlaces} from './places/derivePlaces';
import {replacePlaces} from './places/replacePlaces';

/** Makes the areas and roads in the addresses of the active `kindergartens` searchable. */
export async function replaceCataloguePlaces(
  transaction: Queries,
  kindergartens: Kindergarten[],
): Promise<void> {
  const points = kindergartens.filter(hasCoordinates).map(({address, lat, lng}) => ({
    village: '',
    lat,
    lng,
    pointCount: 1,
    ...parseAddressAreas(address),
  }));
  await replacePlaces(transaction, {source: 'catalogue'}, deriveAreaPlaces(points));
}
