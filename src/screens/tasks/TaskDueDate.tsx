import type { Task } from '@muster/domain/tasks/schemas';
import { isTaskOverdue } from '@muster/domain/tasks/task-state';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { IconText } from '../../components/text/IconText';
import { useToday } from '../../hooks/app/useToday';
import { useFormat } from '../../hooks/format/useFormat';
import type { Tone } from '../../themes/colors';

interface TaskDueDateProps {
  task: Task;
  variant: 'body' | 'caption';
}

export function TaskDueDate({ task, variant }: TaskDueDateProps) {
  const { t } = useTranslation('tasks');
  const { formatDate } = useFormat();
  const today = useToday();
  const isOverdue = isTaskOverdue(task, today);

  function describeDueDate(): { text: string; tone: Tone } {
    if (task.due_date === null) {
      return { text: t('due.none'), tone: 'muted' };
    }
    const date = formatDate(task.due_date);
    if (isOverdue) {
      return { text: t('due.overdue', { date }), tone: 'bad' };
    }
    if (task.due_date === today && task.status !== 'done') {
      return { text: t('due.today'), tone: 'waiting' };
    }
    return { text: t('due.onDate', { date }), tone: 'muted' };
  }

  const { text, tone } = describeDueDate();
  return (
    <IconText
      icon={isOverdue ? CircleAlert : Calendar}
      text={text}
      variant={variant}
      color={tone}
      iconColor={tone}
    />
  );
}
