import {useAtom, useAtomValue} from 'jotai';
import ListIcon from 'lucide-static/icons/list.svg';
import MapIcon from 'lucide-static/icons/map.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {searchCentreAtom} from '@/atoms/searchCentre';
import {Icon} from '@/components/Icon';
import {Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {spacing} from '@/theme/theme';

import {viewAtom} from '../atoms';
import {FiltersControl} from '../filters/FiltersControl';
import {AddressField} from './AddressField';
import {RadiusControl} from './RadiusControl';

export function SearchHeader(): ReactElement {
  return (
    <Container>
      <Row $gap="sm">
        <AddressField />
        <ViewToggle />
      </Row>
      <Controls $wrap $gap="xs">
        <RadiusControl />
        <FiltersControl />
      </Controls>
    </Container>
  );
}

function ViewToggle(): ReactElement {
  const {t} = useTranslation();
  const centre = useAtomValue(searchCentreAtom);
  const [view, setView] = useAtom(viewAtom);
  const otherView = view === 'list' ? 'map' : 'list';

  return (
    <ToggleButton disabled={!centre} onPress={() => setView(otherView)}>
      <Icon source={otherView === 'map' ? MapIcon : ListIcon} />
      <Text variant="badge">{t(`search.view.${otherView}`)}</Text>
    </ToggleButton>
  );
}

const Container = styled.View`
  gap: ${spacing.xs}px;
  padding: ${spacing.sm}px ${spacing.gutter}px ${spacing.xs}px;
  border-bottom-width: 1px;
  border-bottom-color: ${({theme}) => theme.colors.line};
`;

const Controls = styled(Row)`
  justify-content: space-between;
  padding: ${spacing.xxs}px 0;
`;

const ToggleButton = styled(Touchable)`
  align-items: center;
  gap: ${spacing.xxs}px;
  margin-right: -${spacing.sm}px;
`;
