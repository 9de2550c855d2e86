import type { YearToDate } from '@muster/domain/payslips/schemas';
import { useTranslation } from 'react-i18next';
import { SectionFallback } from '../../components/feedback/SectionFallback';
import type { ScreenQuery } from '../../components/layout/screen-query';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { YearToDateCard } from './YearToDateCard';

interface YearToDateSectionProps {
  query: ScreenQuery<YearToDate>;
}

export function YearToDateSection({ query }: YearToDateSectionProps) {
  const { t } = useTranslation('pay');
  const yearToDate = query.data;

  return (
    <>
      <SectionHeader title={t('yearToDate.title')} />
      {yearToDate ? (
        yearToDate.items.map(totals => (
          <YearToDateCard
            key={totals.currency}
            fromMonth={yearToDate.from_month}
            toMonth={yearToDate.to_month}
            totals={totals}
          />
        ))
      ) : (
        <SectionFallback query={query} />
      )}
    </>
  );
}
