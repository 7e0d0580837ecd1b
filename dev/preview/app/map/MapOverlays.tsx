import {memo, type ReactElement} from 'react';

import type {MapMarker, MapViewProps} from '@/services/map/MapView';

import {type Camera, projectCoordinates, projectDistance, type Size} from './camera';

interface MapOverlaysProps extends Pick<MapViewProps, 'circle' | 'markers'> {
  camera: Camera;
  size: Size;
}

/** Positions are relative to the circle's centre, so panning moves one element. */
export function MapOverlays({camera, size, circle, markers}: MapOverlaysProps): ReactElement {
  const {unitsPerPixel} = camera;
  const origin = projectCoordinates(circle.centre);
  const originLeft = (origin.x - camera.x) / unitsPerPixel + size.width / 2;
  const originTop = (origin.y - camera.y) / unitsPerPixel + size.height / 2;
  const diameter = projectDistance(2 * circle.radiusM, circle.centre.lat) / unitsPerPixel;

  return (
    <div className="map-markers" style={{translate: `${originLeft}px ${originTop}px`}}>
      <div
        className="map-circle"
        data-testid="map-circle"
        data-radius-m={circle.radiusM}
        style={{
          width: diameter,
          height: diameter,
          borderColor: circle.strokeColor,
          background: circle.fillColor,
        }}
      />
      {markers.map(marker => {
        const {x, y} = projectCoordinates(marker.coordinates);
        const left = (x - origin.x) / unitsPerPixel;
        const top = (y - origin.y) / unitsPerPixel;
        return <Marker key={marker.key} marker={marker} left={left} top={top} />;
      })}
    </div>
  );
}

interface MarkerProps {
  marker: MapMarker;
  left: number;
  top: number;
}

const Marker = memo(function Marker({marker, left, top}: MarkerProps) {
  const {accessibilityLabel, content, onPress} = marker;
  const attributes = {
    className: 'map-marker',
    style: {left, top},
    'aria-label': accessibilityLabel,
  };
  return onPress ? (
    <button {...attributes} data-testid="map-marker" onClick={onPress}>
      {content}
    </button>
  ) : (
    <div {...attributes} role="img">
      {content}
    </div>
  );
});
