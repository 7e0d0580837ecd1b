import styled from 'styled-components/native';

import {radii} from '@/theme/theme';

export const Skeleton = styled.View<{$widthPercent: number; $height: number}>`
  width: ${({$widthPercent}) => $widthPercent}%;
  height: ${({$height}) => $height}px;
  border-radius: ${radii.badge}px;
  background-color: ${({theme}) => theme.colors.fill};
`;
