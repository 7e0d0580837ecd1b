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
  const leadingWord = districtWords.find(word => text.startsWith(word.text));
  const remainder = leadingWord ? text.slice(leadingWord.text.length) : '';
  if (remainder.length < MIN_NAME_LENGTH) return [text];
  return [text, ...removeLeadingDistrict(remainder, districtWords)];
}

/** Returns `words` joined, then each remainder as trailing district words, even half-typed, are removed. */
export function removeTrailingDistrict(words: string[], districtWords: DistrictWord[]): string[] {
  if (words.length <= 1) return words;
  const text = words.join('');
  const lastKeystrokes = convertToKeystrokes(words.at(-1) ?? '');
  if (!districtWords.some(({keystrokes}) => keystrokes.startsWith(lastKeystrokes))) return [text];
  return [text, ...removeTrailingDistrict(words.slice(0, -1), districtWords)];
}
