import { z } from 'zod';
import type { ClockReading } from '../../device/clock';
import type { KeyValueStore } from '../../device/storage';
import { createStoredValue } from '../storage/stored-value';

/** A queued record can be from an earlier boot. */
const MAX_ANCHOR_COUNT = 50;

const anchorsSchema = z.array(
  z.object({ bootId: z.string(), bootedAtMs: z.number() }),
);

/** An anchor is the server's time at which one of the phone's boots began. */
export function createBootAnchors(stateStore: KeyValueStore) {
  const storedAnchors = createStoredValue(
    stateStore,
    'clock-anchors',
    anchorsSchema,
  );
  let anchors = storedAnchors.read() ?? [];

  return {
    /** The server's time at `reading`; undefined when its boot has no anchor. */
    findServerTime({ bootId, uptimeMs }: ClockReading): number | undefined {
      const anchor = anchors.find(candidate => candidate.bootId === bootId);
      return anchor && anchor.bootedAtMs + uptimeMs;
    },
    setServerTime(
      { bootId, uptimeMs }: ClockReading,
      serverTime: number,
    ): void {
      anchors = [
        ...anchors.filter(anchor => anchor.bootId !== bootId),
        { bootId, bootedAtMs: serverTime - uptimeMs },
      ].slice(-MAX_ANCHOR_COUNT);
      storedAnchors.write(anchors);
    },
  };
}
