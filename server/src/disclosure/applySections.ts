import {type Kindergarten, sectionSchema} from '@naranhi/core/api/kindergarten';

import {describeKindergarten} from '../catalogue/findings';
import {findBestMatches, type StoredIdentity} from '../catalogue/identities';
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
 * Writes the sections of `disclosure` into `kindergartens` in place. A dataset with no row for a
 * province leaves that province's sections as they were. Elsewhere, a missing row means unknown.
 */
export function applySections(
  disclosure: Disclosure,
  {kindergartens, identities, listedIds, updatedAt}: SectionTargets,
): void {
  const sectionsById = matchSections(disclosure, identities);
  const coverage = new Set<string>();
  for (const {id, regionCode} of kindergartens) {
    for (const section in sectionsById.get(id)) coverage.add(`${regionCode} ${section}`);
  }

  for (const record of kindergartens) {
    const previousTerms = record.sectionTerms;
    record.sectionTerms = {};
    record.updatedAt = updatedAt;
    for (const section of sectionSchema.options) {
      const fields = sectionsById.get(record.id)?.[section];
      if (fields) {
        Object.assign(record, fields);
        record.sectionTerms[section] = disclosure.sectionTerms[section] ?? disclosure.term;
      } else if (listedIds.has(record.id) && coverage.has(`${record.regionCode} ${section}`)) {
        Object.assign(record, UNKNOWN_SECTION_FIELDS[section]);
        disclosure.findings.warnings.push({
          reason: `No row in the ${section} dataset, stored as unknown`,
          subject: describeKindergarten(record),
        });
      } else if (previousTerms[section]) {
        record.sectionTerms[section] = previousTerms[section];
      }
    }
  }
}

function matchSections(
  {sectionEntries, findings}: Disclosure,
  identities: readonly StoredIdentity[],
): Map<string, SectionEntry['fieldsBySection']> {
  const entries = [...sectionEntries.values()];
  // Not one-to-one: datasets that spell an address differently give one kindergarten two entries.
  const matches = findBestMatches(identities, entries);
  const sectionsById = new Map<string, SectionEntry['fieldsBySection']>();
  for (const [index, {subject, fieldsBySection}] of entries.entries()) {
    const match = matches[index];
    if (match) {
      const earlier = sectionsById.get(match.id);
      sectionsById.set(match.id, earlier ? {...fieldsBySection, ...earlier} : fieldsBySection);
    } else {
      findings.skipped.push({reason: 'Not in the general dataset', subject});
    }
  }
  return sectionsById;
}
