import type { EmployeeAttendance } from '@muster/domain/attendance/admin-endpoints';
import { isAbsentSoFar } from '@muster/domain/attendance/absence';
import type { AdminActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import { collectPages } from '../../core/db/iterate-pages';
import { listAttendance } from './service';

/** Those whose shift on `date` has started, and who have not punched in for it. */
export function listAbsentees(
  context: Context,
  actor: AdminActor,
  date: string,
): Promise<EmployeeAttendance[]> {
  const nowMs = context.clock.now();
  return collectPages(async query => {
    const page = await listAttendance(context, actor, {
      ...query,
      from: date,
      to: date,
    });
    const items = page.items.filter(({ days }) =>
      days.some(day => isAbsentSoFar(day, nowMs)),
    );
    return { ...page, items };
  });
}
