const INSTITUTION = /유치원|어린이집/g;
const MAX_NAME_WORD_COUNT = 4;

/** One occurrence of 유치원 or 어린이집 with the words before it. */
export interface Mention {
  /** Each possible name, longest first. "마포 나래 유치원" gives 마포나래유치원 and 나래유치원. */
  readings: string[];
  /** Whether a space precedes 유치원, as it does in "우리 유치원". */
  isSpaced: boolean;
}

/** Returns an official name in the spelling that `Mention.readings` uses. */
export function normalizeName(name: string): string {
  return normalizeText(name)
    .replaceAll(' ', '')
    .replace(/(?<=유치원|어린이집).+/, '');
}

/** Returns the distinctive part of a normalized name: 한빛 for 한빛유치원 and 한빛초병설유치원. */
export function getNameStem(normalizedName: string): string {
  return normalizedName.replace(/(초?병설)?(유치원|어린이집)$/, '');
}

export function findMentions(text: string): Mention[] {
  const normalizedText = normalizeText(text);
  return [...normalizedText.matchAll(INSTITUTION)].map(match => {
    const precedingText = normalizedText.slice(0, match.index);
    const words = precedingText.trim().split(' ').slice(-MAX_NAME_WORD_COUNT);
    return {
      readings: words.map((_, index) => words.slice(index).join('') + match[0]),
      isSpaced: precedingText.endsWith(' '),
    };
  });
}

/** Replaces punctuation with spaces, and each spelling of 초등학교병설유치원 with 초병설유치원. */
function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^가-힣a-z\d]+/g, ' ')
    .replace(/ ?초(등학교|등|교)? ?병설/g, '초병설')
    .replace(/병설(?![가-힣]+유치원)( ?유치원)?/g, '병설유치원');
}
