import type {Kindergarten} from '@naranhi/core/api/kindergarten';

import type {GeneralFields} from './general';
import {UNKNOWN_SECTION_FIELDS} from './sections';

const {rooms, staff, tenure, afterSchool, meals, bus, safety} = UNKNOWN_SECTION_FIELDS;
const UNKNOWN_FIELDS = {...rooms, ...staff, ...tenure, ...afterSchool, ...meals, ...bus, ...safety};

type GeneralUpdate = GeneralFields &
  Pick<Kindergarten, 'id' | 'officialCode' | 'dataTerm' | 'updatedAt'>;

/** Returns the updated record. The sections and the vacancy report of `previous` carry forward. */
export function applyGeneral(
  previous: Kindergarten | undefined,
  update: GeneralUpdate,
): Kindergarten {
  if (!previous) return {vacancy: null, sectionTerms: {}, ...UNKNOWN_FIELDS, ...update};
  return {...previous, ...update};
}
