import type {Generated, JSONColumnType} from 'kysely';

import type {Kindergarten} from '@naranhi/core/api/kindergarten';

export interface CatalogueTables {
  release: {id: Generated<number>; description: string; createdAt: Generated<Date>};
  releaseKindergarten: {
    releaseId: number;
    kindergartenId: string;
    record: JSONColumnType<Kindergarten>;
  };
  /** Every id ever assigned. Rows outlive closure and rollback, so that no id is reused. */
  kindergartenIdentity: {id: string; officialCode: string | null; keys: string[]};
}
