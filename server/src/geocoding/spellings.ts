import {compactText} from '../hangul/keystrokes';

/** Applied in order to compact text, on stored names and on queries alike. */
const CANONICAL_SPELLINGS: [variants: RegExp, canonical: string][] = [
  [/e편한/g, '이편한'],
  [/i(park|파크)/g, '아이파크'],
  [/레미안|raemian/g, '래미안'],
  [/prugio/g, '푸르지오'],
  [/hillstate/g, '힐스테이트'],
  [/더[샾삽]|the[샵샾]/g, '더샵'],
  [/(?<![a-z])sk(?=view|[^a-z]|$)/g, '에스케이'],
  [/\bview\b/g, '뷰'],
  [/(?<![a-z])lh(?![a-z])/g, '엘에이치'],
  [/(?<![a-z])lg(?![a-z])/g, '엘지'],
  [/(?<![a-z])gs(?![a-z])/g, '지에스'],
  [/(?<![a-z])dmc(?![a-z])/g, '디엠씨'],
  [/(?<![a-z])xi(?![a-z])/g, '자이'],
  [/(?<=.)(아파트|아파$|apt)/g, ''],
  [/(?<=\d)단지/g, '차'],
  [/여자(?=고등학교|중학교)/g, '여'],
  [/(?<=[초고])등학교|(?<=[중대])학교|(?<=[초고])교$/g, ''],
];

/** Returns the compact spelling that variants of a name share: `SK VIEW 아파트` gives 에스케이뷰. */
export function convertToCanonicalName(name: string): string {
  return CANONICAL_SPELLINGS.reduce(
    (text, [variants, canonical]) => text.replace(variants, canonical),
    removeAreaNumber(compactText(removeBrackets(name).replace(/(더|the) ?#/i, '더샵'))),
  );
}

/** Returns `name` as compact text without the optional 제 of 창신제1동. */
export function convertToLiteralName(name: string): string {
  return compactText(name).replace(/(?<=[가-힣]{2})제(?=\d+동$)/, '');
}

/** Returns the legal name of a numbered administrative area: 상계동 for 상계1동, 서천리 for 서천1리. */
export function removeAreaNumber(compactName: string): string {
  return compactName.replace(/((?<=[가-힣]{2})제|(?<=[가-힣]))\d{1,2}(?=[동리]$)/, '');
}

/** Returns a neighbourhood as people put it before a name: 반포 for 반포2동, but 목동 for 목동. */
export function getNeighbourhoodStem(neighbourhood: string): string {
  return removeAreaNumber(compactText(neighbourhood)).replace(/(?<=..)([동읍면]|동?\d가)$/, '');
}

/** Removes bracketed text. The last bracket can be unclosed, as it is while someone types. */
export function removeBrackets(text: string): string {
  return text.replace(/[([][^)\]]*[)\]]?/g, ' ').trim();
}

/** Returns `text` as compact text, with the indexes at which its words start and end. */
export function joinWords(text: string): {compactWords: string; boundaries: number[]} {
  let compactWords = '';
  const boundaries = [0];
  for (const word of text.split(' ')) {
    compactWords += compactText(word);
    boundaries.push(compactWords.length);
  }
  return {compactWords, boundaries};
}
