import {groupBy, medianBy, sumBy} from 'es-toolkit';

import {computeDistanceM, type Coordinates} from '@naranhi/core/rules/distance';

import {findProvince, listDistrictSpellings, listProvinceSpellings} from '../../regions/regions';
import {formatPlaceLabel, isTown} from '../labels';
import type {Place} from '../tables';

/** One located address, or the mean of `pointCount` addresses that share these names. */
export interface AddressPoint extends Coordinates {
  district: string;
  neighbourhood: string;
  village: string;
  road: string;
  pointCount: number;
}

/** Returns the regions, neighbourhoods, villages and roads that `points` lie in. */
export function deriveAreaPlaces(points: AddressPoint[]): Place[] {
  return [...deriveRegionPlaces(points), ...mergePlaces(points.flatMap(listLocalPlaces))];
}

/** Returns the provinces, cities and districts that `points` lie in. */
export function deriveRegionPlaces(points: (AddressPoint | Place)[]): Place[] {
  return mergePlaces(points.flatMap(listRegionPlaces));
}

export function computeMedianPoint(points: Coordinates[]): Coordinates {
  return {lat: medianBy(points, ({lat}) => lat), lng: medianBy(points, ({lng}) => lng)};
}

function listRegionPlaces({district, lat, lng, pointCount}: AddressPoint | Place): Place[] {
  const province = findProvince(district);
  if (!province) return [];
  const places = district.split(' ').map((word, index, words): Place => ({
    kind: 'region',
    district: words.slice(0, index + 1).join(' '),
    neighbourhood: '',
    name: index === 0 ? province.officialName : word,
    aliases: index === 0 ? listProvinceSpellings(province) : listDistrictSpellings(word),
    lat,
    lng,
    pointCount,
  }));
  // A metropolitan city is centred on its urban districts (구), not on its surrounding counties.
  const isOutskirts = province.districts[0]?.endsWith('구') && !district.endsWith('구');
  return isOutskirts ? places.slice(1) : places;
}

function listLocalPlaces({neighbourhood, village, road, ...point}: AddressPoint): Place[] {
  const town = isTown(neighbourhood) ? neighbourhood : '';
  // The spread comes last: keys added after a leading spread give each object its own hidden class.
  const places: Place[] = [
    {kind: 'neighbourhood', neighbourhood: '', name: neighbourhood, aliases: [], ...point},
    {kind: 'village', neighbourhood: town, name: village, aliases: [], ...point},
    {kind: 'road', neighbourhood: town, name: road, aliases: [], ...point},
  ];
  return places.filter(({name}) => name !== '');
}

/**
 * Merges places with equal labels into the one nearest their median. The median itself can
 * lie off a curved road, or in the sea between islands.
 */
function mergePlaces(places: Place[]): Place[] {
  return Object.values(groupBy(places, formatPlaceLabel)).map(group => {
    const median = computeMedianPoint(group);
    const nearest = group.reduce((best, place) =>
      computeDistanceM(place, median) < computeDistanceM(best, median) ? place : best,
    );
    return {...nearest, pointCount: sumBy(group, place => place.pointCount)};
  });
}
