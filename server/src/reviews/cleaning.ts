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
/** The name in "안녕하세요, 홍길동입니다". */
const GREETING_NAME = /(?<=안녕하세요[^가-힣]{1,5})[가-힣]{2,4}?(?=입니|이에요|예요)/g;
/** The child's name in "길동맘입니다", but not a description such as 워킹맘. */
const PARENT_NICKNAME =
  /(?<![가-힣])(?!워킹|직장|초보|육아|아이|아들|쌍둥이)[가-힣]{2,4}(?= ?(맘|엄마|아빠)(입니|이?[에예]요))/g;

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
  const maskedText = text.replace(GREETING_NAME, NAME_MASK).replace(PARENT_NICKNAME, NAME_MASK);
  if (!blogName) return maskedText;
  const blogNameAsWord = new RegExp(
    `(?<![가-힣\\w])${escapeRegExp(blogName)}(?=$|[^가-힣\\w]|입니|[이예에의은는가])`,
    'g',
  );
  return maskedText.replace(blogNameAsWord, NAME_MASK);
}
