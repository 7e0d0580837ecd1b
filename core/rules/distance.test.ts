import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {buildPointArbitrary, PROPERTY_OPTIONS} from '../../test/support/arbitraries';
import {computeDistanceM, convertToDegrees} from './distance';

const point = buildPointArbitrary({lat: 36, lng: 128}, 4);

describe('computeDistanceM', () => {
  it.each([
    ['one degree of latitude', {lat: 37, lng: 127}, {lat: 38, lng: 127}, 111_195],
    ['one degree of longitude at 60° north', {lat: 60, lng: 127}, {lat: 60, lng: 128}, 55_597],
    ['antipodes', {lat: 37, lng: 127}, {lat: -37, lng: -53}, 20_015_114],
    ['equal points', {lat: 37, lng: 127}, {lat: 37, lng: 127}, 0],
  ])('measures %s', (_label, from, to, expectedM) => {
    expect(computeDistanceM(from, to)).toBe(expectedM);
  });

  it('is symmetric', () => {
    fc.assert(
      fc.property(point, point, (from, to) => {
        expect(computeDistanceM(from, to)).toBe(computeDistanceM(to, from));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('satisfies the triangle inequality within rounding', () => {
    fc.assert(
      fc.property(point, point, point, (from, via, to) => {
        const indirectM = computeDistanceM(from, via) + computeDistanceM(via, to);
        expect(computeDistanceM(from, to)).toBeLessThanOrEqual(indirectM + 1);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('convertToDegrees', () => {
  it('inverts computeDistanceM along each axis', () => {
    fc.assert(
      fc.property(point, fc.nat(5000), (from, distanceM) => {
        const span = convertToDegrees(distanceM, from.lat);
        expect(computeDistanceM(from, {...from, lat: from.lat + span.lat})).toBe(distanceM);
        expect(computeDistanceM(from, {...from, lng: from.lng + span.lng})).toBe(distanceM);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
