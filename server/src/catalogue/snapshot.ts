import assert from 'node:assert';

import type {KindergartenDetail, TermRange} from '@naranhi/core/api/kindergarten';
import {getTermRange, listTerms} from '@naranhi/core/rules/term';

import {buildDetails} from './details';
import {buildLocationIndex, type LocationIndex} from './locationSearch';
import {buildNameIndex, type NameIndex} from './nameSearch';
import type {Release} from './releases';

/** One release with its indexes. A request reads a single snapshot, so it never mixes releases. */
export interface Snapshot {
  releaseId: number;
  termRange: TermRange;
  detailsById: Map<string, KindergartenDetail>;
  locationIndex: LocationIndex;
  nameIndex: NameIndex;
}

export function buildSnapshot({id, kindergartens}: Release): Snapshot {
  const termRange = getTermRange(kindergartens.flatMap(listTerms));
  assert(termRange, `Release ${id} has no kindergartens`);
  const details = buildDetails(kindergartens);
  return {
    releaseId: id,
    termRange,
    detailsById: new Map(details.map(detail => [detail.id, detail])),
    locationIndex: buildLocationIndex(details),
    nameIndex: buildNameIndex(details),
  };
}
