import {memoize, sortBy, uniqBy} from 'es-toolkit';

import {doDistrictsOverlap, findRegionPrefixes, type Region, REGIONS} from '../../regions/regions';
import {resolveRegion} from '../../regions/resolveRegion';
import {convertToKey, TIER_BY_KIND} from '../places/placeKeys';
import {
  convertToCanonicalName,
  convertToLiteralName,
  getNeighbourhoodStem,
  joinWords,
  removeBrackets,
} from '../spellings';

export const MAX_LOOKUP_COUNT = 16;

// Penalties are in the units of the score in findPlaces, where one tier is 10.
const RESPELLED_PENALTY = 2;
const REARRANGED_PENALTY = 10;
const UNSPACED_REGION_PENALTY = 40;

/** The text from a comma, a block or a unit onwards: `, Seoul`, `303동 3601호`, `101-1203`. */
const TRAILING_UNIT =
  /,\D.*| ?(\d{3,4} ?동|(?<=아파트 ?)\d+ ?동|\d+ ?동 ?\d+|\d+ ?[층호](?![가-힣])|\d{3}-\d{3,4}).*/;
/** New towns are not official areas, but share their name with one: 위례신도시, 동탄2신도시. */
const NEW_TOWN_ENDING = /(?<=[가-힣]{2})\d?(신도시|국제도시|혁신도시|뉴타운|지구)$/;
const LEADING_NEIGHBOURHOOD = /^[가-힣]{1,5}?\d*(동\d가|[동읍면])(?=.)/;

/** One prefix search of the place keys. */
export interface PlaceLookup {
  /** Empty to list the regions in `districts`. */
  key: string;
  /** Null to search the whole country. */
  regionCode: string | null;
  /** Null to search the whole province. */
  districts: string[] | null;
  /** Excludes areas and stations when the text says 아파트, which its canonical name drops. */
  firstTier: number;
  penalty: number;
}

interface Spelling {
  name: string;
  penalty: number;
}

/** Returns a lookup for each way to read one of `texts` as an optional region and a name. */
export function listPlaceLookups(texts: string[]): PlaceLookup[] {
  const lookups = texts.flatMap(text => {
    const shortText = removeBrackets(text).replace(TRAILING_UNIT, '');
    const words = shortText.split(' ');
    // 자이 반포 means 반포자이, but a region that comes first is in its usual position.
    const isReversible = words.length === 2 && !resolveRegion(shortText);
    return [
      ...listTextLookups(text, 0),
      ...(shortText === text ? [] : listTextLookups(shortText, RESPELLED_PENALTY)),
      ...(isReversible ? listTextLookups(words.toReversed().join(' '), REARRANGED_PENALTY) : []),
    ];
  });
  return uniqBy(
    sortBy(lookups, ['penalty']),
    ({key, regionCode, districts}) => `${key} ${regionCode} ${districts}`,
  ).slice(0, MAX_LOOKUP_COUNT);
}

function listTextLookups(text: string, penalty: number): PlaceLookup[] {
  const {compactWords, boundaries} = joinWords(text);
  if (compactWords === '') return [];

  const regionLookups = findRegionPrefixes(compactWords).flatMap(({length, regions}) => {
    const name = compactWords.slice(length);
    const endsWithWord = boundaries.includes(length);
    // 서울대 is not a search for 대 in 서울.
    if (!endsWithWord && name.length < 2) return [];
    const regionPenalty = penalty + (endsWithWord ? 0 : UNSPACED_REGION_PENALTY);
    return regions.flatMap(region => listNameLookups(name, region, regionPenalty));
  });
  return [...listNameLookups(compactWords, null, penalty), ...regionLookups];
}

function listNameLookups(name: string, region: Region | null, penalty: number): PlaceLookup[] {
  return listSpellings(name).map(spelling => ({
    key: convertToKey(spelling.name),
    regionCode: region?.regionCode ?? null,
    districts: region?.district.includes(' ') ? listOverlappingDistricts(region.district) : null,
    firstTier: name.includes('아파트') ? TIER_BY_KIND.apartment : TIER_BY_KIND.region,
    penalty: penalty + spelling.penalty,
  }));
}

function listSpellings(name: string): Spelling[] {
  const canonicalName = convertToCanonicalName(name);
  return [
    {name: convertToLiteralName(name), penalty: 0},
    {name: canonicalName, penalty: RESPELLED_PENALTY},
    {name: canonicalName.replace(NEW_TOWN_ENDING, ''), penalty: REARRANGED_PENALTY},
    {name: shortenNeighbourhood(canonicalName), penalty: REARRANGED_PENALTY},
  ];
}

/** Matches the keys that start with a neighbourhood: 대치동은마 gives 대치은마. */
function shortenNeighbourhood(name: string): string {
  const [neighbourhood] = LEADING_NEIGHBOURHOOD.exec(name) ?? [];
  if (!neighbourhood) return name;
  const stem = getNeighbourhoodStem(neighbourhood);
  const remainder = name.slice(neighbourhood.length);
  return remainder.startsWith(stem) ? remainder : stem + remainder;
}

const listOverlappingDistricts = memoize((district: string) =>
  REGIONS.map(region => region.district).filter(
    label => label.includes(' ') && doDistrictsOverlap(label, district),
  ),
);
