import type {ReactElement, ReactNode} from 'react';
import styled from 'styled-components/native';

import {Text} from '@/components/Text';
import {spacing} from '@/theme/theme';

export function Section({title, children}: {title: string; children: ReactNode}): ReactElement {
  return (
    <Container role="group" aria-label={title}>
      <Title role="heading" variant="labelStrong" color="tertiaryText">
        {title}
      </Title>
      {children}
    </Container>
  );
}

const Container = styled.View`
  padding: ${spacing.lg}px ${spacing.gutter}px ${spacing.sm}px;
`;

const Title = styled(Text)`
  margin-bottom: ${spacing.xs}px;
`;
