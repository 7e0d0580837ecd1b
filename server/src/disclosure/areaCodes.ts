import {groupBy, uniq} from 'es-toolkit';

import type {Finding} from '../catalogue/findings';
import {parsePhone} from '../tabular/contactCells';
import type {GeneralFields} from './general';

/** Eight digits need a hyphen: without one they can be a Seoul number that lost its leading zero. */
const LOCAL_PHONE_PATTERN = /^([2-9]\d{2}|[2-9]\d{3}(?=-))-?(\d{4})$/;
const AREA_CODE_PATTERN = /^0(?:2|[3-6][1-5])(?=-)/;

/** Like `parsePhone`, but also accepts a number without an area code, for `completeLocalPhones`. */
export function parseFullOrLocalPhone(text: string): string | null {
  return LOCAL_PHONE_PATTERN.test(text)
    ? text.replace(LOCAL_PHONE_PATTERN, '$1-$2')
    : parsePhone(text);
}

/**
 * Prefixes each local number in `entries` with the area code that its whole district uses, or
 * clears it if the district has no single code. Returns a finding for each such number.
 */
export function completeLocalPhones(
  entries: readonly {subject: string; fields: GeneralFields}[],
): Finding[] {
  const findings: Finding[] = [];
  for (const peers of Object.values(groupBy(entries, ({fields}) => fields.district))) {
    const areaCodes = uniq(
      peers.flatMap(({fields}) => fields.phone?.match(AREA_CODE_PATTERN) ?? []),
    );
    for (const {subject, fields} of peers) {
      if (!LOCAL_PHONE_PATTERN.test(fields.phone ?? '')) continue;
      fields.phone = areaCodes.length === 1 ? `${areaCodes[0]}-${fields.phone}` : null;
      const outcome = fields.phone ? "given the district's" : 'stored as unknown';
      findings.push({reason: `Phone without an area code, ${outcome}`, subject});
    }
  }
  return findings;
}
