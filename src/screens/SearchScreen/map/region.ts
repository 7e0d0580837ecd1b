import type {MapRegion} from '@/services/map/MapView';
import {convertToDegrees, type Coordinates} from '@naranhi/core/rules/distance';

/** The width of the whole world at zoom level 0, in points. */
export const TILE_SIZE = 256;
const CIRCLE_MARGIN_RATIO = 1.2;

export interface Viewport {
  region: MapRegion;
  /** In points. */
  width: number;
}

export function createRegionAroundCircle({lat, lng}: Coordinates, radiusM: number): MapRegion {
  const span = convertToDegrees(2 * radiusM * CIRCLE_MARGIN_RATIO, lat);
  return {lat, lng, latSpan: span.lat, lngSpan: span.lng};
}

/** Returns the fractional Web Mercator zoom level. */
export function computeZoom({region, width}: Viewport): number {
  return Math.log2((360 * width) / (TILE_SIZE * region.lngSpan));
}

/** Returns the region that `viewport` would show around the given point at `zoom`. */
export function createRegionAtZoom(
  viewport: Viewport,
  {lat, lng}: Coordinates,
  zoom: number,
): MapRegion {
  const scale = 2 ** (computeZoom(viewport) - zoom);
  const {latSpan, lngSpan} = viewport.region;
  return {lat, lng, latSpan: latSpan * scale, lngSpan: lngSpan * scale};
}
