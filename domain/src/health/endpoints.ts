import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';

const healthSchema = z.object({
  status: z.enum(['ok', 'degraded']),
  problems: z.array(z.literal('storage_unavailable')).optional(),
});

export type Health = z.infer<typeof healthSchema>;

export const healthEndpoints = {
  getHealth: defineEndpoint({
    method: 'GET',
    path: '/health',
    summary: 'Answer 200 when the server can store punches',
    access: 'public',
    response: healthSchema,
  }),
};
