import {mapValues, pick, sum} from 'es-toolkit';

import type {Kindergarten, StaffByExperience} from '@naranhi/core/api/kindergarten';
import {sumIfKnown} from '@naranhi/core/rules/numbers';
import {getTermOfDate} from '@naranhi/core/rules/term';

import type {Identity} from '../catalogue/identities';
import {resolveRegion} from '../regions/resolveRegion';
import {toLookupKey} from '../tabular/cells';
import type {ChildcareValues} from './columns';

export interface Centre {
  identity: Identity;
  fields: Omit<Kindergarten, 'id' | 'officialCode' | 'updatedAt'>;
}

/** Returns null if the row has no name, or no address in a known region. */
export function buildCentre(values: ChildcareValues, fileDate: string): Centre | null {
  const {officialCode, name, address, licenceDate} = values;
  const region = resolveRegion(address ?? '');
  if (!name || !address || !region) return null;

  const {regionCode, district} = region;
  // The second key outlasts the division of a district.
  const keys = [district, regionCode].map(area =>
    toLookupKey(`childcare|${area}|${name}|${licenceDate}`),
  );
  // The files write 0 for a quota, an area or a staff count that has not been reported.
  const quota = values.quota || null;

  return {
    identity: {officialCode, keys},
    fields: {
      ...pick(values, ['lat', 'lng', 'phone', 'homepage', 'hasBus', 'cctvCount']),
      name,
      type: 'home',
      kind: 'home_childcare',
      address,
      regionCode,
      district,
      openTime: null,
      closeTime: null,
      licensedCapacity: quota,
      enrolment: [{age: 'mixed', quota, current: values.childCount, classCount: null}],
      vacancy: null,
      classroomAreaM2: values.roomAreaM2 || null,
      indoorPlaygroundAreaM2: null,
      largeIndoorPlayground: null,
      staffTotal: values.staffCount || null,
      teacherCount: values.teacherCount,
      staffByExperience: convertTenureToCounts(values),
      afterSchool: null,
      afterSchoolCloseTime: null,
      mealType: 'unknown',
      mealWording: null,
      busCount: values.hasBus === false ? 0 : null,
      cctvIndoorCount: null,
      cctvOutdoorCount: null,
      inspections: [],
      dataTerm: getTermOfDate(values.asOf && values.asOf < fileDate ? values.asOf : fileDate),
      sectionTerms: {},
    },
  };
}

/** Tenure is in percent of the teachers and the head. Returns null unless it accounts for them all. */
function convertTenureToCounts(values: ChildcareValues): StaffByExperience | null {
  const percents = pick(values, ['lt1', 'y1to2', 'y2to4', 'y4to6', 'gte6']);
  const personCount = sumIfKnown([values.headCount, values.teacherCount]);
  if (!personCount) return null;
  const counts = mapValues(percents, percent => Math.round(((percent ?? 0) * personCount) / 100));
  return sum(Object.values(counts)) === personCount ? counts : null;
}
