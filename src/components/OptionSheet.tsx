import CheckIcon from 'lucide-static/icons/check.svg';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import styled from 'styled-components/native';

import {sizes, spacing} from '@/theme/theme';

import {Icon} from './Icon';
import {Sheet} from './Sheet';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface OptionSheetProps<T> {
  title: string;
  isOpen: boolean;
  options: readonly T[];
  selectedOption: T;
  getLabel: (option: T) => string;
  onSelect: (option: T) => void;
  onClose: () => void;
}

/** A single-choice sheet that closes on selection. */
export function OptionSheet<T extends string>({
  title,
  isOpen,
  options,
  selectedOption,
  getLabel,
  onSelect,
  onClose,
}: OptionSheetProps<T>): ReactElement {
  function selectOption(option: T): void {
    onSelect(option);
    onClose();
  }

  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map(option => {
          const isSelected = option === selectedOption;
          return (
            <Option
              key={option}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectOption(option)}>
              <Text
                variant={isSelected ? 'bodyStrong' : 'body'}
                color={isSelected ? 'accent' : 'text'}>
                {getLabel(option)}
              </Text>
              {isSelected && <Icon source={CheckIcon} color="accent" />}
            </Option>
          );
        })}
      </View>
    </Sheet>
  );
}

const Option = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  gap: ${spacing.sm}px;
  min-height: ${sizes.largeButton}px;
`;
