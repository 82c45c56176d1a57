import AsyncStorage from '@react-native-async-storage/async-storage';
import { strToU8 } from 'fflate';
import { z } from 'zod';

/** Raise it when the shape of a cached value changes: entries of other versions are dropped. */
const CACHE_VERSION = 1;
const KEY_PREFIX = 'offlineCache:';

// Android's AsyncStorage allows 2 MB an entry and 6 MB in total.
const MAX_ENTRY_BYTE_COUNT = 1_000_000;
const MAX_TOTAL_BYTE_COUNT = 5_000_000;

/** `evictable` entries make room, least recently used first. `pinned` entries never do. */
export type Retention = 'evictable' | 'pinned';

/** In order of use, oldest first. */
const indexSchema = z.array(
  z.object({ key: z.string(), byteCount: z.number(), retention: z.enum(['evictable', 'pinned']) }),
);
type CacheIndex = z.infer<typeof indexSchema>;

let lastOperation: Promise<unknown> = Promise.resolve();

/** Operations read and rewrite the index, so they run one at a time. */
function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
  const result = lastOperation.then(operation, operation);
  lastOperation = result;
  return result;
}

function getIndexKey(uid: string): string {
  return `${KEY_PREFIX}${CACHE_VERSION}:${uid}`;
}

function getEntryKey(uid: string, key: string): string {
  return `${getIndexKey(uid)}:${key}`;
}

function parseJson(text: string | null): unknown {
  try {
    return text === null ? undefined : JSON.parse(text);
  } catch {
    return undefined;
  }
}

async function removeAllEntries(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

/** Without a valid index, whatever is stored is corrupt, outdated or another account's. */
async function readIndex(uid: string): Promise<CacheIndex> {
  const index = indexSchema.safeParse(parseJson(await AsyncStorage.getItem(getIndexKey(uid))));
  if (!index.success) await removeAllEntries();
  return index.data ?? [];
}

function writeIndex(uid: string, index: CacheIndex): Promise<void> {
  return AsyncStorage.setItem(getIndexKey(uid), JSON.stringify(index));
}

/** The entries to remove so that `byteCount` more bytes fit, or null if they cannot fit. */
function selectEvictions(index: CacheIndex, byteCount: number): CacheIndex | null {
  if (byteCount > MAX_ENTRY_BYTE_COUNT) return null;
  let excessByteCount =
    index.reduce((sum, entry) => sum + entry.byteCount, byteCount) - MAX_TOTAL_BYTE_COUNT;
  const evictions: CacheIndex = [];
  for (const entry of index) {
    if (excessByteCount > 0 && entry.retention === 'evictable') {
      evictions.push(entry);
      excessByteCount -= entry.byteCount;
    }
  }
  return excessByteCount > 0 ? null : evictions;
}

/** The cached value, or undefined if it is absent or corrupt. */
export function readCacheEntry<Data>(uid: string, key: string): Promise<Data | undefined> {
  return enqueueOperation(async () => {
    const index = await readIndex(uid);
    const entry = index.find((candidate) => candidate.key === key);
    const text = entry && (await AsyncStorage.getItem(getEntryKey(uid, key)));
    if (!text || strToU8(text).length !== entry.byteCount) return undefined;
    await writeIndex(uid, [...index.filter((other) => other !== entry), entry]);
    return parseJson(text) as Data | undefined;
  });
}

/** Stores `data` as JSON. A value that cannot fit is left out, and its older version removed. */
export function writeCacheEntry(
  uid: string,
  key: string,
  data: unknown,
  retention: Retention,
): Promise<void> {
  return enqueueOperation(async () => {
    const text = JSON.stringify(data);
    const byteCount = strToU8(text).length;
    const otherEntries = (await readIndex(uid)).filter((entry) => entry.key !== key);
    const evictions = selectEvictions(otherEntries, byteCount);
    if (!evictions) {
      await AsyncStorage.removeItem(getEntryKey(uid, key));
      return writeIndex(uid, otherEntries);
    }
    for (const entry of evictions) await AsyncStorage.removeItem(getEntryKey(uid, entry.key));
    const keptEntries = otherEntries.filter((entry) => !evictions.includes(entry));
    await AsyncStorage.multiSet([
      [getEntryKey(uid, key), text],
      [getIndexKey(uid), JSON.stringify([...keptEntries, { key, byteCount, retention }])],
    ]);
  });
}

export function removeCacheEntry(uid: string, key: string): Promise<void> {
  return enqueueOperation(async () => {
    const index = await readIndex(uid);
    await AsyncStorage.removeItem(getEntryKey(uid, key));
    await writeIndex(
      uid,
      index.filter((entry) => entry.key !== key),
    );
  });
}

export function clearOfflineCache(): Promise<void> {
  return enqueueOperation(removeAllEntries);
}
