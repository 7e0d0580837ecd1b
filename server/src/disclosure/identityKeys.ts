import {hash} from 'node:crypto';

import {memoize} from 'es-toolkit';

import type {Identity} from '../catalogue/identities';
import {resolveRegion} from '../regions/resolveRegion';
import {toLookupKey} from '../tabular/cells';
import type {DatasetValues, IdentityValues} from './datasets';

/** 72 bits of base64. Keys are the largest part of an import's memory unless they are hashed. */
const KEY_LENGTH = 12;
const ROAD_AND_NUMBER_PATTERN = /\S+[로길] ?(\d+\S?길 ?)?\d+(-\d+)?/;

/** Finds the current province of an education office, such as 전라남도교육청. */
export const resolveOfficeRegion = memoize((office: string | null) =>
  resolveRegion(office?.replace(/교육청$/, '') ?? ''),
);

/** Returns the part of an address that respelling leaves alone, such as `눈돌로35`. */
export function extractRoadAndNumber(address: string): string | null {
  return ROAD_AND_NUMBER_PATTERN.exec(address)?.[0].replaceAll(' ', '') ?? null;
}

/** Builds the identity that a row of any dataset has. It joins the datasets of a term. */
export function buildRowIdentity(values: IdentityValues): Identity {
  const {officialCode, office, localOffice, name, address} = values;
  const province = resolveOfficeRegion(office)?.regionCode ?? office;
  const keys = [
    buildKey('office', province, localOffice, name),
    buildKey('address', name, address),
  ];
  return {officialCode, keys: keys.filter(key => key !== null)};
}

/** Adds the evidence that outlasts a change of name, address or education office. */
export function buildGeneralIdentity(values: IdentityValues & DatasetValues<'general'>): Identity {
  const {office, name, address, phone, foundingDate} = values;
  const province = resolveOfficeRegion(office)?.regionCode ?? office;
  const roadAndNumber = extractRoadAndNumber(address ?? '');
  const {officialCode, keys} = buildRowIdentity(values);
  const lastingKeys = [
    buildKey('name-road', province, name, roadAndNumber),
    buildKey('founded-name', province, foundingDate, name),
    buildKey('founded-road', province, foundingDate, roadAndNumber),
    buildKey('founded-phone', foundingDate, phone),
  ];
  return {officialCode, keys: [...keys, ...lastingKeys.filter(key => key !== null)]};
}

/** Returns null if a part is unknown, because two unknown values are no evidence of a match. */
function buildKey(...parts: (string | null)[]): string | null {
  if (parts.includes(null)) return null;
  return hash('sha256', toLookupKey(parts.join('|')), 'base64').slice(0, KEY_LENGTH);
}
