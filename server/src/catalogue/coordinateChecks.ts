import {groupBy, medianBy, memoize} from 'es-toolkit';
import KDBush from 'kdbush';

import {computeDistanceM, convertToDegrees, type Coordinates} from '@naranhi/core/rules/distance';

import type {Region} from '../regions/regions';

const KOREA_BOUNDS = {minLat: 33, maxLat: 38.7, minLng: 124.5, maxLng: 131.9};
/** The childcare portal's default for an address that it could not locate. */
const PORTAL_PLACEHOLDER_COORDINATES = {lat: 37.56647, lng: 126.977963};
const MIN_PLACEHOLDER_DISTRICT_COUNT = 3;
const NEIGHBOUR_RANGE_M = 5000;
const MIN_MEDIAN_SITE_COUNT = 3;
const MIN_OUTLIER_DISTANCE_M = 30_000;
const MIN_OUTLIER_SPREAD_RATIO = 3;

type Site = Coordinates & Region;

export type CoordinateFault = 'outside_korea' | 'placeholder' | 'misplaced';

/** Creates a function that judges a member of `sites` against the others. */
export function createCoordinateChecker(
  sites: readonly Site[],
): (site: Site) => CoordinateFault | null {
  const sitesByDistrict = groupBy(sites, ({district}) => district);
  const sitesByProvince = groupBy(sites, ({regionCode}) => regionCode);
  const getExtent = memoize(computeExtent);
  const spatialIndex = new KDBush(sites.length);
  for (const {lat, lng} of sites) spatialIndex.add(lng, lat);
  spatialIndex.finish();

  function isPlaceholder(site: Site): boolean {
    const indexesAtPoint = spatialIndex.range(site.lng, site.lat, site.lng, site.lat);
    const districts = new Set(indexesAtPoint.map(index => sites[index]?.district));
    return (
      districts.size >= MIN_PLACEHOLDER_DISTRICT_COUNT ||
      computeDistanceM(site, PORTAL_PLACEHOLDER_COORDINATES) === 0
    );
  }

  function isOutlier(site: Site): boolean {
    const peers = [sitesByDistrict[site.district], sitesByProvince[site.regionCode]].find(
      group => group && group.length >= MIN_MEDIAN_SITE_COUNT,
    );
    if (!peers) return true;
    const {centre, radiusM} = getExtent(peers);
    return computeDistanceM(centre, site) > radiusM;
  }

  function isAmongAnotherProvince({lat, lng, regionCode}: Site): boolean {
    const range = convertToDegrees(NEIGHBOUR_RANGE_M, lat);
    const indexes = spatialIndex.range(
      lng - range.lng,
      lat - range.lat,
      lng + range.lng,
      lat + range.lat,
    );
    const otherProvinceCount = indexes.filter(
      index => sites[index]?.regionCode !== regionCode,
    ).length;
    const neighbourCount = indexes.length - 1;
    return otherProvinceCount > neighbourCount / 2;
  }

  return site => {
    if (!isInKorea(site)) return 'outside_korea';
    if (isPlaceholder(site)) return 'placeholder';
    return isOutlier(site) && isAmongAnotherProvince(site) ? 'misplaced' : null;
  };
}

export function isInKorea({lat, lng}: Coordinates): boolean {
  const {minLat, maxLat, minLng, maxLng} = KOREA_BOUNDS;
  return lat >= minLat && lat <= maxLat && lng >= minLng && lng <= maxLng;
}

/** The radius grows with the spread of `sites`, because some districts are scattered islands. */
function computeExtent(sites: readonly Site[]): {centre: Coordinates; radiusM: number} {
  const centre = {lat: medianBy(sites, ({lat}) => lat), lng: medianBy(sites, ({lng}) => lng)};
  const spreadM = medianBy(sites, site => computeDistanceM(centre, site));
  return {centre, radiusM: Math.max(MIN_OUTLIER_DISTANCE_M, spreadM * MIN_OUTLIER_SPREAD_RATIO)};
}
