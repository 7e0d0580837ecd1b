import {atom} from 'jotai';

import {childProfileAtom} from '@/atoms/preferences';
import type {RadiusKm} from '@naranhi/core/api/search';

import type {SortOrder} from './list/sortResults';
import type {FilterSelection} from './searchRequest';

export const radiusKmAtom = atom<RadiusKm>(1);
export const viewAtom = atom<'list' | 'map'>('list');
export const sortOrderAtom = atom<SortOrder>('distance');

const filtersAtom = atom<FilterSelection['filters']>({});

/** The child's profile is stored on the device. The other filters last until the app closes. */
export const filterSelectionAtom = atom(
  (get): FilterSelection => ({filters: get(filtersAtom), childProfile: get(childProfileAtom)}),
  (_get, set, {filters, childProfile}: FilterSelection) => {
    set(filtersAtom, filters);
    set(childProfileAtom, childProfile);
  },
);
