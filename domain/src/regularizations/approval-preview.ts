import { computeAttendance } from '../attendance/compute';
import type { AttendanceInputs, DaySummary } from '../attendance/schemas';
import { toUnsyncedPunch } from '../punches/assessment';
import type { Punch } from '../punches/schemas';
import type { ProposedPunch } from './schemas';

function toApprovedPunch(proposal: ProposedPunch): Punch {
  const record = {
    id: proposal.id,
    type: proposal.punch_type,
    taken_at: proposal.proposed_time,
  };
  return {
    ...toUnsyncedPunch(record, null, 0),
    source: 'regularized',
    regularized_date: proposal.date,
  };
}

/** The day of `date` as it would be if `proposals` were approved. */
export function previewApproval(
  date: string,
  proposals: ProposedPunch[],
  inputs: AttendanceInputs,
  nowMs: number,
): DaySummary | undefined {
  const proposalIds = new Set(proposals.map(proposal => proposal.id));
  const approvedInputs = {
    ...inputs,
    from: date,
    to: date,
    punches: [...inputs.punches, ...proposals.map(toApprovedPunch)],
    pending_regularizations: inputs.pending_regularizations.filter(
      pending => !proposalIds.has(pending.id),
    ),
  };
  return computeAttendance(approvedInputs, nowMs).days[0];
}
