import type { Endpoint } from '@muster/domain/api/endpoint';
import { authEndpoints } from '@muster/domain/auth/endpoints';
import { healthEndpoints } from '@muster/domain/health/endpoints';
import { mediaEndpoints } from '@muster/domain/media/endpoints';
import { punchEndpoints } from '@muster/domain/punches/endpoints';
import type { Context } from '../context';
import { createBusyError } from '../errors';

/** About two seconds of work, which keeps a wait far below a phone's timeout. */
export const MAX_WAITING_STATEMENTS = 600;

/** What a punch needs. That includes `/health`, or a balancer would drop a busy server. */
const PUNCH_PATH_ENDPOINTS: Endpoint[] = [
  authEndpoints.refreshTokens,
  mediaEndpoints.uploadMedia,
  punchEndpoints.uploadPunches,
  healthEndpoints.getHealth,
];

/** The requests of a punch get connections that no other work can take. */
export function getRouteContext(context: Context, endpoint: Endpoint): Context {
  return PUNCH_PATH_ENDPOINTS.includes(endpoint)
    ? { ...context, db: context.punchDb }
    : context;
}

/** Throws a 503 for a request that would only lengthen the wait for a connection. */
export function assertCapacity({ db }: Context): void {
  if (db.waitingCount >= MAX_WAITING_STATEMENTS) {
    throw createBusyError();
  }
}
