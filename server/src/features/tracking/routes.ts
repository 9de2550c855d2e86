import { trackingEndpoints } from '@muster/domain/tracking/endpoints';
import { defineRouteWithFacts } from '../../core/http/route';
import { readPointBatch, uploadPoints } from './batch-service';

export const trackingRoutes = [
  defineRouteWithFacts(
    trackingEndpoints.uploadPoints,
    ({ context, claims, body }) => readPointBatch(context, claims, body),
    uploadPoints,
  ),
];
