import ChevronIcon from 'lucide-static/icons/chevron-right.svg';
import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import {spacing} from '@/theme/theme';

import {Icon, type SvgSource} from './Icon';
import {Column} from './layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface LinkRowProps {
  icon: SvgSource;
  title: string;
  subtitle?: string | null;
  itemCount?: number;
  disabled?: boolean;
  onPress: () => void;
}

export function LinkRow({
  icon,
  title,
  subtitle,
  itemCount,
  disabled,
  onPress,
}: LinkRowProps): ReactElement {
  return (
    <Container disabled={disabled} onPress={onPress}>
      <Icon source={icon} color="secondaryText" />
      <Column $grow>
        <Text>{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="tertiaryText">
            {subtitle}
          </Text>
        )}
      </Column>
      {Boolean(itemCount) && <Text color="tertiaryText">{itemCount}</Text>}
      <Icon source={ChevronIcon} color="tertiaryText" />
    </Container>
  );
}

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
  padding: ${spacing.lg}px ${spacing.lg}px ${spacing.lg}px ${spacing.gutter}px;
`;
