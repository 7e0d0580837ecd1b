import dayjs from 'dayjs';
import type {TFunction} from 'i18next';

import {getTermRange} from '@naranhi/core/rules/term';

export function formatDate(t: TFunction, isoDate: string): string {
  return dayjs(isoDate).format(t('common.dateFormat'));
}

/** Returns the "Data as of" label, with a range where `terms` differ. */
export function formatTermLabel(t: TFunction, terms: readonly string[]): string | null {
  const range = getTermRange(terms);
  if (!range) return null;
  const oldest = formatTerm(t, range.oldest);
  const newest = formatTerm(t, range.newest);
  return t('common.dataAsOf', {
    term: oldest === newest ? newest : t('common.termRange', {oldest, newest}),
  });
}

function formatTerm(t: TFunction, term: string): string {
  const [year, round] = term.split('-');
  return t('common.term', {year, round});
}
