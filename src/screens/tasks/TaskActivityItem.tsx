import type { TaskComment, TimeLog } from '@muster/domain/tasks/schemas';
import Building from 'lucide-react-native/icons/building';
import Timer from 'lucide-react-native/icons/timer';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/cards/ListCard';
import { LinkedText } from '../../components/text/LinkedText';
import { useFormat } from '../../hooks/format/useFormat';

export type TaskActivity = TaskComment | TimeLog;

const AUTHOR_ICONS = {
  employee: { icon: UserRound, iconColor: 'good' },
  admin: { icon: Building, iconColor: 'neutral' },
} as const;

interface TaskActivityItemProps {
  item: TaskActivity;
}

export function TaskActivityItem({ item }: TaskActivityItemProps) {
  const { t } = useTranslation('tasks');
  const { formatDateTime, formatShortDuration } = useFormat();

  if ('body' in item) {
    return (
      <ListCard
        {...AUTHOR_ICONS[item.author_role]}
        title={t(`author.${item.author_role}`)}
        caption={formatDateTime(item.created_at)}
      >
        <LinkedText text={item.body} />
      </ListCard>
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
