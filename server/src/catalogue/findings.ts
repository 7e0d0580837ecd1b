import {groupBy} from 'es-toolkit';

import {OperatorError} from '../operatorError';
import type {InvalidCell} from '../tabular/rows';

const MAX_LISTED_SUBJECT_COUNT = 10;
/** Fewer invalid cells than this are treated as typing errors, however short the table is. */
const MIN_SYSTEMATIC_ERROR_COUNT = 3;

/** Something that an import skipped or warns about. */
export interface Finding {
  reason: string;
  subject: string;
}

/** Returns a finding for each invalid cell. Throws if a column is invalid in most rows. */
export function reportInvalidCells(
  rows: readonly {subject: string; invalidCells: InvalidCell[]}[],
  rowCount = rows.length,
): Finding[] {
  const cells = rows.flatMap(({subject, invalidCells}) =>
    invalidCells.map(({header, text}) => ({header, subject: `${subject}: ${text}`})),
  );
  for (const [header, group] of Object.entries(groupBy(cells, cell => cell.header))) {
    if (group.length >= MIN_SYSTEMATIC_ERROR_COUNT && group.length > rowCount / 2) {
      throw new OperatorError(
        `Column ${header} has an unsupported format in ${group.length} of ${rowCount} rows. ` +
          `The first is ${group[0]?.subject}`,
      );
    }
  }
  return cells.map(({header, subject}) => ({
    reason: `Invalid ${header}, read as unknown`,
    subject,
  }));
}

/** Returns report lines: a total, then each reason with its count and its first subjects. */
export function formatFindings(heading: string, findings: readonly Finding[]): string[] {
  const lines = [`${heading}: ${findings.length}`];
  for (const [reason, group] of Object.entries(groupBy(findings, finding => finding.reason))) {
    const unlistedCount = group.length - MAX_LISTED_SUBJECT_COUNT;
    lines.push(`  ${reason}: ${group.length}`);
    lines.push(...group.slice(0, MAX_LISTED_SUBJECT_COUNT).map(({subject}) => `    ${subject}`));
    if (unlistedCount > 0) lines.push(`    and ${unlistedCount} more`);
  }
  return lines;
}

/** The name alone is ambiguous: hundreds of names are shared. */
export function describeKindergarten({name, address}: {name: string; address: string}): string {
  return `${name}, ${address}`;
}
