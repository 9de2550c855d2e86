import { z } from 'zod';
import { idSchema, instantSchema } from '../api/fields';

export const auditEntrySchema = z
  .object({
    /** The admin key's name, or the command line's user. */
    actor: z.string(),
    admin_key_id: idSchema.nullable(),
    action: z.string(),
    entity: z.string(),
    record_id: idSchema,
    employee_id: idSchema.nullable(),
    details: z.record(z.string(), z.unknown()).nullable(),
    created_at: instantSchema,
  })
  .meta({ id: 'AuditEntry' });

export type AuditEntry = z.infer<typeof auditEntrySchema>;
