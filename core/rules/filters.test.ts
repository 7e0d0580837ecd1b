import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {
  filtersArbitrary,
  kindergartenArbitrary,
  PROPERTY_OPTIONS,
} from '../../test/support/arbitraries';
import {buildEnrolment, buildKindergarten} from '../../test/support/kindergartens';
import type {Kindergarten} from '../api/kindergarten';
import type {SearchFilters} from '../api/search';
import {countActiveFilters, matchesFilters} from './filters';

type FilterCase = [
  SearchFilters,
  keyof Kindergarten,
  matching: unknown,
  other: unknown,
  unknown: unknown,
];

const FILTER_CASES: FilterCase[] = [
  [{bus: true}, 'hasBus', true, false, null],
  [{meal: 'contracted'}, 'mealType', 'contracted', 'in_house', 'unknown'],
  [{afterSchool: true}, 'afterSchool', true, false, null],
  [{largePlayground: true}, 'largeIndoorPlayground', true, false, null],
  [{openUntil: '19:00'}, 'closeTime', '19:00', '18:59', null],
  [
    {hasVacancy: true},
    'enrolment',
    buildEnrolment({3: [20, 19]}),
    buildEnrolment({3: [20, 20]}),
    [],
  ],
  [{specialClass: true}, 'enrolment', buildEnrolment({special: [4, 4]}), buildEnrolment({}), []],
  [{age: 4}, 'enrolment', buildEnrolment({mixed: [20, 20]}), buildEnrolment({5: [20, 1]}), []],
  [
    {age: 4, hasVacancy: true},
    'enrolment',
    buildEnrolment({4: [20, 19]}),
    buildEnrolment({4: [20, 20], 5: [20, 1]}),
    buildEnrolment({4: [null, 1]}),
  ],
];

describe.each(FILTER_CASES)(
  'matchesFilters with %j',
  (filters, field, matching, other, unknown) => {
    it('keeps a matching value', () => {
      expect(matchesFilters(buildKindergarten({[field]: matching}), filters)).toBe(true);
    });

    it('drops another value', () => {
      expect(matchesFilters(buildKindergarten({[field]: other}), filters)).toBe(false);
    });

    it('drops an unknown value', () => {
      expect(matchesFilters(buildKindergarten({[field]: unknown}), filters)).toBe(false);
    });
  },
);

describe('matchesFilters', () => {
  it.each([
    ['public', true],
    ['home', true],
    ['private', false],
  ] as const)('with types public and home, %s gives %s', (type, isExpected) => {
    expect(matchesFilters(buildKindergarten({type}), {types: ['public', 'home']})).toBe(isExpected);
  });

  it('treats false flags and an empty type list as no filter', () => {
    fc.assert(
      fc.property(kindergartenArbitrary, kindergarten => {
        expect(matchesFilters(kindergarten, {types: [], bus: false, hasVacancy: false})).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('never loses a match when a filter is removed', () => {
    fc.assert(
      fc.property(kindergartenArbitrary, filtersArbitrary, (kindergarten, filters) => {
        fc.pre(matchesFilters(kindergarten, filters));
        for (const name of Object.keys(filters)) {
          expect(matchesFilters(kindergarten, {...filters, [name]: undefined})).toBe(true);
        }
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('countActiveFilters', () => {
  it('counts several types as one filter', () => {
    expect(countActiveFilters({types: ['public', 'private'], hasVacancy: true})).toBe(2);
  });

  it('ignores false flags and an empty type list', () => {
    expect(countActiveFilters({types: [], bus: false, meal: undefined})).toBe(0);
  });
});
