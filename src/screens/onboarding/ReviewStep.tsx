import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { FormError } from '../../components/feedback/FormError';
import { Notice } from '../../components/feedback/Notice';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { useProfile } from '../../hooks/auth/useProfile';
import { useFormat } from '../../hooks/format/useFormat';
import { useOnboardingFormContext } from '../../hooks/onboarding/useOnboardingForm';
import { useSubmitOnboarding } from '../../hooks/onboarding/useSubmitOnboarding';
import { DetailRow } from '../profile/DetailRow';
import { IdPhotoPreview } from './IdPhotoPreview';
import { ReviewSection } from './ReviewSection';
import { StepScreen } from './StepScreen';

export function ReviewStep() {
  const { t } = useTranslation(['onboarding', 'common', 'home']);
  const { formatShortDate } = useFormat();
  const isOnline = useIsOnline();
  const profile = useProfile();
  const { control } = useOnboardingFormContext();
  const input = useWatch({ control, compute: values => values });
  const { errors } = useFormState({ control });
  const { submitForm, isSubmitting, errorMessage } = useSubmitOnboarding();

  return (
    <StepScreen
      step="review"
      banner={!isOnline && <Banner message={t('common:form.offline')} />}
      footer={
        <>
          {Object.keys(errors).length > 0 && (
            <FormError
              message={errorMessage ?? t('common:form.checkFields')}
              align="center"
            />
          )}
          <Button
            label={t('actions.submit')}
            isBusy={isSubmitting}
            isDisabled={!isOnline}
            onPress={submitForm}
          />
        </>
      }
    >
      {profile.onboarding_status === 'rejected' && (
        <Notice
          tone="bad"
          title={t('home:approval.rejected.title')}
          message={profile.reviewer_note || t('home:approval.rejected.message')}
        />
      )}
      <ReviewSection step="personal">
        <DetailRow field="full_name" value={input.full_name} />
        <DetailRow
          field="date_of_birth"
          value={input.date_of_birth && formatShortDate(input.date_of_birth)}
        />
      </ReviewSection>
      <ReviewSection step="contact">
        <DetailRow field="phone" value={input.phone} />
        <DetailRow field="address" value={input.address} />
      </ReviewSection>
      <ReviewSection step="bank">
        <DetailRow
          field="bank_account"
          value={input.bank_account || profile.bank_account}
        />
        <DetailRow field="bank_code" value={input.bank_code} />
      </ReviewSection>
      <ReviewSection step="identity">
        <IdPhotoPreview photo={input.idPhoto} />
      </ReviewSection>
    </StepScreen>
  );
}
