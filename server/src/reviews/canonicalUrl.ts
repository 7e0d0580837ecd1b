const MAX_URL_LENGTH = 2000;
const MOBILE_HOST_PREFIX = /^m\.(?=(blog|cafe)\.)/;
const TRACKING_PARAMETER = /^(utm_\w+|fbclid|gclid)$/;

/** Hosts on which the path alone identifies a post. The first group captures that path. */
const POST_PATHS = [
  {host: /^(blog|cafe)\.naver\.com$/, path: /^(\/[\w-]+\/\d+)\/?$/},
  {host: /^cafe\.daum\.net$/, path: /^(\/[\w.-]+\/\w+\/\d+)\/?$/},
  {host: /\.tistory\.com$/, path: /^(?:\/m)?(\/\d+|\/entry\/[^/]+)\/?$/},
];

/** Returns the one HTTPS URL for every spelling of a post's URL, or null if it is not a web URL. */
export function canonicalizeUrl(rawUrl: string): string | null {
  const url = URL.parse(rawUrl);
  if (!url || !['http:', 'https:'].includes(url.protocol)) return null;
  if (url.username || url.password || url.href.length > MAX_URL_LENGTH) return null;

  url.protocol = 'https:';
  url.hostname = url.hostname.replace(MOBILE_HOST_PREFIX, '');
  const postPath = findPostPath(url);
  if (postPath) return url.origin + postPath;

  url.hash = '';
  for (const name of [...url.searchParams.keys()]) {
    if (TRACKING_PARAMETER.test(name)) url.searchParams.delete(name);
  }
  return url.href;
}

function findPostPath({hostname, pathname, searchParams}: URL): string | undefined {
  if (hostname === 'blog.naver.com' && searchParams.has('logNo')) {
    return `/${searchParams.get('blogId') ?? pathname.slice(1)}/${searchParams.get('logNo')}`;
  }
  const cafeArticle = pathname.match(/\/cafes\/([\w-]+)\/articles\/(\d+)/);
  if (hostname === 'cafe.naver.com' && cafeArticle) return `/${cafeArticle[1]}/${cafeArticle[2]}`;

  return POST_PATHS.find(({host}) => host.test(hostname))?.path.exec(pathname)?.[1];
}
