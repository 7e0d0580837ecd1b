import {atom} from 'jotai';

import type {Coordinates} from '@naranhi/core/rules/distance';

export type SearchCentre = Coordinates &
  ({source: 'gps'; isApproximate: boolean} | {source: 'address'; label: string});

/** Held in memory only. */
export const searchCentreAtom = atom<SearchCentre | null>(null);
