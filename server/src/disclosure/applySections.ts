import {omit} from 'es-toolkit';

import type {Kindergarten} from '@naranhi/core/api/kindergarten';

import {describeKindergarten} from '../catalogue/findings';
import {createIdentityMatcher, type StoredIdentity} from '../catalogue/identities';
import type {Disclosure} from './parseDisclosure';
import {UNKNOWN_SECTION_FIELDS} from './sections';

interface SectionTargets {
  kindergartens: readonly Kindergarten[];
  identities: readonly StoredIdentity[];
  /** The kindergartens that the general dataset of this import lists. */
  listedIds: ReadonlySet<string>;
  updatedAt: string;
}

/**
 * Returns copies of `kindergartens` with the sections of `disclosure`. A dataset with no row for a
 * province leaves that province's sections as they were. Elsewhere, a missing row means unknown.
 */
export function applySections(
  {sections, findings}: Disclosure,
  {kindergartens, identities, listedIds, updatedAt}: SectionTargets,
): Kindergarten[] {
  const records = kindergartens.map(record => ({...record, updatedAt}));
  const recordsById = new Map(records.map(record => [record.id, record]));
  const matchEntries = createIdentityMatcher(identities.filter(({id}) => recordsById.has(id)));

  for (const [section, {term, entries}] of sections) {
    const matches = matchEntries(entries);
    const updatedIds = new Set<string>();
    const coveredRegionCodes = new Set<string>();

    for (const [index, {subject, fields}] of entries.entries()) {
      const record = recordsById.get(matches[index]?.id ?? '');
      if (!record) {
        findings.skipped.push({reason: 'Matches no kindergarten or repeats a row', subject});
        continue;
      }
      Object.assign(record, fields);
      record.sectionTerms = {...record.sectionTerms, [section]: term};
      updatedIds.add(record.id);
      coveredRegionCodes.add(record.regionCode);
    }

    for (const record of records) {
      const isRowExpected = listedIds.has(record.id) && coveredRegionCodes.has(record.regionCode);
      if (!isRowExpected || updatedIds.has(record.id)) continue;
      Object.assign(record, UNKNOWN_SECTION_FIELDS[section]);
      record.sectionTerms = omit(record.sectionTerms, [section]);
      findings.doubted.push({
        reason: `No row in the ${section} dataset, stored as unknown`,
        subject: describeKindergarten(record),
      });
    }
  }
  return records;
}
