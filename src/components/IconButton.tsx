import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import {Icon, type IconProps} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps extends IconProps {
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

export function IconButton({
  label,
  disabled,
  onPress,
  size = 'large',
  ...iconProps
}: IconButtonProps): ReactElement {
  return (
    <Target aria-label={label} disabled={disabled} onPress={onPress}>
      <Icon size={size} {...iconProps} />
    </Target>
  );
}

const Target = styled(Touchable)`
  align-items: center;
`;
