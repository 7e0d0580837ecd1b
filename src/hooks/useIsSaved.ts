import {useAtomValue} from 'jotai';

import {savedKindergartensAtom} from '@/atoms/savedKindergartens';

export function useIsSaved(kindergartenId: string): boolean {
  const snapshots = useAtomValue(savedKindergartensAtom);
  return snapshots.some(snapshot => snapshot.kindergartenId === kindergartenId);
}
