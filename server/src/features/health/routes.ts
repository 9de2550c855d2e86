import { healthEndpoints } from '@muster/domain/health/endpoints';
import { defineRoute } from '../../core/http/route';

export const healthRoutes = [
  defineRoute(healthEndpoints.getHealth, async ({ context }) => {
    await context.db.query('SELECT 1');
    return { status: 'ok' as const };
  }),
];
