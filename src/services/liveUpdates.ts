import type {AppPlatform} from '../platform/platform';
import type {ApiSession} from './apiSession';
import type {
  LiveAuthentication,
  LiveMessage,
  LiveTopic,
} from '../types/api.generated';
import {getBackoffDelayMs} from './backoff';
import {logRejections} from './errorReporting';

export const LIVE_TOPICS = [
  'transactions',
  'categories',
  'payment_methods',
  'settings',
  'users',
  'profile',
] as const satisfies LiveTopic[];

const COALESCING_INTERVAL_MS = 200;
const TOKEN_REJECTED_CLOSE_CODE = 4401;

/** Reports changed topics, and reconnects with backoff. Returns the stop function. */
export function startLiveUpdates(
  platform: AppPlatform,
  apiSession: ApiSession,
  onTopicsChanged: (topics: LiveTopic[]) => void,
): () => void {
  const changedTopics = new Set<LiveTopic>();
  let isStopped = false;
  let failureCount = 0;
  let socket: WebSocket | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reportTimer: ReturnType<typeof setTimeout> | undefined;

  function reportTopics() {
    onTopicsChanged([...changedTopics]);
    changedTopics.clear();
    reportTimer = undefined;
  }

  function handleMessage(message: LiveMessage) {
    if (isStopped) {
      return;
    }
    failureCount = 0;
    // Changes made before `ready` were not announced to this device.
    const topics = message.type === 'ready' ? LIVE_TOPICS : message.topics;
    topics.forEach(topic => changedTopics.add(topic));
    reportTimer ??= setTimeout(reportTopics, COALESCING_INTERVAL_MS);
  }

  function scheduleReconnect(rejectedToken: string | null) {
    if (isStopped) {
      return;
    }
    failureCount += 1;
    reconnectTimer = setTimeout(
      () => startConnecting(rejectedToken),
      getBackoffDelayMs(failureCount),
    );
    void platform.connectivityMonitor.checkConnection();
  }

  function openSocket(accessToken: string): WebSocket {
    const authentication: LiveAuthentication = {access_token: accessToken};
    const newSocket = platform.openWebSocket(
      `${platform.serverUrl.replace(/^http/, 'ws')}/live`,
    );
    newSocket.onopen = () => {
      if (isStopped) {
        // Android ignores `close` until the socket has opened.
        newSocket.close();
      } else {
        newSocket.send(JSON.stringify(authentication));
      }
    };
    newSocket.onmessage = ({data}) =>
      handleMessage(JSON.parse(String(data)) as LiveMessage);
    newSocket.onclose = ({code}) =>
      scheduleReconnect(
        code === TOKEN_REJECTED_CLOSE_CODE ? accessToken : null,
      );
    return newSocket;
  }

  async function connectSocket(rejectedToken: string | null) {
    const token = await apiSession.getAccessToken(rejectedToken);
    if (token.error) {
      scheduleReconnect(rejectedToken);
    } else if (!isStopped) {
      socket = openSocket(token.data);
    }
  }

  function startConnecting(rejectedToken: string | null) {
    void logRejections(platform.logger, 'connectSocket', [
      connectSocket(rejectedToken),
    ]);
  }

  startConnecting(null);
  return () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    clearTimeout(reportTimer);
    socket?.close();
  };
}
