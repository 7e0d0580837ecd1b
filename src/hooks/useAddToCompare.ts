import {useNavigation} from '@react-navigation/native';
import {useStore} from 'jotai';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {addTrayItemAtom, MAX_TRAY_SIZE, traySizeAtom} from '@/atoms/compareTray';
import type {TrayCandidate} from '@/atoms/trayCandidate';

import {hideToast, useToast} from './useToast';

const TRAY_SIZE_THAT_OPENS_COMPARE = 2;

export function useAddToCompare(): (candidate: TrayCandidate) => void {
  const {t} = useTranslation();
  const store = useStore();
  const navigation = useNavigation();
  const showToast = useToast();

  return useCallback(
    candidate => {
      const outcome = store.set(addTrayItemAtom, candidate);
      if (outcome === 'added' && store.get(traySizeAtom) === TRAY_SIZE_THAT_OPENS_COMPARE) {
        hideToast();
        navigation.navigate('Tabs', {screen: 'Compare'}, {pop: true});
      } else {
        showToast(t(`compare.addOutcome.${outcome}`, {limit: MAX_TRAY_SIZE}));
      }
    },
    [navigation, showToast, store, t],
  );
}
