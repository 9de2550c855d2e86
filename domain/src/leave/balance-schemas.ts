import { z } from 'zod';
import { createTextSchema, idSchema, yearSchema } from '../api/fields';

const MAX_BALANCE_HOURS = 99_999;

const leaveTypeFieldsSchema = z.object({
  name: createTextSchema(100),
  allow_hourly: z.boolean(),
});

export const newLeaveTypeSchema = leaveTypeFieldsSchema.extend({
  allow_hourly: z.boolean().default(false),
});

export type NewLeaveType = z.infer<typeof newLeaveTypeSchema>;

export const leaveTypePatchSchema = leaveTypeFieldsSchema.partial();

export const leaveTypeSchema = leaveTypeFieldsSchema
  .extend({ id: idSchema, company_id: idSchema })
  .meta({ id: 'LeaveType' });

export type LeaveType = z.infer<typeof leaveTypeSchema>;

/** Stored to two decimal places. */
const balanceHoursSchema = z.number().min(0).max(MAX_BALANCE_HOURS);

/** An omitted amount keeps its stored value, or is 0 in a new balance. */
export const leaveBalanceInputSchema = z.object({
  employee_id: idSchema,
  leave_type_id: idSchema,
  year: yearSchema,
  entitled_hours: balanceHoursSchema.optional(),
  /** Leave taken before Muster. Approvals never change it. */
  prior_used_hours: balanceHoursSchema.optional(),
});

export type LeaveBalanceInput = z.infer<typeof leaveBalanceInputSchema>;

export const leaveBalanceSchema = z
  .object({
    leave_type_id: idSchema,
    name: z.string(),
    allow_hourly: z.boolean(),
    year: yearSchema,
    entitled_hours: z.number(),
    /** Leave taken before Muster plus approved requests. */
    used_hours: z.number(),
    pending_hours: z.number(),
    /** Negative when a recount or a lower entitlement overdrew the balance. */
    remaining_hours: z.number(),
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
