import { trackingAdminEndpoints } from '@muster/domain/tracking/admin-endpoints';
import { defineRoutes } from '../../core/http/route';
import { listTrail } from './trail-service';

export const trackingAdminRoutes = defineRoutes(trackingAdminEndpoints, {
  listPoints: ({ context, actor, query }) => listTrail(context, actor, query),
});
