import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from '../api/fields';

const MAX_MESSAGE_LENGTH = 5000;

export const messageBodySchema = createTextSchema(MAX_MESSAGE_LENGTH);

/** The fields that a ticket message and a task comment share. */
export const messageSchema = z.object({
  id: idSchema,
  author_role: z.enum(['employee', 'admin']),
  body: z.string(),
  created_at: instantSchema,
});

export type Message = z.infer<typeof messageSchema>;

export const newAdminMessageSchema = z.object({ body: messageBodySchema });

export const newMessageSchema = newAdminMessageSchema.extend({
  id: idSchema.optional(),
});

export type NewMessage = z.infer<typeof newMessageSchema>;

export const readPositionSchema = z.object({
  /** The newest reply that was read or, before any, the thread. Omitted, all were read. */
  last_read_id: idSchema.optional(),
});
