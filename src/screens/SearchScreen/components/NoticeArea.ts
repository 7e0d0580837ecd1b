import styled from 'styled-components/native';

/** Scrolls beyond its maximum height, because notices in large text could leave the results no room. */
export const NoticeArea = styled.ScrollView.attrs({alwaysBounceVertical: false})<{
  $maxHeightPercent: number;
}>`
  flex-grow: 0;
  flex-shrink: 0;
  max-height: ${({$maxHeightPercent}) => $maxHeightPercent}%;
`;
