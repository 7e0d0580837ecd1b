import {useSetAtom} from 'jotai';

import {selectCurrentLocationAtom} from '@/atoms/location';
import {useServices} from '@/services/Services';

/** The request outlives the calling screen. Search shows its progress and any failure. */
export function useSelectCurrentLocation(): () => void {
  const {location} = useServices();
  const selectCurrentLocation = useSetAtom(selectCurrentLocationAtom);
  return () => void selectCurrentLocation(location);
}
