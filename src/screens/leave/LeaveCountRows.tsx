import { FULL_DAY_HOURS } from '@muster/domain/leave/count';
import type { LeaveRequest } from '@muster/domain/leave/schemas';
import { useTranslation } from 'react-i18next';
import { ValueRow } from '../../components/cards/ValueRow';
import { useFormat } from '../../hooks/format/useFormat';
import { useLeaveFormat } from '../../hooks/leave/useLeaveFormat';

type LeaveCountRowsProps = Pick<LeaveRequest, 'unit' | 'hours' | 'charges'>;

/** The counted total and, when it spans two years, each year's share. */
export function LeaveCountRows({ unit, hours, charges }: LeaveCountRowsProps) {
  const { t } = useTranslation('leave');
  const { formatDecimal } = useFormat();
  const { formatAmount } = useLeaveFormat();
  const isHourly = unit === 'hourly';

  return (
    <>
      <ValueRow
        label={t(isHourly ? 'preview.hoursCounted' : 'preview.daysCounted')}
        value={formatDecimal(isHourly ? hours : hours / FULL_DAY_HOURS)}
        valueWeight="bold"
      />
      {charges.length > 1 &&
        charges.map(charge => (
          <ValueRow
            key={charge.year}
            label={t('preview.fromYear', { year: charge.year })}
            value={formatAmount(charge.hours)}
          />
        ))}
    </>
  );
}
