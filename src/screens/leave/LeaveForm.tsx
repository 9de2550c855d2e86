import type { LeaveBalance } from '@muster/domain/leave/balance-schemas';
import { newLeaveRequestSchema } from '@muster/domain/leave/schemas';
import { useTranslation } from 'react-i18next';
import { SegmentedField } from '../../components/fields/SegmentedField';
import { TextField } from '../../components/fields/TextField';
import { FormScreen } from '../../components/layout/FormScreen';
import { useLeaveApplication } from '../../hooks/leave/useLeaveApplication';
import { useLeaveDraft } from '../../hooks/leave/useLeaveDraft';
import { LeavePeriodFields } from './LeavePeriodFields';
import { LeavePreviewCard } from './LeavePreviewCard';
import { LeaveTypeField } from './LeaveTypeField';

interface LeaveFormProps {
  /** This year's balances, one for each leave type. */
  balances: readonly LeaveBalance[];
}

export function LeaveForm({ balances }: LeaveFormProps) {
  const { t } = useTranslation('leave');
  const draft = useLeaveDraft(balances);
  const { preview, sendApplication } = useLeaveApplication(draft);
  const { form, terms, typeName, allowsHourly } = draft;

  return (
    <FormScreen
      title={t('apply')}
      form={form}
      onSubmit={sendApplication}
      isSubmitDisabled={Boolean(preview.assessment?.violation)}
    >
      <LeaveTypeField draft={draft} currentBalances={balances} />
      <SegmentedField
        control={form.control}
        name="unit"
        label={t('form.length')}
        hint={allowsHourly ? undefined : t('form.noHourly', { type: typeName })}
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
