import type {ReactElement, ReactNode} from 'react';
import styled from 'styled-components/native';

import {Column, Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {radii, sizes, spacing} from '@/theme/theme';

interface ChoiceGroupProps {
  title: string;
  role: 'radiogroup' | 'group';
  /** A control at the trailing edge of the title. */
  action?: ReactNode;
  children: ReactNode;
}

export function ChoiceGroup({title, role, action, children}: ChoiceGroupProps): ReactElement {
  return (
    <Column>
      <TitleRow>
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        {action}
      </TitleRow>
      <Row role={role} aria-label={title} $wrap $gap="sm">
        {children}
      </Row>
    </Column>
  );
}

interface ChoiceChipProps {
  label: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function ChoiceChip({label, role, isSelected, onPress}: ChoiceChipProps): ReactElement {
  return (
    <Chip role={role} aria-checked={isSelected} $isSelected={isSelected} onPress={onPress}>
      <Text
        variant={isSelected ? 'labelStrong' : 'label'}
        color={isSelected ? 'accent' : 'secondaryText'}
        align="center">
        {label}
      </Text>
    </Chip>
  );
}

const TitleRow = styled(Row)`
  justify-content: space-between;
  min-height: ${sizes.touchTarget}px;
`;

const Chip = styled(Touchable)<{$isSelected: boolean}>`
  flex-grow: 1;
  padding: ${spacing.xs}px ${spacing.sm}px;
  border-radius: ${radii.card}px;
  border: 1.5px solid ${({theme, $isSelected}) => theme.colors[$isSelected ? 'accent' : 'fill']};
  background-color: ${({theme, $isSelected}) => theme.colors[$isSelected ? 'accentFill' : 'fill']};
`;
