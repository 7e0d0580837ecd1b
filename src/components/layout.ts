import styled from 'styled-components/native';

import {sizes, spacing} from '@/theme/theme';

interface FlexProps {
  $gap?: keyof typeof spacing;
  /** Takes the free space of its parent. */
  $grow?: boolean;
}

export const Column = styled.View<FlexProps>`
  gap: ${({$gap}) => ($gap ? spacing[$gap] : 0)}px;
  ${({$grow}) => $grow && 'flex: 1;'}
`;

export const Row = styled(Column)<{$wrap?: boolean}>`
  flex-direction: row;
  align-items: center;
  flex-wrap: ${({$wrap}) => ($wrap ? 'wrap' : 'nowrap')};
`;

export const Divider = styled.View`
  height: 1px;
  background-color: ${({theme}) => theme.colors.line};
`;

export const SectionDivider = styled.View`
  height: ${sizes.band}px;
  background-color: ${({theme}) => theme.colors.fill};
`;

/** Holds a screen's main buttons below its scrolling content. */
export const BottomBar = styled.View`
  flex-direction: row;
  gap: ${spacing.sm}px;
  padding: ${spacing.sm}px ${spacing.gutter}px;
  border-top-width: 1px;
  border-top-color: ${({theme}) => theme.colors.line};
`;
