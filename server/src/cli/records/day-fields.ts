import { listAttendance } from '../../features/attendance/service';
import { formatInstant } from '../../core/format-instant';
import { type Fields } from '../format';
import type { CompanySession } from '../runtime';

/** The shift and the punches that count on `date`, as background for a correction. */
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
  const { kind, start_time, end_time } = day.plan;
  const punchLines = day.punches.map(
    punch => `${formatInstant(punch.taken_at, actor.timeZone)} ${punch.type}`,
  );
  return {
    Day: `${date}, ${day.status}, ${day.worked_minutes} min worked`,
    Shift: kind === 'work' ? `${start_time}–${end_time}` : kind,
    Punches: punchLines.join('\n') || 'none',
  };
}
