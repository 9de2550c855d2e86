import type { StreamMessage } from '@muster/domain/changes/stream-protocol';
import { watchStore } from '../../redux/store';
import { runWhileSignedIn } from '../auth/run-while-signed-in';
import type { TokenManager } from '../auth/token-manager';
import { createBackoffTimer } from '../events/backoff-timer';
import { combineSubscriptions, onForeground } from '../events/subscriptions';
import type { BaseServices } from '../types';
import { createChangeDelay } from './change-delay';
import { createChangeFeed } from './change-feed';
import { HEARTBEAT_TIMEOUT_MS, readSocket } from './stream-socket';

const MAX_RECONNECT_DELAY_MS = 30_000;

/** Keeps one socket open during a session, and catches up after each gap. */
export function createChangeStream(
  { device, store, stateStore, http }: BaseServices,
  tokens: TokenManager,
) {
  const feed = createChangeFeed(http, stateStore);
  const delay = createChangeDelay(feed.deliverChange);
  const backoff = createBackoffTimer(openConnection, MAX_RECONNECT_DELAY_MS);
  let currentSession: AbortController | undefined;
  let currentConnection: AbortController | undefined;
  /** Undefined unless the current connection has caught up. */
  let lastMessageAt: number | undefined;

  function requireCatchUp(): void {
    lastMessageAt = undefined;
    delay.discardChanges();
  }

  function closeConnection(): void {
    currentConnection?.abort();
    currentConnection = undefined;
    requireCatchUp();
  }

  async function handleMessage(
    message: StreamMessage,
    signal: AbortSignal,
  ): Promise<void> {
    if (signal.aborted) {
      return;
    }
    if ('entity' in message) {
      delay.addChange(message);
    } else if (lastMessageAt === undefined) {
      await feed.fetchMissedChanges(message.cursor, signal);
    }
    if (!signal.aborted) {
      lastMessageAt = device.clock.takeReading().uptimeMs;
      backoff.reset();
    }
  }

  async function openConnection(): Promise<void> {
    closeConnection();
    if (!device.network.isOnline()) {
      return;
    }
    const connection = new AbortController();
    const { signal } = connection;
    currentConnection = connection;

    // Messages are handled in sequence, so live changes wait for the catch-up.
    let messageQueue = Promise.resolve();
    function enqueueMessage(message: StreamMessage): void {
      messageQueue = messageQueue
        .then(() => handleMessage(message, signal))
        .catch(() => connection.abort());
    }

    // A token refresh opens a second socket, which has its own gap to catch up on.
    function openSocket(accessToken: string): Promise<void> {
      messageQueue = messageQueue.then(() => {
        if (!signal.aborted) {
          requireCatchUp();
        }
      });
      return readSocket({
        serverUrl: device.serverUrl,
        accessToken,
        signal,
        onMessage: enqueueMessage,
      });
    }

    await Promise.allSettled([tokens.runAuthorized(openSocket)]);
    if (currentConnection === connection) {
      closeConnection();
      backoff.scheduleRetry();
    }
  }

  /** Also false after a suspension, during which the watchdog cannot fire. */
  function isLive(): boolean {
    return (
      lastMessageAt !== undefined &&
      device.clock.takeReading().uptimeMs - lastMessageAt < HEARTBEAT_TIMEOUT_MS
    );
  }

  async function fetchChanges(): Promise<void> {
    if (currentSession?.signal.aborted === false) {
      await Promise.allSettled([feed.fetchChanges(currentSession.signal)]);
    }
  }

  function startSession() {
    const session = new AbortController();
    currentSession = session;
    void openConnection();
    return combineSubscriptions([
      device.network.subscribe(openConnection),
      onForeground(device, () => {
        if (!isLive()) {
          void openConnection();
        }
      }),
      backoff.reset,
      closeConnection,
      () => session.abort(),
    ]);
  }

  return {
    isLive,
    /** Catches up over HTTP, with no socket and no timer. Never rejects. */
    fetchChanges,
    /** Every change, oldest first and at least once. */
    onChange: feed.onChange,
    /** Up to the given cursor, changes may be missing or undone: after a sign-in, a restore or pruning. */
    onReset: feed.onReset,
    start: () =>
      combineSubscriptions([
        watchStore(store, state => state.auth.employeeId, feed.clearCursor),
        runWhileSignedIn(store, startSession),
      ]),
  };
}

export type ChangeStream = ReturnType<typeof createChangeStream>;
