import {type Kindergarten, sectionSchema} from '@naranhi/core/api/kindergarten';
import {hasCoordinates} from '@naranhi/core/rules/distance';

import {OperatorError} from '../operatorError';

const MAX_LOSS_PERCENT = 10;

const RECORD_PARTS = [
  {name: 'coordinates', isPresent: hasCoordinates<Kindergarten>},
  ...sectionSchema.options.map(section => ({
    name: `${section} section`,
    isPresent: (record: Kindergarten) => section in record.sectionTerms,
  })),
];

/** Throws if so many records lose their coordinates or a section that a file is probably damaged. */
export function assertFewLosses(
  current: readonly Kindergarten[],
  next: readonly Kindergarten[],
): void {
  for (const {name, isPresent} of RECORD_PARTS) {
    const idsWithoutPart = new Set(next.filter(record => !isPresent(record)).map(({id}) => id));
    const records = current.filter(isPresent);
    const lossCount = records.filter(({id}) => idsWithoutPart.has(id)).length;
    if (lossCount > 1 && lossCount * 100 > records.length * MAX_LOSS_PERCENT) {
      throw new OperatorError(
        `The import would clear the ${name} of ${lossCount} of ${records.length} records, ` +
          `over the limit of ${MAX_LOSS_PERCENT}%. Check the source, or pass --force.`,
      );
    }
  }
}
