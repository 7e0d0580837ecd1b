import styled from 'styled-components/native';

import {radii, spacing} from '@/theme/theme';

/** The visible shape of a header control. It is smaller than the touch target around it. */
export const HeaderChip = styled.View<{$isSelected?: boolean}>`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.xs}px;
  padding: ${spacing.sm - 1}px ${spacing.md - 1}px;
  border-radius: ${radii.pill}px;
  border: 1px solid ${({theme, $isSelected}) => theme.colors[$isSelected ? 'text' : 'outline']};
  background-color: ${({theme, $isSelected}) => theme.colors[$isSelected ? 'text' : 'surface']};
`;
