import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import type {ConnectivityMonitor} from '../../device';

const PROBE_TIMEOUT_MS = 10_000;
const OFFLINE_PROBE_INTERVAL_MS = 5_000;
const ONLINE_PROBE_INTERVAL_MS = 60_000;

async function probeServer(serverUrl: string): Promise<boolean> {
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), PROBE_TIMEOUT_MS);
  try {
    const {status} = await fetch(`${serverUrl}/health`, {
      method: 'HEAD',
      signal: controller.signal,
    });
    // A captive portal returns 200.
    return status === 204;
  } catch {
    // `fetch` rejects only if the server is unreachable, which is this probe's result.

    return false;
  } finally {
    clearTimeout(timeoutId);
  }
}

/**
 * NetInfo only signals network changes here. Its own probe is unsuitable: on
 * Android each event overwrites the result with the system's internet check,
 * which says nothing about this server.
 */
export function createConnectivityMonitor(
  serverUrl: string,
): ConnectivityMonitor {
  NetInfo.configure({reachabilityShouldRun: () => false});
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline: boolean | null = null;
  let lastStartedProbeId = 0;
  let lastAppliedProbeId = 0;
  let timerId: ReturnType<typeof setTimeout> | undefined;

  function applyProbeResult(isReachable: boolean) {
    clearTimeout(timerId);
    if (listeners.size > 0) {
      timerId = setTimeout(
        startProbe,
        isReachable ? ONLINE_PROBE_INTERVAL_MS : OFFLINE_PROBE_INTERVAL_MS,
      );
    }
    if (isReachable !== isOnline) {
      isOnline = isReachable;
      listeners.forEach(listener => listener(isReachable));
    }
  }

  async function checkConnection() {
    const probeId = ++lastStartedProbeId;
    const isReachable = await probeServer(serverUrl);
    // A probe on the previous network can time out after a newer one succeeded.
    if (probeId > lastAppliedProbeId) {
      lastAppliedProbeId = probeId;
      applyProbeResult(isReachable);
    }
  }

  function startProbe() {
    if (AppState.currentState !== 'background') {
      void checkConnection();
    }
  }

  return {
    checkConnection,
    subscribe(listener) {
      listeners.add(listener);
      if (isOnline !== null) {
        listener(isOnline);
      }
      // NetInfo also calls a new listener once, which starts the first probe.
      const removeNetworkListener = NetInfo.addEventListener(startProbe);
      const appStateSubscription = AppState.addEventListener(
        'change',
        startProbe,
      );
      return () => {
        listeners.delete(listener);
        removeNetworkListener();
        appStateSubscription.remove();
      };
    },
  };
}
