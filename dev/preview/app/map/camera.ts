import type {MapRegion} from '@/services/map/MapView';
import {type Coordinates, EARTH_RADIUS_M, RADIANS_PER_DEGREE} from '@naranhi/core/rules/distance';

const MIN_UNITS_PER_PIXEL = 0.1;
const MAX_UNITS_PER_PIXEL = 400;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The centre of the view in Web Mercator units (metres at the equator; y grows southward). */
export interface Camera extends Point {
  unitsPerPixel: number;
}

export function projectCoordinates({lat, lng}: Coordinates): Point {
  return {
    x: EARTH_RADIUS_M * lng * RADIANS_PER_DEGREE,
    y: -EARTH_RADIUS_M * Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)),
  };
}

export function projectDistance(distanceM: number, lat: number): number {
  return distanceM / Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Returns the closest camera that shows all of `region`. */
export function fitRegion(region: MapRegion, {width, height}: Size): Camera {
  const unitsPerDegree = EARTH_RADIUS_M * RADIANS_PER_DEGREE;
  const unitsPerPixel = Math.max(
    (region.lngSpan * unitsPerDegree) / width,
    projectDistance(region.latSpan * unitsPerDegree, region.lat) / height,
  );
  return {...projectCoordinates(region), unitsPerPixel: clampScale(unitsPerPixel)};
}

export function getVisibleRegion(camera: Camera, {width, height}: Size): MapRegion {
  const latRadians = Math.atan(Math.sinh(-camera.y / EARTH_RADIUS_M));
  const degreesPerUnit = 1 / (EARTH_RADIUS_M * RADIANS_PER_DEGREE);
  return {
    lat: latRadians / RADIANS_PER_DEGREE,
    lng: camera.x * degreesPerUnit,
    latSpan: height * camera.unitsPerPixel * degreesPerUnit * Math.cos(latRadians),
    lngSpan: width * camera.unitsPerPixel * degreesPerUnit,
  };
}

/** Moves the map's content by `offsetPx`. */
export function panCamera(camera: Camera, offsetPx: Point): Camera {
  const {x, y, unitsPerPixel} = camera;
  return {x: x - offsetPx.x * unitsPerPixel, y: y - offsetPx.y * unitsPerPixel, unitsPerPixel};
}

/** Magnifies by `factor` around `anchorPx`, which is relative to the centre of the view. */
export function zoomCamera(camera: Camera, factor: number, anchorPx: Point = {x: 0, y: 0}): Camera {
  const unitsPerPixel = clampScale(camera.unitsPerPixel / factor);
  const scaleChange = camera.unitsPerPixel - unitsPerPixel;
  return {
    x: camera.x + anchorPx.x * scaleChange,
    y: camera.y + anchorPx.y * scaleChange,
    unitsPerPixel,
  };
}

function clampScale(unitsPerPixel: number): number {
  return Math.min(Math.max(unitsPerPixel, MIN_UNITS_PER_PIXEL), MAX_UNITS_PER_PIXEL);
}
