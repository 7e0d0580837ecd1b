import {difference, isEqual, partition, sortBy, sumBy, uniqWith} from 'es-toolkit';

import type {Kindergarten, VacancyReport} from '@naranhi/core/api/kindergarten';
import {getTermStartDate} from '@naranhi/core/rules/term';

import type {VacancyRow} from './columns';

export type SkipRow = (row: VacancyRow, reason: string) => void;

type DatedRow = VacancyRow & {values: {asOf: string; openPlaces: number}};

/** Adds up the rows of one kindergarten. Returns null if none of them counts. */
export function buildVacancy(
  kindergarten: Kindergarten,
  allRows: VacancyRow[],
  today: string,
  skipRow: SkipRow,
): VacancyReport | null {
  // A sum without the invalid row would understate the open places.
  if (allRows.some(describeInvalidCell)) {
    for (const row of allRows) skipRow(row, describeInvalidCell(row) ?? 'Another row is invalid');
    return null;
  }
  for (const row of allRows) if (!isDated(row)) skipRow(row, 'Undated');

  let rows = allRows.filter(isDated);
  function skipRowsIf(reason: string, predicate: (values: DatedRow['values']) => boolean): void {
    const [skippedRows, keptRows] = partition(rows, row => predicate(row.values));
    for (const row of skippedRows) skipRow(row, reason);
    rows = keptRows;
  }
  skipRowsIf('Dated in the future', ({asOf}) => asOf > today);
  skipRowsIf('Older than the term', ({asOf}) => asOf < getTermStartDate(kindergarten.dataTerm));
  skipRowsIf('Superseded', values => rows.some(other => isSupersededBy(values, other.values)));
  // Without a course, two equal rows can describe two courses, so they add up.
  const uniqueRows = uniqWith(
    rows,
    (a, b) => a.values.course !== null && isEqual(a.values, b.values),
  );
  for (const row of difference(rows, uniqueRows)) skipRow(row, 'Duplicate');
  if (uniqueRows.length === 0) return null;

  const vacancy = sumRows(uniqueRows.map(row => row.values));
  const rejectionReason = findRejectionReason(vacancy, kindergarten);
  if (!rejectionReason) return vacancy;
  for (const row of uniqueRows) skipRow(row, rejectionReason);
  return null;
}

function findRejectionReason(vacancy: VacancyReport, kindergarten: Kindergarten): string | null {
  if (kindergarten.vacancy && vacancy.asOf < kindergarten.vacancy.asOf) return 'Superseded';
  return vacancy.openPlaces > getCapacity(kindergarten) ? 'Over capacity' : null;
}

function isDated(row: VacancyRow): row is DatedRow {
  return row.values.asOf !== null && row.values.openPlaces !== null;
}

function describeInvalidCell({values, invalidCells: [cell]}: VacancyRow): string | null {
  if (cell) return `Invalid ${cell.header}`;
  return values.asOf !== null && values.openPlaces === null ? 'No count of open places' : null;
}

/** A row with no age describes the whole kindergarten, so it competes with every other row. */
function isSupersededBy(values: DatedRow['values'], other: DatedRow['values']): boolean {
  const isTotalOfOther = !values.ages && other.ages !== null;
  if (other.asOf === values.asOf) return isTotalOfOther;

  const isSameCourse = values.course === other.course || !values.course || !other.course;
  const isSameClass = isEqual(values.ages, other.ages) && isSameCourse;
  return other.asOf > values.asOf && (isSameClass || !values.ages || !other.ages);
}

function sumRows(rows: DatedRow['values'][]): VacancyReport {
  const byAge = rows.map(({ages, openPlaces}) => ({ages: ages?.length ? ages : null, openPlaces}));
  return {
    asOf: sortBy(rows, ['asOf']).at(-1)?.asOf ?? '',
    openPlaces: sumBy(rows, row => row.openPlaces),
    byAge: sortBy(byAge, [({ages}) => String(ages), 'openPlaces']),
  };
}

/** In the disclosure, either the licensed total or the sum of the quotas can be the larger. */
function getCapacity({licensedCapacity, enrolment}: Kindergarten): number {
  const totalQuota = sumBy(enrolment, row => row.quota ?? 0);
  return Math.max(licensedCapacity ?? 0, totalQuota) || Infinity;
}
