import {Fragment, memo, type ReactElement} from 'react';
import styled from 'styled-components/native';

import {Divider} from '@/components/layout';
import {Skeleton} from '@/components/Skeleton';
import {Text} from '@/components/Text';
import {spacing} from '@/theme/theme';

const NAME_WIDTHS_PERCENT = [52, 70, 44, 62, 48];

export function ListSkeleton({label}: {label: string}): ReactElement {
  return (
    <Container accessible role="progressbar" aria-label={label}>
      <Summary>
        <Text variant="labelStrong">{label}</Text>
        <Skeleton $widthPercent={34} $height={14} />
      </Summary>
      <SkeletonRows />
    </Container>
  );
}

const SkeletonRows = memo(function SkeletonRows(): ReactElement[] {
  return NAME_WIDTHS_PERCENT.map(widthPercent => (
    <Fragment key={widthPercent}>
      <Divider />
      <Lines>
        <Skeleton $widthPercent={28} $height={22} />
        <Skeleton $widthPercent={widthPercent} $height={20} />
        <Skeleton $widthPercent={40} $height={18} />
      </Lines>
    </Fragment>
  ));
});

const Container = styled.View`
  flex: 1;
  overflow: hidden;
  padding: 0 ${spacing.gutter}px;
`;

const Summary = styled.View`
  gap: ${spacing.xs}px;
  padding: ${spacing.md}px 0;
`;

const Lines = styled.View`
  gap: ${spacing.sm}px;
  padding: ${spacing.lg}px 0;
`;
