import type {EnrolmentRow, Kindergarten} from '@naranhi/core/api/kindergarten';
import {countChildren} from '@naranhi/core/rules/enrolment';

import {resolveRegion} from '../regions/resolveRegion';
import type {DatasetValues, IdentityValues} from './datasets';
import {resolveOfficeRegion} from './identityKeys';
import type {ReportWarning} from './sections';

const NOON = '12:00';

/** Each enrolment row with the suffix of its columns in `DATASETS.general`. */
const ENROLMENT_COLUMN_SUFFIXES = [
  [3, '3'],
  [4, '4'],
  [5, '5'],
  ['mixed', 'Mixed'],
  ['special', 'Special'],
] as const;

export type GeneralFields = Pick<
  Kindergarten,
  | 'name'
  | 'type'
  | 'kind'
  | 'address'
  | 'lat'
  | 'lng'
  | 'regionCode'
  | 'district'
  | 'phone'
  | 'homepage'
  | 'openTime'
  | 'closeTime'
  | 'licensedCapacity'
  | 'enrolment'
>;

/** Returns null if the row lacks a name, a type, an address or a region. */
export function buildGeneral(
  values: IdentityValues & DatasetValues<'general'>,
  reportWarning: ReportWarning,
): GeneralFields | null {
  const {name, establishment, address, lat, lng, phone, homepage, hours, licensedCapacity} = values;
  const region = resolveRegion(address ?? '') ?? resolveOfficeRegion(values.office);
  if (!name || !establishment || !address || !region) return null;

  const enrolment = ENROLMENT_COLUMN_SUFFIXES.map(([age, suffix]): EnrolmentRow => ({
    age,
    quota: values[`quota${suffix}`],
    current: values[`childCount${suffix}`],
    classCount: values[`classCount${suffix}`],
  }));
  if (licensedCapacity !== null && (countChildren(enrolment) ?? 0) > licensedCapacity) {
    reportWarning('Enrolment over the licensed total, stored as disclosed');
  }

  let openTime = hours?.openTime ?? null;
  if (openTime !== null && openTime >= NOON) {
    // Some kindergartens enter their after-school hours as their opening hours.
    reportWarning('Opening time in the afternoon, stored as unknown');
    openTime = null;
  }

  return {
    name,
    type: establishment.type,
    kind: establishment.kind,
    address,
    lat,
    lng,
    regionCode: region.regionCode,
    district: region.district,
    phone,
    homepage,
    openTime,
    closeTime: hours?.closeTime ?? null,
    licensedCapacity,
    enrolment,
  };
}
