import { newTimeLogSchema } from '@muster/domain/tasks/schemas';
import { normalizeDigits } from '@muster/domain/text/digits';
import { z } from 'zod';

/** Takes `minutes` as the text that a keypad produces. */
export const timeLogFormSchema = newTimeLogSchema.extend({
  minutes: z
    .string()
    .transform(text => Number(normalizeDigits(text)))
    .pipe(newTimeLogSchema.shape.minutes),
});
