import { getTimeZoneAt } from '@muster/domain/company/zone-history';
import { useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  formatDate,
  formatDateRange,
  formatDayOfMonth,
  formatMonth,
  formatShortDate,
  formatShortMonthName,
  formatWeekday,
} from '../../utils/format-date';
import {
  formatDateTime,
  formatInstantDate,
  formatRelativeTime,
  formatTime,
} from '../../utils/format-instant';
import {
  formatDecimal,
  formatDistance,
  formatDuration,
  formatFileSize,
  formatShortDuration,
} from '../../utils/format-quantity';
import { useNow } from '../app/useNow';
import { DayZoneContext, useZoneHistory } from '../app/useTimeZone';
import { useToday } from '../app/useToday';

/** The formatters, bound to the language, the clock and the company's zone. */
export function useFormat() {
  const { t } = useTranslation();
  const now = useNow();
  const today = useToday();
  const zoneHistory = useZoneHistory();
  const dayZone = useContext(DayZoneContext);

  return useMemo(() => {
    const getTimeZone = (epochMs: number) =>
      dayZone ?? getTimeZoneAt(zoneHistory, epochMs);
    const context = { t, now, today, getTimeZone };
    return {
      formatDate: formatDate.bind(null, context),
      formatShortDate: formatShortDate.bind(null, context),
      formatDateRange: formatDateRange.bind(null, context),
      formatDayOfMonth,
      formatWeekday: formatWeekday.bind(null, t),
      formatMonth: formatMonth.bind(null, t),
      formatShortMonthName: formatShortMonthName.bind(null, t),
      formatTime: formatTime.bind(null, context),
      formatInstantDate: formatInstantDate.bind(null, context),
      formatDateTime: formatDateTime.bind(null, context),
      formatRelativeTime: formatRelativeTime.bind(null, context),
      formatDuration: formatDuration.bind(null, t),
      formatShortDuration: formatShortDuration.bind(null, t),
      formatDecimal: formatDecimal.bind(null, t),
      formatDistance: formatDistance.bind(null, t),
      formatFileSize: formatFileSize.bind(null, t),
    };
  }, [t, now, today, zoneHistory, dayZone]);
}
