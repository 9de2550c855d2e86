import { describeIssue } from '@muster/domain/api/errors';
import { newTimeLogSchema } from '@muster/domain/tasks/schemas';
import { normalizeDigits } from '@muster/domain/text/digits';
import { z } from 'zod';

/** Takes `minutes` as the text that a keypad produces. */
export const timeLogFormSchema = newTimeLogSchema.extend({
  minutes: z
    .string()
    .overwrite(text => normalizeDigits(text).trim())
    .refine(
      text => /^\d+$/.test(text),
      describeIssue({
        code: 'minutes_not_whole',
        message: 'minutes must consist of digits.',
      }),
    )
    .transform(Number)
    .pipe(newTimeLogSchema.shape.minutes),
});
