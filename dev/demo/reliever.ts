import type { NewShiftTerms } from '@muster/domain/schedule/schemas';
import { DAY_MS, HOUR_MS, addDays } from '@muster/domain/time/calendar';
import {
  assignPattern,
  createPattern,
} from '../../server/src/features/schedule/pattern-service';
import { putShifts } from '../../server/src/features/schedule/shift-service';
import type { Seeder } from './demo-seed';

const PUBLISHED_DAY_COUNT = 9;
const DAY_SHIFT: NewShiftTerms = {
  kind: 'work',
  start_time: '08:00',
  end_time: '16:00',
};
const LATE_SHIFT: NewShiftTerms = {
  kind: 'work',
  start_time: '15:00',
  end_time: '23:00',
};
const DAY_OFF: NewShiftTerms = { kind: 'week_off' };

/** A rotation over both sites that runs out soon, with two changes not seen yet. */
export const seedReliever: Seeder = async seed => {
  const { context, clock, now, today, admin, sites } = seed;
  const { employeeId } = seed.employees.reliever;
  const depotShift = { ...DAY_SHIFT, site_id: sites.depot.id };

  clock.setTime(now - 30 * DAY_MS);
  const { id } = await createPattern(context, admin, {
    name: 'Relief',
    days: [LATE_SHIFT, LATE_SHIFT, DAY_OFF, depotShift, depotShift, DAY_OFF],
    works_on_holidays: true,
  });
  await assignPattern(context, admin, [employeeId], {
    pattern_id: id,
    starts_on: today,
  });
  await assignPattern(context, admin, [employeeId], {
    pattern_id: null,
    starts_on: addDays(today, PUBLISHED_DAY_COUNT),
  });

  clock.setTime(now - HOUR_MS);
  const shifts = [1, 2].map(dayCount => ({
    ...depotShift,
    employee_id: employeeId,
    date: addDays(today, dayCount),
    works_on_holiday: true,
  }));
  await putShifts(context, admin, shifts);
};
