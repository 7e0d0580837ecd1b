import {type Kindergarten, sectionSchema} from '@naranhi/core/api/kindergarten';

import {describeKindergarten} from '../catalogue/findings';
import {OperatorError} from '../operatorError';

/** Throws if importing `term` would replace or remove a record or a section of a newer term. */
export function assertNoNewerDataReplaced(
  current: readonly Kindergarten[],
  next: readonly Kindergarten[],
  term: string,
): void {
  const nextById = new Map(next.map(record => [record.id, record]));
  for (const record of current) {
    const successor = nextById.get(record.id);
    const termChanges = [
      [record.dataTerm, successor?.dataTerm],
      ...sectionSchema.options.map(section => [
        record.sectionTerms[section],
        successor?.sectionTerms[section],
      ]),
    ];
    for (const [currentTerm, nextTerm = term] of termChanges) {
      if (currentTerm && currentTerm > nextTerm) {
        throw new OperatorError(
          `The import would replace newer records (${currentTerm}) with older ones (${nextTerm}), ` +
            `such as ${describeKindergarten(record)}. Check the term, or pass --force.`,
        );
      }
    }
  }
}
