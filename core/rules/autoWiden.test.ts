import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {PROPERTY_OPTIONS} from '../../test/support/arbitraries';
import {RADII_KM, type RadiusKm} from '../api/search';
import {searchWithAutoWiden} from './autoWiden';

function searchDistances(distancesM: number[], radiusKm: RadiusKm) {
  return searchWithAutoWiden(radiusKm, km =>
    distancesM.filter(distanceM => distanceM <= km * 1000),
  );
}

describe('searchWithAutoWiden', () => {
  it('stops at the first radius that has a result', () => {
    expect(searchDistances([1500, 4000], 1)).toEqual({results: [1500], effectiveRadiusKm: 2});
  });

  it('ends at 5 km when nothing matches', () => {
    expect(searchDistances([5001], 1)).toEqual({results: [], effectiveRadiusKm: 5});
  });

  it('never lowers the chosen radius', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(8000)), fc.constantFrom(...RADII_KM), (distancesM, radiusKm) => {
        expect(searchDistances(distancesM, radiusKm).effectiveRadiusKm).toBeGreaterThanOrEqual(
          radiusKm,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('is empty only when nothing lies within 5 km', () => {
    fc.assert(
      fc.property(
        fc.array(fc.nat(20_000)),
        fc.constantFrom(...RADII_KM),
        (distancesM, radiusKm) => {
          const {results} = searchDistances(distancesM, radiusKm);
          expect(results.length === 0).toBe(Math.min(...distancesM) > 5000);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
