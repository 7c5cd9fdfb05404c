import type {ConnectivityMonitor} from '../../../src/platform/device';

export interface FakeConnectivityMonitor extends ConnectivityMonitor {
  isOnline(): boolean;
  /** Notifies subscribers. While offline, the fake network loses every request. */
  setOnline(isOnline: boolean): void;
}

export function createFakeConnectivityMonitor(): FakeConnectivityMonitor {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  function notifyListeners() {
    listeners.forEach(listener => listener(isOnline));
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    checkConnection() {
      notifyListeners();
      return Promise.resolve();
    },
    isOnline: () => isOnline,
    setOnline(value) {
      isOnline = value;
      notifyListeners();
    },
  };
}
