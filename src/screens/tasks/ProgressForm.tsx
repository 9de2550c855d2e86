import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { FilterChips } from '../../components/fields/FilterChips';
import { TextField } from '../../components/fields/TextField';
import { useZodForm } from '../../hooks/forms/useZodForm';
import { progressFormSchema } from '../../hooks/tasks/form-schemas';

const PRESET_PERCENTAGES = [25, 50, 75];

interface ProgressFormProps {
  progressPct: number;
  onChange(progressPct: number): void;
}

export function ProgressForm({ progressPct, onChange }: ProgressFormProps) {
  const { t } = useTranslation(['tasks', 'common']);
  const { control, handleSubmit } = useZodForm(progressFormSchema, {
    progress_pct: String(progressPct),
  });
  const submitForm = () =>
    handleSubmit(values => onChange(values.progress_pct))();

  return (
    <>
      <FilterChips
        label={t('exactProgress.presets')}
        options={PRESET_PERCENTAGES.map(value => ({
          value: String(value),
          label: t('percent', { value }),
        }))}
        value={String(progressPct)}
        onChange={text => onChange(Number(text))}
      />
      <TextField
        control={control}
        name="progress_pct"
        label={t('exactProgress.label')}
        inputMode="numeric"
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Button label={t('common:actions.save')} onPress={submitForm} />
    </>
  );
}
