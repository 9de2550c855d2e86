import { trackingAdminEndpoints } from '@muster/domain/tracking/admin-endpoints';
import { defineRoute } from '../../core/http/route';
import { listTrail } from './trail-service';

export const trackingAdminRoutes = [
  defineRoute(trackingAdminEndpoints.listPoints, ({ context, actor, query }) =>
    listTrail(context, actor, query),
  ),
];
