import { z } from 'zod';
import { describeIssue, type Violation } from '../api/errors';
import {
  createTextSchema,
  dateSchema,
  emailSchema,
  idSchema,
  instantSchema,
  reviewerNoteSchema,
} from '../api/fields';
import { companySchema } from '../company/schemas';
import {
  assignmentHistorySchema,
  siteIdsSchema,
  siteSchema,
} from '../sites/schemas';
import { compactNumber } from '../text/compact-number';

export const onboardingStatusSchema = z.enum([
  'draft',
  'pending_review',
  'approved',
  'rejected',
]);

export type OnboardingStatus = z.infer<typeof onboardingStatusSchema>;

export const fullNameSchema = createTextSchema(200);

export const phoneSchema = z
  .string()
  .overwrite(text => compactNumber(text).replace(/[().]/g, ''))
  .refine(
    text => /^\+?\d{6,15}$/.test(text),
    describeIssue({
      code: 'invalid_phone',
      message: 'Expected 6 to 15 digits, with an optional leading +.',
    }),
  );

/** Letters are allowed for IBANs. */
export const bankAccountSchema = z
  .string()
  .overwrite(text => compactNumber(text).toUpperCase())
  .refine(
    text => /^[A-Z\d]{5,34}$/.test(text) && /\d/.test(text),
    describeIssue({
      code: 'invalid_bank_account',
      message: 'Expected an account number or IBAN of 5 to 34 characters.',
    }),
  );

/** Of the codes in use, only SWIFT's, of 8 or 11 characters, can lack a digit. */
export function isBankCode(text: string): boolean {
  const code = compactNumber(text);
  return (
    /^[A-Z\d]{3,20}$/i.test(code) &&
    (/\d/.test(code) || [8, 11].includes(code.length))
  );
}

export const BANK_CODE_ISSUE = describeIssue({
  code: 'invalid_bank_code',
  message:
    'Expected an IFSC, SWIFT or sort code of 3 to 20 letters and digits.',
});

const earlierPeriodsSchema = z.array(
  z.object({ joined_on: dateSchema, left_on: dateSchema }),
);

export const employeeSchema = z
  .object({
    id: idSchema,
    company_id: idSchema,
    code: z.string().nullable(),
    /** Null for staff who sign in with an activation code. They have a `code`. */
    email: z.string().nullable(),
    full_name: z.string().nullable(),
    phone: z.string().nullable(),
    date_of_birth: dateSchema.nullable(),
    address: z.string().nullable(),
    /** Masked to its last 4 characters, except in the admin's single record. */
    bank_account: z.string().nullable(),
    /** IFSC, SWIFT or sort code. */
    bank_code: z.string().nullable(),
    id_doc_path: z.string().nullable(),
    ...assignmentHistorySchema.shape,
    is_field: z.boolean(),
    /** With `left_on`, the latest employment period. */
    joined_on: dateSchema,
    left_on: dateSchema.nullable(),
    /** The periods before that, oldest first. */
    earlier_periods: earlierPeriodsSchema,
    onboarding_status: onboardingStatusSchema,
    reviewer_note: z.string().nullable(),
    active: z.boolean(),
    created_at: instantSchema,
  })
  .meta({ id: 'Employee' });

export type Employee = z.infer<typeof employeeSchema>;

export const employeePatchSchema = z.object({
  email: emailSchema.nullish(),
  full_name: fullNameSchema.optional(),
  code: createTextSchema(40).nullish(),
  phone: phoneSchema.nullish(),
  date_of_birth: dateSchema.nullish(),
  address: createTextSchema(500).nullish(),
  bank_account: bankAccountSchema.nullish(),
  bank_code: createTextSchema(20).refine(isBankCode, BANK_CODE_ISSUE).nullish(),
  site_id: idSchema.nullish(),
  other_site_ids: siteIdsSchema.optional(),
  rostered_only: z.boolean().optional(),
  is_field: z.boolean().optional(),
  joined_on: dateSchema.optional(),
  left_on: dateSchema.nullish(),
  /** Replaces the stored ones. A rehire adds its own, so this is for corrections. */
  earlier_periods: earlierPeriodsSchema.max(1000).optional(),
  onboarding_status: onboardingStatusSchema.optional(),
  reviewer_note: reviewerNoteSchema.nullish(),
  active: z.boolean().optional(),
});

export const IDENTITY_VIOLATION: Violation = {
  code: 'email_or_code_required',
  message: 'An employee needs an e-mail address or a code.',
  field: 'email',
};

export const newEmployeeSchema = employeePatchSchema.refine(
  ({ email, code }) => Boolean(email ?? code),
  describeIssue(IDENTITY_VIOLATION),
);

export type NewEmployee = z.infer<typeof newEmployeeSchema>;

export type EmployeePatch = z.infer<typeof employeePatchSchema>;

/** The signed-in employee, with their company and site. */
export const profileSchema = employeeSchema
  .extend({ company: companySchema, site: siteSchema.nullable() })
  .meta({ id: 'Profile' });

export type Profile = z.infer<typeof profileSchema>;
