import { z } from 'zod';

export const MAX_BATCH_SIZE = 200;

const batchResultSchema = z.object({
  /** Null for a record that was sent without a string id. */
  id: z.string().nullable(),
  status: z.enum(['accepted', 'duplicate', 'rejected']),
  code: z.string().optional(),
  /** Answers `selfie_pending`: the stored punch still lacks its selfie. */
  selfie_missing: z.boolean().optional(),
});

export type BatchResult = z.infer<typeof batchResultSchema>;

/** One result per record, in the order of the request. */
export const batchResponseSchema = z
  .object({ results: z.array(batchResultSchema) })
  .meta({ id: 'BatchResponse' });
