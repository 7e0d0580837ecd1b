import type {ClassAge} from '@naranhi/core/api/kindergarten';
import type {SearchResponse, SearchResult} from '@naranhi/core/api/search';
import {getAgePlaces} from '@naranhi/core/rules/agePlaces';
import {countChildren} from '@naranhi/core/rules/enrolment';
import {computeAreaPerChildM2, computeChildrenPerTeacher} from '@naranhi/core/rules/figures';

import type {LocatedKindergarten, LocationMatch} from './locationSearch';

/** The fields of a search result that do not depend on the request. */
type StaticFields = Omit<SearchResult, 'agePlaces' | 'distanceM'>;

/**
 * Returns `{...envelope, kindergartens}` as UTF-8 JSON. Serializing costs several times more than
 * searching, so the static fields of each kindergarten are encoded only once for each release.
 */
export function serializeSearchResponse(
  matches: LocationMatch[],
  age: ClassAge | undefined,
  envelope?: Omit<SearchResponse, 'kindergartens'>,
): Buffer {
  const emptyResponse = JSON.stringify({...envelope, kindergartens: []});
  const chunks: Buffer[] = [Buffer.from(emptyResponse.slice(0, -']}'.length))];
  matches.forEach(({kindergarten, staticJson, distanceM}, index) => {
    const agePlaces = age ? `,"agePlaces":${JSON.stringify(getAgePlaces(kindergarten, age))}` : '';
    const separator = index < matches.length - 1 ? ',' : '';
    chunks.push(staticJson, Buffer.from(`${agePlaces},"distanceM":${distanceM}}${separator}`));
  });
  chunks.push(Buffer.from(']}'));
  return Buffer.concat(chunks);
}

/** Returns the JSON object of the static fields without its closing brace. */
export function serializeStaticFields(kindergarten: LocatedKindergarten): Buffer {
  return Buffer.from(JSON.stringify(buildStaticFields(kindergarten)).slice(0, -'}'.length));
}

export function buildStaticFields(kindergarten: LocatedKindergarten): StaticFields {
  return {
    id: kindergarten.id,
    name: kindergarten.name,
    lat: kindergarten.lat,
    lng: kindergarten.lng,
    type: kindergarten.type,
    closeTime: kindergarten.closeTime,
    mealType: kindergarten.mealType,
    afterSchool: kindergarten.afterSchool,
    largeIndoorPlayground: kindergarten.largeIndoorPlayground,
    dataTerm: kindergarten.dataTerm,
    hasBus: kindergarten.hasBus,
    busCount: kindergarten.busCount,
    cctvCount: kindergarten.cctvCount,
    areaPerChildM2: computeAreaPerChildM2(kindergarten),
    childrenPerTeacher: computeChildrenPerTeacher(kindergarten),
    childCount: countChildren(kindergarten.enrolment),
    openPlaces: kindergarten.openPlaces,
  };
}
