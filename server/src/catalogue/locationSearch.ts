import KDBush from 'kdbush';

import type {KindergartenDetail} from '@naranhi/core/api/kindergarten';
import type {NearestParameters} from '@naranhi/core/api/search';
import {
  computeDistanceM,
  convertToDegrees,
  type Coordinates,
  hasCoordinates,
} from '@naranhi/core/rules/distance';
import {matchesFilters} from '@naranhi/core/rules/filters';

import {serializeStaticFields} from './searchResponse';

const NEAREST_COUNT = 3;
const NEAREST_SEARCH_RADII_KM = [5, 20, 80];

export type LocatedKindergarten = KindergartenDetail & Coordinates;

/** Repeats the coordinates, so that a distance check does not load the whole record from memory. */
interface LocationEntry extends Coordinates {
  kindergarten: LocatedKindergarten;
  staticJson: Buffer;
}

export interface LocationIndex {
  entries: LocationEntry[];
  /** Holds (lng, lat) points in the order of `entries`. */
  tree: KDBush;
}

export interface LocationMatch extends Omit<LocationEntry, keyof Coordinates> {
  distanceM: number;
}

export function buildLocationIndex(details: KindergartenDetail[]): LocationIndex {
  const entries = details.filter(hasCoordinates).map(kindergarten => ({
    lat: kindergarten.lat,
    lng: kindergarten.lng,
    kindergarten,
    staticJson: serializeStaticFields(kindergarten),
  }));
  const tree = new KDBush(entries.length);
  for (const {lng, lat} of entries) tree.add(lng, lat);
  return {entries, tree: tree.finish()};
}

/** Returns the kindergartens within `radiusKm` that match the filters, nearest first. */
export function findWithinRadius(
  {entries, tree}: LocationIndex,
  parameters: NearestParameters,
  radiusKm: number,
): LocationMatch[] {
  const {lat, lng} = parameters;
  const radiusM = radiusKm * 1000;
  // The 1% margin covers rounding to whole metres and the curvature that a box ignores.
  const span = convertToDegrees(radiusM * 1.01, lat);
  const candidates = tree
    .range(lng - span.lng, lat - span.lat, lng + span.lng, lat + span.lat)
    .map(index => entries[index] as LocationEntry);
  return selectMatches(candidates, parameters, radiusM);
}

/** Returns the three nearest kindergartens that match the filters, at any distance. */
export function findNearest(index: LocationIndex, parameters: NearestParameters): LocationMatch[] {
  for (const radiusKm of NEAREST_SEARCH_RADII_KM) {
    const matches = findWithinRadius(index, parameters, radiusKm);
    if (matches.length >= NEAREST_COUNT) return matches.slice(0, NEAREST_COUNT);
  }
  return selectMatches(index.entries, parameters, Infinity).slice(0, NEAREST_COUNT);
}

function selectMatches(
  candidates: LocationEntry[],
  parameters: NearestParameters,
  radiusM: number,
): LocationMatch[] {
  const matches: LocationMatch[] = [];
  for (const entry of candidates) {
    const {kindergarten, staticJson} = entry;
    const distanceM = computeDistanceM(parameters, entry);
    if (distanceM <= radiusM && matchesFilters(kindergarten, parameters)) {
      matches.push({kindergarten, staticJson, distanceM});
    }
  }
  return matches.sort(compareMatches);
}

/** Ties are ordered by id, so that every API process gives the same response. */
function compareMatches(left: LocationMatch, right: LocationMatch): number {
  return (
    left.distanceM - right.distanceM || (left.kindergarten.id < right.kindergarten.id ? -1 : 1)
  );
}
