import type { PunchEvent } from '../punches/history';
import { countMinutesBetween, type Interval } from '../schedule/interval';
import { toIsoInstant } from '../time/calendar';
import type { EarlyBreakdown, LateBreakdown } from './schemas';

export function getLateBreakdown(
  expected: Interval | null,
  firstIn: PunchEvent | null,
  graceMinutes: number,
): LateBreakdown | null {
  if (!expected || !firstIn || firstIn.source === 'pending') {
    return null;
  }
  const delayMinutes = countMinutesBetween(expected.startMs, firstIn.atMs);
  return {
    expected_at: toIsoInstant(expected.startMs),
    first_in_at: toIsoInstant(firstIn.atMs),
    grace_minutes: graceMinutes,
    minutes: Math.max(0, delayMinutes - graceMinutes),
  };
}

export function getEarlyBreakdown(
  expected: Interval | null,
  lastOut: PunchEvent | null,
  nowMs: number,
): EarlyBreakdown | null {
  if (!expected || !lastOut || lastOut.source === 'pending') {
    return null;
  }
  return {
    expected_at: toIsoInstant(expected.endMs),
    last_out_at: toIsoInstant(lastOut.atMs),
    has_shift_ended: nowMs >= expected.endMs,
    minutes: Math.max(0, countMinutesBetween(lastOut.atMs, expected.endMs)),
  };
}
