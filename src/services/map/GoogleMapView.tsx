import {type ReactElement, useImperativeHandle, useRef} from 'react';
import {PixelRatio, Platform, StyleSheet, View} from 'react-native';
import MapView, {
  Circle,
  type LatLng,
  Marker,
  PROVIDER_GOOGLE,
  type Region,
} from 'react-native-maps';

import type {Coordinates} from '@naranhi/core/rules/distance';

import type {MapRegion, MapViewProps} from './MapView';

const CENTRE_ANCHOR = {x: 0.5, y: 0.5};
// The library reads this as pixels on Android and as points on iOS.
const CIRCLE_STROKE_WIDTH = 1.5 * (Platform.OS === 'android' ? PixelRatio.get() : 1);

export function GoogleMapView({
  ref,
  initialRegion,
  circle,
  markers,
  onRegionChange,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const isReadyRef = useRef(false);

  useImperativeHandle(ref, () => ({
    animateToRegion(region) {
      // Until it is ready, the native map has no size to fit a region in. It follows `initialRegion`.
      if (isReadyRef.current) mapRef.current?.animateToRegion(convertToNativeRegion(region));
    },
  }));

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={convertToNativeRegion(initialRegion)}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      showsIndoors={false}
      toolbarEnabled={false}
      onMapReady={() => {
        isReadyRef.current = true;
      }}
      onRegionChangeComplete={region => onRegionChange(convertFromNativeRegion(region))}>
      <Circle
        center={convertToLatLng(circle.centre)}
        radius={circle.radiusM}
        strokeWidth={CIRCLE_STROKE_WIDTH}
        strokeColor={circle.strokeColor}
        fillColor={circle.fillColor}
      />
      {markers.map((marker, index) => (
        // `tracksViewChanges` stays on: with the New Architecture, turning it off blanks markers.
        <Marker
          key={marker.key}
          coordinate={convertToLatLng(marker.coordinates)}
          anchor={CENTRE_ANCHOR}
          zIndex={index}
          accessibilityLabel={marker.accessibilityLabel}
          onPress={marker.onPress}>
          {/* Android sizes the marker's bitmap from its first child, which must not be flattened. */}
          <View collapsable={false}>{marker.content}</View>
        </Marker>
      ))}
    </MapView>
  );
}

function convertToLatLng({lat, lng}: Coordinates): LatLng {
  return {latitude: lat, longitude: lng};
}

function convertToNativeRegion(region: MapRegion): Region {
  return {
    ...convertToLatLng(region),
    latitudeDelta: region.latSpan,
    longitudeDelta: region.lngSpan,
  };
}

function convertFromNativeRegion(region: Region): MapRegion {
  return {
    lat: region.latitude,
    lng: region.longitude,
    latSpan: region.latitudeDelta,
    lngSpan: region.longitudeDelta,
  };
}
