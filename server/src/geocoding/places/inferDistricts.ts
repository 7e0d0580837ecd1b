import {compact, minBy} from 'es-toolkit';
import KDBush from 'kdbush';

import {computeDistanceM, convertToDegrees, type Coordinates} from '@naranhi/core/rules/distance';

import {findProvince} from '../../regions/regions';
import {resolveRegion} from '../../regions/resolveRegion';
import type {ListedPlace} from './parsePlaceList';

const SAME_DISTRICT_RANGE_M = 500;
const SAME_PROVINCE_RANGE_M = 5000;

type Reference = Coordinates & {district: string};

/** Gives each place without a district that of the nearest known place, or only its province. */
export function inferDistricts(
  listedPlaces: ListedPlace[],
  storedPlaces: Reference[],
): ListedPlace[] {
  const references = [...storedPlaces, ...listedPlaces.map(({place}) => place)];
  const findNearest = createNearestFinder(references.filter(({district}) => district));

  return listedPlaces.map(listedPlace => {
    const {place} = listedPlace;
    const nearest = place.district ? undefined : findNearest(place);
    return nearest
      ? {...listedPlace, place: {...place, district: chooseDistrict(listedPlace, nearest)}}
      : listedPlace;
  });
}

function chooseDistrict({place, address}: ListedPlace, nearest: Reference): string {
  const province = findProvince(nearest.district)?.shortName ?? '';
  // With its province, an address that starts with 중구 is no longer ambiguous.
  const district = resolveRegion(`${province} ${address}`)?.district ?? province;
  const isAdjacent = computeDistanceM(place, nearest) <= SAME_DISTRICT_RANGE_M;
  return district === province && isAdjacent ? nearest.district : district;
}

function createNearestFinder(
  references: Reference[],
): (point: Coordinates) => Reference | undefined {
  const spatialIndex = new KDBush(references.length);
  for (const {lat, lng} of references) spatialIndex.add(lng, lat);
  spatialIndex.finish();

  return point => {
    const radius = convertToDegrees(SAME_PROVINCE_RANGE_M, point.lat).lng;
    const nearby = spatialIndex
      .within(point.lng, point.lat, radius)
      .map(index => references[index]);
    return minBy(compact(nearby), reference => computeDistanceM(point, reference));
  };
}
