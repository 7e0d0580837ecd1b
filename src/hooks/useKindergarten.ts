import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import {useServices} from '@/services/Services';
import type {KindergartenDetail} from '@naranhi/core/api/kindergarten';

/** `data` is null when the kindergarten no longer exists. */
export function useKindergarten(id: string): UseQueryResult<KindergartenDetail | null> {
  const {api} = useServices();
  return useQuery({
    queryKey: ['kindergarten', id],
    queryFn: ({signal}) => api.getKindergarten(id, signal),
    // An opened Detail stays viewable offline until the app closes.
    gcTime: Infinity,
  });
}
