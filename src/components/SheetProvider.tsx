import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {atom, useAtomValue} from 'jotai';
import type {ReactElement, ReactNode} from 'react';

import {Column} from './layout';

export const openSheetCountAtom = atom(0);

/** Hosts every `Sheet` above `children`, and hides `children` from screen readers while one is open. */
export function SheetProvider({children}: {children: ReactNode}): ReactElement {
  const isCovered = useAtomValue(openSheetCountAtom) > 0;
  return (
    <BottomSheetModalProvider>
      <Column
        $grow
        // Otherwise the view is flattened while no sheet is open, and opening one reparents the screens.
        collapsable={false}
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}>
        {children}
      </Column>
    </BottomSheetModalProvider>
  );
}
