import type {EnrolmentRow} from '../api/kindergarten';
import {sumIfKnown} from './numbers';

/** The disclosure has a row for every age. Rows for classes that are not run hold zeros or blanks. */
export function isClassRun({classCount, quota, current}: EnrolmentRow): boolean {
  return [classCount, quota, current].some(value => value !== null && value > 0);
}

export function findClass(
  enrolment: readonly EnrolmentRow[],
  age: EnrolmentRow['age'],
): EnrolmentRow | undefined {
  return enrolment.find(row => row.age === age && isClassRun(row));
}

/** Counts enrolled children, special classes included. */
export function countChildren(enrolment: readonly EnrolmentRow[]): number | null {
  return sumIfKnown(enrolment.map(row => row.current));
}

/** Returns quota minus enrolment, which is negative for a class that is over its quota. */
export function countUnfilledQuota({quota, current}: EnrolmentRow): number | null {
  return quota === null || current === null ? null : quota - current;
}
