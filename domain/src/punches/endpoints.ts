import { batchResponseSchema } from '../api/batch';
import { defineEndpoint } from '../api/endpoint';
import { punchBatchSchema } from './schemas';

export const punchEndpoints = {
  uploadPunches: defineEndpoint({
    method: 'POST',
    path: '/punches/batch',
    summary: 'Upload punches; each is accepted, a duplicate or rejected',
    access: 'approved_employee',
    admitsLeavers: true,
    body: punchBatchSchema,
    response: batchResponseSchema,
  }),
};
