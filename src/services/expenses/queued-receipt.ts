import { mediaSchema, type Media } from '@muster/domain/media/schemas';
import { z } from 'zod';

const fileSchema = z.object({
  path: z.string(),
  name: z.string(),
  mime: z.string(),
});

const pendingReceiptSchema = z.object({
  key: z.string(),
  status: z.enum(['uploading', 'failed']),
  file: fileSchema,
  /** From 0 to 1. */
  progress: z.number(),
});

export type PendingReceipt = z.infer<typeof pendingReceiptSchema>;

const uploadedReceiptSchema = z.object({
  key: z.string(),
  status: z.literal('uploaded'),
  /** Undefined for a receipt that came with a saved draft. */
  file: fileSchema.optional(),
  media: mediaSchema,
});

export const queuedReceiptSchema = z.discriminatedUnion('status', [
  pendingReceiptSchema,
  uploadedReceiptSchema,
]);

export type QueuedReceipt = z.infer<typeof queuedReceiptSchema>;

export function toQueuedReceipt(media: Media): QueuedReceipt {
  return { key: media.path, status: 'uploaded', media };
}
