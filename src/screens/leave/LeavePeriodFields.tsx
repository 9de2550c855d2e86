import {
  MAX_HOURLY_HOURS,
  MIN_HOURLY_HOURS,
} from '@muster/domain/leave/schemas';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../components/fields/DateTimeField';
import { FieldRow } from '../../components/fields/FieldRow';
import { SegmentedField } from '../../components/fields/SegmentedField';
import { StepperField } from '../../components/fields/StepperField';
import type { LeaveDraft } from '../../hooks/leave/useLeaveDraft';
import type { LeavePreview } from '../../hooks/leave/useLeavePreview';
import { LeaveViolation } from './LeaveViolation';

interface LeavePeriodFieldsProps {
  draft: LeaveDraft;
  preview: LeavePreview;
}

/** The dates or hours that the chosen unit needs, and the rule that refuses them. */
export function LeavePeriodFields({ draft, preview }: LeavePeriodFieldsProps) {
  const { t } = useTranslation('leave');
  const { control } = draft.form;
  const { unit } = draft.terms;
  const startDate = draft.terms.start_date || undefined;
  const {
    assessment,
    plans: [firstPlan],
  } = preview;
  const invalidField = assessment?.violation?.field;
  const shiftHint =
    firstPlan?.kind === 'work'
      ? t('form.shift', {
          start: firstPlan.start_time,
          end: firstPlan.end_time,
        })
      : undefined;

  return (
    <>
      {unit === 'full' ? (
        <FieldRow>
          <DateTimeField
            control={control}
            name="start_date"
            mode="date"
            label={t('form.from')}
          />
          <DateTimeField
            control={control}
            name="end_date"
            mode="date"
            label={t('form.to')}
            minimumDate={startDate}
            isInvalid={invalidField === 'end_date'}
          />
        </FieldRow>
      ) : (
        <DateTimeField
          control={control}
          name="start_date"
          mode="date"
          label={t('form.date')}
          hint={shiftHint}
          isInvalid={invalidField === 'end_date'}
        />
      )}
      {unit === 'half' && (
        <SegmentedField
          control={control}
          name="half"
          label={t('form.half')}
          options={[
            { value: 'first', label: t('half.first') },
            { value: 'second', label: t('half.second') },
          ]}
        />
      )}
      {unit === 'hourly' && (
        <FieldRow>
          <DateTimeField
            control={control}
            name="start_time"
            mode="time"
            label={t('form.startTime')}
            initialPickerValue={firstPlan?.start_time ?? undefined}
            isInvalid={invalidField === 'start_time'}
          />
          <StepperField
            control={control}
            name="hours"
            label={t('form.hours')}
            min={MIN_HOURLY_HOURS}
            max={MAX_HOURLY_HOURS}
          />
        </FieldRow>
      )}
      {assessment?.violation && (
        <LeaveViolation
          draft={draft}
          assessment={assessment}
          unpaidAlternative={preview.unpaidAlternative}
        />
      )}
    </>
  );
}
