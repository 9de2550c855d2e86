import type { DaySummary } from '@muster/domain/attendance/schemas';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { PunctualityCards } from '../attendance/PunctualityCards';
import { StretchesCard } from '../attendance/StretchesCard';

interface DayPreviewProps {
  recordedDay: DaySummary;
  /** Undefined while the form's punches are incomplete or refused. */
  approvedDay: DaySummary | undefined;
}

export function DayPreview({ recordedDay, approvedDay }: DayPreviewProps) {
  const { t } = useTranslation('regularizations');
  const day = approvedDay ?? recordedDay;
  if (day.stretches.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader
        title={t(approvedDay ? 'form.onceApproved' : 'form.recorded')}
      />
      <StretchesCard day={day} />
      {approvedDay && <PunctualityCards day={approvedDay} />}
    </>
  );
}
