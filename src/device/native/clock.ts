import { v4 as createUuid } from 'uuid';
import type { Clock } from '../clock';
import NativeBootClock from './specs/NativeBootClock';

export function createClock(): Clock {
  // A process lives within one boot, so an id of its own is a safe substitute.
  const bootId = NativeBootClock.getBootId() || createUuid();
  return {
    now: () => Date.now(),
    takeReading: () => ({
      wallMs: Date.now(),
      uptimeMs: NativeBootClock.getUptimeMs(),
      bootId,
    }),
  };
}
