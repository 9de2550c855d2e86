import { MAX_BATCH_SIZE } from '@muster/domain/api/batch';
import type { NewLocationPoint } from '@muster/domain/tracking/schemas';
import type { KeyValueStore } from '../../device/storage';
import type { ClockStamp } from '../clock/corrected-clock';
import { listKeys, parseStoredJson } from '../storage/stored-value';
import {
  FORMAT_VERSION,
  buildKey,
  buildKeyPrefix,
  getNextSequence,
  outboxPointSchema,
} from './outbox-format';

interface QueuedPoint {
  key: string;
  record: { id: string };
  stamp: ClockStamp | undefined;
}

/**
 * One employee's location points, oldest first. Each has its own storage key
 * and only the keys are held in memory, so adding one takes constant time.
 */
export function openPointQueue(
  outboxStore: KeyValueStore,
  employeeId: string,
  onChange: () => void,
) {
  const keyPrefix = buildKeyPrefix(employeeId, 'point');
  const storedKeys = listKeys(outboxStore, keyPrefix);
  const keys = new Set(storedKeys);
  let nextSequence = getNextSequence(storedKeys);

  function addPoint(record: NewLocationPoint, stamp: ClockStamp): void {
    const key = buildKey(keyPrefix, nextSequence++, record.id);
    outboxStore.setItem(
      key,
      JSON.stringify({ version: FORMAT_VERSION, record, stamp }),
    );
    keys.add(key);
    onChange();
  }

  function readBatch(): QueuedPoint[] {
    const batch: QueuedPoint[] = [];
    for (const key of keys) {
      const point = parseStoredJson(
        outboxStore.getItem(key),
        outboxPointSchema,
      );
      if (point) {
        batch.push({ key, record: point.record, stamp: point.stamp });
      } else {
        keys.delete(key);
        onChange();
      }
      if (batch.length === MAX_BATCH_SIZE) {
        break;
      }
    }
    return batch;
  }

  function removePoints(points: QueuedPoint[]): void {
    for (const { key } of points) {
      outboxStore.removeItem(key);
      keys.delete(key);
    }
    onChange();
  }

  return { countPoints: () => keys.size, addPoint, readBatch, removePoints };
}

export type PointQueue = ReturnType<typeof openPointQueue>;
