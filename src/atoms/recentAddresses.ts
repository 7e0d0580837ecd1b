import {atom} from 'jotai';
import {v4 as createUuid} from 'uuid';
import {z} from 'zod';

import type {AddressSuggestion} from '@naranhi/core/api/suggestions';

import {createListSchema, createStoredAtom} from './storedAtom';

const MAX_RECENT_ADDRESS_COUNT = 5;

const recentAddressSchema = z.object({
  id: z.string(),
  label: z.string(),
  lat: z.number(),
  lng: z.number(),
  usedAt: z.iso.datetime(),
});

const storedAddressesAtom = createStoredAtom(
  'recentAddresses',
  createListSchema(recentAddressSchema),
  [],
);

/** Newest first. */
export const recentAddressesAtom = atom(get => get(storedAddressesAtom));

export const addRecentAddressAtom = atom(null, (get, set, {label, lat, lng}: AddressSuggestion) => {
  const address = {id: createUuid(), label, lat, lng, usedAt: new Date().toISOString()};
  const otherAddresses = get(storedAddressesAtom).filter(other => other.label !== label);
  set(storedAddressesAtom, [address, ...otherAddresses].slice(0, MAX_RECENT_ADDRESS_COUNT));
});

export const removeRecentAddressAtom = atom(null, (get, set, id: string) => {
  set(
    storedAddressesAtom,
    get(storedAddressesAtom).filter(address => address.id !== id),
  );
});

export const clearRecentAddressesAtom = atom(null, (_get, set) => set(storedAddressesAtom, []));
