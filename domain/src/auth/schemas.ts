import { z } from 'zod';
import { describeIssue } from '../api/errors';
import { emailSchema, idSchema } from '../api/fields';
import { normalizeDigits } from '../text/digits';

export const SIGN_IN_CODE_LENGTH = 6;

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite(text => normalizeDigits(text).replace(/\s/g, ''))
    .refine(
      code => code.length === SIGN_IN_CODE_LENGTH && /^\d+$/.test(code),
      describeIssue({
        code: 'invalid_code',
        message: `Expected ${SIGN_IN_CODE_LENGTH} digits.`,
      }),
    ),
});

export type CodeVerification = z.infer<typeof codeVerificationSchema>;

export const refreshRequestSchema = z.object({
  refresh_token: z.string().min(1).max(1000),
});

export const tokenPairSchema = z
  .object({
    access_token: z.string(),
    refresh_token: z.string(),
    employee_id: idSchema,
  })
  .meta({ id: 'TokenPair' });

export type TokenPair = z.infer<typeof tokenPairSchema>;
