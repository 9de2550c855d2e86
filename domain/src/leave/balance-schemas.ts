import { z } from 'zod';
import { describeIssue } from '../api/errors';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  yearSchema,
} from '../api/fields';
import { roundHours } from './hours';

const MAX_BALANCE_HOURS = 99_999;

/** Stored to two decimal places. */
export const balanceHoursSchema = z.number().min(0).max(MAX_BALANCE_HOURS);

/** An omitted amount keeps its stored value. */
export const leaveBalanceInputSchema = z.object({
  employee_id: idSchema,
  leave_type_id: idSchema,
  year: yearSchema,
  /** Replaces the year's accrual and carry-forward; null restores them. */
  entitled_hours: balanceHoursSchema.nullish(),
  /** Leave taken before Muster. Approvals never change it. */
  prior_used_hours: balanceHoursSchema.optional(),
});

export type LeaveBalanceInput = z.infer<typeof leaveBalanceInputSchema>;

export const leaveBalanceSchema = z
  .object({
    leave_type_id: idSchema,
    name: z.string(),
    allow_hourly: z.boolean(),
    paid: z.boolean(),
    limited: z.boolean(),
    year: yearSchema,
    /** The year's credits so far, and its adjustments. */
    entitled_hours: z.number(),
    /** Leave taken before Muster plus approved requests, less cancelled dates. */
    used_hours: z.number(),
    pending_hours: z.number(),
    /** Negative when requests spend credits still to come, or after a recount. */
    remaining_hours: z.number(),
    /** What remains once the year's last credit has come. */
    year_end_hours: z.number(),
    next_credit: z.object({ date: dateSchema, hours: z.number() }).nullable(),
    /** The most that can open the next year. */
    carry_forward_max_hours: z.number(),
    /** What will not be carried forward; 0 until the year's last two months. */
    lapsing_hours: z.number(),
  })
  .meta({ id: 'LeaveBalance' });

export type LeaveBalance = z.infer<typeof leaveBalanceSchema>;

export const adminLeaveBalanceSchema = leaveBalanceSchema
  .extend({
    id: idSchema,
    employee_id: idSchema,
    prior_used_hours: z.number(),
  })
  .meta({ id: 'AdminLeaveBalance' });

export type AdminLeaveBalance = z.infer<typeof adminLeaveBalanceSchema>;

export const newLeaveAdjustmentSchema = z.object({
  id: idSchema.optional(),
  employee_id: idSchema,
  leave_type_id: idSchema,
  date: dateSchema,
  /** Negative takes hours away. Stored to two decimal places. */
  hours: z
    .number()
    .min(-MAX_BALANCE_HOURS)
    .max(MAX_BALANCE_HOURS)
    .refine(
      hours => roundHours(hours) !== 0,
      describeIssue({
        code: 'leave_adjustment_zero',
        message: 'hours must not be 0.',
      }),
    ),
  reason: createTextSchema(1000),
});

export type NewLeaveAdjustment = z.infer<typeof newLeaveAdjustmentSchema>;

export const leaveAdjustmentSchema = newLeaveAdjustmentSchema
  .extend({ id: idSchema, created_by: z.string(), created_at: instantSchema })
  .meta({ id: 'LeaveAdjustment' });

export type LeaveAdjustment = z.infer<typeof leaveAdjustmentSchema>;
