import { z } from 'zod';
import { createTextSchema, dateSchema } from '../api/fields';
import {
  bankAccountSchema,
  fullNameSchema,
  phoneSchema,
} from '../employees/schemas';
import { mediaPathSchema } from '../media/schemas';
import { compactNumber } from '../text/compact-number';

/** IFSC, SWIFT or sort code; empty for none. */
export const bankCodeSchema = createTextSchema(20, 0).overwrite(text =>
  compactNumber(text).toUpperCase(),
);

export const onboardingDetailsSchema = z.object({
  full_name: fullNameSchema.overwrite(name => name.replace(/\s+/g, ' ')),
  phone: phoneSchema,
  date_of_birth: dateSchema,
  address: createTextSchema(500),
  /** Omitted to keep the stored account, which the app only knows masked. */
  bank_account: bankAccountSchema.optional(),
  bank_code: bankCodeSchema.nullish(),
  id_doc_path: mediaPathSchema,
});

export type OnboardingDetails = z.infer<typeof onboardingDetailsSchema>;
