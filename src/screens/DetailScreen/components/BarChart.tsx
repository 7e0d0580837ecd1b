import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import {Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {radii, spacing} from '@/theme/theme';

export interface Bar {
  label: string;
  valueText: string;
  /** The filled share of the track. Values above 1 fill it. */
  ratio: number;
  isMuted?: boolean;
}

export function BarChart({bars, caption}: {bars: Bar[]; caption?: string}): ReactElement {
  return (
    <Container>
      {bars.map(({label, valueText, ratio, isMuted = false}) => (
        <Row key={label} accessible $gap="sm">
          <SideText variant="bodySmall" color="secondaryText">
            {label}
          </SideText>
          <Track>
            <Fill $percent={Math.round(Math.min(1, ratio) * 100)} $isMuted={isMuted} />
          </Track>
          <SideText variant="labelStrong" align="right">
            {valueText}
          </SideText>
        </Row>
      ))}
      {caption !== undefined && (
        <Text variant="caption" color="tertiaryText" align="right">
          {caption}
        </Text>
      )}
    </Container>
  );
}

const Container = styled.View`
  gap: ${spacing.md}px;
  padding: ${spacing.lg}px;
  border: 1px solid ${({theme}) => theme.colors.line};
  border-radius: ${radii.card}px;
`;

const SideText = styled(Text)`
  flex: 3;
`;

const Track = styled.View`
  flex: 5;
  height: ${spacing.sm}px;
  border-radius: ${radii.pill}px;
  background-color: ${({theme}) => theme.colors.line};
`;

const Fill = styled.View<{$percent: number; $isMuted: boolean}>`
  width: ${({$percent}) => $percent}%;
  height: 100%;
  border-radius: ${radii.pill}px;
  background-color: ${({theme, $isMuted}) => theme.colors[$isMuted ? 'mutedMark' : 'accent']};
`;
