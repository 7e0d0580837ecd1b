import {skipToken, useQuery} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {searchCentreAtom} from '@/atoms/searchCentre';
import {useServices} from '@/services/Services';

import {radiusKmAtom} from '../atoms';
import {
  type CompletedSearch,
  createParameters,
  type FilterSelection,
  getSelectedClass,
} from '../searchRequest';

export interface SearchQuery {
  search: CompletedSearch | null;
  isLoading: boolean;
  isError: boolean;
  retry: () => void;
}

/** Searches the current centre and radius. `search` is null until this very request is answered. */
export function useSearchQuery(selection: FilterSelection): SearchQuery {
  const {api} = useServices();
  const centre = useAtomValue(searchCentreAtom);
  const radiusKm = useAtomValue(radiusKmAtom);
  const request = useMemo(
    () =>
      centre && {
        centre,
        radiusKm,
        filters: selection.filters,
        childClass: getSelectedClass(selection),
      },
    [centre, radiusKm, selection],
  );

  const parameters = request && {...createParameters(request), radiusKm};
  const {
    data: response,
    isLoading,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['search', parameters],
    queryFn: parameters ? ({signal}) => api.searchKindergartens(parameters, signal) : skipToken,
  });

  const search = useMemo(
    () => (request && response ? {request, response} : null),
    [request, response],
  );
  return {search, isLoading, isError, retry: () => void refetch()};
}
