import type {ReactElement, Ref} from 'react';

import type {Coordinates} from '@naranhi/core/rules/distance';

/** A centre and the degrees that are visible from edge to edge. */
export interface MapRegion extends Coordinates {
  latSpan: number;
  lngSpan: number;
}

export interface MapMarker {
  /** Changes whenever `content` looks different, because a phone's map draws a marker once. */
  key: string;
  coordinates: Coordinates;
  accessibilityLabel: string;
  /** Drawn centred on `coordinates`. Later markers lie above earlier ones. */
  content: ReactElement;
  onPress?: () => void;
}

export interface MapViewHandle {
  animateToRegion(region: MapRegion): void;
}

/** A map only draws what it is given. Clustering and pin design are app code. */
export interface MapViewProps {
  ref: Ref<MapViewHandle>;
  initialRegion: MapRegion;
  circle: {centre: Coordinates; radiusM: number; strokeColor: string; fillColor: string};
  markers: MapMarker[];
  /** Reports the visible region once the map has stopped moving. */
  onRegionChange: (region: MapRegion) => void;
}
