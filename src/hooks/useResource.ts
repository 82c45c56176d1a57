import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { Resource, ResourceStore } from '../stores/resources/resourceStore';

export type ResourceView<Data> = Resource<Data> & {
  /** For retry buttons and pull to refresh. */
  refresh: () => void;
  isRefreshing: boolean;
};

const LOADING = { status: 'loading' } as const;

/**
 * The value of `key`: from the offline cache first, then from the server. It is connected while the
 * screen has focus. A null `key` stays `loading`, for a key that depends on other data.
 */
export function useResource<Data>(store: ResourceStore<Data>): ResourceView<Data>;
export function useResource<Data, Key>(
  store: ResourceStore<Data, Key>,
  key: Key | null,
): ResourceView<Data>;
export function useResource<Data, Key>(
  store: ResourceStore<Data, Key>,
  key?: Key | null,
): ResourceView<Data> {
  // Keys are compared by value, so callers may pass an object literal.
  const keyJson: string | undefined = JSON.stringify(key);
  const stableKey = useMemo<Key | null>(() => keyJson && JSON.parse(keyJson), [keyJson]);
  const resource = useStore(store.entries, (entries) =>
    stableKey === null ? LOADING : (entries[store.getEntryId(stableKey)] ?? LOADING),
  );
  const [isRefreshing, setIsRefreshing] = useState(false);

  useFocusEffect(
    useCallback(
      () => (stableKey === null ? undefined : store.activate(stableKey)),
      [store, stableKey],
    ),
  );

  const refresh = useCallback(() => {
    if (stableKey === null) return;
    setIsRefreshing(true);
    void store.refresh(stableKey).then(() => setIsRefreshing(false));
  }, [store, stableKey]);

  return useMemo(() => ({ ...resource, refresh, isRefreshing }), [resource, refresh, isRefreshing]);
}
