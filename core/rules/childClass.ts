import {type ClassAge, classAgeSchema} from '../api/kindergarten';

const MARCH_MONTH_INDEX = 2;
const YOUNGEST_CLASS_AGE = 3;

export interface ChildProfile {
  birthYear: number;
  /** The school year in which the child starts. A past year means the current one. */
  startSchoolYear: number;
}

export interface ChildClass {
  age: ClassAge;
  startsNextMarch: boolean;
}

/** The school year runs from March to February. */
export function getSchoolYear(date: Date): number {
  return date.getMonth() >= MARCH_MONTH_INDEX ? date.getFullYear() : date.getFullYear() - 1;
}

/** Returns null if the child is too old, or is still too young next March. */
export function getChildClass(
  {birthYear, startSchoolYear}: ChildProfile,
  today: Date,
): ChildClass | null {
  const currentSchoolYear = getSchoolYear(today);
  const currentAge = currentSchoolYear - birthYear - 1;
  const startsNextMarch = startSchoolYear > currentSchoolYear || currentAge < YOUNGEST_CLASS_AGE;
  const age = classAgeSchema.safeParse(startsNextMarch ? currentAge + 1 : currentAge).data;
  return age ? {age, startsNextMarch} : null;
}

/** Returns the birth year of the children in the class of `age` during `schoolYear`. */
export function getBirthYear(schoolYear: number, age: number): number {
  return schoolYear - age - 1;
}
