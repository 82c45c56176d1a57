import type { Group } from '@tornante/core/social/group';
import { useEffect, useState } from 'react';

import { useResource, type ResourceView } from '../../../hooks/useResource';
import { groupSearchStore } from '../../../stores/groupStore';

const SEARCH_DEBOUNCE_MS = 300;

/** `searchText` is the text that the results belong to. */
type GroupSearch = ResourceView<Group[]> & { searchText: string };

/** Keeps the previous results while the next load, so that a row does not vanish under a tap. */
export function useGroupSearch(inputText: string): GroupSearch {
  const [searchText, setSearchText] = useState('');
  const [previousSearch, setPreviousSearch] = useState<GroupSearch | null>(null);
  const results = useResource(groupSearchStore, searchText);

  useEffect(() => {
    const timer = setTimeout(() => setSearchText(inputText.trim()), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [inputText]);

  useEffect(() => {
    if (results.status === 'ready') setPreviousSearch({ ...results, searchText });
  }, [results, searchText]);

  if (results.status === 'loading' && previousSearch) return previousSearch;
  return { ...results, searchText };
}
