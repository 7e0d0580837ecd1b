import type {TFunction} from 'i18next';
import {useAtomValue} from 'jotai';
import ShareIcon from 'lucide-static/icons/share-2.svg';
import StarIcon from 'lucide-static/icons/star.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import type {TrayItem} from '@/atoms/compareTray';
import {type SearchCentre, searchCentreAtom} from '@/atoms/searchCentre';
import {Button} from '@/components/Button';
import {Icon} from '@/components/Icon';
import {BottomBar, Column, Row} from '@/components/layout';
import {ScreenScrollView} from '@/components/Screen';
import {TermLabel} from '@/components/TermLabel';
import {Text} from '@/components/Text';
import {useChildClass} from '@/hooks/useChildClass';
import {useToast} from '@/hooks/useToast';
import {useServices} from '@/services/Services';
import {spacing} from '@/theme/theme';

import {buildComparisonRows, listFootnotes} from '../comparisonRows';
import {formatShareText, shareText} from '../shareComparison';
import {ColumnHeaders} from './ColumnHeaders';
import {useHasLabelColumn} from './LabelColumn';
import {TableRow} from './TableRow';

export function ComparisonTable({items}: {items: TrayItem[]}): ReactElement {
  const {t} = useTranslation();
  const services = useServices();
  const showToast = useToast();
  const centre = useAtomValue(searchCentreAtom);
  const rows = buildComparisonRows(t, items, useChildClass());
  const hasLabelColumn = useHasLabelColumn(items.length);

  function shareTable(): void {
    shareText(services, formatShareText(t, items, rows)).catch(() =>
      showToast(t('compare.shareError')),
    );
  }

  return (
    <>
      <ColumnHeaders items={items} hasLabelColumn={hasLabelColumn} />
      <ScreenScrollView>
        <Captions $wrap>
          <Row $gap="xs">
            {items.length > 1 && <Icon source={StarIcon} size="small" color="best" isFilled />}
            <Text variant="caption" color="tertiaryText">
              {t(items.length > 1 ? 'compare.legend' : 'compare.addAnotherHint')}
            </Text>
          </Row>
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
      <BottomBar>
        <Column $grow>
          <Button label={t('compare.share')} icon={ShareIcon} size="medium" onPress={shareTable} />
        </Column>
      </BottomBar>
    </>
  );
}

function describeCentre(t: TFunction, centre: SearchCentre | null): string {
  if (!centre) return t('compare.fromLastSearch');
  return centre.source === 'gps'
    ? t('compare.fromGps')
    : t('compare.fromAddress', {label: centre.label});
}

const Captions = styled(Row)`
  justify-content: space-between;
  gap: ${spacing.xs}px;
  padding: ${spacing.sm}px ${spacing.gutter}px;
`;
