import assert from 'node:assert/strict';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { test } from 'node:test';
import { WebSocket, WebSocketServer } from 'ws';
import {
  HEARTBEAT_TIMEOUT_MS,
  readSocket,
} from '../../src/services/stream/stream-socket';

Object.assign(globalThis, { WebSocket });

test(
  'the watchdog closes a socket whose heartbeats stop',
  { timeout: 20_000 },
  async t => {
    const silentServer = new WebSocketServer({ host: '127.0.0.1', port: 0 });
    t.after(() => silentServer.close());
    await once(silentServer, 'listening');
    t.mock.timers.enable({ apis: ['setTimeout'] });

    const firstMessage = new Promise(onMessage =>
      readSocket({
        serverUrl: `http://127.0.0.1:${(silentServer.address() as AddressInfo).port}`,
        accessToken: 'token',
        signal: t.signal,
        onMessage,
      }),
    );
    const [socket] = await once(silentServer, 'connection');
    socket.send(JSON.stringify({ type: 'heartbeat', cursor: '0' }));
    await firstMessage;

    t.mock.timers.tick(HEARTBEAT_TIMEOUT_MS);
    await once(socket, 'close');
    assert.equal(silentServer.clients.size, 0);
  },
);
