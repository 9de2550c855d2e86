import { addDays } from '@muster/domain/time/calendar';
import { containsDate } from '@muster/domain/time/date-range';
import { useState } from 'react';
import { useIsLeaver } from '../auth/useIsLeaver';
import { useProfile } from '../auth/useProfile';
import { getPeriodRange, type PeriodUnit } from './periods';
import { useCurrentWorkDate } from './useCurrentWorkDate';

export type Period = ReturnType<typeof usePeriod>;

/** The selected day, week or month. The current one follows the clock. */
export function usePeriod() {
  const profile = useProfile();
  const { joined_on: joinedOn } = profile.earlier_periods[0] ?? profile;
  const current = useCurrentWorkDate();
  const lastDay = useIsLeaver() ? profile.left_on : null;
  const workDate = lastDay ?? current.workDate;
  const latestDate = lastDay ?? current.latestDate;
  const [unit, setUnit] = useState<PeriodUnit>('week');
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const date = selectedDate ?? workDate;
  const range = getPeriodRange(unit, date);

  function selectPeriodOf(targetDate: string): void {
    const isCurrent = containsDate(getPeriodRange(unit, targetDate), workDate);
    setSelectedDate(isCurrent ? null : targetDate);
  }

  return {
    unit,
    date,
    range,
    latestDate,
    setUnit,
    hasPrevious: range.from > joinedOn,
    hasNext: range.to < latestDate,
    selectPrevious: () => selectPeriodOf(addDays(range.from, -1)),
    selectNext: () => selectPeriodOf(addDays(range.to, 1)),
  };
}
