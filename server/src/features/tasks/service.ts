import type {
  NewTask,
  Task,
  TaskDetail,
  TaskPatch,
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
    write.notifyEmployee({
      employeeId: task.employee_id,
      entity: 'task',
      recordId: task.id,
      event: 'assigned',
    });
    return task;
  });
}

export function updateTask(
  context: Context,
  actor: Actor,
  id: string,
  patch: TaskPatch,
): Promise<TaskDetail> {
  return runWrite(context, actor, async write => {
    const task = await getLockedTask(write, id);
    assertNoViolation(findTaskStateViolation(task, patch));
    await saveTask(write.db, {
      ...applyPatch(task, patch),
      ...applyTaskStatePatch(task, patch),
    });
    recordTaskChange(write, task, 'update', patch);
    return getTaskDetail(write.db, actor, id);
  });
}

export function markTaskRead(
  context: Context,
  actor: EmployeeActor,
  id: string,
): Promise<Task> {
  return runWrite(context, actor, async write => {
    const task = await getLockedTask(write, id);
    if (!task.unread) {
      return task;
    }
    recordTaskChange(write, task, 'read');
    return saveTask(write.db, { ...task, unread: false });
  });
}
