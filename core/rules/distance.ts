export interface Coordinates {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle distance, rounded to whole metres. */
export function computeDistanceM(from: Coordinates, to: Coordinates): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const latCosines =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + latCosines * lngSine * lngSine;
  return Math.round(2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine))));
}

/** Returns how many degrees of latitude and of longitude `distanceM` spans at `lat`. */
export function convertToDegrees(distanceM: number, lat: number): Coordinates {
  const latDegrees = distanceM / EARTH_RADIUS_M / RADIANS_PER_DEGREE;
  return {lat: latDegrees, lng: latDegrees / Math.cos(lat * RADIANS_PER_DEGREE)};
}

export function hasCoordinates<T extends {lat: number | null; lng: number | null}>(
  value: T,
): value is T & Coordinates {
  return value.lat !== null && value.lng !== null;
}
