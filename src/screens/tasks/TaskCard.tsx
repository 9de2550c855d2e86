import { COMPLETE_PROGRESS_PCT, type Task } from '@muster/domain/tasks/schemas';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '../../components/cards/ListCard';
import { ProgressBar } from '../../components/charts/ProgressBar';
import { Text } from '../../components/text/Text';
import { spacing } from '../../themes/metrics';
import { TASK_TONES } from './task-tones';
import { TaskDueDate } from './TaskDueDate';

interface TaskCardProps {
  task: Task;
}

export function TaskCard({ task }: TaskCardProps) {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const tone = TASK_TONES[task.status];

  return (
    <ListCard
      title={task.title}
      badge={{ label: t(`status.${task.status}`), tone }}
      isUnread={task.unread}
      onPress={() => navigation.navigate('TaskDetail', { id: task.id })}
    >
      <View style={styles.details}>
        <View style={styles.dueDate}>
          <TaskDueDate task={task} variant="caption" />
        </View>
        <Text variant="caption" color="muted">
          {t('percent', { value: task.progress_pct })}
        </Text>
      </View>
      <ProgressBar
        label={t('progress')}
        value={task.progress_pct}
        max={COMPLETE_PROGRESS_PCT}
        tone={tone}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  dueDate: { flex: 1 },
});
