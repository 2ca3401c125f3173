import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIsOnline } from '@/hooks/useIsOnline';

const SEARCH_DELAY_MS = 200;
const MAX_SEARCH_LENGTH = 60;

/** `searchText` is what the field shows; `search` is its debounced value for a request. */
export function useSearchText() {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim().slice(0, MAX_SEARCH_LENGTH), SEARCH_DELAY_MS);
  return { searchText, setSearchText, search };
}

/** Keeps the previous results on screen while a search loads, and persists only the full list. */
export function useSearchQueryOptions(search: string) {
  const isOnline = useIsOnline();
  return {
    // Offline, the previous rows would pass for the results of the new search.
    placeholderData: isOnline ? keepPreviousData : undefined,
    meta: { isPersisted: search === '' },
  };
}
