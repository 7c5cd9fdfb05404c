import type {KeyValueStore} from '../../../src/platform/storage';

export interface FakeKeyValueStore extends KeyValueStore {
  items: Map<string, string>;
  /** While true, `setItem` rejects. */
  isDiskFull: boolean;
}

export function createFakeKeyValueStore(): FakeKeyValueStore {
  const store: FakeKeyValueStore = {
    items: new Map(),
    isDiskFull: false,
    getItem: key => Promise.resolve(store.items.get(key) ?? null),
    setItem(key, value) {
      if (store.isDiskFull) {
        return Promise.reject(new Error(`No space left to write ${key}`));
      }
      store.items.set(key, value);
      return Promise.resolve();
    },
    removeItem(key) {
      store.items.delete(key);
      return Promise.resolve();
    },
  };
  return store;
}
