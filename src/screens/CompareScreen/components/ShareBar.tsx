import {useIsFetching} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';
import ShareIcon from 'lucide-static/icons/share-2.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {TrayItem} from '@/atoms/compareTray';
import {searchCentreAtom} from '@/atoms/searchCentre';
import {Button} from '@/components/Button';
import {BottomBar, Column} from '@/components/layout';
import {useChildClass} from '@/hooks/useChildClass';
import {useToast} from '@/hooks/useToast';
import {useServices} from '@/services/Services';

import {buildComparisonRows} from '../comparisonRows';
import {formatShareText, shareText} from '../shareComparison';

export function ShareBar({items}: {items: TrayItem[]}): ReactElement {
  const {t} = useTranslation();
  const services = useServices();
  const showToast = useToast();
  const childClass = useChildClass();
  const isGpsCentre = useAtomValue(searchCentreAtom)?.source === 'gps';
  const isLoading = useIsFetching() > 0 && items.some(item => item.isPartial);

  function shareTable(): void {
    // A messenger stores the text, so exact distances from a GPS fix stay out of it.
    const sharedItems = isGpsCentre
      ? items.map(item => ({...item, isDistanceRounded: true}))
      : items;
    const text = formatShareText(t, sharedItems, buildComparisonRows(t, sharedItems, childClass));
    shareText(services, text).catch(() => showToast(t('compare.shareError')));
  }

  return (
    <BottomBar>
      <Column $grow>
        <Button
          label={t('compare.share')}
          icon={ShareIcon}
          size="medium"
          disabled={isLoading}
          isBusy={isLoading}
          onPress={shareTable}
        />
      </Column>
    </BottomBar>
  );
}
