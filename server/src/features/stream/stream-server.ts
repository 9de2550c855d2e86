import type { Server } from 'node:http';
import {
  CLOSE_CODE_UNAUTHORIZED,
  HEARTBEAT_INTERVAL_MS,
  STREAM_PATH,
  streamHandshakeSchema,
} from '@muster/domain/changes/stream-protocol';
import { WebSocket, WebSocketServer, type RawData } from 'ws';
import { authenticateActor } from '../../core/auth/authenticate';
import type { Context } from '../../core/context';
import { isDatabaseUnavailable } from '../../core/db/errors';
import { startChangeFeed } from './change-feed';
import { Subscriptions, broadcastMessage } from './subscriptions';

const HANDSHAKE_TIMEOUT_MS = 10_000;
const MAX_MESSAGE_BYTES = 4096;
const CLOSE_CODE_TRY_AGAIN_LATER = 1013;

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
  const heartbeatSockets = new WeakSet<WebSocket>();
  const socketsAwaitingPong = new WeakSet<WebSocket>();

  function sendHeartbeat(sockets: WebSocket[]): void {
    broadcastMessage(sockets, { type: 'heartbeat', cursor: feed.getCursor() });
  }

  async function completeHandshake(
    socket: WebSocket,
    message: RawData,
  ): Promise<void> {
    const handshake = streamHandshakeSchema.parse(JSON.parse(String(message)));
    const { revocationCount } = subscriptions;
    const actor = await authenticateActor(context, handshake.token);
    if (socket.readyState !== WebSocket.OPEN) {
      return;
    }
    if (subscriptions.revocationCount !== revocationCount) {
      return completeHandshake(socket, message);
    }
    subscriptions.addSocket(socket, actor);
    if (handshake.heartbeats) {
      heartbeatSockets.add(socket);
      sendHeartbeat([socket]);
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
    socket.on('pong', () => socketsAwaitingPong.delete(socket));
    socket.once('message', message => {
      clearTimeout(handshakeTimer);
      completeHandshake(socket, message).catch(error =>
        socket.close(
          isDatabaseUnavailable(error)
            ? CLOSE_CODE_TRY_AGAIN_LATER
            : CLOSE_CODE_UNAUTHORIZED,
        ),
      );
    });
  }

  function checkSockets(): void {
    const sockets = [...socketServer.clients];
    for (const socket of sockets) {
      if (socketsAwaitingPong.has(socket)) {
        socket.terminate();
      } else {
        socketsAwaitingPong.add(socket);
        socket.ping();
      }
    }
    sendHeartbeat(sockets.filter(socket => heartbeatSockets.has(socket)));
  }

  httpServer.on('upgrade', (request, connection, head) =>
    socketServer.handleUpgrade(request, connection, head, acceptSocket),
  );
  const heartbeatTimer = setInterval(checkSockets, HEARTBEAT_INTERVAL_MS);

  return async function stopStreamServer() {
    clearInterval(heartbeatTimer);
    socketServer.close();
    socketServer.clients.forEach(socket => socket.terminate());
    await feed.stop();
  };
}
