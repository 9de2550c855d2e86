import type { TaskComment, TimeLog } from '@muster/domain/tasks/schemas';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/cards/ListCard';
import { ThreadMessage } from '../../components/cards/ThreadMessage';
import { useFormat } from '../../hooks/format/useFormat';

export type TaskActivity = TaskComment | TimeLog;

interface TaskActivityItemProps {
  item: TaskActivity;
}

export function TaskActivityItem({ item }: TaskActivityItemProps) {
  const { t } = useTranslation('tasks');
  const { formatDateTime, formatShortDuration } = useFormat();

  if ('body' in item) {
    return (
      <ThreadMessage
        message={item}
        authorName={t(`author.${item.author_role}`)}
      />
    );
  }
  return (
    <ListCard
      icon={Timer}
      title={item.note ?? t('time.untitled')}
      subtitle={formatDateTime(item.logged_at)}
      value={formatShortDuration(item.minutes)}
    />
  );
}
