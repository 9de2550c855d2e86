import { z } from 'zod';
import { dateSchema, instantSchema } from '../api/fields';
import {
  discardedPunchSchema,
  punchSchema,
  voidedPunchSchema,
} from '../punches/schemas';
import { proposedPunchSchema } from '../regularizations/schemas';
import { dayPlanSchema, scheduledLeaveSchema } from '../schedule/schemas';
import { workSiteSchema } from '../sites/schemas';

/** Everything that determines one employee's days from `from` to `to`. */
export const attendanceInputsSchema = z
  .object({
    from: dateSchema,
    to: dateSchema,
    timezone: z.string(),
    joined_on: dateSchema,
    left_on: dateSchema.nullable(),
    /** The lists extend past the range, since shifts cross midnight. */
    plans: z.array(dayPlanSchema),
    /** The employee's own sites, and those that `plans` name. */
    sites: z.array(workSiteSchema).default([]),
    /** Includes unpaired punches, but no voided one. */
    punches: z.array(punchSchema),
    voided_punches: z.array(voidedPunchSchema).default([]),
    discarded_punches: z.array(discardedPunchSchema).default([]),
    pending_regularizations: z.array(proposedPunchSchema),
    approved_leave: z.array(scheduledLeaveSchema),
  })
  .meta({ id: 'AttendanceInputs' });

export type AttendanceInputs = z.infer<typeof attendanceInputsSchema>;

export const dayStatusSchema = z.enum([
  'present',
  'working',
  'missing_punch',
  'absent',
  'on_leave',
  'week_off',
  'holiday',
  'none',
]);

export type DayStatus = z.infer<typeof dayStatusSchema>;

const dayIntervalSchema = z.object({
  in_at: instantSchema,
  out_at: instantSchema.nullable(),
  /** `overdue` is an "in" that is flagged as a missing punch. */
  state: z.enum(['closed', 'open', 'overdue']),
  /** It depends on a pending regularization. */
  is_pending: z.boolean(),
  /** 0 when overdue or pending; the time so far when open. */
  minutes: z.number(),
});

export type DayInterval = z.infer<typeof dayIntervalSchema>;

/** `minutes` = max(0, first_in_at − expected_at − grace_minutes). */
const lateBreakdownSchema = z.object({
  /** The shift's start, moved by approved leave. */
  expected_at: instantSchema,
  first_in_at: instantSchema,
  grace_minutes: z.number(),
  minutes: z.number(),
});

export type LateBreakdown = z.infer<typeof lateBreakdownSchema>;

/** `minutes` = max(0, expected_at − last_out_at). */
const earlyBreakdownSchema = z.object({
  /** The shift's end, moved by approved leave. */
  expected_at: instantSchema,
  last_out_at: instantSchema,
  /** While false, the app words the minutes as time left. */
  has_shift_ended: z.boolean(),
  minutes: z.number(),
});

export type EarlyBreakdown = z.infer<typeof earlyBreakdownSchema>;

const daySummarySchema = z
  .object({
    date: dateSchema,
    status: dayStatusSchema,
    /** False outside the employment periods. */
    is_employed: z.boolean(),
    plan: dayPlanSchema,
    /** The sum of closed work intervals. */
    worked_minutes: z.number(),
    /** The open interval so far; not part of `worked_minutes` or the totals. */
    open_minutes: z.number(),
    /** The shift's length less approved leave. */
    expected_minutes: z.number(),
    late_minutes: z.number(),
    early_minutes: z.number(),
    /** Null when no work is expected, or the punch is missing or pending. */
    late_breakdown: lateBreakdownSchema.nullable(),
    early_breakdown: earlyBreakdownSchema.nullable(),
    /** The work intervals, split where a duty changes shift. */
    stretches: z.array(dayIntervalSchema),
    /** The punches that count, oldest first. */
    punches: z.array(punchSchema),
    /** The unpaired punches. */
    extra_punches: z.array(punchSchema),
    voided_punches: z.array(voidedPunchSchema),
    pending_regularizations: z.array(proposedPunchSchema),
    /** Approved leave only. */
    leave: z.array(scheduledLeaveSchema),
  })
  .meta({ id: 'DaySummary' });

export type DaySummary = z.infer<typeof daySummarySchema>;

const attendanceTotalsSchema = z
  .object({
    worked_minutes: z.number(),
    late_minutes: z.number(),
    early_minutes: z.number(),
    late_days: z.number(),
    early_days: z.number(),
    /** Days that are `present` or `working`. */
    present_days: z.number(),
    missing_punch_days: z.number(),
    absent_days: z.number(),
    /** These three count only dates within the employment. */
    leave_days: z.number(),
    week_off_days: z.number(),
    holiday_days: z.number(),
  })
  .meta({ id: 'AttendanceTotals' });

export type AttendanceTotals = z.infer<typeof attendanceTotalsSchema>;

export const attendanceSchema = z.object({
  days: z.array(daySummarySchema),
  totals: attendanceTotalsSchema,
});

export type Attendance = z.infer<typeof attendanceSchema>;
