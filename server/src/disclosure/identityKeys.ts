import {hash} from 'node:crypto';

import {compact, memoize} from 'es-toolkit';

import type {Identity} from '../catalogue/identities';
import {extractRoadAndNumber} from '../catalogue/sites';
import {resolveRegion} from '../regions/resolveRegion';
import {toLookupKey} from '../tabular/cells';
import type {DatasetValues, IdentityValues} from './datasets';

/** 72 bits of base64. Keys are the largest part of an import's memory unless they are hashed. */
const KEY_LENGTH = 12;

/** Finds the current province of an education office, such as 전라남도교육청. */
export const resolveOfficeRegion = memoize((office: string | null) =>
  resolveRegion(office?.replace(/교육청$/, '') ?? ''),
);

export function buildAddressKey({
  name,
  address,
}: Pick<IdentityValues, 'name' | 'address'>): string | null {
  return buildKey('address', name, address);
}

/** Builds the identity that a row of any dataset has. It joins the datasets of a term. */
export function buildRowIdentity(values: IdentityValues): Identity {
  const {officialCode, office, localOffice, name} = values;
  const province = resolveOfficeRegion(office)?.regionCode ?? office;
  const keys = [buildKey('office', province, localOffice, name), buildAddressKey(values)];
  return {officialCode, keys: compact(keys)};
}

/** Adds the evidence that outlasts a change of name, address or education office. */
export function buildGeneralIdentity(values: IdentityValues & DatasetValues<'general'>): Identity {
  const {office, localOffice, name, address, phone, foundingDate} = values;
  const province = resolveOfficeRegion(office)?.regionCode ?? office;
  const roadAndNumber = extractRoadAndNumber(address ?? '');
  const {officialCode, keys} = buildRowIdentity(values);
  const lastingKeys = compact([
    buildKey('name-road', province, name, roadAndNumber),
    buildKey('name-phone', name, phone),
    buildKey('founded-name', province, foundingDate, name),
    buildKey('founded-road', province, foundingDate, roadAndNumber),
    buildKey('founded-phone', foundingDate, phone),
  ]);

  // Office and name alone are a match only if one side lacks the evidence to tell namesakes apart.
  const unverifiedKey = buildKey('unverified-office', province, localOffice, name);
  if (!foundingDate || !roadAndNumber || !phone) {
    return {officialCode, keys: compact([...keys, ...lastingKeys, unverifiedKey])};
  }
  const searchKeys = lastingKeys.concat(unverifiedKey ?? []);
  return {officialCode, keys: keys.concat(lastingKeys), searchKeys};
}

/** Returns null if a part is unknown, because two unknown values are no evidence of a match. */
function buildKey(...parts: (string | null)[]): string | null {
  if (parts.includes(null)) return null;
  return hash('sha256', toLookupKey(parts.join('|')), 'base64').slice(0, KEY_LENGTH);
}
