import type { Server } from 'node:http';
import {
  CLOSE_CODE_TRY_AGAIN,
  CLOSE_CODE_UNAUTHORIZED,
  HEARTBEAT_INTERVAL_MS,
  STREAM_PATH,
  streamHandshakeSchema,
} from '@muster/domain/changes/stream-protocol';
import { WebSocket, WebSocketServer, type RawData } from 'ws';
import { authenticateActor } from '../../core/auth/authenticate';
import type { Context } from '../../core/context';
import { ServiceError, createUnauthorizedError } from '../../core/errors';
import { assertCapacity } from '../../core/http/admission';
import { startChangeFeed } from './change-feed';
import { Subscriptions, encodeMessage, sendPayload } from './subscriptions';

const HANDSHAKE_TIMEOUT_MS = 10_000;
const MAX_MESSAGE_BYTES = 4096;

function parseHandshake(message: RawData) {
  try {
    return streamHandshakeSchema.parse(JSON.parse(String(message)));
  } catch {
    throw createUnauthorizedError();
  }
}

/** Only a refused token makes a phone refresh it, or sign out. */
function getCloseCode(error: unknown): number {
  return error instanceof ServiceError && [401, 403].includes(error.status)
    ? CLOSE_CODE_UNAUTHORIZED
    : CLOSE_CODE_TRY_AGAIN;
}

/** Each socket has its own timer, because pinging thousands at once would delay punches. */
function startPinging(socket: WebSocket, onPing: () => void): void {
  let isAwaitingPong = false;
  const timer = setInterval(() => {
    if (isAwaitingPong) {
      socket.terminate();
    } else {
      isAwaitingPong = true;
      socket.ping();
      onPing();
    }
  }, HEARTBEAT_INTERVAL_MS);
  socket.on('pong', () => {
    isAwaitingPong = false;
  });
  socket.once('close', () => clearInterval(timer));
}

/** Serves the WebSocket at `STREAM_PATH`. Resolves with the function that stops it. */
export async function startStreamServer(
  context: Context,
  httpServer: Server,
): Promise<() => Promise<void>> {
  const subscriptions = new Subscriptions();
  const feed = await startChangeFeed(context, subscriptions);
  const socketServer = new WebSocketServer({
    noServer: true,
    path: STREAM_PATH,
    maxPayload: MAX_MESSAGE_BYTES,
  });

  async function completeHandshake(
    socket: WebSocket,
    message: RawData,
  ): Promise<void> {
    const { token, heartbeats } = parseHandshake(message);
    assertCapacity(context);
    const { revocationCount } = subscriptions;
    const actor = await authenticateActor(context, token);

    function sendHeartbeat(): void {
      if (heartbeats) {
        const cursor = feed.getCursor();
        sendPayload(socket, encodeMessage({ type: 'heartbeat', cursor }));
      }
    }

    const isActorCurrent = await feed.runBetweenDeliveries(() => {
      if (subscriptions.revocationCount !== revocationCount) {
        return false;
      }
      if (socket.readyState === WebSocket.OPEN) {
        subscriptions.addSocket(socket, actor);
        sendHeartbeat();
        startPinging(socket, sendHeartbeat);
      }
      return true;
    });
    if (!isActorCurrent) {
      await completeHandshake(socket, message);
    }
  }

  function acceptSocket(socket: WebSocket): void {
    const handshakeTimer = setTimeout(
      () => socket.terminate(),
      HANDSHAKE_TIMEOUT_MS,
    ).unref();
    socket.on('error', error =>
      context.logger.debug({ err: error }, 'socket protocol error'),
    );
    socket.once('message', message => {
      clearTimeout(handshakeTimer);
      completeHandshake(socket, message).catch(error =>
        socket.close(getCloseCode(error)),
      );
    });
  }

  httpServer.on('upgrade', (request, connection, head) =>
    socketServer.handleUpgrade(request, connection, head, acceptSocket),
  );

  return async function stopStreamServer() {
    socketServer.close();
    socketServer.clients.forEach(socket => socket.terminate());
    await feed.stop();
  };
}
