import type { Violation } from '../api/errors';
import { COMPLETE_PROGRESS_PCT, type Task, type TaskState } from './schemas';

type StoredTaskState = Pick<Task, keyof TaskState | 'progress_before_done_pct'>;

export const INITIAL_TASK_STATE: StoredTaskState = {
  status: 'todo',
  progress_pct: 0,
  progress_before_done_pct: null,
};

/**
 * A done task is at 100%, and returns to its earlier progress when it is
 * reopened. Progress never changes the status.
 */
export function applyTaskStatePatch(
  current: StoredTaskState,
  patch: Partial<TaskState>,
): StoredTaskState {
  const earlierPct = current.progress_before_done_pct ?? current.progress_pct;
  const { status = current.status, progress_pct = earlierPct } = patch;
  if (status === 'done') {
    return {
      status,
      progress_pct: COMPLETE_PROGRESS_PCT,
      progress_before_done_pct: earlierPct,
    };
  }
  return { status, progress_pct, progress_before_done_pct: null };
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
