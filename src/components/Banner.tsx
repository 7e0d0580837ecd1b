import InfoIcon from 'lucide-static/icons/info.svg';
import {type ReactElement, useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import styled from 'styled-components/native';

import {sizes, spacing, type Tone, tones} from '@/theme/theme';

import {Icon, type SvgSource} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: SvgSource;
  action?: {label: string; onPress: () => void};
}

/** A full-width notice. Screen readers announce it when it appears. */
export function Banner({
  message,
  tone = 'neutral',
  icon = InfoIcon,
  action,
}: BannerProps): ReactElement {
  const {foreground} = tones[tone];
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <Container role="alert" $tone={tone}>
      <Icon source={icon} size="small" color={foreground} />
      <Message variant="label" color={foreground}>
        {message}
      </Message>
      {action && (
        <Touchable onPress={() => action.onPress()}>
          <ActionLabel variant="labelStrong" color={foreground} align="right">
            {action.label}
          </ActionLabel>
        </Touchable>
      )}
    </Container>
  );
}

const Container = styled.View<{$tone: Tone}>`
  flex-direction: row;
  flex-wrap: wrap;
  align-content: center;
  justify-content: flex-end;
  align-items: center;
  gap: ${spacing.sm}px;
  min-height: ${sizes.touchTarget}px;
  padding: 0 ${spacing.gutter}px;
  background-color: ${({theme, $tone}) => theme.colors[tones[$tone].background]};
`;

const Message = styled(Text)`
  flex: 1 1 55%;
  padding: ${spacing.sm}px 0;
`;

const ActionLabel = styled(Text)`
  text-decoration-line: underline;
`;
