import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useAtomValue, useSetAtom} from 'jotai';
import CompareIcon from 'lucide-static/icons/columns-3.svg';
import DatabaseIcon from 'lucide-static/icons/database.svg';
import FileIcon from 'lucide-static/icons/file-text.svg';
import HeartIcon from 'lucide-static/icons/heart.svg';
import PinIcon from 'lucide-static/icons/map-pin.svg';
import MessageIcon from 'lucide-static/icons/message-square.svg';
import ShieldIcon from 'lucide-static/icons/shield-check.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import styled from 'styled-components/native';

import Logo from '@/assets/logo.svg';
import {clearTrayAtom, traySizeAtom} from '@/atoms/compareTray';
import {clearRecentAddressesAtom, recentAddressesAtom} from '@/atoms/recentAddresses';
import {savedKindergartensAtom} from '@/atoms/savedKindergartens';
import {Column, Row, SectionDivider} from '@/components/layout';
import {LinkRow} from '@/components/LinkRow';
import {Screen, ScreenScrollView} from '@/components/Screen';
import {Text} from '@/components/Text';
import {TopBar} from '@/components/TopBar';
import {formatTermLabel} from '@/format/dates';
import {useServices} from '@/services/Services';
import {radii, spacing} from '@/theme/theme';

import {ClearRow} from './components/ClearRow';
import {LanguageRow} from './components/LanguageRow';

const LOGO_SIZE = 56;

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation();
  const {api} = useServices();
  const navigation = useNavigation();
  const savedCount = useAtomValue(savedKindergartensAtom).length;
  const addressCount = useAtomValue(recentAddressesAtom).length;
  const traySize = useAtomValue(traySizeAtom);
  const clearRecentAddresses = useSetAtom(clearRecentAddressesAtom);
  const clearTray = useSetAtom(clearTrayAtom);
  const {data: termRange} = useQuery({
    queryKey: ['dataTerms'],
    queryFn: ({signal}) => api.getDataTerms(signal),
    // A tab stays mounted, so a failed or stale request is repeated when the tab regains focus.
    subscribed: useIsFocused(),
  });

  return (
    <Screen isTab>
      <TopBar title={t('common.tabs.settings')} />
      <ScreenScrollView>
        <BrandCard $gap="lg">
          <View aria-hidden>
            <Logo width={LOGO_SIZE} height={LOGO_SIZE} />
          </View>
          <Column $grow $gap="xxs">
            <Text variant="heading">{t('common.appName')}</Text>
            <Text variant="bodySmall" color="secondaryText">
              {t('settings.tagline')}
            </Text>
          </Column>
        </BrandCard>
        <LinkRow
          icon={HeartIcon}
          title={t('saved.title')}
          itemCount={savedCount}
          onPress={() => navigation.navigate('Saved')}
        />
        <LanguageRow />
        <SectionDivider />
        <ClearRow
          list="recentAddresses"
          icon={PinIcon}
          itemCount={addressCount}
          onClear={clearRecentAddresses}
        />
        <ClearRow list="tray" icon={CompareIcon} itemCount={traySize} onClear={clearTray} />
        <SectionDivider />
        <LinkRow
          icon={DatabaseIcon}
          title={t('settings.credits.title')}
          subtitle={termRange && formatTermLabel(t, [termRange.oldest, termRange.newest])}
          onPress={() => navigation.navigate('DataCredits')}
        />
        <LinkRow
          icon={MessageIcon}
          title={t('settings.feedback.title')}
          onPress={() => navigation.navigate('Feedback')}
        />
        <LinkRow
          icon={ShieldIcon}
          title={t('settings.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <LinkRow
          icon={FileIcon}
          title={t('settings.licences')}
          onPress={() => navigation.navigate('Licences')}
        />
      </ScreenScrollView>
    </Screen>
  );
}

const BrandCard = styled(Row)`
  margin: ${spacing.sm}px ${spacing.gutter}px;
  padding: ${spacing.lg}px;
  border-radius: ${radii.card}px;
  background-color: ${({theme}) => theme.colors.accentFill};
`;
