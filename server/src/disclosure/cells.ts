import type {Inspection, Kindergarten} from '@naranhi/core/api/kindergarten';

import {createEnumParser, parseTime} from '../tabular/cells';

/** The 2026 download writes 08:40 as `0840시0840분`. */
const DOUBLED_TIME_PATTERN = /(\d{2})(\d{2})시\1\2분/g;
const TERM_PATTERN = /^(\d{4})(?:-|년 ?)?([12])차?$/;

export const parseEstablishment = createEnumParser<Pick<Kindergarten, 'type' | 'kind'>>({
  국립: {type: 'public', kind: 'national'},
  공립: {type: 'public', kind: null},
  '공립(단설)': {type: 'public', kind: 'public_standalone'},
  '공립(병설)': {type: 'public', kind: 'public_annex'},
  사립: {type: 'private', kind: null},
  '사립(사인)': {type: 'private', kind: 'private_individual'},
  '사립(법인)': {type: 'private', kind: 'private_corporate'},
});

export const parseInspectionStatus = createEnumParser<Inspection['status']>({
  실시: 'done',
  Y: 'done',
  미실시: 'not_done',
  N: 'not_done',
  해당없음: 'not_applicable',
  NA: 'not_applicable',
});

export const parseInspectionRequired = createEnumParser<boolean>({
  대상: true,
  Y: true,
  미대상: false,
  N: false,
  해당없음: false,
  NA: false,
});

export const parseInspectionResult = createEnumParser<Inspection['status']>({
  합격: 'passed',
  적합: 'passed',
  불합격: 'failed',
  부적합: 'failed',
});

/** Reads a range such as `07시30분~19시30분`. */
export function parseHours(text: string): {openTime: string; closeTime: string} | null {
  const [openTime, closeTime, ...extraTimes] = text
    .replace(DOUBLED_TIME_PATTERN, '$1:$2')
    .split(/ ?[~∼–-] ?/)
    .map(parseTime);
  if (!openTime || !closeTime || extraTimes.length > 0) return null;
  return openTime < closeTime ? {openTime, closeTime} : null;
}

/** The download has a column for the closing time, and the Open API has a range. */
export function parseCloseTime(text: string): string | null {
  return parseTime(text) ?? parseHours(text)?.closeTime ?? null;
}

/** A download is named like `일반 현황_20261_서울특별시.xlsx`. Its rows state no term. */
export function findTermInFileName(fileName: string): string | null {
  return parseTerm(/(?<!\d)20\d\d[12](?!\d)/.exec(fileName)?.[0] ?? '');
}

/** Reads `2026-1`, `20261` and `2026년 1차` as `2026-1`. */
export function parseTerm(text: string): string | null {
  return TERM_PATTERN.test(text) ? text.replace(TERM_PATTERN, '$1-$2') : null;
}
