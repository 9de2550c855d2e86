import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import {
  activationSchema,
  codeRequestSchema,
  codeVerificationSchema,
  refreshRequestSchema,
  tokenPairSchema,
} from './schemas';

export const authEndpoints = {
  requestCode: defineEndpoint({
    method: 'POST',
    path: '/auth/request-link',
    summary: 'E-mail a sign-in code; an unknown address gets the same answer',
    access: 'public',
    changes: [],
    body: codeRequestSchema,
    response: z.object({ expires_in_seconds: z.number() }),
    status: 202,
  }),
  verifyCode: defineEndpoint({
    method: 'POST',
    path: '/auth/verify',
    summary: 'Exchange a sign-in code for tokens',
    access: 'public',
    body: codeVerificationSchema,
    response: tokenPairSchema,
  }),
  activate: defineEndpoint({
    method: 'POST',
    path: '/auth/activate',
    summary: 'Exchange an activation code for tokens',
    access: 'public',
    body: activationSchema,
    response: tokenPairSchema,
  }),
  refreshTokens: defineEndpoint({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Rotate the refresh token and issue an access token',
    access: 'public',
    body: refreshRequestSchema,
    response: tokenPairSchema,
  }),
  signOut: defineEndpoint({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End the session of a refresh token',
    access: 'public',
    body: refreshRequestSchema,
  }),
};
