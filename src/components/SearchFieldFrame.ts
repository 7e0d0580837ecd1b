import styled from 'styled-components/native';

import {radii, spacing} from '@/theme/theme';

/** The filled shape of the address field, on Search and on Address entry. Its parent is a row. */
export const SearchFieldFrame = styled.View`
  flex: 1;
  flex-direction: row;
  align-items: center;
  padding: ${spacing.xxs}px ${spacing.xxs}px ${spacing.xxs}px ${spacing.md}px;
  border-radius: ${radii.card}px;
  background-color: ${({theme}) => theme.colors.fill};
`;
