import { once } from 'node:events';
import type { StreamedChange } from '@muster/domain/changes/stream-protocol';
import { WebSocket } from 'ws';
import { waitUntil } from './wait-until';

/** Opens `/stream`, and resolves once the server has accepted or refused `token`. */
export async function openTestSocket(serverUrl: string, token: string) {
  const socket = new WebSocket(`${serverUrl}/stream`);
  const state = {
    socket,
    changes: [] as StreamedChange[],
    isSubscribed: false,
    closeCode: undefined as number | undefined,
  };
  socket.on('close', code => {
    state.closeCode = code;
  });
  socket.on('message', data => {
    const message = JSON.parse(String(data));
    if (message.type === 'heartbeat') {
      state.isSubscribed = true;
    } else {
      state.changes.push(message);
    }
  });

  await once(socket, 'open');
  socket.send(JSON.stringify({ token, heartbeats: true }));
  await waitUntil(() => state.isSubscribed || state.closeCode);
  return state;
}
