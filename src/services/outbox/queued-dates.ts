import type { AttendanceInputs } from '@muster/domain/attendance/schemas';
import { pairPunches } from '@muster/domain/punches/pairing';
import { toLocalDate } from '@muster/domain/time/zone';
import { toPunch } from './local-punches';
import { isQueued, type OutboxPunch } from './outbox-format';

/** The work date of each queued punch, or its calendar date if it predates `inputs`. */
export function listQueuedDates(
  outboxPunches: OutboxPunch[],
  inputs: AttendanceInputs,
): string[] {
  const { intervals } = pairPunches(inputs);
  return outboxPunches.filter(isQueued).map(punch => {
    const { id, taken_at } = toPunch(punch, null);
    const interval = intervals.find(
      candidate => candidate.in.id === id || candidate.out?.id === id,
    );
    return interval?.date ?? toLocalDate(Date.parse(taken_at), inputs.timezone);
  });
}
