import {
  taskStatusSchema,
  type TaskStatus,
} from '@muster/domain/tasks/schemas';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '../../components/fields/FilterChips';
import { ListScreen } from '../../components/layout/ListScreen';
import { useTasks } from '../../hooks/tasks/useTasks';
import { TaskCard } from './TaskCard';

type TaskFilter = TaskStatus | 'all';

const FILTERS: TaskFilter[] = ['all', ...taskStatusSchema.options];

export function TasksScreen() {
  const { t } = useTranslation('tasks');
  const [filter, setFilter] = useState<TaskFilter>('all');
  const status = filter === 'all' ? undefined : filter;
  const query = useTasks(status);
  const emptyContent = status
    ? {
        title: t('empty.filteredTitle'),
        action: { label: t('empty.showAll'), onPress: () => setFilter('all') },
      }
    : { title: t('empty.title'), message: t('empty.message') };

  return (
    <ListScreen
      title={t('title')}
      header={
        <FilterChips
          label={t('filterLabel')}
          options={FILTERS.map(value => ({
            value,
            label: value === 'all' ? t('all') : t(`status.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
        />
      }
      query={query}
      getItemKey={task => task.id}
      renderItem={task => <TaskCard task={task} />}
      empty={{ icon: ListChecks, ...emptyContent }}
    />
  );
}
