import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {
  classAgeArbitrary,
  kindergartenArbitrary,
  PROPERTY_OPTIONS,
} from '../../test/support/arbitraries';
import {buildEnrolment, buildKindergarten} from '../../test/support/kindergartens';
import {getAgePlaces} from './agePlaces';
import {countOpenPlaces} from './openPlaces';

describe('getAgePlaces', () => {
  it('offers a four-year-old nothing when only the class for age 5 is open', () => {
    const enrolment = buildEnrolment({4: [20, 20], 5: [20, 10]});
    expect(getAgePlaces(buildKindergarten({enrolment}), 4)).toEqual({
      openPlaces: 0,
      classKind: 'single_age',
      classQuota: 20,
      mixedAgesUnknown: false,
    });
  });

  it('marks a mixed class whose ages are not reported', () => {
    const enrolment = buildEnrolment({mixed: [16, 3]});
    expect(getAgePlaces(buildKindergarten({enrolment}), 3)).toEqual({
      openPlaces: 13,
      classKind: 'mixed',
      classQuota: 16,
      mixedAgesUnknown: true,
    });
  });

  it.each([
    [3, 0],
    [4, 6],
  ] as const)('follows a reported range of 4 to 5: age %i has %i places', (age, openPlaces) => {
    const kindergarten = buildKindergarten({
      enrolment: buildEnrolment({mixed: [16, 3]}),
      vacancy: {asOf: '2026-08-10', openPlaces: 6, byAge: [{ages: [4, 5], openPlaces: 6}]},
    });
    expect(getAgePlaces(kindergarten, age)).toMatchObject({openPlaces, mixedAgesUnknown: false});
  });

  it('is null without a class for the age', () => {
    const enrolment = buildEnrolment({5: [20, 10], special: [4, 1]});
    expect(getAgePlaces(buildKindergarten({enrolment}), 3)).toBeNull();
  });

  it('is null for a home-based centre', () => {
    const enrolment = buildEnrolment({mixed: [20, 10]});
    expect(getAgePlaces(buildKindergarten({type: 'home', enrolment}), 3)).toBeNull();
  });

  it('has unknown open places when the quota is unknown', () => {
    const enrolment = buildEnrolment({3: [null, 10]});
    expect(getAgePlaces(buildKindergarten({enrolment}), 3)?.openPlaces).toBeNull();
  });

  it("never exceeds the kindergarten's open places", () => {
    fc.assert(
      fc.property(kindergartenArbitrary, classAgeArbitrary, (kindergarten, age) => {
        const placeCount = getAgePlaces(kindergarten, age)?.openPlaces ?? 0;
        expect(placeCount).toBeLessThanOrEqual(countOpenPlaces(kindergarten) ?? 0);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
