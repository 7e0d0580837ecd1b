import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {kindergartenArbitrary, PROPERTY_OPTIONS} from '../../test/support/arbitraries';
import {buildEnrolment, buildKindergarten} from '../../test/support/kindergartens';
import {countOpenPlaces} from './openPlaces';

describe('countOpenPlaces without a vacancy report', () => {
  it.each([
    ['is quota minus enrolment', buildEnrolment({3: [20, 15]}), 5],
    ['floors the sum, not each class', buildEnrolment({3: [20, 15], 4: [20, 22]}), 3],
    ['is 0 when enrolment exceeds the quota', buildEnrolment({3: [20, 25]}), 0],
    ['includes mixed classes', buildEnrolment({mixed: [16, 3]}), 13],
    ['excludes special classes', buildEnrolment({3: [20, 20], special: [4, 1]}), 0],
    ['is unknown when a quota is unknown', buildEnrolment({3: [null, 15], 4: [20, 10]}), null],
  ])('%s', (_label, enrolment, expectedCount) => {
    expect(countOpenPlaces(buildKindergarten({enrolment}))).toBe(expectedCount);
  });

  it('ignores the licensed capacity', () => {
    const enrolment = buildEnrolment({3: [20, 10], 4: [20, 10], 5: [20, 10]});
    expect(countOpenPlaces(buildKindergarten({enrolment, licensedCapacity: 40}))).toBe(30);
  });

  it('lies between 0 and the total quota', () => {
    fc.assert(
      fc.property(kindergartenArbitrary, kindergarten => {
        const openPlaces = countOpenPlaces({...kindergarten, vacancy: null}) ?? 0;
        const totalQuota = kindergarten.enrolment.reduce((sum, row) => sum + (row.quota ?? 0), 0);
        expect(openPlaces).toBeGreaterThanOrEqual(0);
        expect(openPlaces).toBeLessThanOrEqual(totalQuota);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('countOpenPlaces with a report of 0 and 33 unfilled places', () => {
  it.each([
    ['2026-1', '2026-04-01', 0],
    ['2026-1', '2026-03-31', 33],
    ['2026-2', '2026-10-01', 0],
    ['2026-2', '2026-09-30', 33],
  ])('in term %s, a report of %s gives %i', (dataTerm, asOf, expectedCount) => {
    const enrolment = buildEnrolment({5: [153, 120]});
    const vacancy = {asOf, openPlaces: 0, byAge: []};
    expect(countOpenPlaces({enrolment, vacancy, dataTerm})).toBe(expectedCount);
  });
});
