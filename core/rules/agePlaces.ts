import type {ClassAge, EnrolmentRow, Kindergarten, VacancyReport} from '../api/kindergarten';
import type {AgePlaces} from '../api/search';
import {countUnfilledQuota, findClass} from './enrolment';
import {sumIfKnown} from './numbers';
import {countOpenPlaces, getCurrentVacancy, type OpenPlacesSource} from './openPlaces';

interface PlaceCounts {
  /** Open places in classes that are known to take the age. */
  confirmed: number | null;
  /** Open places in classes whose age range is not reported. */
  unconfirmed: number | null;
}

/** Returns what a kindergarten offers a child of `age`, or null if it has no class for them. */
export function getAgePlaces(
  kindergarten: OpenPlacesSource & Pick<Kindergarten, 'type'>,
  age: ClassAge,
): AgePlaces | null {
  const singleAgeClass = findClass(kindergarten.enrolment, age);
  const mixedClass = findClass(kindergarten.enrolment, 'mixed');
  const childClass = singleAgeClass ?? mixedClass;
  if (!childClass || kindergarten.type === 'home') return null;

  const vacancy = getCurrentVacancy(kindergarten);
  const {confirmed, unconfirmed} = vacancy
    ? countReportedPlaces(vacancy, age)
    : {confirmed: countClassPlaces(singleAgeClass), unconfirmed: countClassPlaces(mixedClass)};
  const placeCount = sumIfKnown([confirmed, unconfirmed]);
  const totalPlaceCount = countOpenPlaces(kindergarten);
  const isAgeRangeReported = vacancy?.byAge.some(({ages}) => ages && ages.length > 1) ?? false;

  return {
    openPlaces:
      placeCount === null || totalPlaceCount === null
        ? null
        : Math.min(placeCount, totalPlaceCount),
    classKind: singleAgeClass ? 'single_age' : 'mixed',
    classQuota: childClass.quota,
    mixedAgesUnknown: (unconfirmed ?? 0) > 0 || (!singleAgeClass && !isAgeRangeReported),
  };
}

function countClassPlaces(row: EnrolmentRow | undefined): number | null {
  if (!row) return 0;
  const unfilledQuota = countUnfilledQuota(row);
  return unfilledQuota === null ? null : Math.max(0, unfilledQuota);
}

function countReportedPlaces(vacancy: VacancyReport, age: ClassAge): PlaceCounts {
  let confirmed = 0;
  let unconfirmed = 0;
  for (const {ages, openPlaces} of vacancy.byAge) {
    if (ages === null) unconfirmed += openPlaces;
    else if (ages.includes(age)) confirmed += openPlaces;
  }
  return {confirmed, unconfirmed};
}
