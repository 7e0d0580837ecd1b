import {z} from 'zod';

// In these schemas `null` means "not disclosed". It is never a substitute for 0 or false.

export const termSchema = z.string().regex(/^\d{4}-[12]$/, 'Expected a term such as 2025-1');
export const timeSchema = z
  .string()
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Expected a time such as 19:00');
export const kindergartenTypeSchema = z.enum(['public', 'private', 'home']);
export const classAgeSchema = z.literal([3, 4, 5]);

const countSchema = z.int().nonnegative();
const areaSchema = z.number().nonnegative();

/** 국립, 공립(단설), 공립(병설), 사립(사인), 사립(법인) and 가정어린이집, in that order. */
const kindSchema = z.enum([
  'national',
  'public_standalone',
  'public_annex',
  'private_individual',
  'private_corporate',
  'home_childcare',
]);

const enrolmentRowSchema = z.object({
  age: z.union([classAgeSchema, z.enum(['mixed', 'special'])]),
  quota: countSchema.nullable(),
  current: countSchema.nullable(),
  classCount: countSchema.nullable(),
});

const vacancyReportSchema = z.object({
  asOf: z.iso.date(),
  openPlaces: countSchema,
  byAge: z.array(
    z.object({
      ages: z.array(classAgeSchema).nullable().describe('null when the report names no age range'),
      openPlaces: countSchema,
    }),
  ),
});

const staffByExperienceSchema = z
  .object({
    lt1: countSchema,
    y1to2: countSchema,
    y2to4: countSchema,
    y4to6: countSchema,
    gte6: countSchema,
  })
  .describe('Teachers by years at this kindergarten');

const inspectionSchema = z.object({
  kind: z.enum(['fire_drill', 'fire_safety', 'gas', 'electrical', 'play_equipment']),
  status: z.enum(['done', 'not_done', 'passed', 'failed', 'not_applicable']),
  date: z.iso.date().nullable(),
});

/** The datasets that supplement the general one. Each can be older than the record. */
export const sectionSchema = z.enum([
  'rooms',
  'staff',
  'tenure',
  'afterSchool',
  'meals',
  'bus',
  'safety',
]);

/** Everything that is stored about a kindergarten. */
export const kindergartenSchema = z.object({
  id: z.string(),
  officialCode: z.string().nullable().describe("The ministry's or the childcare portal's code"),
  name: z.string(),
  type: kindergartenTypeSchema,
  kind: kindSchema.nullable(),
  address: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  regionCode: z.string().describe('Two-digit province code'),
  district: z.string().describe('Short province name and district, such as 서울 종로구'),
  phone: z.string().nullable(),
  homepage: z.string().nullable(),
  openTime: timeSchema.nullable(),
  closeTime: timeSchema.nullable(),
  licensedCapacity: countSchema.nullable(),
  enrolment: z.array(enrolmentRowSchema),
  vacancy: vacancyReportSchema.nullable(),
  classroomAreaM2: areaSchema.nullable(),
  indoorPlaygroundAreaM2: areaSchema.nullable(),
  largeIndoorPlayground: z.boolean().nullable(),
  staffTotal: countSchema.nullable(),
  teacherCount: countSchema.nullable().describe('Staff who teach classes'),
  staffByExperience: staffByExperienceSchema.nullable(),
  afterSchool: z.boolean().nullable(),
  afterSchoolCloseTime: timeSchema.nullable(),
  mealType: z.enum(['in_house', 'contracted', 'unknown']),
  mealWording: z.string().nullable().describe('The official wording, such as 직영(학교급식)'),
  hasBus: z.boolean().nullable(),
  busCount: countSchema.nullable(),
  cctvCount: countSchema.nullable(),
  cctvIndoorCount: countSchema.nullable(),
  cctvOutdoorCount: countSchema.nullable(),
  inspections: z.array(inspectionSchema),
  dataTerm: termSchema,
  sectionTerms: z.partialRecord(sectionSchema, termSchema),
  updatedAt: z.iso.datetime(),
});

const districtMediansSchema = z
  .object({
    areaPerChildM2: z.number().nullable(),
    childrenPerTeacher: z.number().nullable(),
  })
  .describe('Medians for the same type in the district; null where too few disclose the figure');

/** The body of `GET /kindergartens/{id}`. Its `vacancy` is null once the report is outdated. */
export const kindergartenDetailSchema = kindergartenSchema.extend({
  openPlaces: countSchema.nullable(),
  districtMedians: districtMediansSchema,
});

/** The body of `GET /data-terms`. */
export const termRangeSchema = z.object({oldest: termSchema, newest: termSchema});

export type ClassAge = z.infer<typeof classAgeSchema>;
export type EnrolmentRow = z.infer<typeof enrolmentRowSchema>;
export type Inspection = z.infer<typeof inspectionSchema>;
export type Kindergarten = z.infer<typeof kindergartenSchema>;
export type KindergartenDetail = z.infer<typeof kindergartenDetailSchema>;
export type KindergartenKind = z.infer<typeof kindSchema>;
export type KindergartenType = z.infer<typeof kindergartenTypeSchema>;
export type Section = z.infer<typeof sectionSchema>;
export type StaffByExperience = z.infer<typeof staffByExperienceSchema>;
export type TermRange = z.infer<typeof termRangeSchema>;
export type VacancyReport = z.infer<typeof vacancyReportSchema>;
