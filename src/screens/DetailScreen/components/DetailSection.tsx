import type {ReactElement, ReactNode} from 'react';
import styled from 'styled-components/native';

import {Row, SectionDivider} from '@/components/layout';
import {Text} from '@/components/Text';
import {spacing} from '@/theme/theme';

interface DetailSectionProps {
  title: string;
  /** Shown opposite the title. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function DetailSection({title, accessory, children}: DetailSectionProps): ReactElement {
  return (
    <>
      <SectionDivider />
      <Container>
        <TitleRow $wrap $gap="sm">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {accessory}
        </TitleRow>
        {children}
      </Container>
    </>
  );
}

const Container = styled.View`
  gap: ${spacing.lg}px;
  padding: ${spacing.xl}px ${spacing.gutter}px;
`;

const TitleRow = styled(Row)`
  justify-content: space-between;
`;
