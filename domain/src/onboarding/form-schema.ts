import { z } from 'zod';
import { describeIssue } from '../api/errors';
import { bankAccountSchema } from '../employees/schemas';
import { attachmentSchema } from '../media/attachment';
import { BIRTH_DATE_VIOLATION, isPlausibleBirthDate } from './birth-date';
import { bankCodeSchema, onboardingDetailsSchema } from './schemas';

/** The form's fields as typed, valid or not. */
export const onboardingInputSchema = z.object({
  full_name: z.string(),
  date_of_birth: z.string(),
  phone: z.string(),
  address: z.string(),
  bank_account: z.string(),
  repeatedBankAccount: z.string(),
  bank_code: z.string(),
  idPhoto: attachmentSchema.nullable(),
});

export type OnboardingInput = z.infer<typeof onboardingInputSchema>;

const accountMismatchIssue = describeIssue({
  code: 'bank_account_mismatch',
  message: 'repeatedBankAccount must equal bank_account.',
  field: 'repeatedBankAccount',
});

const missingPhotoIssue = describeIssue({
  code: 'id_photo_required',
  message: 'An ID photo is required.',
});

function normalizeAccount(typedAccount: string): string {
  return bankAccountSchema.safeParse(typedAccount).data ?? typedAccount;
}

/** With `hasStoredAccount`, an empty `bank_account` keeps the stored one. */
export function createOnboardingFormSchema(
  today: string,
  hasStoredAccount: boolean,
) {
  const { full_name, date_of_birth, phone, address } =
    onboardingDetailsSchema.shape;
  return z
    .object({
      full_name,
      date_of_birth: date_of_birth.refine(
        date => isPlausibleBirthDate(date, today),
        describeIssue(BIRTH_DATE_VIOLATION),
      ),
      phone,
      address,
      bank_account: hasStoredAccount
        ? bankAccountSchema.or(z.literal(''))
        : bankAccountSchema,
      repeatedBankAccount: z.string(),
      bank_code: bankCodeSchema,
      idPhoto: attachmentSchema
        .nullable()
        .refine(photo => photo !== null, missingPhotoIssue),
    })
    .refine(
      values =>
        normalizeAccount(values.repeatedBankAccount) ===
        normalizeAccount(values.bank_account),
      accountMismatchIssue,
    );
}

export type OnboardingValues = z.output<
  ReturnType<typeof createOnboardingFormSchema>
>;
