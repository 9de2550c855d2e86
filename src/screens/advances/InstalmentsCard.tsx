import { sumAmounts } from '@muster/domain/money/arithmetic';
import { formatMoney } from '@muster/domain/money/format';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/cards/Card';
import { Divider } from '../../components/cards/Divider';
import { ValueRow } from '../../components/cards/ValueRow';

interface InstalmentsCardProps {
  instalments: string[];
  currency: string;
}

/** Months with the same instalment share one row. */
export function InstalmentsCard({
  instalments,
  currency,
}: InstalmentsCardProps) {
  const { t } = useTranslation('advances');

  function renderInstalment(instalment: string) {
    const first = instalments.indexOf(instalment) + 1;
    const last = instalments.lastIndexOf(instalment) + 1;
    const amount = formatMoney(instalment, currency);
    return first === last ? (
      <ValueRow
        key={first}
        label={t('instalments.month', { number: first })}
        value={amount}
      />
    ) : (
      <ValueRow
        key={first}
        label={t('instalments.monthRange', { first, last })}
        value={t('instalments.each', { amount })}
      />
    );
  }

  return (
    <Card>
      {[...new Set(instalments)].map(renderInstalment)}
      <Divider />
      <ValueRow
        isTotal
        label={t('instalments.total')}
        value={formatMoney(sumAmounts(instalments, currency), currency)}
      />
    </Card>
  );
}
