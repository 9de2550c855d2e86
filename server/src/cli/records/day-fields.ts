import type { DaySummary } from '@muster/domain/attendance/schemas';
import type { DayPlan } from '@muster/domain/schedule/schemas';
import { listAttendance } from '../../features/attendance/service';
import { formatInstant } from '../../core/format-instant';
import { formatShortId, type Fields } from '../format';
import type { CompanySession } from '../runtime';

export function describePlan({ kind, start_time, end_time }: DayPlan): string {
  return kind === 'work' ? `${start_time}–${end_time}` : kind;
}

/** Every punch of `day` in time order, with a `note` on those that do not count. */
export function listDayPunches(day: DaySummary) {
  return [
    ...day.punches.map(punch => ({ punch, note: '' })),
    ...day.extra_punches.map(punch => ({ punch, note: ', unpaired' })),
    ...day.voided_punches.map(punch => ({ punch, note: ', voided' })),
  ].sort((a, b) => Date.parse(a.punch.taken_at) - Date.parse(b.punch.taken_at));
}

/** The shift and the punches of `date`, as background for a correction. */
export async function loadDayFields(
  { context, actor }: CompanySession,
  employeeId: string,
  date: string,
): Promise<Fields> {
  const query = { employee_id: employeeId, from: date, to: date, limit: 1 };
  const day = (await listAttendance(context, actor, query)).items[0]?.days[0];
  if (!day) {
    return {};
  }
  const punchLines = listDayPunches(day).map(
    ({ punch, note }) =>
      `${formatShortId(punch.id)}  ${formatInstant(punch.taken_at, actor.zoneHistory)} ${punch.type}${note}`,
  );
  return {
    Day: `${date}, ${day.status}, ${day.worked_minutes} min worked`,
    Shift: describePlan(day.plan),
    Punches: punchLines.join('\n') || 'none',
  };
}
