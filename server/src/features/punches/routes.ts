import { punchEndpoints } from '@muster/domain/punches/endpoints';
import { defineRouteWithFacts } from '../../core/http/route';
import { readPunchBatch, uploadPunches } from './batch-service';

export const punchRoutes = [
  defineRouteWithFacts(
    punchEndpoints.uploadPunches,
    ({ context, claims, body }) => readPunchBatch(context, claims, body),
    uploadPunches,
  ),
];
