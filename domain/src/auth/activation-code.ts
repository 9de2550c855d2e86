import { z } from 'zod';
import { describeIssue } from '../api/errors';
import { compactNumber } from '../text/compact-number';

/** Crockford's base 32: 5 bits a character, and none that looks like another. */
export const ACTIVATION_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const ACTIVATION_CODE_LENGTH = 12;

export const activationCodeSchema = z
  .string()
  .overwrite(text =>
    compactNumber(text).toUpperCase().replace(/O/g, '0').replace(/[IL]/g, '1'),
  )
  .refine(
    code => code.length === ACTIVATION_CODE_LENGTH,
    describeIssue({
      code: 'activation_code_length',
      message: `Expected ${ACTIVATION_CODE_LENGTH} letters and digits.`,
    }),
  );

/** Such as `7K2M-9QXD-4TBW`. */
export function formatActivationCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}
