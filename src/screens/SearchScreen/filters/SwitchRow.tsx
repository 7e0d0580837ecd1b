import type {ReactElement} from 'react';
import {Platform, Switch} from 'react-native';
import styled, {useTheme} from 'styled-components/native';

import {Column} from '@/components/layout';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {sizes, spacing} from '@/theme/theme';

const MATERIAL_TRACK_ALPHA_HEX = '66';

interface SwitchRowProps {
  label: string;
  note?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the touch target. Screen readers operate the switch itself. */
export function SwitchRow({label, note, isOn, onChange}: SwitchRowProps): ReactElement {
  const {colors} = useTheme();
  const switchColors =
    Platform.OS === 'ios'
      ? {trackColor: {true: colors.accent}}
      : {
          trackColor: {true: colors.accent + MATERIAL_TRACK_ALPHA_HEX, false: colors.outline},
          thumbColor: isOn ? colors.accent : undefined,
        };

  return (
    <Container role="none" accessible={false} tabIndex={-1} onPress={() => onChange(!isOn)}>
      <Column $grow aria-hidden>
        <Text>{label}</Text>
        {note !== undefined && (
          <Text variant="caption" color="tertiaryText">
            {note}
          </Text>
        )}
      </Column>
      <Switch
        // The native Switch does not translate `aria-label`.
        accessibilityLabel={label}
        accessibilityHint={note}
        value={isOn}
        onValueChange={onChange}
        {...switchColors}
      />
    </Container>
  );
}

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
  min-height: ${sizes.touchTarget + spacing.xs}px;
`;
