import type { Regularization } from '@muster/domain/regularizations/schemas';
import { useTranslation } from 'react-i18next';
import { Timeline, type TimelineStep } from '../../components/cards/Timeline';
import { useFormat } from '../../hooks/format/useFormat';
import { STATUS_TONES } from './status-tones';

interface RequestHistoryProps {
  regularization: Regularization;
}

/** Who asked for a correction and who decided it, when and why. */
export function RequestHistory({ regularization }: RequestHistoryProps) {
  const { t } = useTranslation('regularizations', { keyPrefix: 'history' });
  const { formatDateTime } = useFormat();
  const { created_at, created_by, decisions, reason } = regularization;

  const firstStep: TimelineStep = {
    title: created_by ? t('corrected', { name: created_by }) : t('requested'),
    caption: formatDateTime(created_at),
    note: reason,
    tone: 'neutral',
  };
  const decisionSteps = decisions.map((decision, index): TimelineStep => {
    const { status, decided_by, decided_at, reviewer_note } = decision;
    const isReversal = decisions[index - 1]?.status === 'approved';
    return {
      title: t(isReversal ? 'reversed' : status, {
        name: decided_by ?? t('admin'),
      }),
      caption: formatDateTime(decided_at),
      note: reviewer_note,
      tone: STATUS_TONES[status],
    };
  });
  // An admin's own correction is approved as it is made.
  return (
    <Timeline steps={[firstStep, ...decisionSteps.slice(created_by ? 1 : 0)]} />
  );
}
