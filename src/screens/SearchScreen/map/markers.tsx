import type {TFunction} from 'i18next';

import {UNKNOWN_VALUE} from '@/format/figures';
import {summarizeOpenPlaces, getPlaceCount} from '@/format/openPlaces';
import type {MapMarker} from '@/services/map/MapView';
import type {SearchResult} from '@naranhi/core/api/search';
import type {ChildClass} from '@naranhi/core/rules/childClass';
import type {Coordinates} from '@naranhi/core/rules/distance';

import type {Cluster} from './clusters';
import {CentreView, ClusterView, PinView} from './MarkerViews';

export function createCentreMarker(t: TFunction, {lat, lng}: Coordinates): MapMarker {
  return {
    key: 'centre',
    coordinates: {lat, lng},
    accessibilityLabel: t('search.map.centre'),
    content: <CentreView />,
  };
}

export function createPinMarker(
  t: TFunction,
  result: SearchResult,
  childClass: ChildClass | null,
): MapMarker {
  const {status, text} = summarizeOpenPlaces(t, result, childClass);
  const isHomeBased = result.type === 'home';
  const label = formatPinLabel(t, result, childClass);
  const description = isHomeBased ? `${t('figures.type.home')}, ${text}` : text;
  return {
    key: `pin:${result.id}:${label}`,
    coordinates: {lat: result.lat, lng: result.lng},
    accessibilityLabel: `${result.name}, ${description}`,
    content: <PinView label={label} isOpen={status === 'open'} isHomeBased={isHomeBased} />,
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
    content: <ClusterView label={label} />,
  };
}

function formatPinLabel(t: TFunction, result: SearchResult, childClass: ChildClass | null): string {
  const value = getPlaceCount(result, childClass);
  if (value === null) return UNKNOWN_VALUE;
  if (childClass?.startsNextMarch) return t('search.map.pin.classSize', {value});
  return value > 0 ? t('search.map.pin.open', {value}) : t('search.map.pin.full');
}
