import fc from 'fast-check';
import {describe, expect, test} from 'vitest';

import {PROPERTY_OPTIONS} from '../../../test/support/arbitraries';
import {parseHomepage, parsePhone} from './contactCells';

describe('parsePhone', () => {
  test.each([
    '031-012-3456',
    '0310123456',
    '310123456',
    '(031) 012-3456',
    '.031-012--3456',
    '+82 31-012-3456',
    '031-012-3456~7',
    '031-012-3456-7',
    '031-012-3456, 031-012-9999',
  ])('reads %j as 031-012-3456', text => {
    expect(parsePhone(text)).toBe('031-012-3456');
  });

  test.each(['012-3456', '20123456', '031-114', '031-012-34567', '02-0000-0000', '3.1E+08'])(
    'rejects %j',
    text => {
      expect(parsePhone(text)).toBeNull();
    },
  );

  test('returns only digits that the cell contains in the same order', () => {
    const property = fc.property(
      fc.stringMatching(/^0?(2|31)[-) ]?\d{2,5}[-~.]?\d{2,5}$/),
      text => {
        const digits = parsePhone(text)?.replaceAll('-', '') ?? '';
        expect(`0${text.replace(/\D/g, '')}`).toContain(digits);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('parseHomepage', () => {
  test.each([
    ['https://kids.example/main.do', 'https://kids.example/main.do'],
    ['www.kids.example', 'http://www.kids.example/'],
    ['http:// www. kids.example.', 'http://www.kids.example/'],
    ['http://kids.example/a. https://blog.example/b', 'http://kids.example/a'],
    ['http://kids.example/?a=1&amp;amp;b=2', 'http://kids.example/?a=1&b=2'],
    ['http://새싹.example', new URL('http://새싹.example').href],
  ])('reads %j as %j', (text, expected) => {
    expect(parseHomepage(text)).toBe(expected);
  });

  test.each([
    'http://teacher@mail.example',
    'http://',
    '없음',
    'http://www.sae ssak.example',
    'http://kids.es.k',
    'javascript:alert(1)',
    'ftp://kids.example',
  ])('rejects %j', text => {
    expect(parseHomepage(text)).toBeNull();
  });

  test('returns null or an http(s) URL without credentials for any text', () => {
    const unit = fc.constantFrom('http', 's', ':', '//', '.', '@', ' ', ',', 'kids', '.kr', '새');
    const property = fc.property(fc.string({unit}), text => {
      expect(parseHomepage(text) ?? '').toMatch(/^$|^https?:\/\/[^@/\s]+\/\S*$/);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
