import type {AppPlatform} from '../platform/platform';
import type {ApiSession} from './apiSession';
import type {
  LiveAuthentication,
  LiveMessage,
  LiveRecord,
  LiveTopic,
} from '../types/api.generated';
import {getBackoffDelayMs} from './backoff';
import {logRejections} from './errorReporting';

export const LIVE_TOPICS = [
  'transactions',
  'students',
  'categories',
  'payment_methods',
  'settings',
  'money_accounts',
  'users',
  'recurring_transactions',
  'profile',
] as const satisfies LiveTopic[];

const TOKEN_REJECTED_CLOSE_CODE = 4401;

/** Reports every change from now on, and reconnects with backoff. Returns the stop function. */
export function startLiveUpdates(
  platform: AppPlatform,
  apiSession: ApiSession,
  onChange: (change: {topics: LiveTopic[]; records: LiveRecord[]}) => void,
): () => void {
  const startTime = Date.now();
  let isStopped = false;
  let failureCount = 0;
  let socket: WebSocket | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function handleMessage(message: LiveMessage) {
    if (isStopped) {
      return;
    }
    const isReconnect = failureCount > 0;
    failureCount = 0;
    if (message.type === 'changed') {
      onChange(message);
    } else if (isReconnect || message.unchanged_ms <= Date.now() - startTime) {
      // A change since `startTime` may have been made while no socket was open.
      onChange({topics: [...LIVE_TOPICS], records: []});
    }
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
    socket?.close();
  };
}
