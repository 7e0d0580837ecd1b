/** Area code, exchange and line of the first number, which may be followed by a range or a list. */
const PHONE_PATTERN =
  /^\D*(?:0|\+82[- ]?)(2|[3-6][1-5]|10|50\d|70)[-.) ]*(\d{3,4})[-. ]*(\d{4})(?!\d)/;
/** A spreadsheet drops the leading zero. Eight digits could also be a number with no area code. */
const PHONE_WITHOUT_ZERO_PATTERN = /^[1-9]\d{8,9}$/;
const SCHEME_PATTERN = /^(https?:\/* ?)+/i;
const HOSTNAME_PATTERN = /^(?!www\.[^.]+$)([\w-]+\.)+([a-z]{2,}|xn--[\w-]+)\.?$/;

/** Returns the first number with hyphens, or null if it is incomplete or a placeholder. */
export function parsePhone(text: string): string | null {
  const fullText = PHONE_WITHOUT_ZERO_PATTERN.test(text) ? `0${text}` : text;
  const [, areaCode, exchange, line] = PHONE_PATTERN.exec(fullText) ?? [];
  if (!areaCode || Number(`${exchange}${line}`) === 0) return null;
  return `0${areaCode}-${exchange}-${line}`;
}

/** Returns the first web address as an http(s) URL. An e-mail address is not one. */
export function parseHomepage(text: string): string | null {
  const scheme = /^https/i.test(text) ? 'https' : 'http';
  const address = text
    .replace(SCHEME_PATTERN, '')
    .replace(/\. (?!http|www)(?=\w)/g, '.') // A space typed after a dot.
    .replace(/[.,]?( .*|,.*)?$/, '') // Closing punctuation and further addresses.
    .replace(/&(amp;)+/g, '&'); // The ministry's form escapes again on every save.
  if (!URL.canParse(`${scheme}://${address}`)) return null;
  const url = new URL(`${scheme}://${address}`);
  const isWebAddress = !url.username && !url.password && HOSTNAME_PATTERN.test(url.hostname);
  return isWebAddress ? url.href : null;
}
