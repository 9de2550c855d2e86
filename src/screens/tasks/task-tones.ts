import type { TaskStatus } from '@muster/domain/tasks/schemas';
import type { Tone } from '../../themes/colors';

export const TASK_TONES: Record<TaskStatus, Tone> = {
  todo: 'muted',
  in_progress: 'neutral',
  blocked: 'waiting',
  done: 'good',
};
