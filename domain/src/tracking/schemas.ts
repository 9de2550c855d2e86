import { z } from 'zod';
import { MAX_BATCH_SIZE } from '../api/batch';
import {
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
} from '../api/fields';
import { recordTimingSchema } from '../punches/clock-skew';

export const newLocationPointSchema = z
  .object({
    id: idSchema,
    /** On the phone's own clock. */
    recorded_at: instantSchema,
    lat: latitudeSchema,
    lng: longitudeSchema,
    accuracy_m: z.number().min(0),
    battery_pct: z.number().int().min(0).max(100).nullish(),
    mocked: z.boolean().nullish(),
    ...recordTimingSchema.shape,
  })
  .meta({ id: 'NewLocationPoint' });

export type NewLocationPoint = z.infer<typeof newLocationPointSchema>;

/** Points are validated one by one, so a bad one does not fail the request. */
export const locationPointBatchSchema = z.object({
  sent_at: instantSchema.optional(),
  points: z
    .array(z.unknown())
    .max(MAX_BATCH_SIZE)
    .describe(
      'Records of {id, recorded_at, lat, lng, accuracy_m, battery_pct?, mocked?, clock_offset_ms?, time_verified?}',
    ),
});

export type LocationPointBatch = z.infer<typeof locationPointBatchSchema>;

export type PointRejectionCode =
  'invalid_record' | 'not_field_employee' | 'point_in_future' | 'off_duty';

export const locationPointSchema = newLocationPointSchema
  .omit({ clock_offset_ms: true })
  .extend({
    employee_id: idSchema,
    /** Corrected for clock skew. */
    recorded_at: instantSchema,
    battery_pct: z.number().nullable(),
    /** The phone reported a simulated position. */
    mocked: z.boolean(),
    /** Null for a point from app version 1.0, which states nothing of its time. */
    time_verified: z.boolean().nullable(),
    synced_at: instantSchema,
  })
  .meta({ id: 'LocationPoint' });

export type LocationPoint = z.infer<typeof locationPointSchema>;
