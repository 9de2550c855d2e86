import { punchEndpoints } from '@muster/domain/punches/endpoints';
import { defineSelfAuthorizingRoute } from '../../core/http/route';
import { uploadPunches } from './batch-service';

export const punchRoutes = [
  defineSelfAuthorizingRoute(
    punchEndpoints.uploadPunches,
    ({ context, claims, body }) => uploadPunches(context, claims, body),
  ),
];
