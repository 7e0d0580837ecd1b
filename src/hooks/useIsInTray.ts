import {atom, useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {trayItemsAtom} from '@/atoms/compareTray';

export function useIsInTray(kindergartenId: string): boolean {
  const isInTrayAtom = useMemo(
    () => atom(get => get(trayItemsAtom).some(item => item.kindergartenId === kindergartenId)),
    [kindergartenId],
  );
  return useAtomValue(isInTrayAtom);
}
