import type { Change } from '@muster/domain/changes/schemas';
import {
  CLOSE_CODE_UNAUTHORIZED,
  type StreamMessage,
} from '@muster/domain/changes/stream-protocol';
import type { WebSocket } from 'ws';
import type { Actor } from '../../core/auth/actors';

/** A client further behind is dropped, and catches up through `GET /changes`. */
const MAX_BUFFERED_BYTES = 1024 * 1024;

type Topic = `${'admins' | 'company' | 'employee' | 'credential'}:${string}`;

function listTopics(actor: Actor): Topic[] {
  if (actor.kind === 'admin') {
    return [`admins:${actor.companyId}`, `credential:${actor.adminKeyId}`];
  }
  const ownTopics: Topic[] = [
    `employee:${actor.employeeId}`,
    `credential:${actor.sessionId}`,
  ];
  return actor.isLeaver
    ? ownTopics
    : [...ownTopics, `company:${actor.companyId}`];
}

export function broadcastMessage(
  sockets: Iterable<WebSocket>,
  message: StreamMessage,
): void {
  const payload = Buffer.from(JSON.stringify(message));
  for (const socket of sockets) {
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
      socket.terminate();
    } else {
      socket.send(payload, { binary: false });
    }
  }
}

/** This process's authenticated sockets, indexed by what each may receive. */
export class Subscriptions {
  private readonly socketsByTopic = new Map<Topic, Set<WebSocket>>();
  /** Lets a handshake detect a revocation that raced with its authentication. */
  revocationCount = 0;

  get isEmpty(): boolean {
    return this.socketsByTopic.size === 0;
  }

  addSocket(socket: WebSocket, actor: Actor): void {
    const topics = listTopics(actor);
    for (const topic of topics) {
      this.socketsByTopic.set(topic, this.getSockets(topic).add(socket));
    }
    socket.once('close', () => this.removeSocket(socket, topics));
  }

  deliverChange(companyId: string, change: Change): void {
    const audience: Topic = change.employee_id
      ? `employee:${change.employee_id}`
      : `company:${companyId}`;
    broadcastMessage(this.getSockets(audience), change);
    broadcastMessage(this.getSockets(`admins:${companyId}`), change);
  }

  revokeCredential(credentialId: string): void {
    this.revocationCount += 1;
    for (const socket of this.getSockets(`credential:${credentialId}`)) {
      socket.close(CLOSE_CODE_UNAUTHORIZED);
    }
  }

  private getSockets(topic: Topic): Set<WebSocket> {
    return this.socketsByTopic.get(topic) ?? new Set();
  }

  private removeSocket(socket: WebSocket, topics: Topic[]): void {
    for (const topic of topics) {
      const sockets = this.getSockets(topic);
      sockets.delete(socket);
      if (sockets.size === 0) {
        this.socketsByTopic.delete(topic);
      }
    }
  }
}
