import {groupBy} from 'es-toolkit';

const MAX_LISTED_SUBJECT_COUNT = 10;

/** Something that an import skipped or doubted. */
export interface Finding {
  reason: string;
  subject: string;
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
