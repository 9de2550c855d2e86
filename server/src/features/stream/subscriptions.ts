import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Change } from '@muster/domain/changes/schemas';
import {
  CLOSE_CODE_TRY_AGAIN,
  CLOSE_CODE_UNAUTHORIZED,
  type StreamMessage,
} from '@muster/domain/changes/stream-protocol';
import type { WebSocket } from 'ws';
import type { Actor } from '../../core/auth/actors';
import { splitIntoBatches } from '../../core/split-into-batches';
import { FetchPacer, PHONES_PER_GROUP } from './fetch-pacer';

/** A client further behind is dropped, and catches up through `GET /changes`. */
const MAX_BUFFERED_BYTES = 1024 * 1024;
/** For each session or key. Every tab of a dashboard may share one admin key. */
export const MAX_SOCKETS = { employee: 4, admin: 32 };

type Topic = `${'admins' | 'company' | 'employee' | 'credential'}:${string}`;

function getCredentialTopic(actor: Actor): Topic {
  return `credential:${actor.kind === 'admin' ? actor.adminKeyId : actor.sessionId}`;
}

function listTopics(actor: Actor): Topic[] {
  if (actor.kind === 'admin') {
    return [`admins:${actor.companyId}`, getCredentialTopic(actor)];
  }
  const ownTopics: Topic[] = [
    `employee:${actor.employeeId}`,
    getCredentialTopic(actor),
  ];
  return actor.isLeaver
    ? ownTopics
    : [...ownTopics, `company:${actor.companyId}`];
}

export function encodeMessage(message: StreamMessage): Buffer {
  return Buffer.from(JSON.stringify(message));
}

export function sendPayload(socket: WebSocket, payload: Buffer): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
    socket.terminate();
  } else {
    socket.send(payload, { binary: false });
  }
}

/** This process's authenticated sockets, indexed by what each may receive. */
export class Subscriptions {
  private readonly socketsByTopic = new Map<Topic, Set<WebSocket>>();
  private readonly topicsBySocket = new Map<WebSocket, Topic[]>();
  private readonly pacer = new FetchPacer();
  /** Lets a handshake detect a revocation that raced with its authentication. */
  revocationCount = 0;

  get isEmpty(): boolean {
    return this.topicsBySocket.size === 0;
  }

  /** Past the cap, the credential's oldest socket closes: it is the likeliest to be dead. */
  addSocket(socket: WebSocket, actor: Actor): void {
    const [oldest, ...others] = this.getSockets(getCredentialTopic(actor));
    if (oldest && others.length + 1 >= MAX_SOCKETS[actor.kind]) {
      this.closeSocket(oldest, CLOSE_CODE_TRY_AGAIN);
    }
    const topics = listTopics(actor);
    this.topicsBySocket.set(socket, topics);
    for (const topic of topics) {
      this.socketsByTopic.set(topic, this.getSockets(topic).add(socket));
    }
    socket.once('close', () => this.removeSocket(socket));
  }

  /** Lets requests run between its groups of phones. */
  async deliverChange(companyId: string, change: Change): Promise<void> {
    const audience: Topic = change.employee_id
      ? `employee:${change.employee_id}`
      : `company:${companyId}`;
    for (const socket of this.getSockets(`admins:${companyId}`)) {
      sendPayload(socket, encodeMessage(change));
    }
    const phones = [...this.getSockets(audience)];
    for (const group of splitIntoBatches(phones, PHONES_PER_GROUP)) {
      const delayMs = this.pacer.assignDelay(companyId, change, group);
      const payload = encodeMessage({
        ...change,
        fetch_delay_ms: delayMs || undefined,
      });
      group.forEach(socket => sendPayload(socket, payload));
      await yieldToEventLoop();
    }
  }

  revokeCredential(credentialId: string): void {
    this.revocationCount += 1;
    for (const socket of this.getSockets(`credential:${credentialId}`)) {
      this.closeSocket(socket, CLOSE_CODE_UNAUTHORIZED);
    }
  }

  /** Makes every client reconnect, and so authenticate again. */
  closeAllSockets(): void {
    this.revocationCount += 1;
    for (const socket of this.topicsBySocket.keys()) {
      this.closeSocket(socket, CLOSE_CODE_TRY_AGAIN);
    }
  }

  private closeSocket(socket: WebSocket, closeCode: number): void {
    this.removeSocket(socket);
    socket.close(closeCode);
  }

  private getSockets(topic: Topic): Set<WebSocket> {
    return this.socketsByTopic.get(topic) ?? new Set();
  }

  private removeSocket(socket: WebSocket): void {
    const topics = this.topicsBySocket.get(socket) ?? [];
    this.topicsBySocket.delete(socket);
    for (const topic of topics) {
      const sockets = this.getSockets(topic);
      sockets.delete(socket);
      if (sockets.size === 0) {
        this.socketsByTopic.delete(topic);
      }
    }
  }
}
