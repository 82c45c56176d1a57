import AsyncStorage from '@react-native-async-storage/async-storage';

import { clearOfflineCache, readCacheEntry, writeCacheEntry, type Retention } from './offlineCache';

const LARGE_VALUE = 'x'.repeat(900_000);

async function writeLargeEntries(keys: string[], retention: Retention) {
  for (const key of keys) await writeCacheEntry('uid', key, LARGE_VALUE, retention);
}

async function overwriteStoredText(keySuffix: string, text: string) {
  const storageKey = (await AsyncStorage.getAllKeys()).find((key) => key.endsWith(keySuffix));
  await AsyncStorage.setItem(storageKey!, text);
}

test('returns what was written', async () => {
  await writeCacheEntry('uid', 'route', { name: 'Café 🚴' }, 'evictable');

  expect(await readCacheEntry('uid', 'route')).toEqual({ name: 'Café 🚴' });
});

test('returns nothing of another account', async () => {
  await writeCacheEntry('first', 'route', 'private', 'pinned');

  expect(await readCacheEntry('second', 'route')).toBeUndefined();
});

test('evicts the least recently used entry past 5 MB', async () => {
  await writeLargeEntries(['a', 'b', 'c', 'd', 'e'], 'evictable');
  await readCacheEntry('uid', 'a');

  await writeLargeEntries(['f'], 'evictable');

  expect(await readCacheEntry('uid', 'a')).toBeDefined();
  expect(await readCacheEntry('uid', 'b')).toBeUndefined();
});

test('never evicts a pinned entry', async () => {
  await writeLargeEntries(['route'], 'pinned');

  await writeLargeEntries(['a', 'b', 'c', 'd', 'e', 'f'], 'evictable');

  expect(await readCacheEntry('uid', 'route')).toBeDefined();
});

test('drops the older version of a value that has grown past 1 MB', async () => {
  await writeCacheEntry('uid', 'stream', 'small', 'evictable');

  await writeCacheEntry('uid', 'stream', 'é'.repeat(600_000), 'evictable');

  expect(await readCacheEntry('uid', 'stream')).toBeUndefined();
});

test.each(['{"name":"Lak', '{}', '{"name":"Lake"]'])(
  'reads the corrupt entry %s as absent',
  async (text) => {
    await writeCacheEntry('uid', 'route', { name: 'Lake' }, 'pinned');
    await overwriteStoredText(':route', text);

    expect(await readCacheEntry('uid', 'route')).toBeUndefined();
  },
);

test('stores again after its index was corrupted', async () => {
  await writeCacheEntry('uid', 'old', 1, 'pinned');
  await overwriteStoredText(':uid', 'not json');

  await writeCacheEntry('uid', 'new', 2, 'pinned');

  expect(await readCacheEntry('uid', 'new')).toBe(2);
});

test('clearing leaves other AsyncStorage keys alone', async () => {
  await AsyncStorage.setItem('appearance', 'dark');
  await writeCacheEntry('uid', 'route', 1, 'pinned');

  await clearOfflineCache();

  expect(await AsyncStorage.getAllKeys()).toEqual(['appearance']);
});
