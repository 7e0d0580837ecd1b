import {getChildClass} from '@naranhi/core/rules/childClass';

import {canChooseStart, listBirthYears} from './childChoices';

const LAST_DAY_OF_SCHOOL_YEAR = new Date('2027-02-28T12:00');
const FIRST_DAY_OF_SCHOOL_YEAR = new Date('2027-03-01T12:00');

test('the birth years advance in March', () => {
  expect(listBirthYears(LAST_DAY_OF_SCHOOL_YEAR)).toEqual([2020, 2021, 2022, 2023]);
  expect(listBirthYears(FIRST_DAY_OF_SCHOOL_YEAR)).toEqual([2021, 2022, 2023, 2024]);
});

test('every listed birth year has a class', () => {
  const ages = listBirthYears(LAST_DAY_OF_SCHOOL_YEAR).map(
    birthYear => getChildClass({birthYear, startSchoolYear: 2026}, LAST_DAY_OF_SCHOOL_YEAR)?.age,
  );

  expect(ages).toEqual([5, 4, 3, 3]);
});

test('only a child with a class both now and next March can choose the start', () => {
  const birthYears = listBirthYears(LAST_DAY_OF_SCHOOL_YEAR).filter(birthYear =>
    canChooseStart(birthYear, LAST_DAY_OF_SCHOOL_YEAR),
  );

  expect(birthYears).toEqual([2021, 2022]);
});
