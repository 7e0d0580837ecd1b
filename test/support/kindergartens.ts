import type {EnrolmentRow, Kindergarten, KindergartenDetail} from '@naranhi/core/api/kindergarten';
import {countOpenPlaces} from '@naranhi/core/rules/openPlaces';

type ClassFigures = [quota: number | null, current: number | null];

/** Builds all five rows, as the disclosure has them: `buildEnrolment({3: [20, 15]})`. */
export function buildEnrolment(
  classes: Partial<Record<EnrolmentRow['age'], ClassFigures>>,
): EnrolmentRow[] {
  return ([3, 4, 5, 'mixed', 'special'] as const).map(age => {
    const [quota, current] = classes[age] ?? [0, 0];
    return {age, quota, current, classCount: classes[age] ? 1 : 0};
  });
}

export function buildKindergarten(overrides: Partial<Kindergarten> = {}): Kindergarten {
  return {
    id: 'K1',
    officialCode: null,
    name: '하늘빛유치원',
    type: 'private',
    kind: 'private_individual',
    address: '서울특별시 중구 세종대로 100',
    lat: 37.5665,
    lng: 126.978,
    regionCode: '11',
    district: '서울 중구',
    phone: '02-000-0100',
    homepage: null,
    openTime: '08:00',
    closeTime: '18:00',
    licensedCapacity: 66,
    enrolment: buildEnrolment({3: [18, 15], 4: [22, 22], 5: [26, 23]}),
    vacancy: null,
    classroomAreaM2: 120,
    indoorPlaygroundAreaM2: 0,
    largeIndoorPlayground: false,
    staffTotal: 9,
    teacherCount: 5,
    staffByExperience: {lt1: 1, y1to2: 1, y2to4: 1, y4to6: 1, gte6: 1},
    afterSchool: true,
    afterSchoolCloseTime: '18:00',
    mealType: 'in_house',
    mealWording: '직영',
    hasBus: true,
    busCount: 2,
    cctvCount: 8,
    cctvIndoorCount: 5,
    cctvOutdoorCount: 3,
    inspections: [],
    dataTerm: '2026-1',
    sectionTerms: {},
    updatedAt: '2026-05-01T00:00:00.000Z',
    ...overrides,
  };
}

export function buildKindergartenDetail(overrides: Partial<Kindergarten> = {}): KindergartenDetail {
  const kindergarten = buildKindergarten(overrides);
  return {
    ...kindergarten,
    openPlaces: countOpenPlaces(kindergarten),
    districtMedians: {areaPerChildM2: null, childrenPerTeacher: null},
  };
}
