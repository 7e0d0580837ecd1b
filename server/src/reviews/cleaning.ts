import {decodeHTMLStrict} from 'entities';
import {escapeRegExp} from 'es-toolkit';

import {canonicalizeUrl} from './canonicalUrl';
import type {Post} from './providers/ReviewProvider';

export const PHONE_MASK = '[전화번호]';
const EMAIL_MASK = '[이메일]';
const NAME_MASK = '[이름]';

const HTML_TAG = /<\/?[a-z][^<>]*>/gi;
const INVISIBLE_CHARACTER = /[\u200b\u202a-\u202e\u2066-\u2069\ufeff]/g;
const EMAIL_ADDRESS = /[\w.+-]+@[\w-]+(\.[\w-]+)*/g;
/** A number with an area, mobile or service prefix, also when a snippet's "..." truncates it. */
const PHONE_NUMBER =
  /(?<!\d)((\+82[ -]?0?|0)(2|[13-8]\d|50\d)[-–.·) ]{0,3}\d{3,4}[-–.· ]{0,3}|1[568]\d{2}[-–. ])(\d{4}(?!\d)|\d{0,3}(?=\.\.\.))/g;
/** The name in "하준맘입니다" or "안녕하세요, 김하나입니다". */
const SELF_INTRODUCTION =
  /([가-힣]{2,4}(?= ?(맘|엄마|아빠)(입니|이에요|이예요|예요|에요))|(?<=안녕하세요[^가-힣]{1,5})[가-힣]{2,4}?(?=입니|이에요|예요))/g;

/** Converts a provider's HTML fragment to one line of plain text without contact details. */
export function cleanText(html: string): string {
  // Tags are removed first, so that an escaped "&lt;b&gt;" remains as text.
  return decodeHTMLStrict(html.replace(HTML_TAG, ''))
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTER, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(EMAIL_ADDRESS, EMAIL_MASK)
    .replace(PHONE_NUMBER, PHONE_MASK)
    .trim();
}

/** Returns null if the post's URL is not a web URL. */
export function cleanPost(post: Post): Post | null {
  const url = canonicalizeUrl(decodeHTMLStrict(post.url));
  if (!url) return null;
  return {
    ...post,
    url,
    sourceName: cleanText(post.sourceName),
    title: cleanText(post.title),
    snippet: cleanText(post.snippet),
  };
}

/** A blog's name is often its author's name, so a blog post is credited to its host instead. */
export function anonymizePost(post: Post): Post {
  const {hostname} = new URL(post.url);
  const siteName = hostname.endsWith('.tistory.com') ? 'tistory.com' : hostname;
  const blogName = post.sourceType === 'blog' ? post.sourceName : '';
  return {
    ...post,
    sourceName: post.sourceType === 'cafe' && post.sourceName ? post.sourceName : siteName,
    title: maskAuthor(post.title, blogName),
    snippet: maskAuthor(post.snippet, blogName),
  };
}

function maskAuthor(text: string, blogName: string): string {
  if (!blogName) return text.replace(SELF_INTRODUCTION, NAME_MASK);
  const blogNameAsWord = new RegExp(
    `(?<![가-힣\\w])${escapeRegExp(blogName)}(?=$|[^가-힣\\w]|입니|[이예에의은는가])`,
    'g',
  );
  return text.replace(blogNameAsWord, NAME_MASK).replace(SELF_INTRODUCTION, NAME_MASK);
}
