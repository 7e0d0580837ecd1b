import {type Kindergarten, sectionSchema} from '@naranhi/core/api/kindergarten';

import {describeKindergarten} from '../catalogue/findings';
import {createIdentityMatcher, type StoredIdentity} from '../catalogue/identities';
import type {Disclosure, SectionEntry} from './parseDisclosure';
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
  disclosure: Disclosure,
  {kindergartens, identities, listedIds, updatedAt}: SectionTargets,
): Kindergarten[] {
  const sectionsById = matchSections(disclosure, identities);
  const coverage = new Set<string>();
  for (const {id, regionCode} of kindergartens) {
    for (const section in sectionsById.get(id)) coverage.add(`${regionCode} ${section}`);
  }

  return kindergartens.map(previous => {
    const record: Kindergarten = {...previous, sectionTerms: {}, updatedAt};
    for (const section of sectionSchema.options) {
      const fields = sectionsById.get(record.id)?.[section];
      if (fields) {
        Object.assign(record, fields);
        record.sectionTerms[section] = disclosure.sectionTerms[section] ?? disclosure.term;
      } else if (listedIds.has(record.id) && coverage.has(`${record.regionCode} ${section}`)) {
        Object.assign(record, UNKNOWN_SECTION_FIELDS[section]);
        disclosure.findings.doubted.push({
          reason: `No row in the ${section} dataset, stored as unknown`,
          subject: describeKindergarten(record),
        });
      } else if (previous.sectionTerms[section]) {
        record.sectionTerms[section] = previous.sectionTerms[section];
      }
    }
    return record;
  });
}

function matchSections(
  {sectionEntries, findings}: Disclosure,
  identities: readonly StoredIdentity[],
): Map<string, SectionEntry['fieldsBySection']> {
  const matchEntries = createIdentityMatcher(identities);
  const sectionsById = new Map<string, SectionEntry['fieldsBySection']>();
  for (const entry of sectionEntries.values()) {
    // One at a time: datasets that spell an address differently give one kindergarten two entries.
    const [match] = matchEntries([entry]);
    if (match) {
      sectionsById.set(match.id, {...entry.fieldsBySection, ...sectionsById.get(match.id)});
    } else {
      findings.skipped.push({reason: 'Not in the general dataset', subject: entry.subject});
    }
  }
  return sectionsById;
}
