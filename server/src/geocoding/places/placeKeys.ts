import {romanize} from 'es-hangul';
import {range, uniq, uniqBy} from 'es-toolkit';

import {convertToInitials, convertToKeystrokes} from '../../hangul/keystrokes';
import {convertToCanonicalName, convertToLiteralName, getNeighbourhoodStem} from '../spellings';
import type {Place, PlaceKey, PlaceKind} from '../tables';

export const TIER_BY_KIND: Record<PlaceKind, number> = {
  region: 0,
  station: 1,
  neighbourhood: 2,
  landmark: 3,
  apartment: 3,
  road: 3,
  village: 4,
  building: 5,
};
const SIDE_ROAD_TIER = 4;
/** The tier of keys that do not start where the name does. It is the last tier. */
export const PARTIAL_NAME_TIER = 6;

const MAX_NAME_LENGTH = 40;
const ROMANIZED_KINDS: PlaceKind[] = ['region', 'station', 'neighbourhood'];
const SUFFIX_KINDS: PlaceKind[] = ['landmark', 'apartment'];

/** Returns the keys that a query can be a prefix of to find `place`. */
export function listPlaceKeys(place: Place): PlaceKey[] {
  const isSideRoad = place.kind === 'road' && place.name.endsWith('길');
  const tier = isSideRoad ? SIDE_ROAD_TIER : TIER_BY_KIND[place.kind];
  const keys = [
    ...listWholeNames(place).map(name => ({key: convertToKey(name), tier})),
    ...listPartialNames(place).map(name => ({key: convertToKey(name), tier: PARTIAL_NAME_TIER})),
  ];
  return uniqBy(keys, ({key}) => key).filter(({key}) => key !== '');
}

export function convertToKey(compactName: string): string {
  // Slicing by code point leaves no lone surrogate, which PostgreSQL rejects.
  return convertToKeystrokes([...compactName].slice(0, MAX_NAME_LENGTH).join(''));
}

function listSpellings(name: string): string[] {
  return uniq([convertToLiteralName(name), convertToCanonicalName(name)]);
}

function listWholeNames({kind, name, aliases}: Place): string[] {
  const stems = kind === 'neighbourhood' ? [getNeighbourhoodStem(name)] : [];
  const spellings = [name, ...aliases, ...stems].flatMap(listSpellings);
  return [
    ...spellings,
    convertToInitials(convertToLiteralName(name)),
    // Keeps the match while someone types an 아파트 that the official name lacks.
    ...(kind === 'apartment' ? [`${convertToCanonicalName(name)}아파트`] : []),
    ...(ROMANIZED_KINDS.includes(kind) ? spellings.map(romanizeName) : []),
  ];
}

/** 반포자이 is found as 자이, and 은마 in 대치동 as 대치은마. */
function listPartialNames({kind, name, neighbourhood}: Place): string[] {
  const canonicalName = convertToCanonicalName(name);
  const stem = getNeighbourhoodStem(neighbourhood);
  const suffixStarts = SUFFIX_KINDS.includes(kind) ? range(1, canonicalName.length - 1) : [];
  return [
    ...(canonicalName.startsWith(stem) ? [] : [stem + canonicalName]),
    ...listSpellings(name).flatMap(spelling =>
      suffixStarts.map(start => [...spelling].slice(start).join('')),
    ),
  ];
}

function romanizeName(compactName: string): string {
  return compactName.replace(/[가-힣]+/g, word => romanize(word));
}
