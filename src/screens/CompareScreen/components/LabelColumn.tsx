import {useWindowDimensions} from 'react-native';
import styled from 'styled-components/native';

import {spacing} from '@/theme/theme';

const LABEL_COLUMN_WIDTH = 76;
const MIN_VALUE_COLUMN_WIDTH = 86;
const MAX_LABEL_FONT_SCALE = 1.1;

/** On a narrow screen or with large text, labels go above their rows instead of beside them. */
export function useHasLabelColumn(valueColumnCount: number): boolean {
  const {width, fontScale} = useWindowDimensions();
  const valueColumnWidth = (width - 2 * spacing.gutter - LABEL_COLUMN_WIDTH) / valueColumnCount;
  return fontScale <= MAX_LABEL_FONT_SCALE && valueColumnWidth >= MIN_VALUE_COLUMN_WIDTH;
}

export const LabelColumn = styled.View`
  width: ${LABEL_COLUMN_WIDTH}px;
  justify-content: center;
`;
