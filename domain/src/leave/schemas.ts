import { z } from 'zod';
import { describeIssue } from '../api/errors';
import {
  MAX_RANGE_DAYS,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  reviewerNoteSchema,
  timeSchema,
  yearSchema,
} from '../api/fields';
import { reviewerNotesSchema } from '../api/reviewer-notes';
import { scheduledLeaveSchema } from '../schedule/schemas';
import { countDaysBetween } from '../time/calendar';

export const MIN_HOURLY_HOURS = 1;
export const MAX_HOURLY_HOURS = 4;

export const leaveStatusSchema = z.enum([
  'pending',
  'approved',
  'rejected',
  'withdrawn',
]);

export type LeaveStatus = z.infer<typeof leaveStatusSchema>;

function isValidPeriod(period: { start_date: string; end_date: string }) {
  const { start_date, end_date } = period;
  return (
    start_date <= end_date &&
    countDaysBetween(start_date, end_date) < MAX_RANGE_DAYS
  );
}

const invalidPeriodIssue = describeIssue({
  code: 'leave_range_invalid',
  message: `start_date to end_date must span 1 to ${MAX_RANGE_DAYS} days.`,
  field: 'end_date',
});

const hourlyHoursSchema = z.int().min(MIN_HOURLY_HOURS).max(MAX_HOURLY_HOURS);

/** `half`, `start_time` and `hours` are ignored unless `unit` calls for them. */
export const newLeaveRequestSchema = z
  .object({
    id: idSchema.optional(),
    leave_type_id: idSchema,
    unit: scheduledLeaveSchema.shape.unit,
    start_date: dateSchema,
    end_date: dateSchema,
    half: scheduledLeaveSchema.shape.half.optional(),
    start_time: timeSchema.nullish(),
    hours: z.number().nullish(),
    reason: createTextSchema(1000),
  })
  .refine(isValidPeriod, invalidPeriodIssue)
  .refine(
    leave => leave.unit === 'full' || leave.start_date === leave.end_date,
    describeIssue({
      code: 'leave_single_date',
      message: 'end_date must equal start_date for half and hourly leave.',
      field: 'end_date',
    }),
  )
  .refine(
    leave => leave.unit !== 'half' || Boolean(leave.half),
    describeIssue({
      code: 'leave_half_required',
      message: 'half is required for half-day leave.',
      field: 'half',
    }),
  )
  .refine(
    leave => leave.unit !== 'hourly' || Boolean(leave.start_time),
    describeIssue({
      code: 'leave_start_time_required',
      message: 'start_time is required for hourly leave.',
      field: 'start_time',
    }),
  )
  .refine(
    leave =>
      leave.unit !== 'hourly' ||
      hourlyHoursSchema.safeParse(leave.hours).success,
    describeIssue({
      code: 'leave_hours_invalid',
      message: `hours must be an integer from ${MIN_HOURLY_HOURS} to ${MAX_HOURLY_HOURS} for hourly leave.`,
      field: 'hours',
    }),
  );

export type NewLeaveRequest = z.infer<typeof newLeaveRequestSchema>;

export const adminLeaveRequestSchema = newLeaveRequestSchema.safeExtend({
  employee_id: idSchema,
});

export const newLeaveCancellationSchema = z
  .object({
    id: idSchema.optional(),
    start_date: dateSchema,
    end_date: dateSchema,
    reason: createTextSchema(1000),
  })
  .refine(isValidPeriod, invalidPeriodIssue);

export type NewLeaveCancellation = z.infer<typeof newLeaveCancellationSchema>;

const decidedFields = {
  status: leaveStatusSchema,
  reason: z.string(),
  ...reviewerNotesSchema.shape,
  /** True when an admin entered it, and the employee did not ask in the app. */
  is_entered_by_admin: z.boolean(),
  created_at: instantSchema,
  /** When it reached its current status; null while pending. */
  decided_at: instantSchema.nullable(),
};

export const leaveCancellationSchema = z
  .object({
    id: idSchema,
    employee_id: idSchema,
    leave_request_id: idSchema,
    leave_type_name: z.string(),
    start_date: dateSchema,
    end_date: dateSchema,
    ...decidedFields,
  })
  .meta({ id: 'LeaveCancellation' });

export type LeaveCancellation = z.infer<typeof leaveCancellationSchema>;

/** The hours that a request takes from one calendar year's balance. */
const leaveChargeSchema = z.object({ year: yearSchema, hours: z.number() });

export type LeaveCharge = z.infer<typeof leaveChargeSchema>;

/** `hours` is the counted total, which a cancellation or a recount alters. */
export const leaveRequestSchema = scheduledLeaveSchema
  .extend({
    employee_id: idSchema,
    leave_type_id: idSchema,
    /** The length of hourly leave as requested; null for the other units. */
    requested_hours: z.number().nullable(),
    charges: z.array(leaveChargeSchema),
    /** The dates that cost hours, or would had they not been cancelled. */
    counted_dates: z.array(dateSchema),
    /** The date of `start_time`: after midnight in a night shift, the next day. */
    start_time_date: dateSchema.nullable(),
    /** Oldest first. */
    cancellations: z.array(leaveCancellationSchema),
    ...decidedFields,
    /** Kept when an approved request is later rejected. */
    approved_at: instantSchema.nullable(),
  })
  .meta({ id: 'LeaveRequest' });

export type LeaveRequest = z.infer<typeof leaveRequestSchema>;

export const leaveDecisionSchema = z.object({
  status: leaveStatusSchema.extract(['approved', 'rejected']),
  reviewer_note: reviewerNoteSchema.nullish(),
});
