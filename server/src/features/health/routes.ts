import { healthEndpoints } from '@muster/domain/health/endpoints';
import { defineRoute } from '../../core/http/route';
import { checkHealth } from './service';

export const healthRoutes = [
  defineRoute(healthEndpoints.getHealth, ({ context }) => checkHealth(context)),
];
