import {
  advanceDecisionSchema,
  type Advance,
  type AdvanceStatus,
} from '@muster/domain/advances/schemas';
import { formatMoney } from '@muster/domain/money/format';
import {
  decideAdvance,
  getAdvanceForReview,
} from '../../features/advances/review';
import { parseInput } from '../../core/parse-input';
import {
  advanceSource,
  describeAdvance,
} from '../../features/inbox/sources/advance';
import type { RecordKind } from './record-kind';

function describeInstalments({
  instalments,
  schedule,
  currency,
}: Advance): string {
  if (schedule.length === 0) {
    return instalments.map(amount => formatMoney(amount, currency)).join(' + ');
  }
  return schedule
    .map(
      ({ month, amount, recovered }) =>
        `${month}  ${formatMoney(amount, currency)}  ${recovered ? 'recovered' : 'due'}`,
    )
    .join('\n');
}

function describeOpenAdvance(advance: Advance): string {
  const debt = advance.disbursed_on
    ? `${formatMoney(advance.outstanding, advance.currency)} owed`
    : 'not yet paid out';
  return `${describeAdvance(advance)}, ${debt}`;
}

export const advanceKind: RecordKind<AdvanceStatus> = {
  ...advanceSource,
  decisionStatuses: ['approved', 'rejected', 'disbursed', 'repaid'],

  async getDetail({ context, actor }, id) {
    const advance = await getAdvanceForReview(context.db, actor, id);
    return {
      record: advance,
      fields: {
        Status: advance.status,
        Advance: describeAdvance(advance),
        Instalments: describeInstalments(advance),
        'Still owed':
          advance.disbursed_on &&
          formatMoney(advance.outstanding, advance.currency),
        Reason: advance.reason,
        'Others not repaid':
          advance.other_open_advances.map(describeOpenAdvance).join('\n') ||
          'none',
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
