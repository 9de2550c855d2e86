import { attendanceModeSchema } from '@muster/domain/company/schemas';
import { punchTypeSchema } from '@muster/domain/punches/schemas';
import { z } from 'zod';
import { clockStampSchema } from '../clock/corrected-clock';

/**
 * The stored format. Every later version of the app must read it. A record that
 * does not parse stays in storage, unless the employee dismisses it.
 */
export const FORMAT_VERSION = 1;

const SEQUENCE_DIGITS = 12;

type RecordKind = 'punch' | 'point' | 'archive';

// These schemas check the shape alone. Judging the values is left to the server,
// which keeps a refused punch for the admin.
export const outboxPunchSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  sequence: z.number(),
  record: z.object({
    id: z.string(),
    type: punchTypeSchema,
    /** On the phone's own clock. */
    taken_at: z.string(),
    lat: z.number().nullish(),
    lng: z.number().nullish(),
    accuracy_m: z.number().nullish(),
    mocked: z.boolean().nullish(),
    site_id: z.string().nullish(),
    attendance_mode: attendanceModeSchema.optional(),
    /** Set once the selfie is uploaded. */
    selfie_path: z.string().nullish(),
    /** Set when the punch is sent ahead of its selfie. */
    selfie_pending: z.boolean().optional(),
    /** These two follow the clock's anchors until the punch is answered. */
    clock_offset_ms: z.number().optional(),
    time_verified: z.boolean().optional(),
  }),
  /** Absent from the records of app version 1.0. */
  stamp: clockStampSchema.optional(),
  /** A path in `Files`; null without a selfie, and once the punch is answered. */
  selfieFile: z.string().nullable(),
  selfieUploadCount: z.number(),
  /** Null while the punch is queued. */
  answer: z
    .object({
      /** On the corrected clock. */
      answeredAt: z.number(),
      /** The clock correction that the server applied to `taken_at`. */
      correctionMs: z.number(),
      rejectionCode: z.string().nullable(),
    })
    .nullable(),
});

export type OutboxPunch = z.infer<typeof outboxPunchSchema>;

export type NewPunch = Omit<
  OutboxPunch['record'],
  'selfie_path' | 'selfie_pending' | 'clock_offset_ms' | 'time_verified'
>;

export const archivedPunchSchema = outboxPunchSchema
  .pick({ version: true, record: true, selfieUploadCount: true })
  .extend({
    /** Null without a selfie. A sign-out deletes the file once it is uploaded. */
    selfieFile: z.string().nullable(),
    /** On the corrected clock. */
    answeredAt: z.number(),
    nextStep: z.enum(['resend', 'upload_selfie', 'attach_selfie']).nullable(),
  });

export type ArchivedPunch = z.infer<typeof archivedPunchSchema>;

export const outboxPointSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  record: z.looseObject({ id: z.string() }),
  stamp: clockStampSchema.optional(),
});

export function isQueued(punch: OutboxPunch): boolean {
  return punch.answer === null;
}

export function isRefused(punch: OutboxPunch): boolean {
  return Boolean(punch.answer?.rejectionCode);
}

export function isSelfieDue({ nextStep }: ArchivedPunch): boolean {
  return nextStep === 'upload_selfie' || nextStep === 'attach_selfie';
}

export function buildKeyPrefix(employeeId: string, kind: RecordKind): string {
  return `${employeeId}/${kind}/`;
}

/** Keys sort in the order in which their records were added. */
export function buildKey(
  keyPrefix: string,
  sequence: number,
  id: string,
): string {
  return `${keyPrefix}${String(sequence).padStart(SEQUENCE_DIGITS, '0')}/${id}`;
}

export function getNextSequence(sortedKeys: string[]): number {
  const lastKey = sortedKeys[sortedKeys.length - 1];
  return lastKey ? Number(lastKey.split('/')[2]) + 1 : 0;
}
