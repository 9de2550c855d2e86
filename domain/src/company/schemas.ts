import { z } from 'zod';
import { describeIssue } from '../api/errors';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  timeSchema,
} from '../api/fields';
import { currencySchema } from '../money/currency';
import { weekOffsSchema } from '../schedule/week-offs';
import { isTimeZone } from '../time/zone';
import { payRulesSchema } from '../timesheets/pay-rules';

export const attendanceModeSchema = z.enum([
  'selfie',
  'location',
  'selfie_location',
]);

export type AttendanceMode = z.infer<typeof attendanceModeSchema>;

const timeZoneSchema = z.string().refine(
  isTimeZone,
  describeIssue({
    code: 'unknown_time_zone',
    message: 'Expected an IANA time zone, such as Asia/Kolkata.',
  }),
);

const categoriesSchema = z.array(createTextSchema(60)).min(1).max(100);

export const policySchema = z.object({
  attendance_mode: attendanceModeSchema,
  late_grace_min: z.number().int().min(0).max(720),
  shift_start: timeSchema,
  shift_end: timeSchema,
  week_offs: weekOffsSchema,
});

export type Policy = z.infer<typeof policySchema>;

/** The earliest version also covers all dates before `effective_on`. */
export type PolicyVersion = z.infer<typeof policySchema> & {
  effective_on: string;
};

/** A company with its current policy. */
export const companySchema = policySchema
  .extend({
    id: idSchema,
    name: createTextSchema(200),
    /** The latest zone, for every date after those of `earlier_timezones`. */
    timezone: timeZoneSchema,
    /** Oldest first. Each applies up to and including its `last_date`. */
    earlier_timezones: z.array(
      z.object({ timezone: z.string(), last_date: dateSchema }),
    ),
    /** Nobody is absent before this date. */
    attendance_starts_on: dateSchema,
    /** A punch that arrives later than this is held for an admin. */
    max_offline_days: z.number().int().min(1).max(3660),
    currency: currencySchema,
    fiscal_year_start_month: z.number().int().min(1).max(12),
    ...payRulesSchema.shape,
    expense_categories: categoriesSchema,
    ticket_categories: categoriesSchema,
  })
  .meta({ id: 'Company' });

export type Company = z.infer<typeof companySchema>;

export const companyPatchSchema = companySchema
  .omit({ id: true, earlier_timezones: true })
  .partial();

export type CompanyPatch = z.infer<typeof companyPatchSchema>;

export const newCompanySchema = companySchema
  .pick({
    name: true,
    timezone: true,
    currency: true,
    attendance_mode: true,
  })
  .extend({ attendance_starts_on: dateSchema.optional() });

export type NewCompany = z.infer<typeof newCompanySchema>;
