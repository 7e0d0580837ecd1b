import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import styled from 'styled-components/native';

import {Column, Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {radii, spacing} from '@/theme/theme';

const MAX_INLINE_TRACK_FONT_SCALE = 1.2;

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
      {bars.map(bar => (
        <BarRow key={bar.label} {...bar} />
      ))}
      {caption !== undefined && (
        <Text variant="caption" color="tertiaryText" align="right">
          {caption}
        </Text>
      )}
    </Container>
  );
}

function BarRow({label, valueText, ratio, isMuted = false}: Bar): ReactElement {
  const isTrackInline = useWindowDimensions().fontScale <= MAX_INLINE_TRACK_FONT_SCALE;
  const track = (
    <Track>
      <Fill $percent={Math.round(Math.min(1, ratio) * 100)} $isMuted={isMuted} />
    </Track>
  );

  return (
    <Column accessible>
      <Row $gap="sm">
        <SideText variant="bodySmall" color="secondaryText">
          {label}
        </SideText>
        {isTrackInline && <TrackColumn>{track}</TrackColumn>}
        <SideText variant="labelStrong" align="right">
          {valueText}
        </SideText>
      </Row>
      {!isTrackInline && track}
    </Column>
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

const TrackColumn = styled.View`
  flex: 5;
`;

const Track = styled.View`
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
