import {
  advanceStatusSchema,
  type Advance,
  type AdvanceStatus,
} from '@muster/domain/advances/schemas';
import { formatMoney } from '@muster/domain/money/format';
import { mapPage } from '../../../core/db/pagination';
import { listAdvances } from '../../advances/service';
import { buildSummary, type InboxSource } from '../source';

export function describeAdvance({ amount, currency, months }: Advance): string {
  return `${formatMoney(amount, currency)} over ${months} ${months === 1 ? 'month' : 'months'}`;
}

export const advanceSource: InboxSource<AdvanceStatus> = {
  name: 'advance',
  tables: ['advances'],
  statuses: advanceStatusSchema.options,
  waitingStatuses: ['pending', 'approved'],

  async listPage(context, actor, query) {
    const page = await listAdvances(context, actor, query);
    return mapPage(page, advance =>
      buildSummary(advance, advance.created_at, describeAdvance(advance)),
    );
  },
};
