import { mergeLocalPunches } from '@muster/domain/attendance/compute';
import type { AttendanceInputs } from '@muster/domain/attendance/schemas';
import { toUnsyncedPunch } from '@muster/domain/punches/assessment';
import type { Punch } from '@muster/domain/punches/schemas';
import type { SiteSources } from '@muster/domain/sites/punch-sites';
import type { AssignmentHistory } from '@muster/domain/sites/schemas';
import { toIsoInstant } from '@muster/domain/time/calendar';
import { isRefused, type OutboxPunch } from './outbox-format';

/** The punch as the server has stored it, or will. */
export function toPunch(
  { record, answer }: OutboxPunch,
  siteSources: SiteSources | null,
): Punch {
  return {
    ...toUnsyncedPunch(record, siteSources, answer?.correctionMs),
    synced_at: answer ? toIsoInstant(answer.answeredAt) : null,
  };
}

/** Adds the queued and acknowledged punches that `inputs` lacks. */
export function addLocalPunches(
  inputs: AttendanceInputs,
  outboxPunches: OutboxPunch[],
  employment: AssignmentHistory,
): AttendanceInputs {
  return mergeLocalPunches(
    inputs,
    outboxPunches
      .filter(punch => !isRefused(punch))
      .map(punch => toPunch(punch, { ...inputs, employment })),
  );
}
