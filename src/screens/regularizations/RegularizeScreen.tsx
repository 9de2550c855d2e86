import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { SectionFallback } from '../../components/feedback/SectionFallback';
import { DateTimeField } from '../../components/fields/DateTimeField';
import { TextField } from '../../components/fields/TextField';
import { FormScreen } from '../../components/layout/FormScreen';
import { useCurrentWorkDate } from '../../hooks/attendance/useCurrentWorkDate';
import { useDayFormat } from '../../hooks/attendance/useDayFormat';
import { useIsApproved } from '../../hooks/auth/useIsApproved';
import { useCreateToast } from '../../hooks/forms/useCreateToast';
import { useRegularizationForm } from '../../hooks/regularizations/useRegularizationForm';
import { useSendRegularizations } from '../../hooks/regularizations/useSendRegularizations';
import type { ScreenProps } from '../../types/navigation';
import { DayPreview } from './DayPreview';
import { MissingPunchFields } from './MissingPunchFields';
import { RejectionNotice } from './RejectionNotice';

export function RegularizeScreen({
  navigation,
  route,
}: ScreenProps<'Regularize'>) {
  const { t } = useTranslation(['regularizations', 'common']);
  const showCreateToast = useCreateToast();
  const { formatPlan } = useDayFormat();
  const isApproved = useIsApproved();
  const { latestDate } = useCurrentWorkDate();
  const regularizationForm = useRegularizationForm(route.params);
  const { mutateAsync: sendRegularizations } = useSendRegularizations();
  const { form, dayQuery, proposals, violation, approvedDay } =
    regularizationForm;
  const day = dayQuery.data;

  async function submitProposals({ reason }: { reason: string }) {
    const { items } = await sendRegularizations(
      proposals.map(proposal => ({ ...proposal, reason })),
    );
    // After a lost response, the server answers with the first attempt's record.
    const isEarlierAttempt = items.some(item => item.reason !== reason);
    showCreateToast({ isEarlierAttempt, successMessage: t('form.sent') });
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('form.title')}
      form={form}
      onSubmit={submitProposals}
      isSubmitDisabled={!isApproved || !day || violation !== null}
    >
      {!isApproved && <Notice message={t('common:errors.not_approved')} />}
      <DateTimeField
        control={form.control}
        name="date"
        mode="date"
        label={t('form.date')}
        hint={day && formatPlan(day.plan)}
        maximumDate={latestDate}
      />
      {day && <RejectionNotice date={day.date} />}
      {day ? (
        <MissingPunchFields {...regularizationForm} />
      ) : (
        <SectionFallback query={dayQuery} />
      )}
      <TextField
        control={form.control}
        name="reason"
        label={t('form.reason')}
        multiline
      />
      {day && <DayPreview recordedDay={day} approvedDay={approvedDay} />}
    </FormScreen>
  );
}
