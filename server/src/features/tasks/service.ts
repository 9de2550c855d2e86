import { hasValues } from '@muster/domain/api/changed-values';
import { countLaterReplies } from '@muster/domain/messages/read-position';
import type { Notification } from '@muster/domain/notifications/schemas';
import type {
  NewTask,
  Task,
  TaskDetail,
  TaskPatch,
  TaskStatePatch,
} from '@muster/domain/tasks/schemas';
import {
  INITIAL_TASK_STATE,
  applyTaskStatePatch,
  findTaskStateViolation,
} from '@muster/domain/tasks/task-state';
import type { Actor, AdminActor, EmployeeActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import type { Database } from '../../core/db/query';
import { findEmployeeRow } from '../employees/queries';
import { assertNoViolation, requireRecord } from '../../core/errors';
import { applyPatch } from '../../core/writes/apply-patch';
import { runWrite, type Write } from '../../core/writes/run-write';
import { assertCurrentDraft } from '../../core/writes/stale-draft';
import { commentTable, timeLogTable } from './activity-queries';
import { getLockedTask, getTask, insertTask, saveTask } from './queries';

export function recordTaskChange(
  write: Write,
  { id, employee_id: employeeId }: Task,
  action: string,
  details?: object,
): void {
  write.recordChange({ entity: 'task', id, employeeId, action, details });
}

export function notifyAssignee(
  write: Write,
  { id: recordId, employee_id: employeeId }: Task,
  event: Notification['event'],
): void {
  write.notifyEmployee({ employeeId, entity: 'task', recordId, event });
}

export async function getTaskDetail(
  db: Database,
  actor: Actor,
  id: string,
): Promise<TaskDetail> {
  const task = await getTask(db, actor, id);
  const timeLogs = await timeLogTable.listRows(db, id);
  const comments = await commentTable.listRows(db, id);
  return {
    ...task,
    time_logs: timeLogs.items.toReversed(),
    time_logs_next_cursor: timeLogs.next_cursor,
    comments: comments.items.toReversed(),
    comments_next_cursor: comments.next_cursor,
  };
}

export function createTask(
  context: Context,
  actor: AdminActor,
  newTask: NewTask,
): Promise<Task> {
  return runWrite(context, actor, async write => {
    requireRecord(
      await findEmployeeRow(write.db, actor.companyId, newTask.employee_id),
      'employee',
    );
    const task = await insertTask(
      write.db,
      actor.companyId,
      { ...newTask, ...applyTaskStatePatch(INITIAL_TASK_STATE, newTask) },
      write.now,
    );
    recordTaskChange(write, task, 'create', newTask);
    notifyAssignee(write, task, 'assigned');
    return task;
  });
}

/** Undefined for a change that the employee need not be told of. */
function findUpdateEvent(previous: Task, updated: Task) {
  if (previous.status === 'done' && updated.status !== 'done') {
    return 'reopened';
  }
  const { title, description, due_date } = updated;
  return hasValues(previous, { title, description, due_date })
    ? undefined
    : 'revised';
}

export function updateTask(
  context: Context,
  actor: Actor,
  id: string,
  { previous, ...patch }: TaskPatch & TaskStatePatch,
): Promise<TaskDetail> {
  return runWrite(context, actor, async write => {
    const task = await getLockedTask(write, id);
    assertCurrentDraft(task, previous);
    assertNoViolation(findTaskStateViolation(task, patch));
    const updated = {
      ...applyPatch(task, patch),
      ...applyTaskStatePatch(task, patch),
      version: task.version + 1,
    };
    const event = actor.kind === 'admin' && findUpdateEvent(task, updated);
    await saveTask(write.db, event ? { ...updated, unread: true } : updated);
    recordTaskChange(write, task, 'update', patch);
    if (event) {
      notifyAssignee(write, task, event);
    }
    return getTaskDetail(write.db, actor, id);
  });
}

export function markTaskRead(
  context: Context,
  actor: EmployeeActor,
  id: string,
  { last_read_id, version }: { last_read_id?: string; version?: number } = {},
): Promise<Task> {
  return runWrite(context, actor, async write => {
    const task = await getLockedTask(write, id);
    const { items } = await commentTable.listRows(write.db, id);
    const hasLaterReply = countLaterReplies(items, last_read_id) > 0;
    if (!task.unread || hasLaterReply || !hasValues(task, { version })) {
      return task;
    }
    recordTaskChange(write, task, 'read');
    return saveTask(write.db, { ...task, unread: false });
  });
}
