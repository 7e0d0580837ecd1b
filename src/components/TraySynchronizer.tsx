import {useAtomValue, useSetAtom} from 'jotai';
import {type ReactNode, useEffect} from 'react';

import {
  dropTrayItemAtom,
  storeTrayDistancesAtom,
  trayItemsAtom,
  updateTrayItemAtom,
} from '@/atoms/compareTray';
import {searchCentreAtom} from '@/atoms/searchCentre';
import {createCandidateFromDetail} from '@/atoms/trayCandidate';
import {useKindergarten} from '@/hooks/useKindergarten';

/** Keeps the stored tray in step with the server and the search centre. Renders nothing. */
export function TraySynchronizer(): ReactNode {
  const items = useAtomValue(trayItemsAtom);
  const centre = useAtomValue(searchCentreAtom);
  const storeDistances = useSetAtom(storeTrayDistancesAtom);

  useEffect(() => storeDistances(), [centre, storeDistances]);

  return items.map(({kindergartenId}) => (
    <ItemSynchronizer key={kindergartenId} kindergartenId={kindergartenId} />
  ));
}

function ItemSynchronizer({kindergartenId}: {kindergartenId: string}): null {
  const {data: detail} = useKindergarten(kindergartenId);
  const updateItem = useSetAtom(updateTrayItemAtom);
  const dropItem = useSetAtom(dropTrayItemAtom);

  useEffect(() => {
    if (detail === null) dropItem(kindergartenId);
    else if (detail) updateItem(createCandidateFromDetail(detail));
  }, [detail, dropItem, kindergartenId, updateItem]);

  return null;
}
