import { scheduleEndpoints } from '@muster/domain/schedule/endpoints';
import { getYear } from '@muster/domain/time/calendar';
import { useState } from 'react';
import { usePagedQuery } from '../api/usePagedQuery';
import { useToday } from '../app/useToday';

function useHolidays(year: number) {
  return usePagedQuery(scheduleEndpoints.listHolidays, { query: { year } });
}

/** The holidays of last, this or next year. */
export function useHolidayCalendar() {
  const today = useToday();
  const currentYear = getYear(today);
  const [year, setYear] = useState(currentYear);
  const query = useHolidays(year);
  // Next year's first holiday is the next one only when this year has none left.
  const { data: currentHolidays } = useHolidays(currentYear);
  const nextHoliday = currentHolidays
    ?.concat(query.data ?? [])
    .find(holiday => holiday.date >= today);

  return {
    query,
    year,
    setYear,
    hasPreviousYear: year >= currentYear,
    hasNextYear: year <= currentYear,
    nextHoliday,
  };
}
