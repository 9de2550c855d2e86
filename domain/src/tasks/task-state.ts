import type { Violation } from '../api/errors';
import { COMPLETE_PROGRESS_PCT, type Task, type TaskState } from './schemas';

export const INITIAL_TASK_STATE: TaskState = {
  status: 'todo',
  progress_pct: 0,
};

/** A done task is at 100%. Progress never changes the status. */
export function applyTaskStatePatch(
  current: TaskState,
  patch: Partial<TaskState>,
): TaskState {
  const { status = current.status, progress_pct = current.progress_pct } =
    patch;
  return {
    status,
    progress_pct: status === 'done' ? COMPLETE_PROGRESS_PCT : progress_pct,
  };
}

export function findTaskStateViolation(
  current: TaskState,
  { status, progress_pct = current.progress_pct }: Partial<TaskState>,
): Violation | null {
  const staysDone = current.status === 'done' && status === undefined;
  if (staysDone && progress_pct < COMPLETE_PROGRESS_PCT) {
    return {
      code: 'task_done',
      message: 'To lower progress_pct of a done task, also change its status.',
      field: 'progress_pct',
    };
  }
  return null;
}

/** `today` is the date in the company's time zone. */
export function isTaskOverdue(
  { status, due_date }: Pick<Task, 'status' | 'due_date'>,
  today: string,
): boolean {
  return status !== 'done' && due_date !== null && due_date < today;
}
