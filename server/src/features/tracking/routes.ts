import { trackingEndpoints } from '@muster/domain/tracking/endpoints';
import { defineSelfAuthorizingRoute } from '../../core/http/route';
import { uploadPoints } from './batch-service';

export const trackingRoutes = [
  defineSelfAuthorizingRoute(
    trackingEndpoints.uploadPoints,
    ({ context, claims, body }) => uploadPoints(context, claims, body),
  ),
];
