import {partition, sortBy, uniq} from 'es-toolkit';

import type {NameMatch} from '@naranhi/core/api/suggestions';

import {compactText, convertToInitials, convertToKeystrokes} from '../hangul/keystrokes';
import {
  type DistrictWord,
  listDistrictWords,
  removeLeadingDistrict,
  removeTrailingDistrict,
} from './districtWords';

const MAX_RESULT_COUNT = 30;

/** A consonant that cannot be the half-typed last syllable: it has a successor or is a cluster. */
const INITIAL_CONSONANT = /[ㄱ-ㅎ].|[ㄳㄵㄶㄺ-ㅀㅄ]/;

interface NameEntry extends NameMatch {
  /** Every spelling of the name, each preceded by a space. */
  keystrokes: string;
  initials: string;
}

export interface NameIndex {
  /** Shortest name first, so that an exact match precedes the names that extend it. */
  entries: NameEntry[];
  wordsByDistrict: Map<string, DistrictWord[]>;
}

export function buildNameIndex(kindergartens: NameMatch[]): NameIndex {
  const districts = uniq(kindergartens.map(({district}) => district));
  const wordsByDistrict = new Map(
    districts.map(district => [district, listDistrictWords(district)]),
  );
  const sorted = sortBy(kindergartens, [({name}) => name.length, 'name', 'district', 'id']);
  const entries = sorted.map(({id, name, type, district}) => {
    const text = ` ${listSpellings(name, wordsByDistrict.get(district) ?? []).join(' ')}`;
    return {
      id,
      name,
      type,
      district,
      keystrokes: convertToKeystrokes(text),
      initials: convertToInitials(text),
    };
  });
  return {entries, wordsByDistrict};
}

/** Returns the names that start with `query`, then those that contain it. */
export function findByName({entries, wordsByDistrict}: NameIndex, query: string): NameMatch[] {
  const results = listReadings(query, wordsByDistrict).map(([name, districts]) => {
    // The initials are the shorter text to scan, and every keystroke match shares them.
    const initials = convertToInitials(name);
    const candidates = entries.filter(
      entry => districts.has(entry.district) && entry.initials.includes(initials),
    );
    return INITIAL_CONSONANT.test(name)
      ? partitionMatches(candidates, 'initials', initials)
      : partitionMatches(candidates, 'keystrokes', convertToKeystrokes(name));
  });
  return uniq([
    ...results.flatMap(([prefixMatches]) => prefixMatches.slice(0, MAX_RESULT_COUNT)),
    ...results.flatMap(([, infixMatches]) => infixMatches.slice(0, MAX_RESULT_COUNT)),
  ]).slice(0, MAX_RESULT_COUNT);
}

function partitionMatches(
  entries: NameEntry[],
  field: 'keystrokes' | 'initials',
  text: string,
): [prefixMatches: NameEntry[], infixMatches: NameEntry[]] {
  const matches = entries.filter(entry => entry[field].includes(text));
  return partition(matches, entry => entry[field].includes(` ${text}`));
}

/**
 * Returns each name that `query` can mean, longest first, with the districts where it does:
 * `강남 예일` is 강남예일 everywhere, and 예일 in 강남구.
 */
function listReadings(
  query: string,
  wordsByDistrict: NameIndex['wordsByDistrict'],
): [name: string, districts: Set<string>][] {
  const queryWords = abbreviateSchool(query)
    .split(/[\s(,]|(?<=유치원|어린이집)/)
    .map(compactText)
    .filter(word => word !== '');

  const districtsByName = new Map<string, Set<string>>();
  for (const [district, districtWords] of wordsByDistrict) {
    const names = removeTrailingDistrict(queryWords, districtWords).flatMap(name =>
      removeLeadingDistrict(name, districtWords),
    );
    for (const name of names) {
      districtsByName.set(name, (districtsByName.get(name) ?? new Set<string>()).add(district));
    }
  }
  return sortBy([...districtsByName], [([name]) => -name.length]);
}

/** 서울덕수초등학교병설유치원 gives 덕수초병설유치원, 서울덕수초유치원 and 서울덕수병설유치원, among others. */
function listSpellings(name: string, districtWords: DistrictWord[]): string[] {
  const fullName = compactText(name);
  const shortName = abbreviateSchool(fullName);
  return uniq([
    fullName,
    ...removeLeadingDistrict(shortName, districtWords),
    shortName.replace('초병설', '초'),
    shortName.replace('초병설', '병설'),
  ]);
}

function abbreviateSchool(text: string): string {
  return text
    .replace(/초등\s*학교|초교|초등(?=\s*병)/, '초')
    .replace('대학교', '대')
    .replace('분교장', '분교');
}
