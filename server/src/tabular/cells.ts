import {memoize} from 'es-toolkit';
import {z} from 'zod';

import {timeSchema} from '@naranhi/core/api/kindergarten';

import {convertFullWidthToAscii} from '../hangul/keystrokes';

/** Receives normalized text. Returns null if the text is not a value of its kind. */
export type CellParser<T> = (text: string) => T | null;

const MAX_COUNT = 99_999;

// The Open API appends the unit to an empty value too.
const BLANK_PATTERN = /^([-–—]*|null|n\/a|㎡|개|명)$/i;
const DECIMAL_PATTERN = /^[-+]?(\d+|[1-9]\d{0,2}(,\d{3})+)(\.\d+)?$/;
const DATE_PATTERNS = [
  /^(\d{4})(\d{2})(\d{2})(?:\.0+)?$/,
  /^(\d{4}) ?[-./년] ?(\d{1,2}) ?[-./월] ?(\d{1,2}) ?[.일]?(?:[ T].*)?$/,
];
const TIME_PATTERNS = [
  /^(\d{1,2}) ?시(?: ?(\d{1,2}) ?분)?$/,
  /^(\d{1,2}):(\d{2})(?::\d{2})?$/,
  // A spreadsheet stores a time of day as a timestamp at the end of 1899.
  /^1899-12-3\dT(\d{2}):(\d{2})/,
];

const isoDateSchema = z.iso.date();

/** Composes Hangul, narrows full-width ASCII, drops invisible characters and collapses spaces. */
export function normalizeCell(text: string): string {
  return convertFullWidthToAscii(text.normalize('NFC'))
    .replace(/[\p{Cf}\p{Cs}]/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

export function isBlank(text: string): boolean {
  return BLANK_PATTERN.test(text);
}

export function parseText(text: string): string {
  return text;
}

/** Accepts a comma only as a thousands separator. */
export function parseDecimal(text: string): number | null {
  const value = DECIMAL_PATTERN.test(text) ? Number(text.replaceAll(',', '')) : NaN;
  return Number.isFinite(value) ? value : null;
}

/** Reads `32`, `32.0`, `1,200` and `32개`. */
export function parseCount(text: string): number | null {
  const count = parseQuantity(text, / ?[개명대]$/);
  return count !== null && Number.isInteger(count) && count <= MAX_COUNT ? count : null;
}

/** Reads `193`, `1,193.5` and `193㎡`. */
export function parseAreaM2(text: string): number | null {
  return parseQuantity(text, / ?(㎡|m²|m2)$/i);
}

/**
 * Reads year-first dates such as `20260301`, `2026. 3. 1.` and `2026년 3월 1일` as ISO dates.
 * Memoized, like `parseTime`, so that the many cells with the same value share one string.
 */
export const parseDate = memoize((text: string): string | null => {
  const [, year, month, day] = matchFirstPattern(DATE_PATTERNS, text);
  if (!year || !month || !day) return null;
  return (
    isoDateSchema.safeParse(`${year}-${padTwoDigits(month)}-${padTwoDigits(day)}`).data ?? null
  );
});

/** Reads `8:40`, `08:40:00`, `08시 40분` and `9시` as `HH:mm`. */
export const parseTime = memoize((text: string): string | null => {
  const [, hour, minute = '0'] = matchFirstPattern(TIME_PATTERNS, text);
  if (!hour) return null;
  return timeSchema.safeParse(`${padTwoDigits(hour)}:${padTwoDigits(minute)}`).data ?? null;
});

/** Creates a parser for a fixed set of spellings. Letter case and spaces are ignored. */
export function createEnumParser<const T>(valuesBySpelling: Record<string, T>): CellParser<T> {
  const values = new Map(
    Object.entries(valuesBySpelling).map(([spelling, value]) => [toLookupKey(spelling), value]),
  );
  return text => values.get(toLookupKey(text)) ?? null;
}

export const parseYesNo = createEnumParser<boolean>({
  y: true,
  n: false,
  o: true,
  x: false,
  yes: true,
  no: false,
  true: true,
  false: false,
  예: true,
  아니오: false,
  운영: true,
  미운영: false,
  설치: true,
  미설치: false,
});

/** Returns the same key for texts that differ only in letter case, spacing or character width. */
export function toLookupKey(text: string): string {
  return text.normalize('NFKC').replace(/\s/g, '').toLowerCase();
}

function parseQuantity(text: string, unitPattern: RegExp): number | null {
  return text.startsWith('-') ? null : parseDecimal(text.replace(unitPattern, ''));
}

function matchFirstPattern(patterns: RegExp[], text: string): string[] {
  return patterns.map(pattern => pattern.exec(text)).find(match => match !== null) ?? [];
}

function padTwoDigits(digits: string): string {
  return digits.padStart(2, '0');
}
