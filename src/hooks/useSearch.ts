import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';

import { useLibrary } from './useLibrary';
import { useLoaded } from './useLoaded';
import { useServices } from './useServices';

export const SEARCH_DEBOUNCE_MS = 120;

export function useSearch(typed: string) {
  const { search } = useServices();
  const library = useLibrary();
  const [query] = useDebounce(typed.trim(), SEARCH_DEBOUNCE_MS);
  const { value: searcher, error, retry } = useLoaded('index', search.open);
  const documents = useMemo(() => searcher?.find(library, query) ?? [], [searcher, library, query]);

  return { query, searcher, documents, error, retry };
}
