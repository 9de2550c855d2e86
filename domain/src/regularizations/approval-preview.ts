import { computeAttendance } from '../attendance/compute';
import type { AttendanceInputs, DaySummary } from '../attendance/schemas';
import { toUnsyncedPunch } from '../punches/assessment';
import type { Punch } from '../punches/schemas';
import type { ProposedPunch } from './schemas';

const MAX_USUAL_SURPLUS_MIN = 4 * 60;
const MAX_USUAL_DAY_OFF_MIN = 12 * 60;

function listApprovedPunches(proposals: ProposedPunch[]): Punch[] {
  return proposals.flatMap(({ id, date, punch_type: type, proposed_time }) =>
    proposed_time === null
      ? []
      : {
          ...toUnsyncedPunch({ id, type, taken_at: proposed_time }, null, 0),
          source: 'regularized',
          regularized_date: date,
        },
  );
}

/** The day of `date` as it would be if `proposals` and every pending request were approved. */
export function previewApproval(
  date: string,
  proposals: ProposedPunch[],
  inputs: AttendanceInputs,
  nowMs: number,
): DaySummary | undefined {
  const approved = [...inputs.pending_regularizations, ...proposals];
  const keptPunches = inputs.punches.filter(
    ({ id }) => !approved.some(proposal => proposal.replaces_punch_id === id),
  );
  const approvedInputs = {
    ...inputs,
    from: date,
    to: date,
    punches: [...keptPunches, ...listApprovedPunches(approved)],
    pending_regularizations: [],
  };
  return computeAttendance(approvedInputs, nowMs).days[0];
}

/** Whether `day` is so much longer than its shift that a time may be mistyped. */
export function isUnusuallyLong(day: DaySummary): boolean {
  const maxUsualMinutes =
    day.expected_minutes > 0
      ? day.expected_minutes + MAX_USUAL_SURPLUS_MIN
      : MAX_USUAL_DAY_OFF_MIN;
  return day.worked_minutes > maxUsualMinutes;
}
