import type {TFunction} from 'i18next';
import styled from 'styled-components/native';

import {Text} from '@/components/Text';
import {UNKNOWN_VALUE} from '@/format/figures';
import {summarizeOpenPlaces} from '@/format/openPlaces';
import type {MapMarker} from '@/services/map/MapView';
import {floatingShadow, radii, sizes, spacing} from '@/theme/theme';
import type {SearchResult} from '@naranhi/core/api/search';
import type {ChildClass} from '@naranhi/core/rules/childClass';
import type {Coordinates} from '@naranhi/core/rules/distance';

import {getPlaceCount} from '../placeCount';
import type {Cluster} from './clusters';

const CENTRE_DOT_SIZE = 18;
const CENTRE_HALO_SIZE = 60;
const CENTRE_HALO_ALPHA_HEX = '33';
const CLUSTER_SIZE = 40;
/** Larger markers would cover their neighbours. The list has the same text at the full scale. */
const MAX_FONT_SCALE = 1.3;

export function createCentreMarker(t: TFunction, {lat, lng}: Coordinates): MapMarker {
  return {
    key: 'centre',
    coordinates: {lat, lng},
    accessibilityLabel: t('search.map.centre'),
    content: (
      <CentreHalo>
        <CentreDot />
      </CentreHalo>
    ),
  };
}

export function createPinMarker(
  t: TFunction,
  result: SearchResult,
  childClass: ChildClass | null,
): MapMarker {
  const {status, text} = summarizeOpenPlaces(t, result, childClass);
  const isOpen = status === 'open';
  const label = formatPinLabel(t, result, childClass);
  return {
    key: `pin:${result.id}:${label}`,
    coordinates: {lat: result.lat, lng: result.lng},
    accessibilityLabel: `${result.name}, ${text}`,
    content: (
      <Target>
        <PinShape $isOpen={isOpen}>
          <Text
            variant="badge"
            color={isOpen ? 'onAccent' : 'secondaryText'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            numberOfLines={1}>
            {label}
          </Text>
        </PinShape>
      </Target>
    ),
  };
}

export function createClusterMarker(
  t: TFunction,
  {coordinates, size}: Cluster,
  canExpand: boolean,
): MapMarker {
  const label = t('search.map.clusterSize', {value: size});
  return {
    key: `cluster:${coordinates.lat}:${coordinates.lng}:${label}`,
    coordinates,
    accessibilityLabel: t(canExpand ? 'search.map.cluster' : 'search.map.sharedPoint', {
      value: size,
    }),
    content: (
      <Target>
        <ClusterShape>
          <Text
            variant="badge"
            color="surface"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            numberOfLines={1}>
            {label}
          </Text>
        </ClusterShape>
      </Target>
    ),
  };
}

function formatPinLabel(t: TFunction, result: SearchResult, childClass: ChildClass | null): string {
  const value = getPlaceCount(result, childClass);
  if (value === null) return UNKNOWN_VALUE;
  if (childClass?.startsNextMarch) return t('search.map.pin.classSize', {value});
  return value > 0 ? t('search.map.pin.open', {value}) : t('search.map.pin.full');
}

/** The map draws a marker into a bitmap of this size, so the padding leaves room for the shadow. */
const Target = styled.View`
  align-items: center;
  justify-content: center;
  min-width: ${sizes.touchTarget}px;
  min-height: ${sizes.touchTarget}px;
  padding: ${spacing.sm}px ${spacing.xs}px;
`;

const Shape = styled.View.attrs({style: {boxShadow: floatingShadow}})`
  align-items: center;
  justify-content: center;
  border-radius: ${radii.pill}px;
  border: 2px solid ${({theme}) => theme.colors.surface};
`;

/** Wider than a cluster, so that the centre still shows when a cluster lies on it. */
const CentreHalo = styled(Target)`
  width: ${CENTRE_HALO_SIZE}px;
  height: ${CENTRE_HALO_SIZE}px;
  border-radius: ${radii.pill}px;
  background-color: ${({theme}) => theme.colors.publicType + CENTRE_HALO_ALPHA_HEX};
`;

const CentreDot = styled(Shape)`
  width: ${CENTRE_DOT_SIZE}px;
  height: ${CENTRE_DOT_SIZE}px;
  border-width: 3px;
  background-color: ${({theme}) => theme.colors.publicType};
`;

const PinShape = styled(Shape)<{$isOpen: boolean}>`
  padding: ${spacing.xs}px ${spacing.sm}px;
  border: 1px solid ${({theme, $isOpen}) => theme.colors[$isOpen ? 'surface' : 'outline']};
  background-color: ${({theme, $isOpen}) => theme.colors[$isOpen ? 'accent' : 'raisedSurface']};
`;

const ClusterShape = styled(Shape)`
  min-width: ${CLUSTER_SIZE}px;
  height: ${CLUSTER_SIZE}px;
  padding: 0 ${spacing.xs}px;
  background-color: ${({theme}) => theme.colors.text};
`;
