import fc from 'fast-check';

import type {ClassAge, Kindergarten, VacancyReport} from '@naranhi/core/api/kindergarten';
import type {SearchFilters} from '@naranhi/core/api/search';
import type {Coordinates} from '@naranhi/core/rules/distance';

import {buildEnrolment, buildKindergarten} from './kindergartens';

/** Pass to `fc.assert`, so that every run checks the same cases. */
export const PROPERTY_OPTIONS = {seed: 20260301, numRuns: 300};

export const classAgeArbitrary = fc.constantFrom<ClassAge>(3, 4, 5);

const countArbitrary = fc.option(fc.nat(30), {freq: 12});
const classArbitrary = fc.tuple(countArbitrary, countArbitrary);
const typeArbitrary = fc.constantFrom('public', 'private', 'home');
const timeArbitrary = fc.constantFrom('17:00', '18:30', '19:00', '24:00');

const vacancyArbitrary: fc.Arbitrary<VacancyReport> = fc
  .record({
    asOf: fc.constantFrom('2026-03-31', '2026-04-01', '2026-08-10'),
    byAge: fc.array(
      fc.record({
        ages: fc.option(fc.subarray<ClassAge>([3, 4, 5], {minLength: 1})),
        openPlaces: fc.nat(10),
      }),
      {minLength: 1, maxLength: 4},
    ),
  })
  .map(report => ({
    ...report,
    openPlaces: report.byAge.reduce((sum, row) => sum + row.openPlaces, 0),
  }));

export const kindergartenArbitrary: fc.Arbitrary<Kindergarten> = fc
  .record({
    type: typeArbitrary,
    closeTime: fc.option(timeArbitrary),
    hasBus: fc.option(fc.boolean()),
    afterSchool: fc.option(fc.boolean()),
    largeIndoorPlayground: fc.option(fc.boolean()),
    mealType: fc.constantFrom('in_house', 'contracted', 'unknown'),
    vacancy: fc.option(vacancyArbitrary, {freq: 2}),
    enrolment: fc
      .record(
        {
          3: classArbitrary,
          4: classArbitrary,
          5: classArbitrary,
          mixed: classArbitrary,
          special: classArbitrary,
        },
        {requiredKeys: []},
      )
      .map(buildEnrolment),
  })
  .map(buildKindergarten);

export const filtersArbitrary: fc.Arbitrary<SearchFilters> = fc
  .array(
    fc.oneof(
      fc.record({types: fc.uniqueArray(typeArbitrary, {minLength: 1})}),
      fc.record({meal: fc.constantFrom('in_house', 'contracted')}),
      fc.record({openUntil: timeArbitrary}),
      fc.record({age: classAgeArbitrary}),
      ...['bus', 'afterSchool', 'hasVacancy', 'largePlayground', 'specialClass'].map(flag =>
        fc.constant({[flag]: true}),
      ),
    ),
    {maxLength: 3},
  )
  .map(filters => Object.assign({}, ...filters));

/** Points that are spread evenly within `spanDegrees` of `centre`. */
export function buildPointArbitrary(
  centre: Coordinates,
  spanDegrees: number,
): fc.Arbitrary<Coordinates> {
  const offset = fc
    .noBias(fc.integer({min: -1e6, max: 1e6}))
    .map(step => (step / 1e6) * spanDegrees);
  return fc
    .tuple(offset, offset)
    .map(([lat, lng]) => ({lat: centre.lat + lat, lng: centre.lng + lng}));
}
