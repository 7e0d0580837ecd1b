import type {ClassAge} from '@naranhi/core/api/kindergarten';
import type {SearchResult} from '@naranhi/core/api/search';
import {getAgePlaces} from '@naranhi/core/rules/agePlaces';
import {countChildren} from '@naranhi/core/rules/enrolment';
import {computeAreaPerChildM2, computeChildrenPerTeacher} from '@naranhi/core/rules/figures';

import type {LocationMatch} from './locationSearch';

export function buildSearchResult(
  {kindergarten, distanceM}: LocationMatch,
  age?: ClassAge,
): SearchResult {
  return {
    ...kindergarten,
    areaPerChildM2: computeAreaPerChildM2(kindergarten),
    childrenPerTeacher: computeChildrenPerTeacher(kindergarten),
    childCount: countChildren(kindergarten.enrolment),
    agePlaces: (age && getAgePlaces(kindergarten, age)) ?? undefined,
    distanceM,
  };
}
