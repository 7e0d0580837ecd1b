import {compact, groupBy, mapValues, minBy, partition} from 'es-toolkit';
import KDBush from 'kdbush';

import {computeDistanceM, convertToDegrees, type Coordinates} from '@naranhi/core/rules/distance';

import {findProvince} from '../../regions/regions';
import {resolveRegion} from '../../regions/resolveRegion';
import {computeMedianPoint} from './derivePlaces';
import type {ListedPlace} from './parsePlaceList';

const SAME_DISTRICT_RANGE_M = 500;
const SAME_PROVINCE_RANGE_M = 5000;
/** The median of fewer points can be a wrong point. */
const MIN_DISTRICT_POINT_COUNT = 3;
const MAX_URBAN_DISTRICT_RADIUS_M = 50_000;
/** Some cities and counties include distant islands. */
const MAX_DISTRICT_RADIUS_M = 220_000;

type Reference = Coordinates & {district: string};

/** A list can be too sparse to judge a place by its neighbours, so the district's median does. */
export function partitionMisplaced(
  listedPlaces: ListedPlace[],
  storedPlaces: Reference[],
): [misplaced: ListedPlace[], accepted: ListedPlace[]] {
  const pointsByDistrict = groupBy(
    listReferences(listedPlaces, storedPlaces),
    ({district}) => district,
  );
  const centreByDistrict = mapValues(pointsByDistrict, points =>
    points.length < MIN_DISTRICT_POINT_COUNT ? null : computeMedianPoint(points),
  );
  return partition(listedPlaces, ({place}) => {
    const radiusM = place.district.endsWith('구')
      ? MAX_URBAN_DISTRICT_RADIUS_M
      : MAX_DISTRICT_RADIUS_M;
    return computeDistanceM(place, centreByDistrict[place.district] ?? place) > radiusM;
  });
}

/** Gives each place without a district that of the nearest known place, or only its province. */
export function inferDistricts(
  listedPlaces: ListedPlace[],
  storedPlaces: Reference[],
): ListedPlace[] {
  const findNearest = createNearestFinder(listReferences(listedPlaces, storedPlaces));

  return listedPlaces.map(listedPlace => {
    const {place} = listedPlace;
    const nearest = place.district ? undefined : findNearest(place);
    return nearest
      ? {...listedPlace, place: {...place, district: chooseDistrict(listedPlace, nearest)}}
      : listedPlace;
  });
}

function listReferences(listedPlaces: ListedPlace[], storedPlaces: Reference[]): Reference[] {
  const places = [...storedPlaces, ...listedPlaces.map(({place}) => place)];
  return places.filter(({district}) => district !== '');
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
