import {
  CLOSE_CODE_UNAUTHORIZED,
  HEARTBEAT_INTERVAL_MS,
  STREAM_PATH,
  type StreamMessage,
} from '@muster/domain/changes/stream-protocol';
import { ApiError } from '../http/api-error';

const HANDSHAKE_TIMEOUT_MS = 15_000;
export const HEARTBEAT_TIMEOUT_MS = 1.5 * HEARTBEAT_INTERVAL_MS;

interface SocketOptions {
  serverUrl: string;
  accessToken: string;
  signal: AbortSignal;
  onMessage(message: StreamMessage): void;
}

/**
 * Reads one socket until it closes, times out or `signal` aborts. Rejects with
 * status 401 when the server refuses the token, as an HTTP request would.
 */
export function readSocket({
  serverUrl,
  accessToken,
  signal,
  onMessage,
}: SocketOptions): Promise<void> {
  if (signal.aborted) {
    return Promise.resolve();
  }
  return new Promise((resolve, reject) => {
    const socket = new WebSocket(
      serverUrl.replace(/^http/, 'ws') + STREAM_PATH,
    );
    // A half-open connection reports no event; only missing heartbeats show it.
    let watchdog = setTimeout(closeSocket, HANDSHAKE_TIMEOUT_MS);

    function closeSocket(): void {
      clearTimeout(watchdog);
      signal.removeEventListener('abort', closeSocket);
      socket.onmessage = null;
      socket.onclose = null;
      // Android ignores close() on a socket that is still connecting.
      socket.onopen = () => socket.close();
      socket.close();
      resolve();
    }

    signal.addEventListener('abort', closeSocket);
    socket.onerror = closeSocket;
    socket.onopen = () =>
      socket.send(JSON.stringify({ token: accessToken, heartbeats: true }));
    socket.onmessage = event => {
      clearTimeout(watchdog);
      watchdog = setTimeout(closeSocket, HEARTBEAT_TIMEOUT_MS);
      try {
        onMessage(JSON.parse(event.data));
      } catch (error) {
        console.warn('Handling a stream message failed.', error);
        closeSocket();
      }
    };
    socket.onclose = event => {
      if (event.code === CLOSE_CODE_UNAUTHORIZED) {
        reject(
          new ApiError({
            code: 'unauthorized',
            message: 'The stream refused the access token.',
            status: 401,
          }),
        );
      }
      closeSocket();
    };
  });
}
