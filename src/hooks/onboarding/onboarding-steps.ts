import type { OnboardingInput } from '@muster/domain/onboarding/form-schema';
import type { ZodError } from 'zod';

export const STEPS = [
  'personal',
  'contact',
  'bank',
  'identity',
  'review',
] as const;

export type Step = (typeof STEPS)[number];

export type InputStep = Exclude<Step, 'review'>;

/** With `isCorrection`, the review opened the step and the step returns to it. */
export type StepParamList = Record<Step, { isCorrection: true } | undefined>;

export const INPUT_STEPS: Record<
  InputStep,
  { fields: (keyof OnboardingInput)[]; nextStep: Step }
> = {
  personal: { fields: ['full_name', 'date_of_birth'], nextStep: 'contact' },
  contact: { fields: ['phone', 'address'], nextStep: 'bank' },
  bank: {
    fields: ['bank_account', 'repeatedBankAccount', 'bank_code'],
    nextStep: 'identity',
  },
  identity: { fields: ['idPhoto'], nextStep: 'review' },
};

/** The first step with a field that `error` names, or else the review. */
export function findFirstInvalidStep(error: ZodError | undefined): Step {
  const invalidFields = error?.issues.map(issue => issue.path[0]) ?? [];
  const invalidStep = STEPS.find(
    step =>
      step !== 'review' &&
      INPUT_STEPS[step].fields.some(name => invalidFields.includes(name)),
  );
  return invalidStep ?? 'review';
}
