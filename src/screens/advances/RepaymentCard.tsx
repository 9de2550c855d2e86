import { findNextInstalment } from '@muster/domain/advances/repayment';
import type { Advance, Instalment } from '@muster/domain/advances/schemas';
import { formatMoney } from '@muster/domain/money/format';
import { useTranslation } from 'react-i18next';
import { CaptionedRow } from '../../components/cards/CaptionedRow';
import { Card } from '../../components/cards/Card';
import { ValueRow } from '../../components/cards/ValueRow';
import { ProgressBar } from '../../components/charts/ProgressBar';
import { useFormat } from '../../hooks/format/useFormat';

const COLORS_BY_STATE = {
  recovered: 'good',
  next: 'neutral',
  later: 'muted',
} as const;

interface RepaymentCardProps {
  /** One that has been paid out. */
  advance: Advance;
}

export function RepaymentCard({ advance }: RepaymentCardProps) {
  const { schedule, outstanding, currency } = advance;
  const { t } = useTranslation('advances');
  const { formatMonth } = useFormat();
  const nextInstalment = findNextInstalment(advance);

  function renderInstalment(instalment: Instalment) {
    const dueState = instalment === nextInstalment ? 'next' : 'later';
    const state = instalment.recovered ? 'recovered' : dueState;
    return (
      <CaptionedRow
        key={instalment.month}
        label={formatMonth(instalment.month)}
        value={formatMoney(instalment.amount, currency)}
        caption={t(`instalments.${state}`)}
        captionColor={COLORS_BY_STATE[state]}
      />
    );
  }

  return (
    <Card>
      <ValueRow
        isTotal
        label={t('stillOwed')}
        value={formatMoney(outstanding, currency)}
      />
      <ProgressBar
        label={t('instalments.recovered')}
        value={schedule.filter(instalment => instalment.recovered).length}
        max={schedule.length}
      />
      {schedule.map(renderInstalment)}
    </Card>
  );
}
