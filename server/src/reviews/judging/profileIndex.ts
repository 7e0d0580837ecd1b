import {countBy, groupBy, intersection, mapValues, maxBy, uniq} from 'es-toolkit';

import type {Kindergarten} from '@naranhi/core/api/kindergarten';

import {doDistrictsOverlap} from '../../regions/regions';
import {getNameStem, normalizeName} from './names';
import {parsePlaces, type Places, REGION_WORDS} from './places';

/** A word such as 중앙 or 공원 that occurs in more districts than this identifies none of them. */
const MAX_DISTRICTS_PER_NEIGHBOURHOOD = 6;
/** Words that describe any kindergarten, as in "우리 유치원" and "숲 유치원". */
const DESCRIPTIVE_STEM = /^(.|우리|우리아이|아이|어린이|동네|영어|놀이|생태|좋은|행복한|즐거운)$/;

type Identity = Pick<Kindergarten, 'name' | 'address'>;

/** How posts can refer to one kindergarten. */
export interface Profile {
  address: string;
  /** The normalized official name. */
  name: string;
  /** `name` and its customary short forms. */
  names: string[];
  places: Places;
  neighbourhoodWords: string[];
  /** Whether `name` is also an ordinary phrase, as 우리유치원 and 안양유치원 are. */
  hasGenericName: boolean;
}

/** What the catalogue knows about names and places. */
export interface ProfileIndex {
  profilesByName: Map<string, Profile[]>;
  neighbourhoodsByDistrict: Record<string, string[]>;
}

export function buildProfileIndex(kindergartens: Identity[]): ProfileIndex {
  const profileIndex: ProfileIndex = {
    profilesByName: new Map(),
    neighbourhoodsByDistrict: inferNeighbourhoods(kindergartens),
  };
  for (const kindergarten of kindergartens) {
    const profile = buildProfile(profileIndex, kindergarten);
    for (const name of profile.names) {
      profileIndex.profilesByName.set(name, [...findProfiles(profileIndex, name), profile]);
    }
  }
  return profileIndex;
}

export function findProfiles(profileIndex: ProfileIndex, normalizedName: string): Profile[] {
  return profileIndex.profilesByName.get(normalizedName) ?? [];
}

/** Returns the catalogue's entry, however `address` is spelled, or a new profile if it has none. */
export function getProfile(profileIndex: ProfileIndex, kindergarten: Identity): Profile {
  const profile = buildProfile(profileIndex, kindergarten);
  const candidates = findProfiles(profileIndex, profile.name).filter(
    ({name, places}) =>
      name === profile.name && doDistrictsOverlap(places.district, profile.places.district),
  );
  const countSharedStreets = ({places}: Profile): number =>
    intersection(places.streetWords, profile.places.streetWords).length;
  return (
    candidates.find(({address}) => address === profile.address) ??
    maxBy(candidates, countSharedStreets) ??
    profile
  );
}

export function hasNamesake(profileIndex: ProfileIndex, profile: Profile): boolean {
  return findProfiles(profileIndex, profile.name).some(other => other !== profile);
}

function buildProfile(profileIndex: ProfileIndex, kindergarten: Identity): Profile {
  const name = normalizeName(kindergarten.name);
  const places = parsePlaces(kindergarten.address);
  const neighbourhoodWords = profileIndex.neighbourhoodsByDistrict[places.district] ?? [];
  const localWords = [...neighbourhoodWords, ...places.streetWords];
  const isGeneric = (candidate: string): boolean => {
    const stem = getNameStem(candidate);
    if (candidate.endsWith('초병설유치원')) return stem.length < 2;
    if (candidate.endsWith('병설유치원')) return stem.length < 2 || REGION_WORDS.has(stem);
    return DESCRIPTIVE_STEM.test(stem) || REGION_WORDS.has(stem) || localWords.includes(stem);
  };

  // Parents drop a leading place name, and the 초 of an annex.
  const shortNames = [...places.provinceWords, ...places.districtWords, ...localWords]
    .filter(word => name.startsWith(word) && word !== getNameStem(name))
    .map(word => name.slice(word.length))
    .concat(name)
    .flatMap(shortName => [shortName, shortName.replace('초병설', '병설')]);
  return {
    address: kindergarten.address,
    name,
    names: uniq([name, ...shortNames.filter(shortName => !isGeneric(shortName))]),
    places,
    neighbourhoodWords,
    hasGenericName: isGeneric(name),
  };
}

/** Addresses rarely name their 동, but a district's roads and primary schools are named after them. */
function inferNeighbourhoods(kindergartens: Identity[]): Record<string, string[]> {
  const entries = kindergartens.map(({name, address}) => {
    const {district, town, streetWords} = parsePlaces(address);
    const schoolWords = name.replace(town, '').match(/^[가-힣]{2,3}(?=초등학교)/) ?? [];
    // A compound such as 송도과학 starts with its neighbourhood.
    const prefixes = streetWords.filter(word => word.length === 4).map(word => word.slice(0, 2));
    return {district, words: [...streetWords, ...prefixes, ...schoolWords]};
  });
  const wordsByDistrict = mapValues(
    groupBy(entries, ({district}) => district),
    group => uniq(group.flatMap(({words}) => words)),
  );
  const districtCounts = countBy(Object.values(wordsByDistrict).flat(), word => word);
  const isDistinctive = (word: string): boolean =>
    (districtCounts[word] ?? 0) <= MAX_DISTRICTS_PER_NEIGHBOURHOOD;
  return mapValues(wordsByDistrict, words => words.filter(isDistinctive));
}
