import { healthEndpoints } from '@muster/domain/health/endpoints';
import { defineRoutes } from '../../core/http/route';
import { checkHealth } from './service';

export const healthRoutes = defineRoutes(healthEndpoints, {
  getHealth: ({ context }) => checkHealth(context),
});
