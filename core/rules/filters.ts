import type {Kindergarten} from '../api/kindergarten';
import type {SearchFilters} from '../api/search';
import {getAgePlaces} from './agePlaces';
import {findClass} from './enrolment';
import {countOpenPlaces} from './openPlaces';

/** An unknown value never matches a filter. */
export function matchesFilters(kindergarten: Kindergarten, filters: SearchFilters): boolean {
  if (filters.types?.length && !filters.types.includes(kindergarten.type)) return false;
  if (filters.bus && !kindergarten.hasBus) return false;
  if (filters.meal && kindergarten.mealType !== filters.meal) return false;
  if (filters.afterSchool && !kindergarten.afterSchool) return false;
  if (filters.largePlayground && !kindergarten.largeIndoorPlayground) return false;
  if (filters.specialClass && !findClass(kindergarten.enrolment, 'special')) return false;
  if (filters.openUntil && !isOpenUntil(kindergarten, filters.openUntil)) return false;

  if (filters.age) {
    const agePlaces = getAgePlaces(kindergarten, filters.age);
    if (!agePlaces) return false;
    return !filters.hasVacancy || (agePlaces.openPlaces ?? 0) > 0;
  }
  return !filters.hasVacancy || (countOpenPlaces(kindergarten) ?? 0) > 0;
}

/** Any number of selected types counts as one filter. */
export function countActiveFilters({types, ...otherFilters}: SearchFilters): number {
  return (types?.length ? 1 : 0) + Object.values(otherFilters).filter(Boolean).length;
}

function isOpenUntil({closeTime}: Kindergarten, time: string): boolean {
  return closeTime !== null && closeTime >= time;
}
