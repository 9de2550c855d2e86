import { describeIssue } from '@muster/domain/api/errors';
import {
  newTimeLogSchema,
  taskStateSchema,
} from '@muster/domain/tasks/schemas';
import { normalizeDigits } from '@muster/domain/text/digits';
import { z } from 'zod';

/** Takes a whole number as the text that a keypad produces. */
function createTypedIntegerSchema(rangeSchema: z.ZodNumber, errorCode: string) {
  return z
    .string()
    .overwrite(text => normalizeDigits(text).trim())
    .refine(
      text => /^\d+$/.test(text),
      describeIssue({ code: errorCode, message: 'Expected only digits.' }),
    )
    .transform(Number)
    .pipe(rangeSchema);
}

export const timeLogFormSchema = newTimeLogSchema.extend({
  minutes: createTypedIntegerSchema(
    newTimeLogSchema.shape.minutes,
    'minutes_not_whole',
  ),
});

export const progressFormSchema = z.object({
  progress_pct: createTypedIntegerSchema(
    taskStateSchema.shape.progress_pct,
    'progress_not_whole',
  ),
});
