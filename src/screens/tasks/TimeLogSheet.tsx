import { taskEndpoints } from '@muster/domain/tasks/endpoints';
import {
  MAX_TIME_LOG_MINUTES,
  type NewTimeLog,
} from '@muster/domain/tasks/schemas';
import { useEffect } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { BottomSheet } from '../../components/feedback/BottomSheet';
import { FormError } from '../../components/feedback/FormError';
import { DiscardGuard } from '../../components/fields/DiscardGuard';
import { FilterChips } from '../../components/fields/FilterChips';
import { TextField } from '../../components/fields/TextField';
import { useCreate } from '../../hooks/api/useCreate';
import { useFormat } from '../../hooks/format/useFormat';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { useZodForm } from '../../hooks/forms/useZodForm';
import { timeLogFormSchema } from '../../hooks/tasks/form-schemas';

const PRESET_MINUTES = [15, 30, 60, 120, 240];

interface TimeLogSheetProps {
  taskId: string;
  isVisible: boolean;
  onClose(): void;
}

export function TimeLogSheet({
  taskId,
  isVisible,
  onClose,
}: TimeLogSheetProps) {
  const { t } = useTranslation(['tasks', 'common']);
  const { formatShortDuration } = useFormat();
  const { createRecord } = useCreate(taskEndpoints.createTimeLog);
  const form = useZodForm(timeLogFormSchema, { minutes: '', note: '' });
  const { control, reset, setValue } = form;
  const minutesText = useWatch({ control, name: 'minutes' });
  const { isSubmitSuccessful } = useFormState({ control });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    saveTimeLog,
  );

  async function saveTimeLog(body: NewTimeLog) {
    await createRecord(
      { params: { id: taskId }, body },
      t('time.saved', { duration: formatShortDuration(body.minutes) }),
    );
    onClose();
  }

  useEffect(() => {
    if (isSubmitSuccessful) {
      reset();
    }
  }, [isSubmitSuccessful, reset]);

  return (
    <>
      <BottomSheet
        isVisible={isVisible}
        title={t('time.log')}
        // A closed sheet would hide the failure of its save.
        onClose={() => !isSubmitting && onClose()}
      >
        <FilterChips
          label={t('time.presets')}
          options={PRESET_MINUTES.map(minutes => ({
            value: String(minutes),
            label: formatShortDuration(minutes),
            isDisabled: isSubmitting,
          }))}
          value={minutesText}
          onChange={text => setValue('minutes', text, { shouldValidate: true })}
        />
        <TextField
          control={control}
          name="minutes"
          label={t('time.minutes')}
          hint={t('time.minutesHint', { max: MAX_TIME_LOG_MINUTES })}
          inputMode="numeric"
        />
        <TextField
          control={control}
          name="note"
          label={t('time.note')}
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
        <FormError message={errorMessage} align="center" />
        <Button
          label={t('common:actions.save')}
          isBusy={isSubmitting}
          onPress={submitForm}
        />
      </BottomSheet>
      <DiscardGuard control={control} />
    </>
  );
}
