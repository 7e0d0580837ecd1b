import {keepPreviousData, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useEffect, useState} from 'react';

import {useServices} from '@/services/Services';
import type {AddressSuggestion, NameMatch} from '@naranhi/core/api/suggestions';

const DEBOUNCE_DELAY_MS = 200;

interface SuggestionsResponse {
  /** The text that these suggestions answer. It lags behind the field while a request is pending. */
  query: string;
  addresses: AddressSuggestion[];
  kindergartens: NameMatch[];
  /** A request failed. Name search keeps working while the server's database is down. */
  isIncomplete: boolean;
}

/** Addresses and names arrive together, so that no row moves under the parent's finger. */
export function useSuggestions(text: string): UseQueryResult<SuggestionsResponse> {
  const {api} = useServices();
  const [query, setQuery] = useState(text);

  useEffect(() => {
    const timer = setTimeout(() => setQuery(text), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return useQuery({
    queryKey: ['suggestions', query],
    queryFn: async ({signal}) => {
      const [addressResponse, nameResponse] = await Promise.all([
        api.geocodeAddress(query, signal).catch(() => null),
        api.findByName(query, signal).catch(() => null),
      ]);
      return {
        query,
        addresses: addressResponse?.suggestions ?? [],
        kindergartens: nameResponse?.kindergartens ?? [],
        isIncomplete: !addressResponse || !nameResponse,
      };
    },
    // An incomplete response is repeated for the same text and on reconnection.
    staleTime: 0,
    placeholderData: keepPreviousData,
  });
}
