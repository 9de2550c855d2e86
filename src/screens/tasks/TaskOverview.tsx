import type { Task } from '@muster/domain/tasks/schemas';
import { StyleSheet, View } from 'react-native';
import { LinkedText } from '../../components/text/LinkedText';
import { Text } from '../../components/text/Text';
import { useIsApproved } from '../../hooks/auth/useIsApproved';
import { spacing } from '../../themes/metrics';
import { TaskDueDate } from './TaskDueDate';
import { TaskStateEditor } from './TaskStateEditor';
import { TaskTimeCard } from './TaskTimeCard';

interface TaskOverviewProps {
  task: Task;
}

export function TaskOverview({ task }: TaskOverviewProps) {
  const isReadOnly = !useIsApproved();
  return (
    <View style={styles.overview}>
      <View style={styles.summary}>
        <Text role="heading" variant="title">
          {task.title}
        </Text>
        <TaskDueDate task={task} variant="body" />
        {task.description ? <LinkedText text={task.description} /> : null}
      </View>
      <TaskStateEditor task={task} isReadOnly={isReadOnly} />
      <TaskTimeCard task={task} isReadOnly={isReadOnly} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.lg },
  summary: { gap: spacing.sm },
});
