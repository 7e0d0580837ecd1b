import type {Inspection, Kindergarten, Section} from '@naranhi/core/api/kindergarten';
import {sumIfKnown} from '@naranhi/core/rules/numbers';

import {createEnumParser} from '../tabular/cells';
import type {DatasetValues} from './datasets';

const MIN_LARGE_PLAYGROUND_AREA_M2 = 100;
const MAX_PLAYGROUND_AREA_M2 = 5000;
const MAX_TYPICAL_CLASSROOM_AREA_M2 = 3000;
/** Rounded percentages add up to 98 or more, and no kindergarten has that many teachers. */
const MIN_PERCENTAGE_SUM = 98;

/** The fields that each section supplies, with the values that mean "not disclosed". */
export const UNKNOWN_SECTION_FIELDS = {
  rooms: {classroomAreaM2: null, indoorPlaygroundAreaM2: null, largeIndoorPlayground: null},
  staff: {staffTotal: null, teacherCount: null},
  tenure: {staffByExperience: null},
  afterSchool: {afterSchool: null, afterSchoolCloseTime: null},
  meals: {mealType: 'unknown', mealWording: null},
  bus: {hasBus: null, busCount: null},
  safety: {cctvCount: null, cctvIndoorCount: null, cctvOutdoorCount: null, inspections: []},
} satisfies Record<Section, Partial<Kindergarten>>;

type FieldName<S extends Section> = keyof (typeof UNKNOWN_SECTION_FIELDS)[S] & keyof Kindergarten;
type SectionFields<S extends Section> = Pick<Kindergarten, FieldName<S>>;

export type ReportWarning = (reason: string) => void;

export const SECTION_BUILDERS: {
  [S in Section]: (values: DatasetValues<S>, reportWarning: ReportWarning) => Partial<Kindergarten>;
} = {
  rooms: buildRooms,
  staff: buildStaff,
  tenure: buildTenure,
  afterSchool: buildAfterSchool,
  meals: buildMeals,
  bus: buildBus,
  safety: buildSafety,
};

const parseMealType = createEnumParser<Kindergarten['mealType']>({
  직영: 'in_house',
  '직영(학교급식)': 'in_house',
  위탁: 'contracted',
});

function buildRooms(
  values: DatasetValues<'rooms'>,
  reportWarning: ReportWarning,
): SectionFields<'rooms'> {
  let {classroomAreaM2, gymAreaM2} = values;
  if (classroomAreaM2 === 0) {
    reportWarning('Classroom area of 0 m², stored as unknown');
    classroomAreaM2 = null;
  }
  if (classroomAreaM2 !== null && classroomAreaM2 > MAX_TYPICAL_CLASSROOM_AREA_M2) {
    reportWarning(`Classroom area over ${MAX_TYPICAL_CLASSROOM_AREA_M2} m², stored as disclosed`);
  }
  if (gymAreaM2 !== null && gymAreaM2 > MAX_PLAYGROUND_AREA_M2) {
    reportWarning(`Indoor playground over ${MAX_PLAYGROUND_AREA_M2} m², stored as unknown`);
    gymAreaM2 = null;
  }
  return {
    classroomAreaM2,
    indoorPlaygroundAreaM2: gymAreaM2,
    largeIndoorPlayground: gymAreaM2 === null ? null : gymAreaM2 >= MIN_LARGE_PLAYGROUND_AREA_M2,
  };
}

function buildStaff(values: DatasetValues<'staff'>): SectionFields<'staff'> {
  const teacherCount = sumIfKnown([
    values.masterTeacherCount,
    values.seniorTeacherCount,
    values.generalTeacherCount,
    values.specialTeacherCount,
  ]);
  const staffTotal = sumIfKnown([
    teacherCount,
    values.headCount,
    values.deputyHeadCount,
    values.healthTeacherCount,
    values.nutritionTeacherCount,
    values.fixedTermCount,
    // The current form has no such column and counts instructors as fixed-term staff.
    values.instructorCount ?? 0,
    values.otherStaffCount,
  ]);
  return {staffTotal, teacherCount};
}

function buildTenure(
  {lt1, y1to2, y2to4, y4to6, gte6}: DatasetValues<'tenure'>,
  reportWarning: ReportWarning,
): SectionFields<'tenure'> {
  if (lt1 === null || y1to2 === null || y2to4 === null || y4to6 === null || gte6 === null) {
    return {staffByExperience: null};
  }
  if (lt1 + y1to2 + y2to4 + y4to6 + gte6 >= MIN_PERCENTAGE_SUM) {
    reportWarning('Tenure looks like percentages, stored as unknown');
    return {staffByExperience: null};
  }
  return {staffByExperience: {lt1, y1to2, y2to4, y4to6, gte6}};
}

function buildAfterSchool(values: DatasetValues<'afterSchool'>): SectionFields<'afterSchool'> {
  const counts = [
    values.separateClassCount,
    values.regroupedClassCount,
    values.separateChildCount,
    values.regroupedChildCount,
  ];
  if (counts.some(count => count !== null && count > 0)) {
    return {afterSchool: true, afterSchoolCloseTime: values.closeTime};
  }
  return {afterSchool: counts.includes(null) ? null : false, afterSchoolCloseTime: null};
}

function buildMeals({mealWording}: DatasetValues<'meals'>): SectionFields<'meals'> {
  return {mealType: parseMealType(mealWording ?? '') ?? 'unknown', mealWording};
}

function buildBus(
  {hasBus, busCount}: DatasetValues<'bus'>,
  reportWarning: ReportWarning,
): SectionFields<'bus'> {
  if (busCount === null) return {hasBus, busCount: hasBus === false ? 0 : null};
  const hasVehicles = busCount > 0;
  if (hasBus !== null && hasBus !== hasVehicles) {
    reportWarning('Bus count contradicts whether a bus runs, count stored as unknown');
    return {hasBus, busCount: null};
  }
  return {hasBus: hasVehicles, busCount};
}

function buildSafety(values: DatasetValues<'safety'>): SectionFields<'safety'> {
  const {hasCctv, cctvIndoorCount, cctvOutdoorCount} = values;
  const cctvCount = values.cctvCount ?? sumIfKnown([cctvIndoorCount, cctvOutdoorCount]);
  const playEquipmentStatus =
    values.hasPlayEquipment === false ? 'not_applicable' : values.playEquipmentResult;

  return {
    cctvCount: cctvCount ?? (hasCctv === false ? 0 : null),
    cctvIndoorCount,
    cctvOutdoorCount,
    inspections: [
      buildInspection('fire_drill', values.fireDrillStatus, values.fireDrillDate),
      buildInspection('fire_safety', values.fireSafetyStatus, values.fireSafetyDate),
      buildInspection('gas', values.gasStatus, values.gasDate),
      buildInspection('electrical', values.electricalStatus, values.electricalDate),
      buildInspection('play_equipment', playEquipmentStatus, values.playEquipmentDate),
    ].filter(inspection => inspection !== null),
  };
}

function buildInspection(
  kind: Inspection['kind'],
  status: Inspection['status'] | null,
  date: string | null,
): Inspection | null {
  return status ? {kind, status, date} : null;
}
