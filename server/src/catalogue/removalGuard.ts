import type {Kindergarten} from '@naranhi/core/api/kindergarten';

import {OperatorError} from '../operatorError';
import {PROVINCES} from '../regions/provinces';

const MAX_CATALOGUE_REMOVAL_PERCENT = 10;
const MAX_PROVINCE_REMOVAL_PERCENT = 25;

/** Throws if `next` lacks so many of `current` that its source is probably incomplete. */
export function assertFewRemovals(
  current: readonly Kindergarten[],
  next: readonly Kindergarten[],
): void {
  const nextIds = new Set(next.map(({id}) => id));
  const scopes = [
    {name: 'the catalogue', records: current, maxPercent: MAX_CATALOGUE_REMOVAL_PERCENT},
    ...PROVINCES.map(({officialName, regionCode}) => ({
      name: officialName,
      records: current.filter(record => record.regionCode === regionCode),
      maxPercent: MAX_PROVINCE_REMOVAL_PERCENT,
    })),
  ];

  for (const {name, records, maxPercent} of scopes) {
    const removedCount = records.filter(({id}) => !nextIds.has(id)).length;
    if (removedCount * 100 > records.length * maxPercent) {
      throw new OperatorError(
        `The import would remove ${removedCount} of ${records.length} records in ${name}, ` +
          `over the limit of ${maxPercent}%. Check that the source is complete, or pass --force.`,
      );
    }
  }
}
