import type { EmployeeActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import { requireRecord } from '../../core/errors';
import { runWrite } from '../../core/writes/run-write';
import { findNotificationPosition, markIdsRead, markReadUpTo } from './queries';

export function markNotificationsRead(
  context: Context,
  actor: EmployeeActor,
  newestId: string,
): Promise<void> {
  const { employeeId } = actor;
  return runWrite(context, actor, async write => {
    const newest = requireRecord(
      await findNotificationPosition(write.db, employeeId, newestId),
      'notification',
    );
    await markReadUpTo(write.db, employeeId, newest.position);
    write.publishChange('notification', {
      id: newestId,
      employee_id: employeeId,
    });
  });
}

export function markSelectedNotificationsRead(
  context: Context,
  actor: EmployeeActor,
  ids: string[],
): Promise<void> {
  const { employeeId } = actor;
  return runWrite(context, actor, async write => {
    for (const { id } of await markIdsRead(write.db, employeeId, ids)) {
      write.publishChange('notification', { id, employee_id: employeeId });
    }
  });
}
