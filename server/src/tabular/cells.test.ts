import fc from 'fast-check';
import {describe, expect, test} from 'vitest';

import {PROPERTY_OPTIONS} from '../../../test/support/arbitraries';
import {
  isBlank,
  normalizeCell,
  parseAreaM2,
  parseCount,
  parseDate,
  parseDecimal,
  parseTime,
  parseYesNo,
} from './cells';

describe('normalizeCell', () => {
  test('composes decomposed Hangul', () => {
    expect(normalizeCell('유치원'.normalize('NFD'))).toBe('유치원');
  });

  test('narrows full-width digits', () => {
    expect(normalizeCell('１２．５㎡')).toBe('12.5㎡');
  });

  test('removes characters that are invisible or that PostgreSQL rejects', () => {
    expect(normalizeCell('\u00a0하늘\u200b빛\0\n유치원\ud800 ')).toBe('하늘빛 유치원');
  });
});

describe('isBlank', () => {
  test.each(['', '-', 'NULL', '㎡', '개'])('accepts %j', text => {
    expect(isBlank(text)).toBe(true);
  });

  test.each(['0', '0㎡', 'N', 'NA'])('rejects %j', text => {
    expect(isBlank(text)).toBe(false);
  });
});

describe.each([
  {
    parse: parseCount,
    valid: {'0': 0, '32개': 32, '1,200 명': 1200, '12.0': 12},
    invalid: ['-1', '1.5', '1,5', '50%', '1e3', '0x10', '3~4', '20260301'],
  },
  {
    parse: parseAreaM2,
    valid: {'193㎡': 193, '0㎡': 0, '1,193.5 m²': 1193.5},
    invalid: ['58평', '193,5', '-3'],
  },
  {
    parse: parseDecimal,
    valid: {'37.5665': 37.5665, '-1': -1},
    invalid: ['37,5665', '37.5.6', 'Infinity', '0,123'],
  },
  {
    parse: parseDate,
    valid: {
      '20260301': '2026-03-01',
      '2026. 3. 1.': '2026-03-01',
      '2026/3/1': '2026-03-01',
      '2026년 3월 1일': '2026-03-01',
      '2026-03-01 10:43:15.0': '2026-03-01',
    },
    invalid: ['03/01/2026', '26-03-01', '2026-02-30', '46082'],
  },
  {
    parse: parseTime,
    valid: {
      '08시 40분': '08:40',
      '9시': '09:00',
      '8:40:00': '08:40',
      '24:00': '24:00',
      '1899-12-31T19:00:00.000Z': '19:00',
    },
    invalid: ['25:00', '08:60', '7:00 PM', '0.5'],
  },
  {
    parse: parseYesNo,
    valid: {운영: true, 미운영: false, Y: true, n: false, O: true, X: false},
    invalid: ['운영 예정', 'constructor'],
  },
])('$parse.name', ({parse, valid, invalid}) => {
  test.each(Object.entries(valid))('reads %j as %j', (text, expected) => {
    expect(parse(text)).toBe(expected);
  });

  test.each(invalid)('rejects %j', text => {
    expect(parse(text)).toBeNull();
  });

  test('never reads a valid cell with a stray character as another value', () => {
    const property = fc.property(
      fc.constantFrom(...Object.keys(valid)),
      fc.constantFrom(...'e%?(=약'),
      fc.nat(12),
      (text, character, index) => {
        const malformedText = text.slice(0, index) + character + text.slice(index);
        expect(parse(malformedText)).toBeOneOf([null, parse(text)]);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
