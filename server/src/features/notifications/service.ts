import type { EmployeeActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import { requireRecord } from '../../core/errors';
import { runWrite } from '../../core/writes/run-write';
import { markIdsRead, setReadFlagsUpTo, type ReadableEntity } from './queries';

/** Marks `newestId` and everything older, so that what arrived meanwhile stays unread. */
export function markReadUpTo(
  context: Context,
  actor: EmployeeActor,
  entity: ReadableEntity,
  newestId: string,
): Promise<void> {
  return runWrite(context, actor, async write => {
    const newest = requireRecord(
      await setReadFlagsUpTo(write.db, entity, actor.employeeId, newestId),
      entity.replace('_', ' '),
    );
    write.publishChange(entity, newest);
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
