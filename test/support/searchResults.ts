import {type SearchResult, searchResultSchema} from '@naranhi/core/api/search';

import {buildKindergartenDetail} from './kindergartens';

export function buildSearchResult(overrides: Partial<SearchResult> = {}): SearchResult {
  return searchResultSchema.parse({
    ...buildKindergartenDetail(),
    areaPerChildM2: 2,
    childrenPerTeacher: 12,
    childCount: 60,
    distanceM: 300,
    ...overrides,
  });
}
