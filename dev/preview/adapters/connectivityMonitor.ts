import type {ConnectivityMonitor} from '../../../src/platform/device';

const PROBE_INTERVAL_MS = 5_000;
const PROBE_TIMEOUT_MS = 10_000;

async function probeServer(serverUrl: string): Promise<boolean> {
  try {
    const response = await fetch(`${serverUrl}/health`, {
      method: 'HEAD',
      cache: 'no-store',
      signal: AbortSignal.timeout(PROBE_TIMEOUT_MS),
    });
    return response.ok;
  } catch {
    return false;
  }
}

export function createConnectivityMonitor(
  serverUrl: string,
): ConnectivityMonitor {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline: boolean | null = null;

  async function checkConnection(): Promise<void> {
    // `onLine` is read last, because the browser can go offline during the probe.
    const isReachable = (await probeServer(serverUrl)) && navigator.onLine;
    if (isReachable !== isOnline) {
      isOnline = isReachable;
      listeners.forEach(listener => listener(isReachable));
    }
  }

  return {
    checkConnection,

    subscribe(listener) {
      const startProbe = () => void checkConnection();
      const intervalId = setInterval(startProbe, PROBE_INTERVAL_MS);
      window.addEventListener('online', startProbe);
      window.addEventListener('offline', startProbe);
      listeners.add(listener);
      if (isOnline !== null) {
        listener(isOnline);
      }
      startProbe();
      return () => {
        clearInterval(intervalId);
        window.removeEventListener('online', startProbe);
        window.removeEventListener('offline', startProbe);
        listeners.delete(listener);
      };
    },
  };
}
