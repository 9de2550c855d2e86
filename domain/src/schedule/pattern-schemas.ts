import { z } from 'zod';
import { createTextSchema, dateSchema, idSchema } from '../api/fields';
import { newShiftTermsSchema, shiftTermsSchema } from './schemas';

const MAX_CYCLE_DAYS = 84;

export const newShiftPatternSchema = z.object({
  name: createTextSchema(200),
  days: z.array(newShiftTermsSchema).min(1).max(MAX_CYCLE_DAYS),
  /** For crews that work through holidays. By default a holiday is a day off. */
  works_on_holidays: z.boolean().optional(),
});

export type NewShiftPattern = z.infer<typeof newShiftPatternSchema>;

export const shiftPatternSchema = z
  .object({
    id: idSchema,
    company_id: idSchema,
    name: z.string(),
    days: z.array(shiftTermsSchema),
    works_on_holidays: z.boolean(),
  })
  .meta({ id: 'ShiftPattern' });

export type ShiftPattern = z.infer<typeof shiftPatternSchema>;

export const patternStartSchema = z.object({
  /** Null ends the employee's pattern. */
  pattern_id: idSchema.nullable(),
  /** The date of the cycle's first day. */
  starts_on: dateSchema,
});

export type PatternStart = z.infer<typeof patternStartSchema>;

export const employeePatternSchema = patternStartSchema
  .extend({ employee_id: idSchema })
  .meta({ id: 'EmployeePattern' });

export type EmployeePattern = z.infer<typeof employeePatternSchema>;
