import { z } from 'zod';
import { describeIssue } from '../api/errors';
import { createTextSchema, emailSchema, idSchema } from '../api/fields';
import { normalizeDigits } from '../text/digits';
import { activationCodeSchema } from './activation-code';

export const SIGN_IN_CODE_LENGTH = 6;
export const MAX_CODE_ATTEMPTS = 5;

const signInAttemptSchema = z.object({
  /** Shown in the list of signed-in phones. */
  device_name: createTextSchema(100).optional(),
  /** Random. A retry with the same one gets the same session, though the code is used. */
  attempt_id: idSchema.optional(),
});

export type SignInAttempt = z.infer<typeof signInAttemptSchema>;

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeVerificationSchema = signInAttemptSchema.extend({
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

export const activationSchema = signInAttemptSchema.extend({
  code: activationCodeSchema,
});

export type Activation = z.infer<typeof activationSchema>;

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
