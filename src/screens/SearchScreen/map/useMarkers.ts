import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useTheme} from 'styled-components/native';

import type {MapMarker, MapRegion} from '@/services/map/MapView';
import type {SearchResult} from '@naranhi/core/api/search';

import type {CompletedSearch} from '../searchRequest';
import {
  createClusterIndex,
  getExpansionRegion,
  listClusterResults,
  listVisibleFeatures,
} from './clusters';
import {createCentreMarker, createClusterMarker, createPinMarker} from './markers';
import type {Viewport} from './region';

interface MarkerHandlers {
  onPinPress: (result: SearchResult) => void;
  onClusterPress: (expansionRegion: MapRegion) => void;
  /** Called for a cluster that no zoom level splits. */
  onSharedPointPress: (results: SearchResult[]) => void;
}

/** Returns the centre marker, then the pins and clusters in or just outside `viewport`. */
export function useMarkers(
  {request, response}: CompletedSearch,
  viewport: Viewport,
  {onPinPress, onClusterPress, onSharedPointPress}: MarkerHandlers,
): MapMarker[] {
  const {t} = useTranslation();
  const {isDark} = useTheme();
  const index = useMemo(() => createClusterIndex(response.kindergartens), [response]);

  const resultMarkers = listVisibleFeatures(index, viewport).map(feature => {
    if (feature.kind === 'pin') {
      const {result} = feature;
      return {...createPinMarker(t, result, request.childClass), onPress: () => onPinPress(result)};
    }
    const expansionRegion = getExpansionRegion(index, feature, viewport);
    return {
      ...createClusterMarker(t, feature, expansionRegion !== null),
      onPress: expansionRegion
        ? () => onClusterPress(expansionRegion)
        : () => onSharedPointPress(listClusterResults(index, feature)),
    };
  });

  // A marker is redrawn only when its key changes.
  const themeName = isDark ? 'dark' : 'light';
  return [createCentreMarker(t, request.centre), ...resultMarkers].map(marker => ({
    ...marker,
    key: `${marker.key}:${themeName}`,
  }));
}
