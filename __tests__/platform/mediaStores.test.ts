import { IDBFactory, IDBObjectStore } from 'fake-indexeddb';

import { FakeMediaStore } from '../../dev/FakeMediaStore';
import { createWebMediaStore } from '../../src/platform/web/webMediaStore';
import { itBehavesAsMediaStore } from '../support/mediaStoreContract';

describe('FakeMediaStore', () => {
  itBehavesAsMediaStore(() => new FakeMediaStore());
});

describe('the web media store', () => {
  const persist = jest.fn(() => Promise.resolve(true));

  beforeEach(() => {
    Object.defineProperties(globalThis, {
      indexedDB: { value: new IDBFactory(), configurable: true },
      navigator: { value: { storage: { persist } }, configurable: true },
    });
  });

  itBehavesAsMediaStore(createWebMediaStore);

  it('asks for persistent storage once, with its first file', async () => {
    persist.mockClear();
    const store = createWebMediaStore();
    expect(persist).not.toHaveBeenCalled();
    await store.put('first', Uint8Array.of(1));
    await store.put('second', Uint8Array.of(2));
    expect(persist).toHaveBeenCalledTimes(1);
  });

  it('says that the device is full, and keeps nothing', async () => {
    jest.spyOn(IDBObjectStore.prototype, 'put').mockImplementationOnce(() => {
      throw new DOMException('', 'QuotaExceededError');
    });
    const store = createWebMediaStore();
    await expect(store.put('page', Uint8Array.of(1))).rejects.toThrow('out of storage space');
    expect(await store.size('page')).toBeNull();
  });
});
