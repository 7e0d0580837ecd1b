import type {TFunction} from 'i18next';

import {formatTermLabel} from '@/format/dates';
import type {KindergartenDetail, Section} from '@naranhi/core/api/kindergarten';

/** Returns a section's "Data as of" label, or null if it has the term of the record. */
export function formatSectionTerm(
  t: TFunction,
  {sectionTerms, dataTerm}: KindergartenDetail,
  section: Section,
): string | null {
  const term = sectionTerms[section];
  return term && term !== dataTerm ? formatTermLabel(t, [term]) : null;
}
