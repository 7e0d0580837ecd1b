import {useSetAtom} from 'jotai';
import ShieldIcon from 'lucide-static/icons/shield-check.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import styled, {useTheme} from 'styled-components/native';

import NeighbourhoodIllustration from '@/assets/illustrations/neighbourhood.svg';
import Logo from '@/assets/logo.svg';
import {isOnboardedAtom} from '@/atoms/preferences';
import {Button} from '@/components/Button';
import {Icon} from '@/components/Icon';
import {Column, Row} from '@/components/layout';
import {Screen, ScreenScrollView} from '@/components/Screen';
import {Text} from '@/components/Text';
import {useSelectCurrentLocation} from '@/hooks/useSelectCurrentLocation';
import type {ScreenProps} from '@/navigation/routes';
import {radii, spacing} from '@/theme/theme';

const LOGO_SIZE = 32;

export function OnboardingScreen({navigation}: ScreenProps<'Onboarding'>): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const setIsOnboarded = useSetAtom(isOnboardedAtom);
  const selectCurrentLocation = useSelectCurrentLocation();

  function startWithLocation(): void {
    setIsOnboarded(true);
    selectCurrentLocation();
    navigation.reset({index: 0, routes: [{name: 'Tabs'}]});
  }

  function startWithAddress(): void {
    setIsOnboarded(true);
    navigation.reset({index: 1, routes: [{name: 'Tabs'}, {name: 'AddressEntry'}]});
  }

  return (
    <Screen>
      <ScreenScrollView>
        <Content>
          <Row $gap="xs">
            <View aria-hidden>
              <Logo width={LOGO_SIZE} height={LOGO_SIZE} />
            </View>
            <Text variant="heading">{t('common.appName')}</Text>
          </Row>
          <Column $gap="md">
            <Text role="heading" variant="display">
              {t('onboarding.title')}
            </Text>
            <Text color="secondaryText">{t('onboarding.description')}</Text>
          </Column>
          <IllustrationArea aria-hidden>
            <Illustration width="100%" height="100%" color={colors.accentFill} />
          </IllustrationArea>
          <LocationNotice $gap="md">
            <Icon source={ShieldIcon} size="large" color="accent" />
            <Column $grow $gap="xxs">
              <Text variant="labelStrong">{t('onboarding.locationTitle')}</Text>
              <Text variant="caption" color="secondaryText">
                {t('onboarding.locationDescription')}
              </Text>
            </Column>
          </LocationNotice>
        </Content>
      </ScreenScrollView>
      <Actions $gap="sm">
        <Button label={t('location.useMyLocation')} onPress={startWithLocation} />
        <Button label={t('location.enterAddress')} variant="outlined" onPress={startWithAddress} />
      </Actions>
    </Screen>
  );
}

const Content = styled.View`
  flex-grow: 1;
  gap: ${spacing.lg}px;
  padding: ${spacing.lg}px ${spacing.gutter}px ${spacing.sm}px;
`;

const Actions = styled(Column)`
  padding: ${spacing.sm}px ${spacing.gutter}px ${spacing.md}px;
`;

/** Takes the height that the text and buttons leave over, which is none on a small phone. */
const IllustrationArea = styled.View`
  flex-grow: 1;
`;

const Illustration = styled(NeighbourhoodIllustration)`
  position: absolute;
`;

const LocationNotice = styled(Row)`
  padding: ${spacing.lg}px;
  border-radius: ${radii.card}px;
  background-color: ${({theme}) => theme.colors.fill};
`;
