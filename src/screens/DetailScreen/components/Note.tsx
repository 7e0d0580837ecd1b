import InfoIcon from 'lucide-static/icons/info.svg';
import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {radii, spacing, type Tone, tones} from '@/theme/theme';

export function Note({text, tone = 'neutral'}: {text: string; tone?: Tone}): ReactElement {
  const {foreground} = tones[tone];
  return (
    <Container $tone={tone}>
      <Icon source={InfoIcon} size="small" color={foreground} />
      <Text variant="caption" color={foreground}>
        {text}
      </Text>
    </Container>
  );
}

const Container = styled.View<{$tone: Tone}>`
  flex-direction: row;
  gap: ${spacing.sm}px;
  padding: ${spacing.md}px;
  border-radius: ${radii.control}px;
  background-color: ${({theme, $tone}) => theme.colors[tones[$tone].background]};
`;
