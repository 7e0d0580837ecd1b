import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {Screen, ScreenScrollView} from '@/components/Screen';
import {Text} from '@/components/Text';
import {TopBar} from '@/components/TopBar';
import {spacing} from '@/theme/theme';

const SUBJECTS = [
  'kindergartens',
  'childcare',
  'openPlaces',
  'addresses',
  'reviews',
  'map',
] as const;

export function DataCreditsScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen>
      <TopBar exitButton="back" title={t('settings.credits.title')} />
      <ScreenScrollView>
        {SUBJECTS.map(subject => (
          <Credit key={subject}>
            <Text role="heading" variant="bodyStrong">
              {t(`settings.credits.${subject}.title`)}
            </Text>
            <Text variant="bodySmall" color="secondaryText">
              {t(`settings.credits.${subject}.body`)}
            </Text>
          </Credit>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

const Credit = styled.View`
  gap: ${spacing.xs}px;
  padding: ${spacing.md}px ${spacing.gutter}px;
`;
