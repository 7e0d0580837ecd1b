import {RADII_KM, type RadiusKm} from '../api/search';

/** Calls `search` at `radiusKm`, then at each larger radius until it returns a result. */
export function searchWithAutoWiden<T>(
  radiusKm: RadiusKm,
  search: (radiusKm: RadiusKm) => T[],
): {results: T[]; effectiveRadiusKm: RadiusKm} {
  const results = search(radiusKm);
  const nextRadiusKm = RADII_KM.find(candidate => candidate > radiusKm);
  if (results.length > 0 || nextRadiusKm === undefined) {
    return {results, effectiveRadiusKm: radiusKm};
  }
  return searchWithAutoWiden(nextRadiusKm, search);
}
