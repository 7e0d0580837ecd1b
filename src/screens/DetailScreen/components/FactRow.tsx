import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import {Column} from '@/components/layout';
import {Text} from '@/components/Text';
import {type ColorName, spacing} from '@/theme/theme';

interface FactRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  /** Lines under the label. Empty entries are skipped. */
  captions?: (string | null | undefined | false)[];
}

export function FactRow({label, value, valueColor, captions = []}: FactRowProps): ReactElement {
  const caption = captions.filter(Boolean).join('\n');
  return (
    <Container accessible>
      <Column $grow>
        <Text color="secondaryText">{label}</Text>
        {caption !== '' && (
          <Text variant="caption" color="tertiaryText">
            {caption}
          </Text>
        )}
      </Column>
      <Value variant="bodyStrong" color={valueColor} align="right">
        {value}
      </Value>
    </Container>
  );
}

const Container = styled.View`
  flex-direction: row;
  gap: ${spacing.md}px;
`;

const Value = styled(Text)`
  max-width: 55%;
`;
