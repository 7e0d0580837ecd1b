import {sortBy} from 'es-toolkit';
import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {type NearestParameters, RADII_KM} from '@naranhi/core/api/search';
import {computeDistanceM, convertToDegrees} from '@naranhi/core/rules/distance';
import {matchesFilters} from '@naranhi/core/rules/filters';

import {
  buildPointArbitrary,
  filtersArbitrary,
  kindergartenArbitrary,
  PROPERTY_OPTIONS,
} from '../../../test/support/arbitraries';
import {buildKindergarten} from '../../../test/support/kindergartens';
import {buildDetails} from './details';
import {
  buildLocationIndex,
  findNearest,
  findWithinRadius,
  type LocationMatch,
} from './locationSearch';

const CENTRE = {lat: 37.5, lng: 127};
const nearbyPoint = buildPointArbitrary(CENTRE, 0.08);
const kindergartens = fc
  .sample(fc.tuple(kindergartenArbitrary, nearbyPoint), PROPERTY_OPTIONS)
  .map(([kindergarten, point], index) => ({...kindergarten, ...point, id: `K${index}`}));
const locationIndex = buildLocationIndex(buildDetails(kindergartens));

function scanAll(parameters: NearestParameters) {
  const rows = kindergartens
    .filter(kindergarten => matchesFilters(kindergarten, parameters))
    .map(kindergarten => ({
      id: kindergarten.id,
      distanceM: computeDistanceM(parameters, kindergarten),
    }));
  return sortBy(rows, ['distanceM', 'id']);
}

function summarizeMatches(matches: LocationMatch[]) {
  return matches.map(({kindergarten, distanceM}) => ({id: kindergarten.id, distanceM}));
}

describe('findWithinRadius', () => {
  it('agrees with a full scan', () => {
    fc.assert(
      fc.property(
        nearbyPoint,
        filtersArbitrary,
        fc.constantFrom(...RADII_KM),
        (centre, filters, radiusKm) => {
          const parameters = {...centre, ...filters};
          const expectedRows = scanAll(parameters).filter(row => row.distanceM <= radiusKm * 1000);
          expect(summarizeMatches(findWithinRadius(locationIndex, parameters, radiusKm))).toEqual(
            expectedRows,
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it.each([
    [1000.4, 1],
    [1000.6, 0],
  ])('applies 1 km to the rounded distance: %d m gives %i matches', (distanceM, expectedCount) => {
    const lng = CENTRE.lng + convertToDegrees(distanceM, CENTRE.lat).lng;
    const index = buildLocationIndex(buildDetails([buildKindergarten({...CENTRE, lng})]));
    expect(findWithinRadius(index, CENTRE, 1)).toHaveLength(expectedCount);
  });
});

describe('findNearest', () => {
  it.each([0.1, 1, 50])('agrees with a full scan for centres within %d degrees', spanDegrees => {
    fc.assert(
      fc.property(buildPointArbitrary(CENTRE, spanDegrees), filtersArbitrary, (centre, filters) => {
        const parameters = {...centre, ...filters};
        expect(summarizeMatches(findNearest(locationIndex, parameters))).toEqual(
          scanAll(parameters).slice(0, 3),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('omits a kindergarten without coordinates', () => {
    const index = buildLocationIndex(buildDetails([buildKindergarten({lat: null, lng: null})]));
    expect(findNearest(index, CENTRE)).toEqual([]);
  });
});
