import { useTranslation } from 'react-i18next';
import { FormError } from '../../components/feedback/FormError';
import { Notice } from '../../components/feedback/Notice';
import { SectionFallback } from '../../components/feedback/SectionFallback';
import { DateTimeField } from '../../components/fields/DateTimeField';
import { TextField } from '../../components/fields/TextField';
import { FormScreen } from '../../components/layout/FormScreen';
import { Text } from '../../components/text/Text';
import { useCurrentWorkDate } from '../../hooks/attendance/useCurrentWorkDate';
import { useDayFormat } from '../../hooks/attendance/useDayFormat';
import { useIsApproved } from '../../hooks/auth/useIsApproved';
import { useFormat } from '../../hooks/format/useFormat';
import { useDraftMessages } from '../../hooks/regularizations/useDraftMessages';
import { useRegularizationForm } from '../../hooks/regularizations/useRegularizationForm';
import type { ScreenProps } from '../../types/navigation';
import { ApprovalFigures } from './ApprovalFigures';
import { DraftPunches } from './DraftPunches';
import { LatestRequestNotice } from './LatestRequestNotice';

export function RegularizeScreen({ route }: ScreenProps<'Regularize'>) {
  const { t } = useTranslation(['regularizations', 'common']);
  const { formatDate } = useFormat();
  const { formatPlan } = useDayFormat();
  const isApproved = useIsApproved();
  const { latestDate } = useCurrentWorkDate();
  const {
    form,
    dayQuery,
    editor,
    itemIds,
    isSubmitting,
    violation,
    approvedDay,
    submitDraft,
  } = useRegularizationForm(route.params);
  const { formatViolation, getLongDayQuestion } = useDraftMessages();
  const day = dayQuery.data;
  const fixedDate = route.params?.date;

  return (
    <FormScreen
      title={
        fixedDate
          ? t('form.datedTitle', { date: formatDate(fixedDate) })
          : t('form.title')
      }
      form={form}
      onSubmit={submitDraft}
      confirmation={approvedDay && getLongDayQuestion(approvedDay)}
      isSubmitDisabled={!isApproved || !day}
      blockingError={
        day && violation ? formatViolation(violation, day.date) : undefined
      }
    >
      {!isApproved && <Notice message={t('common:errors.not_approved')} />}
      {!fixedDate && (
        <DateTimeField
          control={form.control}
          name="date"
          mode="date"
          label={t('form.date')}
          maximumDate={latestDate}
        />
      )}
      {day && editor ? (
        <>
          <Text variant="caption" color="muted">
            {t('form.hint', { plan: formatPlan(day.plan) })}
          </Text>
          <LatestRequestNotice date={day.date} ownIds={itemIds} />
          <DraftPunches day={day} editor={editor} isDisabled={isSubmitting} />
          <FormError message={form.formState.errors.edits?.message} />
        </>
      ) : (
        <SectionFallback query={dayQuery} />
      )}
      <TextField
        control={form.control}
        name="reason"
        label={t('form.reason')}
        multiline
      />
      {day && approvedDay && (
        <ApprovalFigures recordedDay={day} approvedDay={approvedDay} />
      )}
    </FormScreen>
  );
}
