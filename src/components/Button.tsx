import type {ReactElement} from 'react';
import {ActivityIndicator, type StyleProp, type ViewStyle} from 'react-native';
import styled, {useTheme} from 'styled-components/native';

import {type ColorName, radii, sizes, spacing} from '@/theme/theme';

import {Icon, type SvgSource} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {foreground: 'onAccent', background: 'accent', border: 'accent'},
  tinted: {foreground: 'accent', background: 'accentFill', border: 'accentFill'},
  outlined: {foreground: 'text', background: 'raisedSurface', border: 'outline'},
  danger: {foreground: 'surface', background: 'danger', border: 'danger'},
} as const satisfies Record<string, Record<string, ColorName>>;

interface ButtonProps {
  label: string;
  variant?: keyof typeof VARIANTS;
  size?: 'medium' | 'large';
  icon?: SvgSource;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  isBusy = false,
  onPress,
  ...props
}: ButtonProps): ReactElement {
  const {colors} = useTheme();
  const {foreground} = VARIANTS[variant];
  return (
    <Container
      $variant={variant}
      $minHeight={size === 'large' ? sizes.largeButton : sizes.touchTarget}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : () => onPress()}
      {...props}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && icon && <Icon source={icon} color={foreground} />}
      <Text
        variant={size === 'large' ? 'bodyStrong' : 'labelStrong'}
        color={foreground}
        align="center">
        {label}
      </Text>
    </Container>
  );
}

const Container = styled(Touchable)<{$variant: keyof typeof VARIANTS; $minHeight: number}>`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.sm}px;
  min-height: ${({$minHeight}) => $minHeight}px;
  padding: ${spacing.sm}px ${spacing.lg}px;
  border-radius: ${radii.card}px;
  border: 1px solid ${({theme, $variant}) => theme.colors[VARIANTS[$variant].border]};
  background-color: ${({theme, $variant}) => theme.colors[VARIANTS[$variant].background]};
`;
