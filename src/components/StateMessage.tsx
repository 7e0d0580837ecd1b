import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import styled, {useTheme} from 'styled-components/native';

import {spacing} from '@/theme/theme';

import type {SvgSource} from './Icon';
import {Text} from './Text';

interface StateMessageProps {
  /** A 160 by 120 file from assets/illustrations. */
  illustration: SvgSource;
  title: string;
  description?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** An empty, offline or error state. Its parent scrolls. */
export function StateMessage({
  illustration: Illustration,
  title,
  description,
  children,
}: StateMessageProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Container>
      <View aria-hidden>
        <Illustration width={160} height={120} color={colors.fill} />
      </View>
      <Text variant="bodyStrong" align="center">
        {title}
      </Text>
      {description !== undefined && (
        <Text variant="bodySmall" color="tertiaryText" align="center">
          {description}
        </Text>
      )}
      <Actions>{children}</Actions>
    </Container>
  );
}

const Container = styled.View`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  gap: ${spacing.sm}px;
  padding: ${spacing.xl}px ${spacing.xxl}px;
`;

const Actions = styled.View`
  max-width: 100%;
  gap: ${spacing.sm}px;
  margin-top: ${spacing.md}px;
`;
