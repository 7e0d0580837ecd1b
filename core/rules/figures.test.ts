import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {PROPERTY_OPTIONS} from '../../test/support/arbitraries';
import {buildEnrolment} from '../../test/support/kindergartens';
import {
  computeAreaPerChildM2,
  computeAverageExperienceYears,
  computeChildrenPerClass,
  computeChildrenPerTeacher,
  hasFewChildren,
} from './figures';

describe('computeAreaPerChildM2', () => {
  it.each([
    ['divides the area by all children', 120, buildEnrolment({3: [30, 25], 4: [40, 35]}), 2],
    ['counts children in special classes', 120, buildEnrolment({3: [30, 26], special: [4, 4]}), 4],
    ['rounds to two decimals', 200, buildEnrolment({3: [30, 30]}), 6.67],
    ['is unknown without children', 120, buildEnrolment({3: [30, 0]}), null],
    [
      'is unknown with an unknown enrolment',
      120,
      buildEnrolment({3: [30, null], 4: [30, 5]}),
      null,
    ],
    ['is unknown with an unknown area', null, buildEnrolment({3: [30, 30]}), null],
  ])('%s', (_label, classroomAreaM2, enrolment, expectedArea) => {
    expect(computeAreaPerChildM2({classroomAreaM2, enrolment})).toBe(expectedArea);
  });

  it('is within half a hundredth of the exact quotient', () => {
    fc.assert(
      fc.property(fc.nat(3000), fc.integer({min: 1, max: 500}), (classroomAreaM2, childCount) => {
        const enrolment = buildEnrolment({mixed: [500, childCount]});
        const area = computeAreaPerChildM2({classroomAreaM2, enrolment})!;
        expect(Math.abs(area - classroomAreaM2 / childCount)).toBeLessThan(0.005001);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('computeAverageExperienceYears', () => {
  const noStaff = {lt1: 0, y1to2: 0, y2to4: 0, y4to6: 0, gte6: 0};

  it.each([
    ['lt1', 0.5],
    ['y1to2', 1.5],
    ['y2to4', 3],
    ['y4to6', 5],
    ['gte6', 7],
  ])('gives band %s the midpoint %d', (band, expectedYears) => {
    expect(computeAverageExperienceYears({...noStaff, [band]: 2})).toBe(expectedYears);
  });

  it('weights the midpoints by the counts', () => {
    expect(computeAverageExperienceYears({...noStaff, y2to4: 3, gte6: 1})).toBe(4);
  });

  it.each([noStaff, null])('is unknown for %j', staff => {
    expect(computeAverageExperienceYears(staff)).toBeNull();
  });

  it('never decreases when a teacher of the highest band is added', () => {
    const count = fc.nat(20);
    const staffArbitrary = fc.record({
      lt1: count,
      y1to2: count,
      y2to4: count,
      y4to6: count,
      gte6: count,
    });
    fc.assert(
      fc.property(staffArbitrary, staff => {
        const years = computeAverageExperienceYears({...staff, gte6: staff.gte6 + 1});
        expect(years).toBeGreaterThanOrEqual(computeAverageExperienceYears(staff) ?? 0);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('computeChildrenPerTeacher', () => {
  it.each([
    [20, 3, 6.7],
    [0, 3, null],
    [20, 0, null],
    [20, null, null],
  ])('%s children and %s teachers give %s', (childCount, teacherCount, expectedRatio) => {
    const enrolment = buildEnrolment({3: [30, childCount]});
    expect(computeChildrenPerTeacher({enrolment, teacherCount})).toBe(expectedRatio);
  });
});

describe('computeChildrenPerClass', () => {
  it('divides all children by all classes', () => {
    expect(computeChildrenPerClass({enrolment: buildEnrolment({3: [20, 15], 4: [20, 20]})})).toBe(
      17.5,
    );
  });

  it('is unknown without children', () => {
    expect(computeChildrenPerClass({enrolment: buildEnrolment({3: [20, 0]})})).toBeNull();
  });
});

describe('hasFewChildren', () => {
  it.each([
    [0, true],
    [10, true],
    [11, false],
    [null, false],
  ])('%s children give %s', (childCount, isExpected) => {
    expect(hasFewChildren(childCount)).toBe(isExpected);
  });
});
