import {
  COMPLETE_PROGRESS_PCT,
  taskStatusSchema,
  type Task,
  type TaskState,
} from '@muster/domain/tasks/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../components/charts/ProgressBar';
import { BottomSheet } from '../../components/feedback/BottomSheet';
import { Field } from '../../components/fields/Field';
import { OptionPill } from '../../components/fields/OptionPill';
import { Stepper } from '../../components/fields/Stepper';
import { useToast } from '../../hooks/feedback/useToast';
import { useErrorMessage } from '../../hooks/format/useErrorMessage';
import { useTaskState } from '../../hooks/tasks/useTaskState';
import { ProgressForm } from './ProgressForm';
import { TASK_TONES } from './task-tones';

const PROGRESS_STEP_PCT = 10;

interface TaskStateEditorProps {
  task: Task;
  isReadOnly: boolean;
}

export function TaskStateEditor({ task, isReadOnly }: TaskStateEditorProps) {
  const { t } = useTranslation('tasks');
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { state, updateState } = useTaskState(task);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isProgressFixed = isReadOnly || state.status === 'done';

  // A toast also reports a failure that arrives after the screen has closed.
  function saveState(patch: Partial<TaskState>) {
    updateState(patch).catch(error =>
      showToast(t('notSaved', { reason: getErrorMessage(error) }), 'bad'),
    );
  }

  return (
    <>
      <Field label={t('statusLabel')}>
        <View
          role="radiogroup"
          aria-label={t('statusLabel')}
          style={styles.statuses}
        >
          {taskStatusSchema.options.map(status => (
            <View key={status} style={styles.statusCell}>
              <OptionPill
                variant="chip"
                option={{
                  value: status,
                  label: t(`status.${status}`),
                  isDisabled: isReadOnly,
                }}
                isSelected={status === state.status}
                onPress={() => saveState({ status })}
              />
            </View>
          ))}
        </View>
      </Field>
      <Field label={t('progress')}>
        <Stepper
          label={t('progress')}
          value={state.progress_pct}
          min={isProgressFixed ? state.progress_pct : 0}
          max={isProgressFixed ? state.progress_pct : COMPLETE_PROGRESS_PCT}
          step={PROGRESS_STEP_PCT}
          formatValue={value => t('percent', { value })}
          onChange={value => saveState({ progress_pct: value })}
          onValuePress={
            isProgressFixed ? undefined : () => setIsSheetOpen(true)
          }
        />
        <ProgressBar
          label={t('progress')}
          value={state.progress_pct}
          max={COMPLETE_PROGRESS_PCT}
          tone={TASK_TONES[state.status]}
        />
      </Field>
      <BottomSheet
        isVisible={isSheetOpen}
        title={t('progress')}
        onClose={() => setIsSheetOpen(false)}
      >
        <ProgressForm
          progressPct={state.progress_pct}
          onChange={value => {
            setIsSheetOpen(false);
            saveState({ progress_pct: value });
          }}
        />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels the padding of the chips' touch targets.
  statuses: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -3 },
  statusCell: { width: '50%' },
});
