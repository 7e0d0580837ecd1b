import {useQuery, type UseQueryOptions, type UseQueryResult} from '@tanstack/react-query';

import type {Api} from '@/services/api/Api';
import {useServices} from '@/services/Services';
import type {KindergartenDetail} from '@naranhi/core/api/kindergarten';

export function createKindergartenQuery(
  api: Api,
  id: string,
): UseQueryOptions<KindergartenDetail | null> {
  return {
    queryKey: ['kindergarten', id],
    queryFn: ({signal}) => api.getKindergarten(id, signal),
    // An opened Detail stays viewable offline until the app closes.
    gcTime: Infinity,
  };
}

/** `data` is null when the kindergarten no longer exists. */
export function useKindergarten(id: string): UseQueryResult<KindergartenDetail | null> {
  return useQuery(createKindergartenQuery(useServices().api, id));
}
