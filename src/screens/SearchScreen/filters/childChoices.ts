import {getBirthYear, getSchoolYear} from '@naranhi/core/rules/childClass';

// Class ages in the current school year. Age 2 can only start next March, and age 5 only now.
const SELECTABLE_AGES = [5, 4, 3, 2];
const AGES_WITH_START_CHOICE = [4, 3];

/** Returns the birth years of children who have a class now or next March, in ascending order. */
export function listBirthYears(today: Date): number[] {
  return SELECTABLE_AGES.map(age => getBirthYear(getSchoolYear(today), age));
}

export function canChooseStart(birthYear: number, today: Date): boolean {
  return AGES_WITH_START_CHOICE.some(age => getBirthYear(getSchoolYear(today), age) === birthYear);
}
