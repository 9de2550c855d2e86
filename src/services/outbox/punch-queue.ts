import type { KeyValueStore } from '../../device/storage';
import type { ClockStamp, CorrectedClock } from '../clock/corrected-clock';
import {
  listKeys,
  parseStoredJson,
  tryWriteJson,
} from '../storage/stored-value';
import {
  FORMAT_VERSION,
  buildKey,
  buildKeyPrefix,
  getNextSequence,
  isQueued,
  outboxPunchSchema,
  type NewPunch,
  type OutboxPunch,
} from './outbox-format';

/** One employee's punches, oldest first, each under its own storage key. */
export function openPunchQueue(
  outboxStore: KeyValueStore,
  employeeId: string,
  clock: CorrectedClock,
  onChange: () => void,
) {
  const keyPrefix = buildKeyPrefix(employeeId, 'punch');
  const storedKeys = listKeys(outboxStore, keyPrefix);
  const getKey = ({ sequence, record }: OutboxPunch) =>
    buildKey(keyPrefix, sequence, record.id);
  let nextSequence = getNextSequence(storedKeys);
  let punches = storedKeys.flatMap(
    key => parseStoredJson(outboxStore.getItem(key), outboxPunchSchema) ?? [],
  );
  const readableKeys = new Set(punches.map(getKey));
  let unreadableKeys = storedKeys.filter(key => !readableKeys.has(key));

  const hasPunch = (id: string) =>
    punches.some(punch => punch.record.id === id);

  function addPunch(
    record: NewPunch,
    stamp: ClockStamp,
    selfieFile: string | null,
  ): void {
    const punch: OutboxPunch = {
      version: FORMAT_VERSION,
      sequence: nextSequence++,
      record: { ...record, ...clock.getTiming(stamp) },
      stamp,
      selfieFile,
      selfieUploadCount: 0,
      answer: null,
    };
    outboxStore.setItem(getKey(punch), JSON.stringify(punch));
    punches = [...punches, punch];
    onChange();
  }

  /** A failed write is harmless: after a restart, the upload step is repeated. */
  function updatePunch(punch: OutboxPunch): void {
    tryWriteJson(outboxStore, getKey(punch), punch);
    punches = punches.map(other =>
      other.record.id === punch.record.id ? punch : other,
    );
    onChange();
  }

  /** Applies an anchor that was set or moved after the punches were queued. */
  function updateTimings(): void {
    for (const punch of punches.filter(isQueued)) {
      const record = { ...punch.record, ...clock.getTiming(punch.stamp) };
      if (
        record.clock_offset_ms !== punch.record.clock_offset_ms ||
        record.time_verified !== punch.record.time_verified
      ) {
        updatePunch({ ...punch, record });
      }
    }
  }

  function removePunches(shouldRemove: (punch: OutboxPunch) => boolean): void {
    const removedPunches = punches.filter(shouldRemove);
    if (removedPunches.length > 0) {
      removedPunches.forEach(punch => outboxStore.removeItem(getKey(punch)));
      punches = punches.filter(punch => !removedPunches.includes(punch));
      onChange();
    }
  }

  function removeUnreadablePunches(): void {
    unreadableKeys.forEach(key => outboxStore.removeItem(key));
    unreadableKeys = [];
    onChange();
  }

  return {
    getPunches: () => punches,
    hasPunch,
    addPunch,
    updatePunch,
    updateTimings,
    removePunches,
    countUnreadablePunches: () => unreadableKeys.length,
    removeUnreadablePunches,
  };
}

export type PunchQueue = ReturnType<typeof openPunchQueue>;
