import {resolveRegion} from '../regions/resolveRegion';
import {normalizeCell} from '../tabular/cells';
import {removeBrackets} from './spellings';

const NAME_AND_NUMBER = /^(.+?[로길리동가개]) ?(지하|산)? ?(\d{1,5})(?:-(\d{1,5}))?/;
/** What follows digits that are part of a name, and so are not the number. */
const NAME_CONTINUATIONS = [
  /[-.·]?\d/, // 3.1만세로
  /(?<=[로동]\d)가|[가동리](?![가-힣]{2})/, // 종로1가, 상계1동
  /(?: ?번)? ?(?:\d ?|[가-힣]{0,2})길(?![가-힣]{2})/, // 장안로 10번길
  /(?: ?로|(?:[가-힣]{1,3}\d*)?(?:로|길|거리))(?:$|[ \d]|지하)/, // 학동7로, 2공단8길
  /차|단지/, // 목동7단지
];
const NUMBERED_ADDRESS = new RegExp(
  `${NAME_AND_NUMBER.source}(?!${NAME_CONTINUATIONS.map(({source}) => source).join('|')})`,
);
const NEIGHBOURHOOD_WORD = /^[가-힣][가-힣\d.,·]*(?:[동읍면]|\d가)$/;
const ROAD_WORD = /^[가-힣\d.·A-Z]+(?:로|길|거리)$/;

export interface NumberedAddress {
  /** The text before the number. It ends with a road, or with the 동 or 리 of a lot. */
  head: string;
  numberPrefix: string;
  number: string;
  /** The digits can then be part of an unfinished name, as in 세종대로 11기 before 11길. */
  isFollowedByLetter: boolean;
}

/** Unifies spaces, dashes and the ways to write a lot number: `1699의3` and `1699번지 3호`. */
export function normalizeAddressText(text: string): string {
  return normalizeCell(text)
    .replace(/(?<=\d) ?[\p{Pd}−의] ?(?=\d)/gu, '-')
    .replace(/(?<=[동리가산] ?\d+) ?번지 ?(\d+) ?호/g, '-$1')
    .replace(/^(대한민국 )?(\(우\) ?)?([([]?\d{5}[)\] ]+)?/, '')
    .trim();
}

/** Finds the building or lot number in normalized text. Whatever follows it is ignored. */
export function parseNumberedAddress(text: string): NumberedAddress | null {
  const words = removeBrackets(text).replace(/[ ,]+/g, ' ');
  const [matchedText = '', head, numberPrefix = '', mainNumber, subNumber = '0'] =
    NUMBERED_ADDRESS.exec(words) ?? [];
  if (!head || !mainNumber) return null;
  return {
    head,
    numberPrefix,
    number: formatNumber(mainNumber, subNumber),
    isFollowedByLetter: /\p{L}/u.test(words.charAt(matchedText.length)),
  };
}

export function formatNumber(mainNumber: string, subNumber: string): string {
  return Number(subNumber) === 0
    ? `${Number(mainNumber)}`
    : `${Number(mainNumber)}-${Number(subNumber)}`;
}

/** Returns the areas that a written address names. Each is empty if the address lacks it. */
export function parseAddressAreas(address: string): {
  district: string;
  neighbourhood: string;
  road: string;
} {
  const region = resolveRegion(normalizeAddressText(address));
  if (!region) return {district: '', neighbourhood: '', road: ''};

  const {district, localAddress} = region;
  const head = parseNumberedAddress(localAddress)?.head ?? removeBrackets(localAddress);
  const headWords = head.replace(/(?<=로) (?=\d)|(?<=\d) (?=번?길)/g, '').split(' ');
  // A 동 between the number and the bracket is a block of the building, not a neighbourhood.
  const bracketWord = /\(([^ ,)]+)/.exec(localAddress)?.[1] ?? '';
  return {
    district,
    neighbourhood: [...headWords, bracketWord].find(isNeighbourhoodName) ?? '',
    road: headWords.find(word => ROAD_WORD.test(word)) ?? '',
  };
}

export function isNeighbourhoodName(word: string): boolean {
  return NEIGHBOURHOOD_WORD.test(word) && !/\d{3}|아파트|상가|관리/.test(word);
}
