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

/** A word for a district, or for the city or province that contains it. */
export interface DistrictWord {
  text: string;
  keystrokes: string;
}

/** Returns the words for a label such as `서울 강남구`, longest first: 서울특별시, 강남구, 강남… */
export function listDistrictWords(district: string): DistrictWord[] {
  const provinceSpellings = PROVINCES.filter(({shortName}) =>
    doDistrictsOverlap(shortName, district),
  ).flatMap(listProvinceSpellings);
  const districtSpellings = REGIONS.filter(region => doDistrictsOverlap(region.district, district))
    .flatMap(region => region.district.split(' ').slice(1))
    .flatMap(listDistrictSpellings);
  return uniq([...provinceSpellings, ...districtSpellings])
    .sort((left, right) => right.length - left.length)
    .map(text => ({text, keystrokes: convertToKeystrokes(text)}));
}

/** Returns `text`, then each remainder as its leading district words are removed one by one. */
export function removeLeadingDistrict(text: string, districtWords: DistrictWord[]): string[] {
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
export function removeTrailingDistrict(words: string[], districtWords: DistrictWord[]): string[] {
  const remainders: string[] = [];
  const remainingWords = [...words];
  while (remainingWords.length > 0 && remainders.length <= MAX_REMOVED_WORD_COUNT) {
    remainders.push(remainingWords.join(''));
    const lastKeystrokes = convertToKeystrokes(remainingWords.pop() ?? '');
    if (!districtWords.some(({keystrokes}) => keystrokes.startsWith(lastKeystrokes))) break;
  }
  return remainders;
}
