import { trackingEndpoints } from '@muster/domain/tracking/endpoints';
import { defineSelfAuthorizingRoute } from '../http/route';
import { uploadPoints } from './batch-service';

export const trackingRoutes = [
  defineSelfAuthorizingRoute(
    trackingEndpoints.uploadPoints,
    ({ context, claims, body }) => uploadPoints(context, claims, body),
  ),
];
