import type {KeyValueStore} from '../../../src/platform/storage';

/** Turns a thrown error, such as an exceeded quota, into a rejection. */
function runAsync<Result>(operation: () => Result): Promise<Result> {
  return new Promise(resolve => resolve(operation()));
}

export const keyValueStore: KeyValueStore = {
  getItem: key => runAsync(() => localStorage.getItem(key)),
  setItem: (key, value) => runAsync(() => localStorage.setItem(key, value)),
  removeItem: key => runAsync(() => localStorage.removeItem(key)),
};
