import {useAtomValue} from 'jotai';
import HistoryIcon from 'lucide-static/icons/history.svg';
import LocateOffIcon from 'lucide-static/icons/locate-off.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {locationStatusAtom} from '@/atoms/location';
import {Banner} from '@/components/Banner';
import {LoadErrorBanner} from '@/components/LoadErrorBanner';
import {OfflineBanner} from '@/components/OfflineBanner';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useSelectCurrentLocation} from '@/hooks/useSelectCurrentLocation';

import type {DisplayedSearch} from '../hooks/useDisplayedSearch';
import {NoticeArea} from './NoticeArea';

/** Failures, which stay in view below the header while the results scroll. */
export function StatusBanners({
  search,
  isPrevious,
  isLoading,
  isError,
  retry,
}: DisplayedSearch): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const selectCurrentLocation = useSelectCurrentLocation();
  const locationStatus = useAtomValue(locationStatusAtom);
  const hasLocationFailed = locationStatus === 'timeout' || locationStatus === 'unavailable';
  const previousCentre = isPrevious && !isLoading ? search?.request.centre : undefined;

  return (
    <NoticeArea $maxHeightPercent={30}>
      <OfflineBanner />
      {isOnline && hasLocationFailed && (
        <Banner
          message={t('location.failed')}
          tone="warning"
          icon={LocateOffIcon}
          action={{label: t('common.retry'), onPress: selectCurrentLocation}}
        />
      )}
      {isError && search && <LoadErrorBanner onRetry={retry} />}
      {previousCentre && (
        <Banner
          message={
            previousCentre.source === 'address'
              ? t('search.previousResults.address', {label: previousCentre.label})
              : t('search.previousResults.gps')
          }
          icon={HistoryIcon}
        />
      )}
    </NoticeArea>
  );
}
