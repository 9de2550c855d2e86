import { z } from 'zod';
import { MAX_BATCH_SIZE } from '../api/batch';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
} from '../api/fields';
import { attendanceModeSchema } from '../company/schemas';
import { mediaPathSchema } from '../media/schemas';
import { recordTimingSchema } from './clock-skew';

export const punchTypeSchema = z.enum(['in', 'out']);

export type PunchType = z.infer<typeof punchTypeSchema>;

export const punchFlagSchema = z.enum([
  'outside_site',
  'mock_location',
  'offline',
  'clock_skew',
  'time_unverified',
  'old_mode',
  'selfie_missing',
]);

export type PunchFlag = z.infer<typeof punchFlagSchema>;

const punchRejectionCodeSchema = z.enum([
  'invalid_record',
  'punch_in_future',
  'punch_too_old',
  'outside_employment',
  'selfie_required',
  'selfie_not_found',
  'selfie_already_used',
  'location_required',
  'location_inaccurate',
  'punch_order',
]);

export type PunchRejectionCode = z.infer<typeof punchRejectionCodeSchema>;

/** A punch as the phone sends it, with `taken_at` by the phone's own clock. */
export const punchRecordSchema = z
  .object({
    id: idSchema,
    type: punchTypeSchema,
    taken_at: instantSchema,
    lat: latitudeSchema.nullish(),
    lng: longitudeSchema.nullish(),
    accuracy_m: z.number().min(0).nullish(),
    selfie_path: mediaPathSchema.nullish(),
    /** A selfie was taken, but the server may lack its upload. It can follow. */
    selfie_pending: z.boolean().nullish(),
    mocked: z.boolean().nullish(),
    /** The mode that the phone had last been told of. */
    attendance_mode: attendanceModeSchema.nullish(),
    /** The site that the phone showed as holding the position. */
    site_id: idSchema.nullish(),
    ...recordTimingSchema.shape,
  })
  .refine(
    ({ lat, lng }) => (typeof lat === 'number') === (typeof lng === 'number'),
    'lat and lng must be given together.',
  );

export type PunchRecord = z.infer<typeof punchRecordSchema>;

export const punchBatchSchema = z.object({
  sent_at: instantSchema,
  // Records are parsed one by one, so that a malformed one fails alone.
  punches: z
    .array(z.unknown())
    .max(MAX_BATCH_SIZE)
    .describe(
      'Records of {id, type, taken_at, lat?, lng?, accuracy_m?, selfie_path?, selfie_pending?, mocked?, attendance_mode?, site_id?, clock_offset_ms?, time_verified?}',
    ),
});

export type PunchBatch = z.infer<typeof punchBatchSchema>;

export const punchSchema = z
  .object({
    id: idSchema,
    type: punchTypeSchema,
    /** Corrected for clock skew. */
    taken_at: instantSchema,
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    accuracy_m: z.number().nullable(),
    selfie_path: z.string().nullable(),
    /** Null without a position or a site. */
    inside_site: z.boolean().nullable(),
    /** The site that holds the position. */
    site_id: idSchema.nullable(),
    site_name: z.string().nullable(),
    source: z.enum(['app', 'regularized']),
    flags: z.array(punchFlagSchema),
    /** The `date` of the employee's regularization that added the punch. */
    regularized_date: dateSchema.nullable(),
    /** Null while the punch is in the phone's outbox. */
    synced_at: instantSchema.nullable(),
  })
  .meta({ id: 'Punch' });

export type Punch = z.infer<typeof punchSchema>;

/** A punch that was replaced or removed, or whose approval was reversed. */
export const voidedPunchSchema = punchSchema
  .extend({
    /** The day that was corrected. */
    work_date: dateSchema,
    voided_at: instantSchema,
    /** The admin's name. */
    voided_by: z.string(),
    void_reason: z.string().nullable(),
  })
  .meta({ id: 'VoidedPunch' });

export type VoidedPunch = z.infer<typeof voidedPunchSchema>;

/**
 * A punch that the employee took or asked for and that does not count, because
 * an admin voided it or its request was rejected or withdrawn.
 */
export const discardedPunchSchema = z.object({
  type: punchTypeSchema,
  taken_at: instantSchema,
  /** When the request or the admin's correction was made. */
  reported_at: instantSchema,
});

export type DiscardedPunch = z.infer<typeof discardedPunchSchema>;

export const correctionReasonSchema = z.object({
  reason: createTextSchema(1000),
});

export const newAdminPunchSchema = z.object({
  employee_id: idSchema,
  type: punchTypeSchema,
  taken_at: instantSchema,
  /** That punch is voided. */
  replaces_punch_id: idSchema.nullish(),
  ...correctionReasonSchema.shape,
});

export type NewAdminPunch = z.infer<typeof newAdminPunchSchema>;

export const adminPunchSchema = punchSchema
  .omit({ site_name: true })
  .extend({
    employee_id: idSchema,
    /** `type` and `taken_at` are null where a rejected record's are malformed. */
    type: punchTypeSchema.nullable(),
    taken_at: instantSchema.nullable(),
    /** The phone's uncorrected times; null for a regularized punch. */
    device_taken_at: instantSchema.nullable(),
    device_sent_at: instantSchema.nullable(),
    /** Why a regularized punch was added. */
    reason: z.string().nullable(),
    rejection_code: punchRejectionCodeSchema.nullable(),
    voided_at: instantSchema.nullable(),
    /** When an admin marked its flags or its refusal as reviewed. */
    reviewed_at: instantSchema.nullable(),
  })
  .meta({ id: 'AdminPunch' });

export type AdminPunch = z.infer<typeof adminPunchSchema>;
