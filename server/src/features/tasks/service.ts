import { hasValues } from '@muster/domain/api/changed-values';
import { countLaterReplies } from '@muster/domain/messages/later-replies';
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
import { assertEmployeesExist } from '../../core/db/references';
import { assertNoViolation } from '../../core/errors';
import { applyPatch } from '../../core/writes/apply-patch';
import { runWrite } from '../../core/writes/run-write';
import { assertCurrentDraft } from '../../core/writes/stale-draft';
import { commentTable, timeLogTable } from './activity-queries';
import { getLockedTask, getTask, insertTask, saveTask } from './queries';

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
    await assertEmployeesExist(write.db, actor.companyId, [
      newTask.employee_id,
    ]);
    const task = await insertTask(
      write.db,
      actor.companyId,
      { ...newTask, ...applyTaskStatePatch(INITIAL_TASK_STATE, newTask) },
      write.now,
    );
    write.recordChange('task', task, 'create', newTask);
    write.notifyEmployee('task', task, 'assigned');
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
    write.recordChange('task', task, 'update', patch);
    if (event) {
      write.notifyEmployee('task', task, event);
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
    write.recordChange('task', task, 'read');
    return saveTask(write.db, { ...task, unread: false });
  });
}
