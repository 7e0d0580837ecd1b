import {describe, expect, it} from 'vitest';

import {compactText, convertToInitials, convertToKeystrokes} from './keystrokes';

describe('compactText', () => {
  it.each([
    ['spaces and punctuation', ' e-편한 세상 (3·15) ', 'e편한세상315'],
    ['upper case and full-width letters', 'SＫ１', 'sk1'],
    ['NFD', '강남'.normalize('NFD'), '강남'],
    ['a half-typed 천지인 vowel', '강ㄴㆍ', '강ㄴ'],
    ['NUL and a lone surrogate', '강\0남\ud800', '강남'],
  ])('normalizes %s', (_, text, expected) => {
    expect(compactText(text)).toBe(expected);
  });
});

describe('convertToKeystrokes', () => {
  it.each([
    ['강ㄴ', '강남'],
    ['램', '래미안'],
    ['고', '광교'],
    ['닭', '달구벌'],
  ])('makes %s a prefix of %s', (unfinished, whole) => {
    expect(convertToKeystrokes(whole).startsWith(convertToKeystrokes(unfinished))).toBe(true);
  });
});

describe('convertToInitials', () => {
  it('replaces syllables and keeps other characters', () => {
    expect(convertToInitials('e편한세상3차')).toBe('eㅍㅎㅅㅅ3ㅊ');
  });
});
