import type {Kindergarten, StaffByExperience} from '../api/kindergarten';
import {countChildren} from './enrolment';
import {divideIfKnown, sumIfKnown} from './numbers';

export const EXPERIENCE_BANDS = [
  {band: 'lt1', midpointYears: 0.5},
  {band: 'y1to2', midpointYears: 1.5},
  {band: 'y2to4', midpointYears: 3},
  {band: 'y4to6', midpointYears: 5},
  {band: 'gte6', midpointYears: 7},
] as const;

export function computeAreaPerChildM2({
  classroomAreaM2,
  enrolment,
}: Pick<Kindergarten, 'classroomAreaM2' | 'enrolment'>): number | null {
  return divideIfKnown(classroomAreaM2, countChildren(enrolment), 2);
}

export function computeAverageExperienceYears(staff: StaffByExperience | null): number | null {
  if (!staff) return null;
  const years = EXPERIENCE_BANDS.map(({band, midpointYears}) => staff[band] * midpointYears);
  const teacherCounts = EXPERIENCE_BANDS.map(({band}) => staff[band]);
  return divideIfKnown(sumIfKnown(years), sumIfKnown(teacherCounts), 1);
}

/** Returns null where no child is enrolled, so that an empty kindergarten never ranks best. */
export function computeChildrenPerTeacher({
  teacherCount,
  enrolment,
}: Pick<Kindergarten, 'teacherCount' | 'enrolment'>): number | null {
  const childCount = countChildren(enrolment);
  return childCount === 0 ? null : divideIfKnown(childCount, teacherCount, 1);
}

/** Returns null where no child is enrolled. */
export function computeChildrenPerClass({
  enrolment,
}: Pick<Kindergarten, 'enrolment'>): number | null {
  const childCount = countChildren(enrolment);
  const classCount = sumIfKnown(enrolment.map(row => row.classCount));
  return childCount === 0 ? null : divideIfKnown(childCount, classCount, 1);
}

const MAX_FEW_CHILD_COUNT = 10;

/** With so few children, a per-child figure says more about enrolment than about the facility. */
export function hasFewChildren(childCount: number | null): boolean {
  return childCount !== null && childCount <= MAX_FEW_CHILD_COUNT;
}
