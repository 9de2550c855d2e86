import type { OnboardingInput } from '@muster/domain/onboarding/form-schema';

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
