import { z } from 'zod';
import { createTextSchema, dateSchema } from '../api/fields';
import {
  BANK_CODE_ISSUE,
  bankAccountSchema,
  employeeSchema,
  fullNameSchema,
  isBankCode,
  phoneSchema,
} from '../employees/schemas';
import { mediaPathSchema } from '../media/schemas';
import { compactNumber } from '../text/compact-number';

/** IFSC, SWIFT or sort code; empty for none. */
export const bankCodeSchema = createTextSchema(20, 0)
  .overwrite(text => compactNumber(text).toUpperCase())
  .refine(code => code === '' || isBankCode(code), BANK_CODE_ISSUE);

/** The stored details that a form starts from, with `bank_account` masked. */
const storedDetailsSchema = employeeSchema.pick({
  full_name: true,
  phone: true,
  date_of_birth: true,
  address: true,
  bank_account: true,
  bank_code: true,
  id_doc_path: true,
});

export const onboardingDetailsSchema = z.object({
  full_name: fullNameSchema.overwrite(name => name.replace(/\s+/g, ' ')),
  phone: phoneSchema,
  date_of_birth: dateSchema,
  address: createTextSchema(500),
  /** Omitted to keep the stored account, which the app only knows masked. */
  bank_account: bankAccountSchema.optional(),
  bank_code: bankCodeSchema.nullish(),
  id_doc_path: mediaPathSchema,
  /** Answers 409 `stale_draft` unless the server still holds these values. */
  previous: storedDetailsSchema.partial().optional(),
});

export type OnboardingDetails = z.infer<typeof onboardingDetailsSchema>;
