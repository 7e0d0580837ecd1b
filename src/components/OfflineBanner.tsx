import {useIsFocused} from '@react-navigation/native';
import WifiOffIcon from 'lucide-static/icons/wifi-off.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useIsOnline} from '@/hooks/useIsOnline';

import {Banner} from './Banner';

/** Renders on the focused screen only, so that going offline is announced once. */
export function OfflineBanner(): ReactElement | null {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  if (isOnline || !isFocused) return null;
  return <Banner message={t('common.offline')} tone="warning" icon={WifiOffIcon} />;
}
