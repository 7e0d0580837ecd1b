import type {TFunction} from 'i18next';

import type {AgePlaces} from '@naranhi/core/api/search';
import type {ChildClass} from '@naranhi/core/rules/childClass';

import {formatQuantity, UNKNOWN_VALUE} from './figures';

export interface OpenPlacesFigures {
  openPlaces: number | null;
  /** null when no class takes the child; undefined when places by age are not loaded. */
  agePlaces?: AgePlaces | null;
}

export interface OpenPlacesSummary {
  status: 'open' | 'full' | 'unknown';
  text: string;
  note?: string;
}

/** Returns the number to show and rank by: open places, or the class size for a March start. */
export function getPlaceCount(
  {openPlaces, agePlaces}: OpenPlacesFigures,
  childClass: ChildClass | null,
): number | null {
  if (!childClass) return openPlaces;
  if (!agePlaces) return null;
  return childClass.startsNextMarch ? agePlaces.classQuota : agePlaces.openPlaces;
}

/** Formats a kindergarten's open places, for the child's class if the parent has chosen one. */
export function summarizeOpenPlaces(
  t: TFunction,
  {openPlaces, agePlaces}: OpenPlacesFigures,
  childClass: ChildClass | null,
): OpenPlacesSummary {
  if (!childClass || agePlaces === undefined) return summarizePlaceCount(t, openPlaces);

  const {age, startsNextMarch} = childClass;
  if (agePlaces === null) return {status: 'full', text: t('figures.openPlaces.noClass', {age})};

  const note = formatMixedClassNote(t, agePlaces);
  if (startsNextMarch) {
    // Classes are formed again each March, so today's open places say nothing about the intake.
    const key = agePlaces.classKind === 'mixed' ? 'mixedClassSize' : 'classSize';
    const value = agePlaces.classQuota ?? UNKNOWN_VALUE;
    const status = agePlaces.classQuota ? 'open' : 'unknown';
    const text = t(`figures.openPlaces.${key}`, {age, value});
    // The text already names a mixed class, so only the advice to ask is added.
    return {status, text, note: agePlaces.mixedAgesUnknown ? note : undefined};
  }
  const {status, text} = summarizePlaceCount(t, agePlaces.openPlaces);
  return {status, text: t('figures.openPlaces.forAge', {age, places: text}), note};
}

/** Formats the bare figure, for use beside an "Open places" label. */
export function formatPlaceCount(t: TFunction, placeCount: number | null): string {
  return placeCount === 0 ? t('figures.openPlaces.full') : formatQuantity(t, placeCount, 'people');
}

export function formatMixedClassNote(t: TFunction, agePlaces: AgePlaces): string | undefined {
  if (agePlaces.mixedAgesUnknown) return t('figures.openPlaces.askAges');
  return agePlaces.classKind === 'mixed' ? t('figures.openPlaces.mixedClass') : undefined;
}

function summarizePlaceCount(t: TFunction, placeCount: number | null): OpenPlacesSummary {
  if (placeCount === 0) return {status: 'full', text: t('figures.openPlaces.full')};
  return {
    status: placeCount === null ? 'unknown' : 'open',
    text: t('figures.openPlaces.available', {value: placeCount ?? UNKNOWN_VALUE}),
  };
}
