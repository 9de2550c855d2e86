import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';

export const healthEndpoints = {
  getHealth: defineEndpoint({
    method: 'GET',
    path: '/health',
    summary: 'Answer 200 when the server can reach its database',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  }),
};
