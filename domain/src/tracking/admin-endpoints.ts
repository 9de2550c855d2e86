import { z } from 'zod';
import { defineAdminEndpoint } from '../api/endpoint';
import { adminListQuerySchema, createPageSchema } from '../api/pagination';
import { locationPointSchema } from './schemas';

const pointListQuerySchema = adminListQuerySchema.extend({
  order: z.enum(['oldest_first', 'newest_first']).default('oldest_first'),
});

export type PointListQuery = z.output<typeof pointListQuerySchema>;

export const trackingAdminEndpoints = {
  listPoints: defineAdminEndpoint({
    method: 'GET',
    path: '/admin/location-points',
    summary: 'List the location points that were recorded on duty',
    query: pointListQuerySchema,
    response: createPageSchema(locationPointSchema),
  }),
};
