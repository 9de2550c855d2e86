import { z } from 'zod';
import { describeIssue } from '../api/errors';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  timeSchema,
} from '../api/fields';
import { attendanceModeSchema } from '../company/schemas';
import { siteIdsSchema } from '../sites/schemas';

const shiftKindSchema = z.enum(['work', 'week_off', 'holiday']);

/**
 * What a shift and a pattern's day have in common. Work without times takes those
 * of the company's usual week, and without a site it is at the home site.
 */
export const newShiftTermsSchema = z
  .object({
    kind: shiftKindSchema,
    start_time: timeSchema.nullish(),
    end_time: timeSchema.nullish(),
    site_id: idSchema.nullish(),
  })
  .refine(
    shift => Boolean(shift.start_time) === Boolean(shift.end_time),
    describeIssue({
      code: 'shift_times_incomplete',
      message: 'start_time and end_time must be given together.',
      field: 'end_time',
    }),
  );

export type NewShiftTerms = z.infer<typeof newShiftTermsSchema>;

export const newShiftSchema = newShiftTermsSchema.safeExtend({
  employee_id: idSchema,
  date: dateSchema,
  works_on_holiday: z.boolean().optional(),
});

export type NewShift = z.infer<typeof newShiftSchema>;

export const shiftTermsSchema = z.object({
  kind: shiftKindSchema,
  start_time: timeSchema.nullable(),
  end_time: timeSchema.nullable(),
  site_id: idSchema.nullable(),
});

export type ShiftTerms = z.infer<typeof shiftTermsSchema>;

export const shiftSchema = shiftTermsSchema
  .extend({
    id: idSchema,
    employee_id: idSchema,
    date: dateSchema,
    works_on_holiday: z.boolean(),
  })
  .meta({ id: 'Shift' });

export type Shift = z.infer<typeof shiftSchema>;

export const newHolidaySchema = z.object({
  date: dateSchema,
  name: createTextSchema(200),
  /** Empty or omitted for the whole company. */
  site_ids: siteIdsSchema.optional(),
});

export type NewHoliday = z.infer<typeof newHolidaySchema>;

export const holidayPatchSchema = newHolidaySchema
  .omit({ date: true })
  .partial();

export type HolidayPatch = z.infer<typeof holidayPatchSchema>;

export const holidaySchema = newHolidaySchema
  .extend({ id: idSchema, company_id: idSchema, site_ids: z.array(idSchema) })
  .meta({ id: 'Holiday' });

export type Holiday = z.infer<typeof holidaySchema>;

/** What is expected of one employee on one date, with that date's policy. */
export const dayPlanSchema = z
  .object({
    date: dateSchema,
    /** `unpublished` is a date without a shift or pattern, for `rostered_only` staff. */
    kind: z.enum([...shiftKindSchema.options, 'unpublished']),
    /** Both times are null unless `kind` is `work`. */
    start_time: timeSchema.nullable(),
    end_time: timeSchema.nullable(),
    /** The shift's site, or else the home site on this date. */
    site_id: idSchema.nullable(),
    site_name: z.string().nullable(),
    /** The shift or pattern names the site. */
    is_site_rostered: z.boolean(),
    /** Also set on a holiday that the employee is rostered to work. */
    holiday_name: z.string().nullable(),
    late_grace_min: z.number(),
    attendance_mode: attendanceModeSchema,
    /** The company's zone on this date, in which both times are given. */
    timezone: z.string(),
    /** The date lies in one of the employee's employment periods. */
    is_employed: z.boolean(),
    /** Employed, and not before the company's `attendance_starts_on`. */
    is_attendance_required: z.boolean(),
  })
  .meta({ id: 'DayPlan' });

export type DayPlan = z.infer<typeof dayPlanSchema>;

/** The fields of a leave request that place it on the schedule. */
export const scheduledLeaveSchema = z
  .object({
    id: idSchema,
    leave_type_name: z.string(),
    status: z.enum(['pending', 'approved']),
    unit: z.enum(['full', 'half', 'hourly']),
    start_date: dateSchema,
    end_date: dateSchema,
    half: z.enum(['first', 'second']).nullable(),
    start_time: timeSchema.nullable(),
    hours: z.number(),
    paid: z.boolean(),
    applied_on: dateSchema,
    /** The leave no longer covers these dates. */
    cancelled_dates: z.array(dateSchema),
  })
  .meta({ id: 'ScheduledLeave' });

export type ScheduledLeave = z.infer<typeof scheduledLeaveSchema>;

export const rosterDaySchema = dayPlanSchema
  .extend({ leave: z.array(scheduledLeaveSchema) })
  .meta({ id: 'RosterDay' });

export type RosterDay = z.infer<typeof rosterDaySchema>;
