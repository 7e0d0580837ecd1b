import type {ReactElement} from 'react';
import {Text as NativeText, type TextProps as NativeTextProps} from 'react-native';
import {useTheme} from 'styled-components/native';

import {type ColorName, getMaxFontScale, type TextVariant, typography} from '@/theme/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const {colors} = useTheme();
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[typography[variant], {color: colors[color], textAlign: align, flexShrink: 1}, style]}
      {...props}
    />
  );
}
