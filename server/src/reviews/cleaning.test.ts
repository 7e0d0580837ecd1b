import {describe, expect, test} from 'vitest';

import {buildPost} from '../../../test/support/reviews';
import {anonymizePost, cleanText} from './cleaning';

describe('cleanText', () => {
  test('removes a tag inside a name without adding a space', () => {
    expect(cleanText('<b>하늘</b>빛유치원')).toBe('하늘빛유치원');
  });

  test('decodes entities once', () => {
    expect(cleanText('&lt;b&gt; &#39;숲&#x27; &amp;amp;')).toBe("<b> '숲' &amp;");
  });

  test('keeps Korean text in angle brackets', () => {
    expect(cleanText('<입학설명회> 후기')).toBe('<입학설명회> 후기');
  });

  test('removes control characters, which PostgreSQL can reject', () => {
    expect(cleanText('숲\u0000\n체험\u202e')).toBe('숲 체험');
  });

  test.each([
    '010-0000-0000',
    '01000000000',
    '010.0000.0000',
    '02)000-0000',
    '031 000 0000',
    '0507-0000-0000',
    '+82-10-0000-0000',
    '1588-0000',
    '010-<b>0000</b>-0000',
  ])('masks the phone number %s', phoneNumber => {
    expect(cleanText(`문의 ${phoneNumber}로`)).toBe('문의 [전화번호]로');
  });

  test('masks a truncated phone number', () => {
    expect(cleanText('010-0000-00...')).toBe('[전화번호]...');
  });

  test.each(['2026.03.02', '2025-2026', '08:30~16:30', '1,500,000원', '20260302'])(
    'keeps the figure %s',
    figure => expect(cleanText(figure)).toBe(figure),
  );

  test('masks an e-mail address', () => {
    expect(cleanText('parent.one@example.com으로')).toBe('[이메일]으로');
  });
});

describe('anonymizePost', () => {
  test("replaces a blog's name with its host", () => {
    expect(anonymizePost(buildPost({sourceName: '홍길동'})).sourceName).toBe('blog.example.com');
  });

  test("omits the author's Tistory subdomain", () => {
    const post = buildPost({url: 'https://sample.tistory.com/1'});
    expect(anonymizePost(post).sourceName).toBe('tistory.com');
  });

  test("keeps a café's name", () => {
    const post = buildPost({sourceType: 'cafe', sourceName: '육아 모임'});
    expect(anonymizePost(post).sourceName).toBe('육아 모임');
  });

  test.each([
    ['하늘의 하늘빛유치원 후기', '[이름]의 하늘빛유치원 후기'],
    ['안녕하세요, 홍길동입니다.', '안녕하세요, [이름]입니다.'],
    ['길동맘이에요.', '[이름]맘이에요.'],
    ['다섯 살 아이 엄마입니다.', '다섯 살 아이 엄마입니다.'],
    ['저는 워킹맘입니다.', '저는 워킹맘입니다.'],
  ])('turns %s into %s', (snippet, expected) => {
    expect(anonymizePost(buildPost({sourceName: '하늘', snippet})).snippet).toBe(expected);
  });
});
