import {z} from 'zod';

import {
  classAgeSchema,
  kindergartenDetailSchema,
  kindergartenTypeSchema,
  termSchema,
  timeSchema,
} from './kindergarten';

export const RADII_KM = [1, 2, 5] as const;
const radiusKmSchema = z.literal(RADII_KM);

// z.coerce.number() would read '' as 0 and '0x10' as 16.
const numberParameterSchema = z
  .string()
  .regex(/^-?\d+(\.\d+)?(e-\d+)?$/, 'Expected a decimal number')
  .transform(Number);

const flagParameterSchema = z
  .enum(['true', 'false'])
  .transform(value => value === 'true')
  .optional()
  .describe('true applies the filter; false is the same as omitting it');

const filterParametersSchema = z.object({
  types: z
    .string()
    .transform(value => value.split(','))
    .pipe(z.array(kindergartenTypeSchema))
    .optional()
    .describe('Comma-separated: public, private, home'),
  bus: flagParameterSchema,
  meal: z.enum(['in_house', 'contracted']).optional(),
  afterSchool: flagParameterSchema,
  hasVacancy: flagParameterSchema,
  largePlayground: flagParameterSchema,
  specialClass: flagParameterSchema,
  openUntil: timeSchema.optional().describe('Closes at this time or later'),
  age: numberParameterSchema.pipe(classAgeSchema).optional().describe('Class age: 3, 4 or 5'),
});

export const nearestParametersSchema = z.object({
  lat: numberParameterSchema.pipe(z.number().min(-90).max(90)),
  lng: numberParameterSchema.pipe(z.number().min(-180).max(180)),
  ...filterParametersSchema.shape,
});

export const searchParametersSchema = nearestParametersSchema.extend({
  radiusKm: numberParameterSchema.pipe(radiusKmSchema).prefault('1').describe('1, 2 or 5'),
});

const agePlacesSchema = z.object({
  openPlaces: z.int().nonnegative().nullable(),
  classKind: z.enum(['single_age', 'mixed']).describe('mixed when no class is for this age alone'),
  classQuota: z.int().nonnegative().nullable(),
  mixedAgesUnknown: z
    .boolean()
    .describe('The answer relies on a mixed class whose age range is not reported'),
});

export const searchResultSchema = kindergartenDetailSchema
  .pick({
    id: true,
    name: true,
    type: true,
    closeTime: true,
    hasBus: true,
    busCount: true,
    cctvCount: true,
    mealType: true,
    afterSchool: true,
    largeIndoorPlayground: true,
    dataTerm: true,
    openPlaces: true,
  })
  .extend({
    lat: z.number(),
    lng: z.number(),
    areaPerChildM2: z.number().nullable(),
    childrenPerTeacher: z.number().nullable(),
    childCount: z.int().nonnegative().nullable(),
    agePlaces: agePlacesSchema.optional().describe('Present when the request has `age`'),
    distanceM: z.int().nonnegative(),
  });

export const searchResponseSchema = z.object({
  kindergartens: z.array(searchResultSchema),
  effectiveRadiusKm: radiusKmSchema,
  dataTerm: termSchema.describe('The newest term loaded'),
});

/** The body of `GET /kindergartens/nearest`: the three nearest matches at any distance. */
export const nearestResponseSchema = searchResponseSchema.pick({kindergartens: true});

export type AgePlaces = z.infer<typeof agePlacesSchema>;
export type NearestParameters = z.infer<typeof nearestParametersSchema>;
export type NearestResponse = z.infer<typeof nearestResponseSchema>;
export type RadiusKm = z.infer<typeof radiusKmSchema>;
export type SearchFilters = z.infer<typeof filterParametersSchema>;
export type SearchParameters = z.infer<typeof searchParametersSchema>;
export type SearchResponse = z.infer<typeof searchResponseSchema>;
export type SearchResult = z.infer<typeof searchResultSchema>;
