import { authEndpoints } from '@muster/domain/auth/endpoints';
import { sessionEndpoints } from '@muster/domain/sessions/endpoints';
import { defineRoute } from '../../core/http/route';
import { verifyActivationCode } from './activation-service';
import { sendSignInCode, verifySignInCode } from './service';
import {
  endSession,
  listSessions,
  refreshSession,
  revokeSession,
} from './session-lifecycle';

export const authRoutes = [
  defineRoute(authEndpoints.requestCode, ({ context, body }) =>
    sendSignInCode(context, body.email),
  ),
  defineRoute(authEndpoints.verifyCode, ({ context, body }) =>
    verifySignInCode(context, body),
  ),
  defineRoute(authEndpoints.activate, ({ context, body }) =>
    verifyActivationCode(context, body),
  ),
  defineRoute(authEndpoints.refreshTokens, ({ context, body }) =>
    refreshSession(context, body.refresh_token),
  ),
  defineRoute(authEndpoints.signOut, ({ context, body }) =>
    endSession(context, body.refresh_token),
  ),
  defineRoute(sessionEndpoints.listSessions, ({ context, actor, query }) =>
    listSessions(context, actor, actor.employeeId, query),
  ),
  defineRoute(sessionEndpoints.deleteSession, ({ context, actor, params }) =>
    revokeSession(context, actor, params.id),
  ),
];
