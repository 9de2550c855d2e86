import type { Notification } from '@muster/domain/notifications/schemas';
import { getMonth } from '@muster/domain/time/calendar';
import { toPreviewText } from '../../utils/preview-text';
import { useCategoryLabel } from '../format/useCategoryLabel';
import { useFormat } from '../format/useFormat';

/** Says which record `notification` is about, such as "Casual · 15 – 17 Feb". */
export function useRecordLabel(notification: Notification): string {
  const { entity, record_name, record_date, record_end_date } = notification;
  const { formatDateRange, formatMonth } = useFormat();
  const getCategoryLabel = useCategoryLabel('expenses');

  function formatName(name: string): string {
    return entity === 'expense_claim'
      ? getCategoryLabel(name)
      : toPreviewText(name);
  }

  function formatPeriod(date: string): string {
    return entity === 'payslip'
      ? formatMonth(getMonth(date))
      : formatDateRange(date, record_end_date ?? date);
  }

  const parts = [
    record_name && formatName(record_name),
    record_date && formatPeriod(record_date),
  ];
  return parts.filter(Boolean).join(' · ');
}
