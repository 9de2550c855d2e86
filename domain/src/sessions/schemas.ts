import { z } from 'zod';
import { idSchema, instantSchema } from '../api/fields';

/** One phone on which an employee is signed in. */
export const sessionSchema = z
  .object({
    id: idSchema,
    employee_id: idSchema,
    device_name: z.string().nullable(),
    /** Null for a sign-in from before version 1.1. */
    created_at: instantSchema.nullable(),
    /** When it last took an access token, so up to 15 minutes before its last request. */
    last_used_at: instantSchema,
    /** The caller's own session. */
    is_current: z.boolean(),
  })
  .meta({ id: 'Session' });

export type Session = z.infer<typeof sessionSchema>;
