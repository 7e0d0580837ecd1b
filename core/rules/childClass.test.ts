import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {classAgeArbitrary, PROPERTY_OPTIONS} from '../../test/support/arbitraries';
import {getBirthYear, getChildClass, getSchoolYear} from './childClass';

const END_OF_FEBRUARY = new Date('2027-02-28T23:59');
const START_OF_MARCH = new Date('2027-03-01T00:00');

describe('getSchoolYear', () => {
  it('changes on 1 March', () => {
    expect([END_OF_FEBRUARY, START_OF_MARCH].map(getSchoolYear)).toEqual([2026, 2027]);
  });
});

describe('getChildClass', () => {
  it.each([
    [2022, 2026, {age: 3, startsNextMarch: false}],
    [2022, 2027, {age: 4, startsNextMarch: true}],
    [2023, 2026, {age: 3, startsNextMarch: true}],
    [2024, 2027, null],
    [2020, 2027, null],
    [2019, 2026, null],
  ])(
    'in school year 2026, born %i and starting %i gives %j',
    (birthYear, startSchoolYear, expectedClass) => {
      expect(getChildClass({birthYear, startSchoolYear}, END_OF_FEBRUARY)).toEqual(expectedClass);
    },
  );

  it('keeps the class age when the start date arrives', () => {
    expect(getChildClass({birthYear: 2022, startSchoolYear: 2027}, START_OF_MARCH)).toEqual({
      age: 4,
      startsNextMarch: false,
    });
  });

  it('inverts getBirthYear on any date', () => {
    const date = fc.date({
      min: new Date('2025-01-01'),
      max: new Date('2040-01-01'),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(date, classAgeArbitrary, (today, age) => {
        const startSchoolYear = getSchoolYear(today);
        const birthYear = getBirthYear(startSchoolYear, age);
        expect(getChildClass({birthYear, startSchoolYear}, today)?.age).toBe(age);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
