import {fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {Text} from 'react-native';
import MapView, {Circle, Marker} from 'react-native-maps';

import {GoogleMapView} from '@/services/map/GoogleMapView';
import type {MapMarker, MapViewHandle} from '@/services/map/MapView';

import {getNativeMap} from '../nativeMap';

const REGION = {lat: 37.5, lng: 127, latSpan: 0.02, lngSpan: 0.03};
const NATIVE_REGION = {latitude: 37.5, longitude: 127, latitudeDelta: 0.02, longitudeDelta: 0.03};

const mapRef = createRef<MapViewHandle>();
const animateSpy = jest.spyOn(MapView.prototype, 'animateToRegion').mockReturnValue();
const onRegionChange = jest.fn();
const lowerMarker = buildMarker('lower', 37.501);
const upperMarker = buildMarker('upper', 37.502);

function buildMarker(key: string, lat: number): MapMarker {
  return {
    key,
    coordinates: {lat, lng: 127},
    accessibilityLabel: key,
    content: <Text>{key}</Text>,
    onPress: jest.fn(),
  };
}

function emitMapReady() {
  fireEvent(getNativeMap(), 'mapReady');
}

beforeEach(() => {
  render(
    <GoogleMapView
      ref={mapRef}
      initialRegion={REGION}
      circle={{centre: REGION, radiusM: 1000, strokeColor: 'green', fillColor: 'transparent'}}
      markers={[lowerMarker, upperMarker]}
      onRegionChange={onRegionChange}
    />,
  );
});

test('opens a Google map at the initial region', () => {
  expect(screen.UNSAFE_getByType(MapView).props).toMatchObject({
    provider: 'google',
    initialRegion: NATIVE_REGION,
  });
});

test('draws the search circle', () => {
  emitMapReady();

  expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({
    center: {latitude: 37.5, longitude: 127},
    radius: 1000,
  });
});

test('centres markers on their coordinates, with later ones on top', () => {
  emitMapReady();

  expect(screen.UNSAFE_getAllByType(Marker).map(marker => marker.props)).toMatchObject([
    {coordinate: {latitude: 37.501, longitude: 127}, anchor: {x: 0.5, y: 0.5}, zIndex: 0},
    {coordinate: {latitude: 37.502, longitude: 127}, anchor: {x: 0.5, y: 0.5}, zIndex: 1},
  ]);
});

test('calls onPress of the pressed marker only', () => {
  emitMapReady();

  fireEvent.press(screen.getByText('upper'));

  expect(upperMarker.onPress).toHaveBeenCalled();
  expect(lowerMarker.onPress).not.toHaveBeenCalled();
});

test('reports the region when the map stops moving', () => {
  emitMapReady();

  fireEvent(getNativeMap(), 'regionChangeComplete', {nativeEvent: {region: NATIVE_REGION}});

  expect(onRegionChange).toHaveBeenCalledWith(REGION);
});

test('animates to a region', () => {
  emitMapReady();

  mapRef.current!.animateToRegion(REGION);

  expect(animateSpy).toHaveBeenCalledWith(NATIVE_REGION);
});

test('does not animate before the map is ready', () => {
  mapRef.current!.animateToRegion(REGION);

  expect(animateSpy).not.toHaveBeenCalled();
});
