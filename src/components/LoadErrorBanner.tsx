import AlertIcon from 'lucide-static/icons/circle-alert.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useIsOnline} from '@/hooks/useIsOnline';

import {Banner} from './Banner';

/** Renders nothing offline, where the offline banner explains the failure. */
export function LoadErrorBanner({onRetry}: {onRetry: () => void}): ReactElement | null {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) return null;
  return (
    <Banner
      message={t('common.loadError')}
      tone="danger"
      icon={AlertIcon}
      action={{label: t('common.retry'), onPress: onRetry}}
    />
  );
}
