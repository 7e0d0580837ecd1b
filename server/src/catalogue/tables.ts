import type {Generated, JSONColumnType} from 'kysely';

import type {Kindergarten} from '@naranhi/core/api/kindergarten';

export interface CatalogueTables {
  release: {id: Generated<number>; description: string; createdAt: Generated<Date>};
  releaseKindergarten: {
    releaseId: number;
    kindergartenId: string;
    record: JSONColumnType<Kindergarten>;
  };
}
