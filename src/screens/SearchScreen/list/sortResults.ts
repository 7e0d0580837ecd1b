import {match} from 'ts-pattern';

import {getPlaceCount} from '@/format/openPlaces';
import type {SearchResult} from '@naranhi/core/api/search';
import type {ChildClass} from '@naranhi/core/rules/childClass';

export const SORT_ORDERS = [
  'distance',
  'openPlaces',
  'areaPerChild',
  'childrenPerTeacher',
  'closeTime',
] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

type SortKey = number | string | null;

const ASCENDING_ORDERS: readonly SortOrder[] = ['distance', 'childrenPerTeacher'];

/** Returns the best figure first and unknown figures last. Ties go to the nearer kindergarten. */
export function sortResults(
  results: readonly SearchResult[],
  order: SortOrder,
  childClass: ChildClass | null,
): SearchResult[] {
  const direction = ASCENDING_ORDERS.includes(order) ? 1 : -1;
  return results
    .map(result => ({result, key: getSortKey(result, order, childClass)}))
    .sort((a, b) => compareKeys(a.key, b.key, direction) || a.result.distanceM - b.result.distanceM)
    .map(({result}) => result);
}

function getSortKey(
  result: SearchResult,
  order: SortOrder,
  childClass: ChildClass | null,
): SortKey {
  return match(order)
    .with('distance', () => result.distanceM)
    .with('openPlaces', () => getPlaceCount(result, childClass))
    .with('areaPerChild', () => result.areaPerChildM2)
    .with('childrenPerTeacher', () => result.childrenPerTeacher)
    .with('closeTime', () => result.closeTime)
    .exhaustive();
}

function compareKeys(a: SortKey, b: SortKey, direction: 1 | -1): number {
  if (a === b) return 0;
  if (a === null) return 1;
  if (b === null) return -1;
  return a > b ? direction : -direction;
}
