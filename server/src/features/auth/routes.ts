import { authEndpoints } from '@muster/domain/auth/endpoints';
import { defineRoute } from '../../core/http/route';
import {
  endSession,
  refreshSession,
  sendSignInCode,
  verifySignInCode,
} from './service';

export const authRoutes = [
  defineRoute(authEndpoints.requestCode, ({ context, body }) =>
    sendSignInCode(context, body.email),
  ),
  defineRoute(authEndpoints.verifyCode, ({ context, body }) =>
    verifySignInCode(context, body),
  ),
  defineRoute(authEndpoints.refreshTokens, ({ context, body }) =>
    refreshSession(context, body.refresh_token),
  ),
  defineRoute(authEndpoints.signOut, ({ context, body }) =>
    endSession(context, body.refresh_token),
  ),
];
