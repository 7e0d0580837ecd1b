import StarIcon from 'lucide-static/icons/star.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {Icon} from '@/components/Icon';
import {Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {radii, spacing} from '@/theme/theme';

import type {ComparisonCell, ComparisonRow} from '../comparisonRows';
import {LabelColumn} from './LabelColumn';

interface TableRowProps {
  row: ComparisonRow;
  hasLabelColumn: boolean;
}

export function TableRow({row: {label, cells}, hasLabelColumn}: TableRowProps): ReactElement {
  const heading = (
    <Text role="heading" variant="caption" color="secondaryText">
      {label}
    </Text>
  );

  return (
    <Container>
      {!hasLabelColumn && heading}
      <Cells>
        {hasLabelColumn && <LabelColumn>{heading}</LabelColumn>}
        {cells.map(cell => (
          <TableCell key={cell.item.kindergartenId} rowLabel={label} cell={cell} />
        ))}
        {/* The empty column under the "Add another" header. */}
        {cells.length === 1 && <Cell $isBest={false} />}
      </Cells>
    </Container>
  );
}

function TableCell({rowLabel, cell}: {rowLabel: string; cell: ComparisonCell}): ReactElement {
  const {t} = useTranslation();
  const {item, text, note, isBest} = cell;
  const accessibilityLabel = t(isBest ? 'compare.bestCellLabel' : 'compare.cellLabel', {
    row: rowLabel,
    name: item.name,
    value: note ? `${text} (${note})` : text,
  });

  return (
    <Cell accessible role="group" aria-label={accessibilityLabel} $isBest={isBest}>
      <ValueRow $wrap $gap="xs">
        {isBest && <Icon source={StarIcon} size="small" color="best" isFilled />}
        <Text variant={isBest ? 'labelStrong' : 'label'} align="center">
          {text}
        </Text>
      </ValueRow>
      {note !== undefined && (
        <Text variant="footnote" color="secondaryText" align="center">
          {note}
        </Text>
      )}
    </Cell>
  );
}

const Container = styled.View`
  gap: ${spacing.xs}px;
  margin: 0 ${spacing.gutter}px;
  padding: ${spacing.xs}px 0;
  border-bottom-width: 1px;
  border-bottom-color: ${({theme}) => theme.colors.line};
`;

const Cells = styled.View`
  flex-direction: row;
  gap: ${spacing.xs}px;
`;

const Cell = styled.View<{$isBest: boolean}>`
  flex: 1;
  padding: ${spacing.sm}px ${spacing.xxs}px;
  border-radius: ${radii.control}px;
  background-color: ${({theme, $isBest}) => theme.colors[$isBest ? 'bestFill' : 'surface']};
`;

const ValueRow = styled(Row)`
  justify-content: center;
`;
