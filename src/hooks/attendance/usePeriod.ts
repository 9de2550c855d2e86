import { addDays } from '@muster/domain/time/calendar';
import { containsDate } from '@muster/domain/time/date-range';
import { useState } from 'react';
import { useProfile } from '../auth/useProfile';
import { getPeriodRange, type PeriodUnit } from './periods';
import { useCurrentWorkDate } from './useCurrentWorkDate';

export type Period = ReturnType<typeof usePeriod>;

/** The selected day, week or month. The current one follows the clock. */
export function usePeriod() {
  const { joined_on: joinedOn } = useProfile();
  const { workDate, latestDate } = useCurrentWorkDate();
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
