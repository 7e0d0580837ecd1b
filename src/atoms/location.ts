import {atom} from 'jotai';

import type {LocationProvider, PositionResult} from '@/services/location/LocationProvider';
import type {AddressSuggestion} from '@naranhi/core/api/suggestions';

import {addRecentAddressAtom} from './recentAddresses';
import {searchCentreAtom} from './searchCentre';

export const POSITION_TIMEOUT_MS = 15_000;
const MAX_PRECISE_ACCURACY_M = 500;

/** The failures that the parent can resolve in the phone's settings. */
export const SETTINGS_FAILURES = ['denied', 'blocked', 'disabled'] as const;
export type SettingsFailure = (typeof SETTINGS_FAILURES)[number];

type LocationStatus = 'idle' | 'locating' | 'timeout' | 'unavailable' | SettingsFailure;

export const locationStatusAtom = atom<LocationStatus>('idle');

/** Incremented by each choice of a centre. A fix for an earlier choice is discarded. */
const centreRequestIdAtom = atom(0);

/** Asks for permission, takes one fix and makes it the search centre. */
export const selectCurrentLocationAtom = atom(
  null,
  async (get, set, provider: LocationProvider) => {
    const requestId = get(centreRequestIdAtom) + 1;
    const isSuperseded = (): boolean => get(centreRequestIdAtom) !== requestId;
    set(centreRequestIdAtom, requestId);
    // The system prompt has no time limit, so no spinner is shown until it is answered.
    set(locationStatusAtom, 'idle');

    const permission = await provider.requestPermission().catch(() => 'unavailable' as const);
    if (isSuperseded()) return;
    if (permission !== 'granted') {
      set(locationStatusAtom, permission);
      return;
    }

    set(locationStatusAtom, 'locating');
    const position = await getPositionWithTimeout(provider);
    if (isSuperseded()) return;
    if (position.status !== 'located') {
      set(locationStatusAtom, position.status);
      return;
    }

    const isApproximate = position.accuracyM > MAX_PRECISE_ACCURACY_M;
    set(searchCentreAtom, {...position.coordinates, source: 'gps', isApproximate});
    set(locationStatusAtom, 'idle');
  },
);

/** Makes the address the search centre and the newest recent address. */
export const selectAddressAtom = atom(null, (_get, set, {label, lat, lng}: AddressSuggestion) => {
  set(centreRequestIdAtom, requestId => requestId + 1);
  set(locationStatusAtom, 'idle');
  set(searchCentreAtom, {lat, lng, source: 'address', label});
  set(addRecentAddressAtom, {label, lat, lng});
});

/** Resolves within `POSITION_TIMEOUT_MS` even if `provider` ignores its timeout argument. */
function getPositionWithTimeout(provider: LocationProvider): Promise<PositionResult> {
  return new Promise(resolve => {
    const timer = setTimeout(() => resolve({status: 'timeout'}), POSITION_TIMEOUT_MS);
    provider
      .getPosition(POSITION_TIMEOUT_MS)
      .then(resolve, () => resolve({status: 'unavailable'}))
      .finally(() => clearTimeout(timer));
  });
}
