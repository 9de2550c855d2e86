import type { Advance } from '@muster/domain/advances/schemas';
import { formatMoney } from '@muster/domain/money/format';
import { useTranslation } from 'react-i18next';
import { CaptionedRow } from '../../components/cards/CaptionedRow';
import { Card } from '../../components/cards/Card';
import { useFormat } from '../../hooks/format/useFormat';

interface OpenAdvancesCardProps {
  advances: Advance[];
}

export function OpenAdvancesCard({ advances }: OpenAdvancesCardProps) {
  const { t } = useTranslation('advances');
  const { formatInstantDate } = useFormat();

  return (
    <Card>
      {advances.map(
        ({ id, amount, outstanding, currency, created_at, disbursed_on }) => (
          <CaptionedRow
            key={id}
            label={t(disbursed_on ? 'stillOwed' : 'form.awaitingPayout')}
            value={formatMoney(disbursed_on ? outstanding : amount, currency)}
            valueWeight="bold"
            caption={t('form.earlierAdvance', {
              amount: formatMoney(amount, currency),
              date: formatInstantDate(created_at),
            })}
          />
        ),
      )}
    </Card>
  );
}
