import {
  advanceDecisionSchema,
  type Advance,
  type AdvanceStatus,
} from '@muster/domain/advances/schemas';
import { formatMoney } from '@muster/domain/money/format';
import {
  decideAdvance,
  getAdvance,
  listAdvances,
} from '../../features/advances/service';
import { collectPages } from '../../core/db/iterate-pages';
import { parseInput } from '../../core/parse-input';
import {
  advanceSource,
  describeAdvance,
} from '../../features/inbox/sources/advance';
import type { RecordKind } from './record-kind';

const OUTSTANDING_STATUSES: AdvanceStatus[] = ['approved', 'disbursed'];

export const advanceKind: RecordKind<AdvanceStatus> = {
  ...advanceSource,
  decisionStatuses: ['approved', 'rejected', 'disbursed', 'repaid'],

  async getDetail({ context, actor }, id) {
    const advance = await getAdvance(context.db, actor, id);
    const employeeAdvances = await collectPages(page =>
      listAdvances(context, actor, {
        ...page,
        employee_id: advance.employee_id,
      }),
    );
    const outstanding = employeeAdvances.filter(
      other => other.id !== id && OUTSTANDING_STATUSES.includes(other.status),
    );
    return {
      record: advance,
      fields: {
        Status: advance.status,
        Advance: describeAdvance(advance),
        Instalments: advance.instalments
          .map(amount => formatMoney(amount, advance.currency))
          .join(' + '),
        Reason: advance.reason,
        'Others not repaid':
          outstanding.map(describeAdvance).join('\n') || 'none',
        Note: advance.reviewer_note,
      },
    };
  },

  saveDecision: ({ context, actor }, id, decision) =>
    decideAdvance(
      context,
      actor,
      id,
      parseInput(advanceDecisionSchema, decision),
    ),
};
