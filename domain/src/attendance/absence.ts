import { getExpectedWork } from './expected-work';
import type { DaySummary } from './schemas';

/** A day's status is `absent` only from its shift's end; this holds from the start. */
export function isAbsentSoFar(day: DaySummary, nowMs: number): boolean {
  const expected = getExpectedWork(day.plan, { approved_leave: day.leave });
  return (
    day.plan.is_attendance_required &&
    day.stretches.length === 0 &&
    expected !== null &&
    nowMs >= expected.startMs
  );
}
