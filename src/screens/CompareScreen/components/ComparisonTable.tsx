import type {TFunction} from 'i18next';
import {useAtomValue} from 'jotai';
import StarIcon from 'lucide-static/icons/star.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import type {TrayItem} from '@/atoms/compareTray';
import {type SearchCentre, searchCentreAtom} from '@/atoms/searchCentre';
import {Icon} from '@/components/Icon';
import {Row} from '@/components/layout';
import {ScreenScrollView} from '@/components/Screen';
import {TermLabel} from '@/components/TermLabel';
import {Text} from '@/components/Text';
import {useChildClass} from '@/hooks/useChildClass';
import {spacing} from '@/theme/theme';

import {buildComparisonRows, listFootnotes} from '../comparisonRows';
import {ColumnHeaders} from './ColumnHeaders';
import {useHasLabelColumn} from './LabelColumn';
import {ShareBar} from './ShareBar';
import {TableRow} from './TableRow';

export function ComparisonTable({items}: {items: TrayItem[]}): ReactElement {
  const {t} = useTranslation();
  const centre = useAtomValue(searchCentreAtom);
  const rows = buildComparisonRows(t, items, useChildClass());
  const hasLabelColumn = useHasLabelColumn(items.length);

  return (
    <>
      <ColumnHeaders items={items} hasLabelColumn={hasLabelColumn} />
      <ScreenScrollView>
        <Captions $wrap>
          <Legend $gap="xs">
            {items.length > 1 && <Icon source={StarIcon} size="small" color="best" isFilled />}
            <Text variant="caption" color="tertiaryText">
              {t(items.length > 1 ? 'compare.legend' : 'compare.addAnotherHint')}
            </Text>
          </Legend>
          <TermLabel terms={items.flatMap(item => item.terms)} />
        </Captions>
        {rows.map(row => (
          <TableRow key={row.label} row={row} hasLabelColumn={hasLabelColumn} />
        ))}
        <Captions>
          <Text variant="caption" color="tertiaryText">
            {[`※ ${describeCentre(t, centre)}`, ...listFootnotes(rows)].join('\n')}
          </Text>
        </Captions>
      </ScreenScrollView>
      <ShareBar items={items} />
    </>
  );
}

function describeCentre(t: TFunction, centre: SearchCentre | null): string {
  if (!centre) return t('compare.fromLastSearch');
  return centre.source === 'gps'
    ? t('compare.fromGps')
    : t('compare.fromAddress', {label: centre.label});
}

const Legend = styled(Row)`
  flex-shrink: 1;
`;

const Captions = styled(Row)`
  justify-content: space-between;
  gap: ${spacing.xs}px;
  padding: ${spacing.sm}px ${spacing.gutter}px;
`;
