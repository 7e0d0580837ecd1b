import type {Kindergarten, VacancyReport} from '../api/kindergarten';
import {countUnfilledQuota} from './enrolment';
import {sumIfKnown} from './numbers';
import {getTermStartDate} from './term';

export type OpenPlacesSource = Pick<Kindergarten, 'enrolment' | 'vacancy' | 'dataTerm'>;

/** Returns the vacancy report unless the kindergarten's term is newer than it. */
export function getCurrentVacancy({vacancy, dataTerm}: OpenPlacesSource): VacancyReport | null {
  return vacancy && vacancy.asOf >= getTermStartDate(dataTerm) ? vacancy : null;
}

/** Returns the reported figure, else quota minus enrolment outside special classes, at least 0. */
export function countOpenPlaces(kindergarten: OpenPlacesSource): number | null {
  const vacancy = getCurrentVacancy(kindergarten);
  if (vacancy) return vacancy.openPlaces;

  const generalRows = kindergarten.enrolment.filter(row => row.age !== 'special');
  const unfilledQuota = sumIfKnown(generalRows.map(countUnfilledQuota));
  return unfilledQuota === null ? null : Math.max(0, unfilledQuota);
}
