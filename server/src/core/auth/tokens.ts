import { MINUTE_MS } from '@muster/domain/time/calendar';
import { createSigner, createVerifier } from 'fast-jwt';
import { createUnauthorizedError } from '../errors';
import { deriveKey } from '../secrets';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

export interface AccessClaims {
  employeeId: string;
  sessionId: string;
}

export interface RefreshClaims {
  sessionId: string;
  generation: number;
}

/** Each `verify` throws a 401. None checks that the session still exists. */
export interface Tokens {
  signAccessToken(claims: AccessClaims, now: number): string;
  verifyAccessToken(token: string, now: number): AccessClaims;
  /** Deterministic, so that a repeated refresh gets the same successor. */
  signRefreshToken(claims: RefreshClaims): string;
  verifyRefreshToken(token: string): RefreshClaims;
}

function createJwtCodec<Payload extends object>(key: Buffer) {
  const sign = createSigner<Payload>({
    key,
    algorithm: 'HS256',
    noTimestamp: true,
  });
  // `exp` is compared with the context's clock instead of the system's.
  const verifySignature = createVerifier({
    key,
    algorithms: ['HS256'],
    ignoreExpiration: true,
  });

  return {
    sign,
    verify(token: string): Payload {
      try {
        return verifySignature(token);
      } catch {
        throw createUnauthorizedError();
      }
    },
  };
}

export function createTokens(secretKey: string): Tokens {
  const access = createJwtCodec<{ sub: string; sid: string; exp: number }>(
    deriveKey(secretKey, 'access-token'),
  );
  const refresh = createJwtCodec<RefreshClaims>(
    deriveKey(secretKey, 'refresh-token'),
  );

  return {
    signAccessToken({ employeeId, sessionId }, now) {
      const exp = Math.floor((now + ACCESS_TOKEN_LIFETIME_MS) / 1000);
      return access.sign({ sub: employeeId, sid: sessionId, exp });
    },

    verifyAccessToken(token, now) {
      const { sub, sid, exp } = access.verify(token);
      if (now >= exp * 1000) {
        throw createUnauthorizedError();
      }
      return { employeeId: sub, sessionId: sid };
    },

    signRefreshToken: ({ sessionId, generation }) =>
      refresh.sign({ sessionId, generation }),
    verifyRefreshToken: refresh.verify,
  };
}
