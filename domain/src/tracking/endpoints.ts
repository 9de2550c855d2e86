import { batchResponseSchema } from '../api/batch';
import { defineEndpoint } from '../api/endpoint';
import { locationPointBatchSchema } from './schemas';

export const trackingEndpoints = {
  uploadPoints: defineEndpoint({
    method: 'POST',
    path: '/location-points/batch',
    summary: 'Upload location points; a known id is answered as a duplicate',
    access: 'approved_employee',
    admitsLeavers: true,
    body: locationPointBatchSchema,
    response: batchResponseSchema,
  }),
};
