import { AppError } from '@tornante/core/api/AppError';

import { waitUntil } from '../../../test/support/waitUntil';
import { readCacheEntry, writeCacheEntry } from '../../services/offlineCache';
import { accountStore, resetAccountStores } from '../accountStore';
import { requireOnline, setDeviceConnected } from '../networkStore';
import { createLiveResourceStore, createResourceStore } from './resourceStore';

function signInAs(uid: string) {
  resetAccountStores();
  accountStore.setState({ account: { uid, email: null, providerName: null } });
}

function createStore(load: () => Promise<string>) {
  return createResourceStore<string>({ name: 'test', retention: 'evictable', load });
}

function getResource(store: ReturnType<typeof createStore>) {
  return store.entries.getState()[store.getEntryId()];
}

beforeEach(() => {
  signInAs('uid');
  setDeviceConnected(true);
});
afterEach(() => {
  resetAccountStores();
  jest.useRealTimers();
});

test('shows the cached value while the request is pending', async () => {
  const store = createStore(() => new Promise(() => {}));
  await writeCacheEntry('uid', store.getEntryId(), 'cached', 'evictable');

  store.activate();

  await waitUntil(() => expect(store.getData()).toBe('cached'));
});

test('falls back to the cache and goes offline when the request times out', async () => {
  const store = createStore(() => Promise.reject(new AppError('timeout', 'No response')));
  await writeCacheEntry('uid', store.getEntryId(), 'cached', 'evictable');

  store.activate();

  await waitUntil(() => expect(store.getData()).toBe('cached'));
  expect(requireOnline).toThrow('offline');
});

test('goes online again when a request succeeds after a timeout', async () => {
  const load = jest
    .fn()
    .mockRejectedValueOnce(new AppError('timeout', 'No response'))
    .mockResolvedValue('fresh');
  const store = createStore(load);
  store.activate();
  await waitUntil(() => expect(requireOnline).toThrow('offline'));

  await store.refresh();

  expect(requireOnline).not.toThrow();
});

test('is an error while offline without a cached value', async () => {
  setDeviceConnected(false);
  const store = createStore(async () => 'fresh');

  store.activate();

  await waitUntil(() =>
    expect(getResource(store)).toMatchObject({ status: 'error', error: { code: 'offline' } }),
  );
});

test('loads when the network returns', async () => {
  setDeviceConnected(false);
  const store = createStore(async () => 'fresh');
  store.activate();

  setDeviceConnected(true);

  await waitUntil(() => expect(store.getData()).toBe('fresh'));
});

test('removes the cached value once access is denied', async () => {
  const store = createStore(() => Promise.reject(new AppError('forbidden', 'Denied')));
  await writeCacheEntry('uid', store.getEntryId(), 'cached', 'evictable');

  store.activate();

  await waitUntil(() => expect(getResource(store)).toMatchObject({ status: 'error' }));
  expect(await readCacheEntry('uid', store.getEntryId())).toBeUndefined();
});

describe('a listener that fails', () => {
  function activateListener() {
    jest.useFakeTimers();
    const subscribe = jest.fn().mockReturnValue(() => {});
    const store = createLiveResourceStore<string>({ name: 'test', retention: 'none', subscribe });
    const deactivate = store.activate();
    return { store, subscribe, deactivate, observer: subscribe.mock.calls[0][2] };
  }

  test('keeps its last value behind the offline banner', () => {
    const { store, observer } = activateListener();
    observer.onData('rows');

    observer.onError(new AppError('internal', 'Fault'));

    expect(store.getData()).toBe('rows');
    expect(requireOnline).toThrow('offline');
  });

  test('subscribes again after a delay', () => {
    const { subscribe, observer } = activateListener();
    observer.onData('rows');
    observer.onError(new AppError('internal', 'Fault'));

    jest.runOnlyPendingTimers();

    expect(subscribe).toHaveBeenCalledTimes(2);
  });

  test('before its first value leaves the app online', () => {
    const { observer } = activateListener();

    observer.onError(new AppError('internal', 'Fault'));

    expect(requireOnline).not.toThrow();
  });

  test('twice does not subscribe again once its screen has closed', () => {
    const { subscribe, deactivate, observer } = activateListener();
    observer.onError(new AppError('timeout', 'No response'));
    observer.onError(new AppError('offline', 'Disconnected'));

    deactivate();
    jest.runOnlyPendingTimers();

    expect(subscribe).toHaveBeenCalledTimes(1);
  });
});

test('drops a response that arrives after the account changed', async () => {
  let respond!: (value: string) => void;
  const response = new Promise<string>((resolve) => (respond = resolve));
  const store = createStore(() => response);
  store.activate();
  signInAs('next');

  respond('private');
  await response;

  expect(store.getData()).toBeUndefined();
});
