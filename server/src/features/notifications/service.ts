import type { EmployeeActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import { requireRecord } from '../../core/errors';
import { runWrite } from '../../core/writes/run-write';
import { findNotificationPosition, markReadUpTo } from './queries';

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
    write.publishChange({ entity: 'notification', id: newestId, employeeId });
  });
}
