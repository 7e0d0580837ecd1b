import {disassemble, getChoseong} from 'es-hangul';
import {memoize} from 'es-toolkit';

const HANGUL_CHARACTER = /[가-힣ㄱ-ㅣ]/g;

// The caches are bounded by the 11,223 characters that HANGUL_CHARACTER matches.
const disassembleCharacter = memoize(disassemble);
const getCharacterInitials = memoize((character: string) =>
  /[가-힣]/.test(character) ? getChoseong(character) : disassemble(character),
);

/**
 * Returns `text` as NFC in lower case with only its letters and digits. The dots that a 천지인
 * keypad shows in a half-typed vowel (U+318D, U+119E, U+11A2) are removed too.
 */
export function compactText(text: string): string {
  return convertFullWidthToAscii(text.normalize('NFC'))
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]|[\u318d\u119e\u11a2]/gu, '');
}

/** NFKC of the whole text would also turn a typed ㄱ into a conjoining jamo. */
export function convertFullWidthToAscii(text: string): string {
  return text.replace(/[\uff01-\uff5e]/g, character => character.normalize('NFKC'));
}

/**
 * Returns the keys that type `text` on a Korean keyboard, so that a half-typed word is a prefix of
 * the whole word: 램 gives ㄹㅐㅁ, and 래미안 gives ㄹㅐㅁㅣㅇㅏㄴ. Other characters are kept.
 */
export function convertToKeystrokes(text: string): string {
  return text.replace(HANGUL_CHARACTER, character => disassembleCharacter(character));
}

/** Replaces each syllable by its initial consonant: 래미안3차 gives ㄹㅁㅇ3ㅊ. */
export function convertToInitials(text: string): string {
  return text.replace(HANGUL_CHARACTER, character => getCharacterInitials(character));
}
