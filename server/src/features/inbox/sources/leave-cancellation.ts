import {
  leaveStatusSchema,
  type LeaveCancellation,
  type LeaveStatus,
} from '@muster/domain/leave/schemas';
import { mapPage } from '../../../core/db/pagination';
import { listLeaveCancellations } from '../../leave/cancellation-queries';
import { buildSummary, type InboxSource } from '../source';
import { describeDates } from './leave';

export function describeCancellation({
  leave_type_name,
  start_date,
  end_date,
}: LeaveCancellation): string {
  return `${leave_type_name}, ${describeDates(start_date, end_date)}`;
}

export const cancellationSource: InboxSource<LeaveStatus> = {
  name: 'cancellation',
  tables: ['leave_cancellations'],
  statuses: leaveStatusSchema.options,
  waitingStatuses: ['pending'],

  async listPage({ db }, actor, query) {
    const page = await listLeaveCancellations(db, actor, query);
    return mapPage(page, record =>
      buildSummary(record, record.created_at, describeCancellation(record)),
    );
  },
};
