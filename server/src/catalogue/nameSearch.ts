import {escapeRegExp, minBy, partition, range, sortBy, uniq} from 'es-toolkit';

import type {NameMatch} from '@naranhi/core/api/suggestions';

import {compactText, convertToInitials, convertToKeystrokes} from '../hangul/keystrokes';
import {
  buildSearchWord,
  listDistrictWords,
  removeLeadingDistrict,
  removeTrailingDistrict,
  type SearchWord,
} from './districtWords';

const MAX_RESULT_COUNT = 30;
/** Bounds the backtracking of a word pattern. */
const MAX_PATTERN_WORD_COUNT = 4;

/** A consonant that cannot be the half-typed last syllable: it has a successor or is a cluster. */
const INITIAL_CONSONANT = /[ㄱ-ㅎ].|[ㄳㄵㄶㄺ-ㅀㅄ]/;

/** 유치원 or 어린이집, complete or half-typed. */
const GENERIC_WORD = /^(유치|어린이).?$/;

const SYLLABLE_SEQUENCE = /[가-힣]+/g;

interface NameEntry extends NameMatch {
  /** Every spelling of the name, each preceded by a space. */
  keystrokes: string;
  initials: string;
}

export interface NameIndex {
  /** Shortest name first, so that an exact match precedes the names that extend it. */
  entries: NameEntry[];
  /** The entries that contain each pair of adjacent initials, in the order of `entries`. */
  entriesByBigram: Map<string, NameEntry[]>;
  wordsByDistrict: Map<string, SearchWord[]>;
}

/** A name that a query can mean, and the districts where it does. */
type Reading = [name: string, districts: Set<string>];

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
  return {entries, entriesByBigram: indexByBigram(entries), wordsByDistrict};
}

function indexByBigram(entries: NameEntry[]): NameIndex['entriesByBigram'] {
  const entriesByBigram = new Map<string, NameEntry[]>();
  for (const entry of entries) {
    for (const bigram of new Set(listBigrams(entry.initials))) {
      const bigramEntries = entriesByBigram.get(bigram);
      if (bigramEntries) bigramEntries.push(entry);
      else entriesByBigram.set(bigram, [entry]);
    }
  }
  return entriesByBigram;
}

function listBigrams(text: string): string[] {
  return range(text.length - 1).map(index => text.slice(index, index + 2));
}

/** Returns a superset of the entries whose initials contain those of each of `texts`. */
function findCandidates({entries, entriesByBigram}: NameIndex, texts: string[]): NameEntry[] {
  const candidateLists = texts
    .flatMap(text => listBigrams(convertToInitials(text)))
    .map(bigram => entriesByBigram.get(bigram) ?? []);
  return minBy(candidateLists, ({length}) => length) ?? entries;
}

/**
 * Returns the names that start with `query`, then those that contain it, then those that contain
 * its words in order. The other kindergartens of a district, for `동탄 유치원`, come last.
 */
export function findByName(index: NameIndex, query: string): NameMatch[] {
  const queryWords = abbreviateSchool(query)
    .split(/[\s(,]|(?=유치원|어린이집)|(?<=유치원|어린이집)/)
    .map(compactText)
    .filter(word => word !== '');
  const [districtReadings, nameReadings] = partition(
    listReadings(queryWords, index.wordsByDistrict),
    ([name]) => GENERIC_WORD.test(name),
  );
  return uniq([
    ...matchReadings(index, nameReadings),
    ...matchWordsInOrder(index, queryWords),
    ...matchReadings(index, districtReadings),
  ]).slice(0, MAX_RESULT_COUNT);
}

function matchReadings(index: NameIndex, readings: Reading[]): NameEntry[] {
  const results = readings.map(([name, districts]) => {
    const initials = convertToInitials(name);
    const field = INITIAL_CONSONANT.test(name) ? 'initials' : 'keystrokes';
    const text = field === 'initials' ? initials : convertToKeystrokes(name);
    const matches = findCandidates(index, [name])
      // The initials are the shorter text to scan, and every keystroke match shares them.
      .filter(entry => districts.has(entry.district) && entry.initials.includes(initials))
      .filter(entry => entry[field].includes(text));
    return partition(matches, entry => entry[field].includes(` ${text}`));
  });
  return [
    ...results.flatMap(([prefixMatches]) => prefixMatches.slice(0, MAX_RESULT_COUNT)),
    ...results.flatMap(([, infixMatches]) => infixMatches.slice(0, MAX_RESULT_COUNT)),
  ];
}

/** A generic word is optional, and the names that have it come first. */
function matchWordsInOrder(index: NameIndex, words: string[]): NameEntry[] {
  const requiredWords = words.filter(word => !GENERIC_WORD.test(word));
  if (words.length < 2 || words.length > MAX_PATTERN_WORD_COUNT || requiredWords.length === 0)
    return [];

  const requiredPattern = buildWordPattern(requiredWords);
  const fullPattern = buildWordPattern(words);
  // A lone consonant can match a final consonant, so only whole syllables determine the initials.
  const syllableSequences = requiredWords.flatMap(word => word.match(SYLLABLE_SEQUENCE) ?? []);
  const matches = findCandidates(index, syllableSequences).filter(({keystrokes}) =>
    requiredPattern.test(keystrokes),
  );
  return partition(matches, ({keystrokes}) => fullPattern.test(keystrokes)).flat();
}

function buildWordPattern(words: string[]): RegExp {
  return new RegExp(words.map(convertToKeystrokes).map(escapeRegExp).join('\\S*'));
}

/** `강남 예일` is 강남예일 everywhere, and 예일 in 강남구. The longest name comes first. */
function listReadings(
  queryWords: string[],
  wordsByDistrict: NameIndex['wordsByDistrict'],
): Reading[] {
  const words = queryWords.map(buildSearchWord);
  const districtsByName = new Map<string, Set<string>>();
  for (const [district, districtWords] of wordsByDistrict) {
    for (const remainder of removeTrailingDistrict(words, districtWords)) {
      for (const name of removeLeadingDistrict(remainder, districtWords)) {
        districtsByName.set(name, (districtsByName.get(name) ?? new Set<string>()).add(district));
      }
    }
  }
  return sortBy([...districtsByName], [([name]) => -name.length]);
}

/** 서울덕수초등학교병설유치원 gives 덕수초병설유치원, 서울덕수초유치원 and 서울덕수병설유치원, among others. */
function listSpellings(name: string, districtWords: SearchWord[]): string[] {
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
