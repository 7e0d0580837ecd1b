import CheckIcon from 'lucide-static/icons/check.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {useIsInTray} from '@/hooks/useIsInTray';
import {radii, spacing} from '@/theme/theme';

import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface CompareButtonProps {
  kindergartenId: string;
  name: string;
  onPress: () => void;
}

/** A list row's "+ compare" button. It is a sibling of the row's own touchable, never its child. */
export function CompareButton({kindergartenId, name, onPress}: CompareButtonProps): ReactElement {
  const {t} = useTranslation();
  const isInTray = useIsInTray(kindergartenId);
  const label = t(isInTray ? 'compare.rowButton.added' : 'compare.rowButton.add');
  return (
    <Touchable aria-label={`${label}: ${name}`} onPress={onPress}>
      <Outline $isInTray={isInTray}>
        {isInTray && <Icon source={CheckIcon} size="small" color="accent" />}
        <Text variant="labelStrong" color="accent">
          {label}
        </Text>
      </Outline>
    </Touchable>
  );
}

const Outline = styled.View<{$isInTray: boolean}>`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.xs}px;
  padding: ${spacing.sm - 1}px ${spacing.md}px;
  border-radius: ${radii.control}px;
  border: 1px solid ${({theme, $isInTray}) => theme.colors[$isInTray ? 'accentFill' : 'accent']};
  background-color: ${({theme, $isInTray}) => theme.colors[$isInTray ? 'accentFill' : 'surface']};
`;
