import FitIcon from 'lucide-static/icons/scan.svg';
import {type ComponentType, type ReactElement, useEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import styled, {useTheme} from 'styled-components/native';

import {IconButton} from '@/components/IconButton';
import {Column} from '@/components/layout';
import type {MapViewHandle, MapViewProps} from '@/services/map/MapView';
import {floatingShadow, radii, spacing} from '@/theme/theme';
import type {SearchResult} from '@naranhi/core/api/search';

import {useResultActions} from '../hooks/useResultActions';
import type {CompletedSearch} from '../searchRequest';
import {createRegionAroundCircle} from './region';
import {SharedPointSheet} from './SharedPointSheet';
import {useMarkers} from './useMarkers';

const CIRCLE_FILL_ALPHA_HEX = '14';

interface ClusteredMapProps {
  MapView: ComponentType<MapViewProps>;
  search: CompletedSearch;
}

export function ClusteredMap({MapView, search}: ClusteredMapProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {width} = useWindowDimensions();
  const {centre, childClass} = search.request;
  const {openDetail} = useResultActions(childClass);
  const mapRef = useRef<MapViewHandle>(null);

  const radiusM = search.response.effectiveRadiusKm * 1000;
  const circleRegion = useMemo(() => createRegionAroundCircle(centre, radiusM), [centre, radiusM]);
  const [region, setRegion] = useState(circleRegion);
  const [sharedPointResults, setSharedPointResults] = useState<SearchResult[]>([]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  useEffect(() => {
    mapRef.current?.animateToRegion(circleRegion);
  }, [circleRegion]);

  function openSharedPointSheet(results: SearchResult[]): void {
    setSharedPointResults(results);
    setIsSheetOpen(true);
  }

  const viewport = {region, width};
  const markers = useMarkers(search, viewport, {
    onPinPress: openDetail,
    onClusterPress: expansionRegion => mapRef.current?.animateToRegion(expansionRegion),
    onSharedPointPress: openSharedPointSheet,
  });

  return (
    <Column $grow>
      <MapView
        ref={mapRef}
        initialRegion={circleRegion}
        circle={{
          centre,
          radiusM,
          strokeColor: colors.accent,
          fillColor: colors.accent + CIRCLE_FILL_ALPHA_HEX,
        }}
        markers={markers}
        onRegionChange={setRegion}
      />
      <FloatingControl style={{boxShadow: floatingShadow}}>
        <IconButton
          source={FitIcon}
          size="medium"
          label={t('search.map.fitCircle')}
          onPress={() => mapRef.current?.animateToRegion(circleRegion)}
        />
      </FloatingControl>
      <SharedPointSheet
        results={sharedPointResults}
        childClass={childClass}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </Column>
  );
}

const FloatingControl = styled.View`
  position: absolute;
  right: ${spacing.lg}px;
  bottom: ${spacing.lg}px;
  border-radius: ${radii.pill}px;
  background-color: ${({theme}) => theme.colors.raisedSurface};
`;
