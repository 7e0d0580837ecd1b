import type {TFunction} from 'i18next';
import {match} from 'ts-pattern';

import {formatArea, formatQuantity, UNKNOWN_VALUE} from '@/format/figures';
import type {SearchResult} from '@naranhi/core/api/search';
import {hasFewChildren} from '@naranhi/core/rules/figures';

import type {SortOrder} from './sortResults';

export interface SortFigure {
  label: string;
  value: string;
  note?: string;
}

/** Describes the figure that the list is sorted by. Returns null for those that every row shows. */
export function describeSortFigure(
  t: TFunction,
  {areaPerChildM2, childrenPerTeacher, closeTime, childCount}: SearchResult,
  order: SortOrder,
): SortFigure | null {
  if (order === 'distance' || order === 'openPlaces') return null;

  const value = match(order)
    .with('areaPerChild', () => formatArea(areaPerChildM2, 2))
    .with('childrenPerTeacher', () => formatQuantity(t, childrenPerTeacher, 'people', 1))
    .with('closeTime', () => closeTime ?? UNKNOWN_VALUE)
    .exhaustive();
  const isSkewed = order !== 'closeTime' && value !== UNKNOWN_VALUE && hasFewChildren(childCount);
  const note = isSkewed ? t('search.sort.fewChildren', {value: childCount}) : undefined;
  return {label: t(`figures.label.${order}`), value, note};
}
