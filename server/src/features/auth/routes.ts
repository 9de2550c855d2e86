import { authEndpoints } from '@muster/domain/auth/endpoints';
import { sessionEndpoints } from '@muster/domain/sessions/endpoints';
import { defineRoutes } from '../../core/http/route';
import { verifyActivationCode } from './activation-service';
import { sendSignInCode, verifySignInCode } from './service';
import {
  endSession,
  listSessions,
  refreshSession,
  revokeSession,
} from './session-lifecycle';

export const authRoutes = [
  ...defineRoutes(authEndpoints, {
    requestCode: ({ context, body }) => sendSignInCode(context, body.email),
    verifyCode: ({ context, body }) => verifySignInCode(context, body),
    activate: ({ context, body }) => verifyActivationCode(context, body),
    refreshTokens: ({ context, body }) =>
      refreshSession(context, body.refresh_token),
    signOut: ({ context, body }) => endSession(context, body.refresh_token),
  }),
  ...defineRoutes(sessionEndpoints, {
    listSessions: ({ context, actor, query }) =>
      listSessions(context, actor, actor.employeeId, query),
    deleteSession: ({ context, actor, params }) =>
      revokeSession(context, actor, params.id),
  }),
];
