import {useAtomValue} from 'jotai';
import {useState} from 'react';

import {filterSelectionAtom} from '../atoms';
import {type SearchQuery, useSearchQuery} from './useSearchQuery';

export interface DisplayedSearch extends SearchQuery {
  /** `search` answers an earlier request, because the current one is loading, failed or offline. */
  isPrevious: boolean;
}

/** Like `useSearchQuery`, but keeps the last completed search until a newer one replaces it. */
export function useDisplayedSearch(): DisplayedSearch {
  const query = useSearchQuery(useAtomValue(filterSelectionAtom));
  // React Query's `keepPreviousData` would drop the previous results on an error.
  const [lastSearch, setLastSearch] = useState(query.search);
  if (query.search && query.search !== lastSearch) setLastSearch(query.search);

  const search = query.search ?? lastSearch;
  return {...query, search, isPrevious: search !== query.search};
}
