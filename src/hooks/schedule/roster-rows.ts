import type { DateRange } from '@muster/domain/api/fields';
import type { AttendanceInputs } from '@muster/domain/attendance/schemas';
import { listLeaveOn } from '@muster/domain/schedule/leave-interval';
import type {
  ChangedDay,
  PlanOutline,
} from '@muster/domain/schedule/plan-changes';
import type { RosterDay } from '@muster/domain/schedule/schemas';
import { containsDate } from '@muster/domain/time/date-range';

export interface RosterRow {
  day: RosterDay;
  /** Set on a day that changed since the employee last looked. */
  previous?: PlanOutline;
  /** Later than `day.date` when the row stands for a run of unpublished days. */
  lastDate: string;
}

/** Puts the plans of `home` over those of `days`, keeping the leave that only `days` knows. */
export function applyHomePlans(
  days: RosterDay[],
  home: AttendanceInputs,
  range: DateRange,
): RosterDay[] {
  const daysByDate = new Map(days.map(day => [day.date, day]));
  for (const plan of home.plans.filter(({ date }) =>
    containsDate(range, date),
  )) {
    const pendingLeave = (daysByDate.get(plan.date)?.leave ?? []).filter(
      ({ id, status }) =>
        status === 'pending' &&
        !home.approved_leave.some(leave => leave.id === id),
    );
    daysByDate.set(plan.date, {
      ...plan,
      leave: listLeaveOn([...home.approved_leave, ...pendingLeave], plan),
    });
  }
  return [...daysByDate.values()];
}

function isBlank({ day, previous }: RosterRow): boolean {
  return day.kind === 'unpublished' && day.leave.length === 0 && !previous;
}

/** The changed days before `days`, and then `days` with each blank run as one row. */
export function buildRosterRows(
  days: RosterDay[],
  changes: ChangedDay[],
): RosterRow[] {
  const changesByDate = new Map(
    changes.map(change => [change.plan.date, change]),
  );
  const earlierDays = [...changesByDate.values()]
    .map(({ plan }) => ({ ...plan, leave: [] }))
    .filter(({ date }) => date < (days[0]?.date ?? ''))
    .sort((a, b) => (a.date < b.date ? -1 : 1));

  const rows: RosterRow[] = [];
  for (const day of [...earlierDays, ...days]) {
    const row = {
      day,
      previous: changesByDate.get(day.date)?.previous,
      lastDate: day.date,
    };
    const lastRow = rows.at(-1);
    if (lastRow && isBlank(lastRow) && isBlank(row)) {
      lastRow.lastDate = day.date;
    } else {
      rows.push(row);
    }
  }
  return rows;
}
