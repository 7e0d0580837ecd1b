import type {TFunction} from 'i18next';

import type {Kindergarten} from '@naranhi/core/api/kindergarten';

export const UNKNOWN_VALUE = '–';

export function formatDistance(distanceM: number | null, kmDecimalCount = 1): string {
  if (distanceM === null) return UNKNOWN_VALUE;
  return distanceM < 1000 ? `${distanceM} m` : `${(distanceM / 1000).toFixed(kmDecimalCount)} km`;
}

export function formatArea(areaM2: number | null, decimalCount: number): string {
  return areaM2 === null ? UNKNOWN_VALUE : `${areaM2.toFixed(decimalCount)} m²`;
}

export function formatQuantity(
  t: TFunction,
  value: number | null,
  unit: 'people' | 'machines' | 'years',
  decimalCount = 0,
): string {
  if (value === null) return UNKNOWN_VALUE;
  return t(`figures.unit.${unit}`, {value: value.toFixed(decimalCount)});
}

export function formatYesNo(t: TFunction, value: boolean | null): string {
  if (value === null) return UNKNOWN_VALUE;
  return t(value ? 'figures.yes' : 'figures.no');
}

/** Childcare centres disclose whether a bus runs, but not how many. */
export function formatBuses(
  t: TFunction,
  {hasBus, busCount}: Pick<Kindergarten, 'hasBus' | 'busCount'>,
): string {
  return busCount === null ? formatYesNo(t, hasBus) : formatQuantity(t, busCount, 'machines');
}

export function formatMealType(t: TFunction, mealType: Kindergarten['mealType']): string {
  return mealType === 'unknown' ? UNKNOWN_VALUE : t(`figures.meal.${mealType}`);
}
