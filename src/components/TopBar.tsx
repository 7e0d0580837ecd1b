import {useNavigation} from '@react-navigation/native';
import BackIcon from 'lucide-static/icons/chevron-left.svg';
import CloseIcon from 'lucide-static/icons/x.svg';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {sizes, spacing} from '@/theme/theme';

import {IconButton} from './IconButton';
import {Column} from './layout';
import {Text} from './Text';

interface TopBarProps {
  title?: string;
  /** Omitted on a tab's root screen. */
  exitButton?: 'back' | 'close';
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function TopBar({title, exitButton, children}: TopBarProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Container $hasExitButton={exitButton !== undefined}>
      {exitButton && (
        <IconButton
          source={exitButton === 'back' ? BackIcon : CloseIcon}
          label={t(`common.${exitButton}`)}
          onPress={() => navigation.goBack()}
        />
      )}
      <Column $grow>
        {title !== undefined && (
          <Text role="heading" variant={exitButton ? 'heading' : 'title'} numberOfLines={1}>
            {title}
          </Text>
        )}
      </Column>
      {children}
    </Container>
  );
}

const Container = styled.View<{$hasExitButton: boolean}>`
  flex-direction: row;
  align-items: center;
  min-height: ${sizes.topBar}px;
  padding-left: ${({$hasExitButton}) => ($hasExitButton ? spacing.xs : spacing.gutter)}px;
  padding-right: ${spacing.sm}px;
`;
