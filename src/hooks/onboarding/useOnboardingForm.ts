import {
  createOnboardingFormSchema,
  type OnboardingInput,
  type OnboardingValues,
} from '@muster/domain/onboarding/form-schema';
import { useEffect, useMemo, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import {
  getStoredDraft,
  loadInitialInput,
} from '../../services/onboarding/onboarding-draft';
import { useServices } from '../app/useServices';
import { useToday } from '../app/useToday';
import { useProfile } from '../auth/useProfile';
import { useZodForm } from '../forms/useZodForm';
import {
  findFirstInvalidStep,
  INPUT_STEPS,
  type Step,
} from './onboarding-steps';

const FIELD_NAMES = Object.values(INPUT_STEPS).flatMap(step => step.fields);

/** The one form that all steps share. Each change is stored as the draft. */
export function useOnboardingForm() {
  const services = useServices();
  const profile = useProfile();
  const today = useToday();
  const hasStoredAccount = profile.bank_account !== null;
  const schema = useMemo(
    () => createOnboardingFormSchema(today, hasStoredAccount),
    [today, hasStoredAccount],
  );
  const [initialInput] = useState(() => loadInitialInput(services, profile));
  const form = useZodForm(schema, initialInput);
  const [initialStep] = useState((): Step => {
    if (profile.onboarding_status === 'rejected') {
      return 'review';
    }
    const draft = getStoredDraft(services).read();
    return draft
      ? findFirstInvalidStep(schema.safeParse(draft).error)
      : 'personal';
  });

  useEffect(() => {
    // react-hook-form revalidates only after a submit, which is the last step.
    function revalidateInvalidFields() {
      void form.trigger(
        FIELD_NAMES.filter(name => form.getFieldState(name).invalid),
      );
    }
    return form.watch((_values, { type }) => {
      if (type === 'change') {
        getStoredDraft(services).write(form.getValues());
        revalidateInvalidFields();
      }
    }).unsubscribe;
  }, [form, services]);

  return { form, initialStep };
}

export function useOnboardingFormContext() {
  return useFormContext<OnboardingInput, unknown, OnboardingValues>();
}
