import {describe, expect, it} from 'vitest';

import type {Kindergarten} from '@naranhi/core/api/kindergarten';

import {buildEnrolment, buildKindergarten} from '../../../test/support/kindergartens';
import {buildDetails} from './details';

/** Each has 60 children: 1, 2 and 10 m² per child, and 12, 10 and 6 children per teacher. */
const PEERS = [
  {classroomAreaM2: 60, teacherCount: 5},
  {classroomAreaM2: 120, teacherCount: 6},
  {classroomAreaM2: 600, teacherCount: 10},
];
const PEER_MEDIANS = {areaPerChildM2: 2, childrenPerTeacher: 10};

function buildFirstDetail(overrides: Partial<Kindergarten>[]) {
  return buildDetails(overrides.map(buildKindergarten))[0]!;
}

describe('district medians', () => {
  it('are computed for each figure', () => {
    expect(buildFirstDetail(PEERS).districtMedians).toEqual(PEER_MEDIANS);
  });

  it.each<[string, Partial<Kindergarten>]>([
    ['another type', {type: 'public'}],
    ['another district', {district: '부산 중구'}],
    ['a few children', {enrolment: buildEnrolment({mixed: [16, 2]})}],
  ])('exclude a kindergarten with %s', (_label, overrides) => {
    const outlier = {classroomAreaM2: 900, ...overrides};
    expect(buildFirstDetail([...PEERS, outlier]).districtMedians).toEqual(PEER_MEDIANS);
  });

  it('are null for a figure that fewer than three disclose', () => {
    const {districtMedians} = buildFirstDetail([{}, {}, {classroomAreaM2: null}]);
    expect(districtMedians).toEqual({areaPerChildM2: null, childrenPerTeacher: 12});
  });
});

describe('a vacancy report', () => {
  it('is kept while it is current', () => {
    const vacancy = {asOf: '2026-08-10', openPlaces: 1, byAge: []};
    expect(buildFirstDetail([{vacancy, dataTerm: '2026-1'}])).toMatchObject({
      vacancy,
      openPlaces: 1,
    });
  });

  it('is removed once a newer term is loaded', () => {
    const vacancy = {asOf: '2026-08-10', openPlaces: 1, byAge: []};
    expect(buildFirstDetail([{vacancy, dataTerm: '2026-2'}])).toMatchObject({
      vacancy: null,
      openPlaces: 6,
    });
  });
});
