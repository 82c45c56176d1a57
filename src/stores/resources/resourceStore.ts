import { hasErrorCode } from '@tornante/core/api/AppError';
import type { StoreApi } from 'zustand';

import type { Observer, Unsubscribe } from '../../services/listeners';
import {
  readCacheEntry,
  removeCacheEntry,
  writeCacheEntry,
  type Retention,
} from '../../services/offlineCache';
import { accountStore, createAccountScopedStore, getUid, onAccountReset } from '../accountStore';
import { reportIfUnexpected } from '../crashReporting';
import { openResourceConnection, type ResourceConnection } from './resourceConnection';

export type Resource<Data> =
  { status: 'loading' } | { status: 'error'; error: unknown } | { status: 'ready'; data: Data };

/** Server data by key. `Key` must be JSON, and so must `Data` unless `retention` is `none`. */
export interface ResourceStore<Data, Key = void> {
  entries: StoreApi<Record<string, Resource<Data> | undefined>>;
  getEntryId(key: Key): string;
  /** Shows the cached value and connects to the server, until the returned function is called. */
  activate(key: Key): () => void;
  /** Reads `key` again if it is active. */
  refresh(key: Key): Promise<void>;
  /** Reads every active key again. The others are read when they next become active. */
  refreshAll(): Promise<void>;
  getData(key: Key): Data | undefined;
  /** Replaces the value in memory and in the offline cache, as after a successful write. */
  setData(key: Key, data: Data): void;
  removeData(key: Key): void;
}

interface StoreOptions {
  /** Unique among stores: it names the entries in the offline cache. */
  name: string;
  retention: Retention | 'none';
}

/** Bounds memory: beyond this many entries, inactive ones are left to the offline cache. */
const MAX_ENTRY_COUNT = 30;

/** A store fed by a listener, which stays attached while its key is active. */
export function createLiveResourceStore<Data, Key = void>({
  name,
  retention,
  subscribe,
}: StoreOptions & {
  subscribe: (uid: string, key: Key, observer: Observer<Data>) => Unsubscribe;
}): ResourceStore<Data, Key> {
  const entries = createAccountScopedStore<Record<string, Resource<Data> | undefined>>(() => ({}));
  const activeKeys = new Map<string, { useCount: number; connection: ResourceConnection }>();
  onAccountReset(() => {
    for (const { connection } of activeKeys.values()) connection.close();
    activeKeys.clear();
  });

  const getEntryId = (key: Key): string => `${name}:${JSON.stringify(key) ?? ''}`;
  const isReady = (id: string): boolean => entries.getState()[id]?.status === 'ready';

  function setEntry(id: string, resource: Resource<Data> | undefined): void {
    const { [id]: replacedEntry, ...otherEntries } = entries.getState();
    const keptEntries = Object.entries(otherEntries).filter(
      ([otherId], index, all) => activeKeys.has(otherId) || index >= all.length - MAX_ENTRY_COUNT,
    );
    entries.setState({ ...Object.fromEntries(keptEntries), [id]: resource }, true);
  }

  function setData(key: Key, data: Data): void {
    const id = getEntryId(key);
    setEntry(id, { status: 'ready', data });
    if (retention !== 'none')
      writeCacheEntry(getUid(), id, data, retention).catch(reportIfUnexpected);
  }

  function removeData(key: Key): void {
    setEntry(getEntryId(key), undefined);
    if (retention !== 'none') removeCacheEntry(getUid(), getEntryId(key)).catch(reportIfUnexpected);
  }

  async function restoreFromCache(uid: string, id: string): Promise<void> {
    if (retention === 'none' || isReady(id)) return;
    const data = await readCacheEntry<Data>(uid, id);
    const isSameAccount = accountStore.getState().account?.uid === uid;
    if (data !== undefined && isSameAccount && !isReady(id))
      setEntry(id, { status: 'ready', data });
  }

  function openConnection(key: Key): ResourceConnection {
    const [uid, id] = [getUid(), getEntryId(key)];
    if (!isReady(id)) setEntry(id, { status: 'loading' });
    const cacheRestored = restoreFromCache(uid, id).catch(reportIfUnexpected);

    async function showError(error: unknown): Promise<void> {
      await cacheRestored;
      if (!activeKeys.has(id)) return;
      // A value that the user may no longer see goes. After any other failure the last one stays.
      if (hasErrorCode(error, 'forbidden', 'notFound', 'premiumRequired')) removeData(key);
      if (!isReady(id)) setEntry(id, { status: 'error', error });
    }

    return openResourceConnection<Data>(
      id,
      (observer) => subscribe(uid, key, observer),
      {
        onData: (data) => setData(key, data),
        onError: (error) => void showError(error),
      },
      () => isReady(id),
    );
  }

  async function refreshEntry(id: string): Promise<void> {
    const connection = activeKeys.get(id)?.connection;
    if (connection && !isReady(id)) setEntry(id, { status: 'loading' });
    await connection?.restart();
  }

  return {
    entries,
    getEntryId,
    setData,
    removeData,
    activate(key) {
      const id = getEntryId(key);
      const activeKey = activeKeys.get(id) ?? { useCount: 0, connection: openConnection(key) };
      activeKeys.set(id, activeKey);
      activeKey.useCount += 1;
      return () => {
        activeKey.useCount -= 1;
        if (activeKey.useCount > 0 || activeKeys.get(id) !== activeKey) return;
        activeKeys.delete(id);
        activeKey.connection.close();
      };
    },
    refresh: (key) => refreshEntry(getEntryId(key)),
    async refreshAll() {
      await Promise.all([...activeKeys.keys()].map(refreshEntry));
    },
    getData(key) {
      const resource = entries.getState()[getEntryId(key)];
      return resource?.status === 'ready' ? resource.data : undefined;
    },
  };
}

/** A store fed by a request, which runs each time that its key becomes active. */
export function createResourceStore<Data, Key = void>({
  load,
  ...options
}: StoreOptions & { load: (uid: string, key: Key) => Promise<Data> }): ResourceStore<Data, Key> {
  return createLiveResourceStore<Data, Key>({
    ...options,
    subscribe(uid, key, observer) {
      let isCurrent = true;
      load(uid, key).then(
        (data) => isCurrent && observer.onData(data),
        (error: unknown) => isCurrent && observer.onError(error),
      );
      return () => {
        isCurrent = false;
      };
    },
  });
}
