import { z } from 'zod';
import { dateSchema, idSchema, yearSchema } from '../api/fields';
import { employeeSchema } from '../employees/schemas';
import { leaveAdjustmentSchema } from './balance-schemas';
import { leaveRequestSchema } from './schemas';
import { leaveTypeSchema } from './type-schemas';

/** A credit, or with negative `hours` a charge. */
export const leaveEntrySchema = z
  .object({
    date: dateSchema,
    kind: z.enum([
      'allowance',
      'carry_forward',
      'accrual',
      'adjustment',
      'prior_use',
      'leave',
      'pending_leave',
      'cancellation',
    ]),
    hours: z.number(),
    /** Of leave and cancellations. */
    end_date: dateSchema.optional(),
    leave_request_id: idSchema.optional(),
    /** Of an adjustment. */
    reason: z.string().optional(),
  })
  .meta({ id: 'LeaveEntry' });

export type LeaveEntry = z.infer<typeof leaveEntrySchema>;

const typeYearSchema = z.object({ leave_type_id: idSchema, year: yearSchema });

/** The facts behind one employee's balances, from `first_year` onwards. */
export const leaveLedgerSchema = z
  .object({
    first_year: yearSchema,
    employment: employeeSchema.pick({
      joined_on: true,
      left_on: true,
      earlier_periods: true,
    }),
    types: z.array(leaveTypeSchema),
    /** The balances that an admin has set. */
    allowances: z.array(
      typeYearSchema.extend({
        entitled_hours: z.number().nullable(),
        prior_used_hours: z.number(),
      }),
    ),
    adjustments: z.array(
      leaveAdjustmentSchema.pick({
        leave_type_id: true,
        date: true,
        hours: true,
        reason: true,
      }),
    ),
    /** The pending and approved requests. */
    requests: z.array(
      leaveRequestSchema.pick({
        id: true,
        leave_type_id: true,
        status: true,
        unit: true,
        start_date: true,
        end_date: true,
        half: true,
        start_time: true,
        requested_hours: true,
        applied_on: true,
        counted_dates: true,
        cancelled_dates: true,
      }),
    ),
    /** The adjustments less the requests of each year before `first_year`. */
    earlier_totals: z.array(typeYearSchema.extend({ hours: z.number() })),
  })
  .meta({ id: 'LeaveLedger' });

export type LeaveLedger = z.infer<typeof leaveLedgerSchema>;
