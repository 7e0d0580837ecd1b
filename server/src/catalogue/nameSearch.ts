import {sortBy, uniq} from 'es-toolkit';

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

/** Any combination applies: 덕수초등학교병설유치원 is also 덕수초병설유치원 and 덕수초유치원. */
const ABBREVIATIONS: Record<string, string[]> = {
  초등학교: ['초', ''],
  대학교: ['대'],
  분교장: ['분교'],
  병설: [''],
};

interface NameEntry {
  kindergarten: NameMatch;
  /** Every spelling of the name, each preceded by a space. */
  keystrokes: string;
  initials: string;
}

interface NamePattern {
  field: 'keystrokes' | 'initials';
  text: string;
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
  const entries = sorted.map(kindergarten => {
    const districtWords = wordsByDistrict.get(kindergarten.district) ?? [];
    const text = ` ${listSpellings(compactText(kindergarten.name), districtWords).join(' ')}`;
    return {kindergarten, keystrokes: convertToKeystrokes(text), initials: convertToInitials(text)};
  });
  return {entries, wordsByDistrict};
}

/** Returns the names that start with `query`, then those that contain it. */
export function findByName({entries, wordsByDistrict}: NameIndex, query: string): NameMatch[] {
  const queryWords = splitQuery(query);
  const patternsByDistrict = new Map<string, NamePattern[]>();
  for (const [district, districtWords] of wordsByDistrict) {
    const names = removeTrailingDistrict(queryWords, districtWords).flatMap(name =>
      removeLeadingDistrict(name, districtWords),
    );
    patternsByDistrict.set(district, names.map(buildPattern));
  }

  const prefixMatches: NameMatch[] = [];
  const infixMatches: NameMatch[] = [];
  for (const entry of entries) {
    const patterns = patternsByDistrict.get(entry.kindergarten.district) ?? [];
    if (!patterns.some(({field, text}) => entry[field].includes(text))) continue;

    const isPrefix = patterns.some(({field, text}) => entry[field].includes(` ${text}`));
    (isPrefix ? prefixMatches : infixMatches).push(entry.kindergarten);
    if (prefixMatches.length === MAX_RESULT_COUNT) break;
  }
  return [...prefixMatches, ...infixMatches].slice(0, MAX_RESULT_COUNT);
}

function listSpellings(name: string, districtWords: DistrictWord[]): string[] {
  let spellings = removeLeadingDistrict(name, districtWords);
  for (const [word, abbreviations] of Object.entries(ABBREVIATIONS)) {
    if (!name.includes(word)) continue;
    spellings = spellings.flatMap(spelling =>
      [word, ...abbreviations].map(replacement => spelling.replace(word, replacement)),
    );
  }
  return spellings;
}

function splitQuery(query: string): string[] {
  return query
    .replace(/초교|초등(?=\s*병)/, '초')
    .split(/[\s(,]|(?<=유치원|어린이집)/)
    .map(compactText)
    .filter(word => word !== '');
}

function buildPattern(name: string): NamePattern {
  return INITIAL_CONSONANT.test(name)
    ? {field: 'initials', text: convertToInitials(name)}
    : {field: 'keystrokes', text: convertToKeystrokes(name)};
}
