import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import {radii, spacing, type Tone, tones} from '@/theme/theme';

import {Text} from './Text';

export function Badge({label, tone = 'neutral'}: {label: string; tone?: Tone}): ReactElement {
  return (
    <Container $tone={tone}>
      <Text variant="badge" color={tones[tone].foreground}>
        {label}
      </Text>
    </Container>
  );
}

const Container = styled.View<{$tone: Tone}>`
  flex-shrink: 1;
  padding: ${spacing.xs}px ${spacing.sm}px;
  border-radius: ${radii.badge}px;
  background-color: ${({theme, $tone}) => theme.colors[tones[$tone].background]};
`;
