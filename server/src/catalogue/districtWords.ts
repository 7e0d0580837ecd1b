import {uniq} from 'es-toolkit';

import {convertToKeystrokes} from '../hangul/keystrokes';
import {PROVINCES} from '../regions/provinces';
import {
  doDistrictsOverlap,
  listDistrictSpellings,
  listProvinceSpellings,
  REGIONS,
} from '../regions/regions';

/** A shorter remainder, such as the 역 of 강남역, is not treated as a name. */
const MIN_NAME_LENGTH = 2;
/** A province, a city and a ward. */
const MAX_REMOVED_WORD_COUNT = 3;

/** A word of a query, or a word for a district or for the city or province that contains it. */
export interface SearchWord {
  text: string;
  keystrokes: string;
}

export function buildSearchWord(text: string): SearchWord {
  return {text, keystrokes: convertToKeystrokes(text)};
}

/** Returns the words for a label such as `서울 강남구`, longest first: 서울특별시, 강남구, 강남… */
export function listDistrictWords(district: string): SearchWord[] {
  const provinceSpellings = PROVINCES.filter(({shortName}) =>
    doDistrictsOverlap(shortName, district),
  ).flatMap(listProvinceSpellings);
  const districtSpellings = REGIONS.filter(region => doDistrictsOverlap(region.district, district))
    .flatMap(region => region.district.split(' ').slice(1))
    .flatMap(listDistrictSpellings);
  return uniq([...provinceSpellings, ...districtSpellings])
    .sort((left, right) => right.length - left.length)
    .map(buildSearchWord);
}

/** Returns `text`, then each remainder as its leading district words are removed one by one. */
export function removeLeadingDistrict(text: string, districtWords: SearchWord[]): string[] {
  const remainders = [text];
  let remainder = text;
  while (remainders.length <= MAX_REMOVED_WORD_COUNT) {
    const leadingWord = districtWords.find(word => remainder.startsWith(word.text));
    if (!leadingWord || remainder.length - leadingWord.text.length < MIN_NAME_LENGTH) break;
    remainder = remainder.slice(leadingWord.text.length);
    remainders.push(remainder);
  }
  return remainders;
}

/** Returns `words` joined, then each remainder as trailing district words, even half-typed, are removed. */
export function removeTrailingDistrict(words: SearchWord[], districtWords: SearchWord[]): string[] {
  const remainders: string[] = [];
  const remainingWords = [...words];
  while (remainingWords.length > 0 && remainders.length <= MAX_REMOVED_WORD_COUNT) {
    remainders.push(remainingWords.map(({text}) => text).join(''));
    const lastKeystrokes = remainingWords.pop()?.keystrokes ?? '';
    if (!districtWords.some(({keystrokes}) => keystrokes.startsWith(lastKeystrokes))) break;
  }
  return remainders;
}
