import { z } from 'zod';
import type { Change } from './schemas';

export const STREAM_PATH = '/stream';

export const HEARTBEAT_INTERVAL_MS = 25_000;

/** Close code for a refused token, a sign-out or a deactivation. */
export const CLOSE_CODE_UNAUTHORIZED = 4401;

/** Close code for everything else: reconnect after a delay, with the same token. */
export const CLOSE_CODE_TRY_AGAIN = 1013;

/** The first and only message that a client sends. */
export const streamHandshakeSchema = z.object({
  token: z.string(),
  /** Requests `Heartbeat` messages, for clients that cannot observe pings. */
  heartbeats: z.boolean().default(false),
});

/**
 * The first heartbeat confirms the subscription: every change after its
 * `cursor` arrives on the socket, and `GET /changes` has every change up to it.
 */
interface Heartbeat {
  type: 'heartbeat';
  cursor: string;
}

export interface StreamedChange extends Change {
  /** How long a phone waits before it fetches, when one write reaches many. */
  fetch_delay_ms?: number;
}

export type StreamMessage = StreamedChange | Heartbeat;
