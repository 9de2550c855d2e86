import type { NewLocationPoint } from '@muster/domain/tracking/schemas';
import type { KeyValueStore } from '../../device/storage';
import { runWhileSignedIn } from '../auth/run-while-signed-in';
import { createEmitter } from '../events/emitter';
import {
  combineSubscriptions,
  onForegroundOrReconnect,
} from '../events/subscriptions';
import { createSessionEndedError } from '../http/api-error';
import type { BaseServices } from '../types';
import { isQueued, type NewPunch, type OutboxPunch } from './outbox-format';
import { openPointQueue } from './point-queue';
import { openPunchArchive } from './punch-archive';
import { openPunchQueue } from './punch-queue';
import { buildSelfiePath, deleteSelfieFile } from './selfie-file';
import { createUploader } from './uploader';

const NO_PUNCHES: OutboxPunch[] = [];

/**
 * Punches and location points on their way to the server. Records belong to an
 * employee and outlive the session; only the signed-in employee's are open.
 */
export function createOutbox(
  { device, store, clock, http }: BaseServices,
  outboxStore: KeyValueStore,
) {
  const changes = createEmitter();
  const pointRefusals = createEmitter();
  const pendingWrites = new Map<string, Promise<void>>();
  let currentSession: ReturnType<typeof openSession> | undefined;

  function openSession(employeeId: string, signal: AbortSignal) {
    const punchQueue = openPunchQueue(
      outboxStore,
      employeeId,
      clock,
      changes.emit,
    );
    const pointQueue = openPointQueue(outboxStore, employeeId, changes.emit);
    const archive = openPunchArchive(
      outboxStore,
      employeeId,
      device.files,
      changes.emit,
    );
    const uploader = createUploader(
      {
        device,
        clock,
        http,
        punchQueue,
        pointQueue,
        archive,
        signal,
        onPointsRefused: pointRefusals.emit,
      },
      store,
    );
    return { employeeId, punchQueue, pointQueue, archive, uploader };
  }

  function requireSession() {
    if (!currentSession) {
      throw createSessionEndedError();
    }
    return currentSession;
  }

  /** Resolves when the queues are empty or an attempt has failed; never rejects. */
  async function flush(): Promise<void> {
    await currentSession?.uploader.flushQueues();
  }

  async function storePunch(
    punch: NewPunch,
    selfieUri?: string,
  ): Promise<void> {
    const { employeeId, punchQueue } = requireSession();
    if (punchQueue.hasPunch(punch.id)) {
      return;
    }
    const stamp = clock.createStamp();
    let selfieFile = null;
    try {
      if (selfieUri) {
        selfieFile = buildSelfiePath(employeeId, punch.id);
        await device.files.importFile(selfieUri, selfieFile);
      }
      punchQueue.addPunch(punch, stamp, selfieFile);
    } catch (error) {
      if (!punchQueue.hasPunch(punch.id)) {
        await deleteSelfieFile(device.files, selfieFile);
      }
      throw error;
    }
    void flush();
  }

  /**
   * Resolves once the punch and a copy of the temporary file at `selfieUri` are
   * stored durably, and starts the upload. Idempotent for one `punch.id`.
   */
  function addPunch(punch: NewPunch, selfieUri?: string): Promise<void> {
    const write =
      pendingWrites.get(punch.id) ??
      storePunch(punch, selfieUri).finally(() =>
        pendingWrites.delete(punch.id),
      );
    pendingWrites.set(punch.id, write);
    return write;
  }

  function startSession(employeeId: string) {
    const abortController = new AbortController();
    currentSession = openSession(employeeId, abortController.signal);
    const { archive, punchQueue } = currentSession;
    const unsubscribe = clock.subscribe(punchQueue.updateTimings);
    punchQueue.updateTimings();
    changes.emit();
    void flush();
    return () => {
      unsubscribe();
      abortController.abort();
      currentSession = undefined;
      changes.emit();
      if (store.getState().auth.employeeId !== employeeId) {
        void archive.deleteUploadedSelfies();
      }
    };
  }

  return {
    addPunch,
    /** Stores the point durably. The caller awaits `flush` to upload it. */
    addPoint: (point: NewLocationPoint) =>
      requireSession().pointQueue.addPoint(point, clock.createStamp()),
    flush,
    /** Sends the last 14 days' punches again; the server ignores those that it has. */
    resendPunches(): void {
      currentSession?.archive.requestResend();
      void flush();
    },
    /** Queued, acknowledged and refused punches, oldest first. */
    getPunches: () => currentSession?.punchQueue.getPunches() ?? NO_PUNCHES,
    countPoints: () => currentSession?.pointQueue.countPoints() ?? 0,
    /** Selfies whose punches the server already has. */
    countDueSelfies: () => currentSession?.archive.countDueSelfies() ?? 0,
    hasQueuedRecords: () =>
      currentSession?.uploader.hasQueuedRecords() ?? false,
    /** A queued punch is never removed, whatever `shouldRemove` returns. */
    removeAnsweredPunches: (shouldRemove: (punch: OutboxPunch) => boolean) =>
      currentSession?.punchQueue.removePunches(
        punch => !isQueued(punch) && shouldRemove(punch),
      ),
    /** Stored punches that are damaged, or in a format that this version lacks. */
    countUnreadablePunches: () =>
      currentSession?.punchQueue.countUnreadablePunches() ?? 0,
    removeUnreadablePunches: () =>
      currentSession?.punchQueue.removeUnreadablePunches(),
    subscribe: changes.subscribe,
    /** Reports each batch in which the server refused a point. */
    onPointsRefused: pointRefusals.subscribe,
    start: () =>
      combineSubscriptions([
        runWhileSignedIn(store, startSession),
        onForegroundOrReconnect(device, flush),
        device.tracker.subscribe(flush),
      ]),
  };
}

export type Outbox = ReturnType<typeof createOutbox>;
