import type { Task } from '@muster/domain/tasks/schemas';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../components/buttons/TextButton';
import { Card } from '../../components/cards/Card';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/format/useFormat';
import { spacing } from '../../themes/metrics';
import { TimeLogSheet } from './TimeLogSheet';

interface TaskTimeCardProps {
  task: Task;
  isReadOnly: boolean;
}

export function TaskTimeCard({ task, isReadOnly }: TaskTimeCardProps) {
  const { t } = useTranslation('tasks');
  const { formatShortDuration } = useFormat();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Card style={styles.card}>
        <View accessible>
          <Text variant="caption" color="muted">
            {t('time.total')}
          </Text>
          <Text variant="title">
            {formatShortDuration(task.logged_minutes)}
          </Text>
        </View>
        <TextButton
          icon={Plus}
          label={t('time.log')}
          isDisabled={isReadOnly}
          onPress={() => setIsSheetVisible(true)}
        />
      </Card>
      <TimeLogSheet
        taskId={task.id}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: spacing.md,
  },
});
