import type {ComponentType, ReactElement} from 'react';
import {View} from 'react-native';
import type {SvgProps} from 'react-native-svg';
import {useTheme} from 'styled-components/native';

import {type ColorName, iconSizes} from '@/theme/theme';

/** An imported SVG file, such as `lucide-static/icons/bus.svg`. */
export type SvgSource = ComponentType<SvgProps>;

export interface IconProps {
  source: SvgSource;
  size?: keyof typeof iconSizes;
  color?: ColorName;
  isFilled?: boolean;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({
  source: Svg,
  size = 'medium',
  color = 'text',
  isFilled = false,
}: IconProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Svg
        viewBox="0 0 24 24"
        width={iconSizes[size]}
        height={iconSizes[size]}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        strokeWidth={1.8}
      />
    </View>
  );
}
