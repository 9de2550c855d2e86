import type { LeaveLedger } from '@muster/domain/leave/ledger-schemas';
import { newLeaveRequestSchema } from '@muster/domain/leave/schemas';
import { useTranslation } from 'react-i18next';
import { SegmentedField } from '../../components/fields/SegmentedField';
import { TextField } from '../../components/fields/TextField';
import { FormScreen } from '../../components/layout/FormScreen';
import { useLeaveApplication } from '../../hooks/leave/useLeaveApplication';
import { useLeaveDraft } from '../../hooks/leave/useLeaveDraft';
import type { StackParamList } from '../../types/routes';
import { LeavePeriodFields } from './LeavePeriodFields';
import { LeavePreviewCard } from './LeavePreviewCard';
import { LeaveTypeField } from './LeaveTypeField';

interface LeaveFormProps {
  ledger: LeaveLedger;
  initialValues: StackParamList['LeaveForm'];
}

export function LeaveForm({ ledger, initialValues }: LeaveFormProps) {
  const { t } = useTranslation('leave');
  const draft = useLeaveDraft(ledger, initialValues);
  const { preview, sendApplication } = useLeaveApplication(draft);
  const { form, terms, type } = draft;
  const allowsHourly = type?.allow_hourly;

  return (
    <FormScreen
      title={t('apply')}
      form={form}
      onSubmit={sendApplication}
      isSubmitDisabled={Boolean(preview.assessment?.violation)}
    >
      <LeaveTypeField draft={draft} ledger={ledger} />
      <SegmentedField
        control={form.control}
        name="unit"
        label={t('form.length')}
        hint={
          allowsHourly ? undefined : t('form.noHourly', { type: type?.name })
        }
        options={newLeaveRequestSchema.shape.unit.options.map(unit => ({
          value: unit,
          label: t(`unit.${unit}`),
          isDisabled: unit === 'hourly' && !allowsHourly,
        }))}
      />
      <LeavePeriodFields draft={draft} preview={preview} />
      <TextField
        control={form.control}
        name="reason"
        label={t('form.reason')}
        multiline
      />
      <LeavePreviewCard terms={terms} preview={preview} />
    </FormScreen>
  );
}
