import {z} from 'zod';

import type {ClassAge, KindergartenDetail} from '@naranhi/core/api/kindergarten';
import type {SearchResult} from '@naranhi/core/api/search';
import {getAgePlaces} from '@naranhi/core/rules/agePlaces';
import {countChildren} from '@naranhi/core/rules/enrolment';
import {
  computeAreaPerChildM2,
  computeAverageExperienceYears,
  computeChildrenPerClass,
  computeChildrenPerTeacher,
} from '@naranhi/core/rules/figures';
import {listTerms} from '@naranhi/core/rules/term';

const figureSchema = z.number().nullable();

const storedAgePlacesSchema = z.object({
  openPlaces: figureSchema,
  classKind: z.enum(['single_age', 'mixed']),
  classQuota: figureSchema,
  mixedAgesUnknown: z.boolean(),
});

/**
 * The figures kept on the device so that Compare and Saved work offline. It has no coordinates.
 * It does not reuse the API's schemas, because a change there must not invalidate stored data.
 */
export const snapshotSchema = z.object({
  kindergartenId: z.string(),
  name: z.string(),
  type: z.enum(['public', 'private', 'home']),
  /** Made from a search result, which lacks some figures. The loaded detail replaces it. */
  isPartial: z.boolean(),
  isAnnex: z.boolean(),
  district: z.string().nullable(),
  openPlaces: figureSchema,
  placesByAge: z.partialRecord(z.enum(['3', '4', '5']), storedAgePlacesSchema.nullable()),
  childCount: figureSchema,
  areaPerChildM2: figureSchema,
  staffTotal: figureSchema,
  averageExperienceYears: figureSchema,
  childrenPerTeacher: figureSchema,
  childrenPerClass: figureSchema,
  hasBus: z.boolean().nullable(),
  busCount: figureSchema,
  cctvCount: figureSchema,
  mealType: z.enum(['in_house', 'contracted', 'unknown']),
  afterSchool: z.boolean().nullable(),
  largeIndoorPlayground: z.boolean().nullable(),
  closeTime: z.string().nullable(),
  terms: z.array(z.string()),
});
export type Snapshot = z.infer<typeof snapshotSchema>;

export function createSnapshotFromDetail(detail: KindergartenDetail): Snapshot {
  return stripUnknownFields({
    ...detail,
    kindergartenId: detail.id,
    isPartial: false,
    isAnnex: detail.kind === 'public_annex',
    placesByAge: {
      3: getAgePlaces(detail, 3),
      4: getAgePlaces(detail, 4),
      5: getAgePlaces(detail, 5),
    },
    childCount: countChildren(detail.enrolment),
    areaPerChildM2: computeAreaPerChildM2(detail),
    averageExperienceYears: computeAverageExperienceYears(detail.staffByExperience),
    childrenPerTeacher: computeChildrenPerTeacher(detail),
    childrenPerClass: computeChildrenPerClass(detail),
    terms: [...new Set(listTerms(detail))],
  });
}

export function createSnapshotFromResult(
  result: SearchResult,
  age: ClassAge | undefined,
): Snapshot {
  return stripUnknownFields({
    ...result,
    kindergartenId: result.id,
    isPartial: true,
    isAnnex: false,
    district: null,
    placesByAge: age && result.agePlaces ? {[age]: result.agePlaces} : {},
    staffTotal: null,
    averageExperienceYears: null,
    childrenPerClass: null,
    terms: [result.dataTerm],
  });
}

function stripUnknownFields(snapshot: Snapshot): Snapshot {
  return snapshotSchema.parse(snapshot);
}
