import BusIcon from 'lucide-static/icons/bus.svg';
import CctvIcon from 'lucide-static/icons/cctv.svg';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {CompareButton} from '@/components/CompareButton';
import {Icon, type SvgSource} from '@/components/Icon';
import {Row} from '@/components/layout';
import {OpenPlacesLabel} from '@/components/OpenPlacesLabel';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {TypeBadge} from '@/components/TypeBadge';
import {formatBuses, formatDistance, formatQuantity} from '@/format/figures';
import {summarizeOpenPlaces} from '@/format/openPlaces';
import {spacing} from '@/theme/theme';
import type {SearchResult} from '@naranhi/core/api/search';
import type {ChildClass} from '@naranhi/core/rules/childClass';

import type {ResultActions} from '../hooks/useResultActions';
import {describeSortFigure, type SortFigure} from './sortFigure';
import type {SortOrder} from './sortResults';

interface ResultRowProps {
  result: SearchResult;
  childClass: ChildClass | null;
  sortOrder?: SortOrder;
  actions: ResultActions;
}

export const ResultRow = memo(function ResultRow({
  result,
  childClass,
  sortOrder = 'distance',
  actions,
}: ResultRowProps): ReactElement {
  const {t} = useTranslation();
  const distance = formatDistance(result.distanceM);
  const openPlaces = summarizeOpenPlaces(t, result, childClass);
  const buses = formatBuses(t, result);
  const cameras = formatQuantity(t, result.cctvCount, 'machines');
  const sortFigure = describeSortFigure(t, result, sortOrder);
  const labelParts = [
    result.name,
    t(`figures.type.${result.type}`),
    result.type === 'home' && t('figures.mostlyInfants'),
    distance,
    openPlaces.text,
    openPlaces.note,
    `${t('figures.label.buses')} ${buses}`,
    `${t('figures.label.cctv')} ${cameras}`,
    sortFigure && `${sortFigure.label} ${sortFigure.value}`,
    sortFigure?.note,
  ];

  return (
    <Container testID="result-row">
      <DetailButton
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() => actions.openDetail(result)}>
        <Row $wrap $gap="sm">
          <TypeBadge type={result.type} />
          <Text variant="label" color="secondaryText">
            {distance}
          </Text>
        </Row>
        <Text variant="bodyStrong">{result.name}</Text>
        <Facts $wrap>
          <OpenPlacesLabel summary={openPlaces} />
          <Row $gap="md">
            <Facility icon={BusIcon} value={buses} />
            <Facility icon={CctvIcon} value={cameras} />
          </Row>
        </Facts>
        {sortFigure && <SortFigureLabel {...sortFigure} />}
      </DetailButton>
      <CompareButton
        kindergartenId={result.id}
        name={result.name}
        onPress={() => actions.addToCompare(result)}
      />
    </Container>
  );
});

const Facility = memo(function Facility({
  icon,
  value,
}: {
  icon: SvgSource;
  value: string;
}): ReactElement {
  return (
    <Row $gap="xs">
      <Icon source={icon} size="small" color="tertiaryText" />
      <Text variant="caption" color="tertiaryText">
        {value}
      </Text>
    </Row>
  );
});

function SortFigureLabel({label, value, note}: SortFigure): ReactElement {
  return (
    <Text variant="bodySmall" color="secondaryText">
      {label} <Text variant="labelStrong">{value}</Text>
      {note !== undefined && <Text variant="caption" color="warning">{` (${note})`}</Text>}
    </Text>
  );
}

const Container = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  column-gap: ${spacing.md}px;
  margin: 0 ${spacing.gutter}px;
  padding: ${spacing.sm}px 0;
  border-top-width: 1px;
  border-top-color: ${({theme}) => theme.colors.line};
`;

/** Large text widens the compare button, which then wraps below instead of squeezing the name. */
const DetailButton = styled(Touchable)`
  flex: 1 1 60%;
  gap: ${spacing.xs}px;
  padding: ${spacing.sm}px 0;
`;

const Facts = styled(Row)`
  column-gap: ${spacing.md}px;
  row-gap: ${spacing.xs}px;
`;
