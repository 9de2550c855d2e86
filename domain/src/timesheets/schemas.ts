import { z } from 'zod';
import {
  dateSchema,
  idSchema,
  instantSchema,
  monthSchema,
} from '../api/fields';
import { dayStatusSchema } from '../attendance/schemas';
import { figuresSchema } from './figures';
import { payPeriodSchema } from './periods';

export const monthParamsSchema = z.object({ month: monthSchema });

const timesheetDaySchema = figuresSchema.extend({
  date: dateSchema,
  status: dayStatusSchema,
  expected_minutes: z.number(),
  /** The part of `unpaid_days` that is approved unpaid leave. */
  unpaid_leave_days: z.number(),
});

export type TimesheetDay = z.infer<typeof timesheetDaySchema>;

/** By how much a date of a closed period has changed since it was last stored. */
const adjustmentSchema = figuresSchema.extend({
  date: dateSchema,
  /** The closed period that holds `date`. */
  month: monthSchema,
});

export type Adjustment = z.infer<typeof adjustmentSchema>;

const exceptionSchema = z.object({
  date: dateSchema,
  kind: z.enum([
    'missing_punch',
    'pending_regularization',
    'pending_leave',
    'pending_cancellation',
    'long_day',
    'unfinished_day',
  ]),
});

export type TimesheetException = z.infer<typeof exceptionSchema>;

export const periodStateSchema = payPeriodSchema
  .extend({
    status: z.enum(['open', 'closed']),
    closed_at: instantSchema.nullable(),
  })
  .meta({ id: 'PayPeriod' });

export type PeriodState = z.infer<typeof periodStateSchema>;

export const timesheetSchema = periodStateSchema
  .extend({
    employee_id: idSchema,
    code: z.string().nullable(),
    full_name: z.string().nullable(),
    /** The sum of `days`, without the adjustments. */
    totals: figuresSchema,
    days: z.array(timesheetDaySchema),
    adjustments: z.array(adjustmentSchema),
    exceptions: z.array(exceptionSchema),
    /** Changes whenever a figure of a day or of an adjustment does. */
    figures_digest: z.string(),
    /** Null again once the confirmed figures have changed. */
    confirmed_at: instantSchema.nullable(),
  })
  .meta({ id: 'Timesheet' });

export type Timesheet = z.infer<typeof timesheetSchema>;
