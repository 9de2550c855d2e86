import {
  createOnboardingFormSchema,
  type OnboardingInput,
  type OnboardingValues,
} from '@muster/domain/onboarding/form-schema';
import { useEffect, useMemo, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { ONBOARDING_DRAFT_ID } from '../../services/drafts/draft-format';
import { toOnboardingInput } from '../../services/onboarding/onboarding-draft';
import { useToday } from '../app/useToday';
import { useProfile } from '../auth/useProfile';
import { useDraftForm } from '../drafts/useDraftForm';
import { revalidateFields } from '../forms/useZodForm';
import { findFirstInvalidStep, type Step } from './onboarding-steps';

/** The one form that all steps share. Each change is stored as the draft. */
export function useOnboardingForm() {
  const profile = useProfile();
  const today = useToday();
  const hasStoredAccount = profile.bank_account !== null;
  const schema = useMemo(
    () => createOnboardingFormSchema(today, hasStoredAccount),
    [today, hasStoredAccount],
  );
  const savedValues = useMemo(() => toOnboardingInput(profile), [profile]);
  const { form, isRestored } = useDraftForm(schema, savedValues, {
    kind: 'onboarding',
    id: ONBOARDING_DRAFT_ID,
    edits: {},
  });
  const [initialStep] = useState((): Step => {
    if (profile.onboarding_status === 'rejected') {
      return 'review';
    }
    return isRestored
      ? findFirstInvalidStep(schema.safeParse(form.getValues()).error)
      : 'personal';
  });

  // react-hook-form revalidates only after a submit, which is the last step.
  useEffect(
    () =>
      form.watch((_values, { type }) => {
        if (type === 'change') {
          revalidateFields(form);
        }
      }).unsubscribe,
    [form],
  );

  return { form, initialStep };
}

export function useOnboardingFormContext() {
  return useFormContext<OnboardingInput, unknown, OnboardingValues>();
}
