import { z } from 'zod';
import { describeIssue } from '../api/errors';
import { createTextSchema, dateSchema, idSchema } from '../api/fields';
import { balanceHoursSchema } from './balance-schemas';

const accrualPolicySchema = z.object({
  accrual: z.enum(['none', 'yearly', 'monthly']),
  hours_per_year: balanceHoursSchema,
  carry_forward_max_hours: balanceHoursSchema,
});

export type AccrualPolicy = z.infer<typeof accrualPolicySchema>;

const leaveTypeFieldsSchema = z.object({
  name: createTextSchema(100),
  allow_hourly: z.boolean(),
  paid: z.boolean(),
  /** An unlimited type needs no balance. */
  limited: z.boolean(),
  ...accrualPolicySchema.shape,
  accrual_starts_on: dateSchema,
});

export const newLeaveTypeSchema = leaveTypeFieldsSchema
  .partial()
  .required({ name: true })
  .refine(
    type => !type.hours_per_year || type.accrual !== undefined,
    describeIssue({
      code: 'leave_accrual_required',
      message: 'accrual is required with hours_per_year: yearly or monthly.',
      field: 'accrual',
    }),
  )
  .refine(
    ({ accrual = 'none', hours_per_year }) =>
      accrual === 'none' || hours_per_year !== undefined,
    describeIssue({
      code: 'leave_hours_per_year_required',
      message: 'hours_per_year is required with a yearly or monthly accrual.',
      field: 'hours_per_year',
    }),
  );

export type NewLeaveType = z.infer<typeof newLeaveTypeSchema>;

export const leaveTypePatchSchema = leaveTypeFieldsSchema
  .extend({
    /** When a new policy or value of `paid` starts; by default tomorrow. */
    effective_on: dateSchema,
  })
  .partial();

export type LeaveTypePatch = z.infer<typeof leaveTypePatchSchema>;

export const leaveTypeSchema = leaveTypeFieldsSchema
  .extend({
    id: idSchema,
    company_id: idSchema,
    /** The policies before the current one, oldest first. */
    earlier_policies: z.array(
      // The day before `effective_on` can precede the range of `dateSchema`.
      accrualPolicySchema.extend({ last_date: z.iso.date() }),
    ),
    /** The values of `paid` before a change with `effective_on`, oldest first. */
    earlier_pay: z.array(
      z.object({ paid: z.boolean(), last_date: z.iso.date() }),
    ),
  })
  .meta({ id: 'LeaveType' });

export type LeaveType = z.infer<typeof leaveTypeSchema>;
