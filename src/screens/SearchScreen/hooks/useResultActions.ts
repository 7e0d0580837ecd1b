import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';

import {createCandidateFromResult} from '@/atoms/trayCandidate';
import {useAddToCompare} from '@/hooks/useAddToCompare';
import type {SearchResult} from '@naranhi/core/api/search';
import type {ChildClass} from '@naranhi/core/rules/childClass';

export interface ResultActions {
  openDetail: (result: SearchResult) => void;
  addToCompare: (result: SearchResult) => void;
}

/** `childClass` is the one that the results were requested with. */
export function useResultActions(childClass: ChildClass | null): ResultActions {
  const navigation = useNavigation();
  const addCandidate = useAddToCompare();
  const age = childClass?.age;

  return useMemo(
    () => ({
      openDetail: ({id, name, type, distanceM}) =>
        navigation.navigate('Detail', {id, name, type, distanceM}),
      addToCompare: result => addCandidate(createCandidateFromResult(result, age)),
    }),
    [addCandidate, age, navigation],
  );
}
