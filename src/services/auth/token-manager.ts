import { authEndpoints } from '@muster/domain/auth/endpoints';
import { tokenPairSchema, type TokenPair } from '@muster/domain/auth/schemas';
import type { Keystore } from '../../device/keystore';
import type { Store } from '../../redux/store';
import { createEmitter } from '../events/emitter';
import {
  createSessionEndedError,
  hasStatus,
  throwKeystoreError,
} from '../http/api-error';
import type { Transport } from '../http/transport';
import { parseStoredJson } from '../storage/stored-value';

/** One sign-in. Requests compare sessions by identity. */
interface Session {
  /** Undefined until read from the keystore. */
  tokens?: TokenPair;
  pendingRefresh?: Promise<TokenPair>;
}

/** Keeps the session's tokens in the keystore, and refreshes them. */
export function createTokenManager(
  transport: Transport,
  keystore: Keystore,
  store: Store,
) {
  const expirations = createEmitter();
  const getEmployeeId = () => store.getState().auth.employeeId;
  let currentSession: Session | null = getEmployeeId() ? {} : null;

  function assertCurrent(session: Session | null): asserts session is Session {
    if (!session || session !== currentSession) {
      throw createSessionEndedError();
    }
  }

  function expireSession(session: Session): never {
    assertCurrent(session);
    expirations.emit();
    throw createSessionEndedError();
  }

  async function loadTokens(session: Session): Promise<TokenPair> {
    if (!session.tokens) {
      const secret = await keystore
        .readSecret('tokens')
        .catch(throwKeystoreError);
      session.tokens ??= parseStoredJson(secret, tokenPairSchema);
    }
    return session.tokens?.employee_id === getEmployeeId()
      ? session.tokens
      : expireSession(session);
  }

  async function rotateTokens(
    session: Session,
    { refresh_token }: TokenPair,
  ): Promise<TokenPair> {
    const tokens = await transport
      .sendRequest(authEndpoints.refreshTokens, { body: { refresh_token } })
      .catch(error =>
        hasStatus(error, 401) ? expireSession(session) : Promise.reject(error),
      );
    assertCurrent(session);
    try {
      await keystore.writeSecret('tokens', JSON.stringify(tokens));
      session.tokens = tokens;
    } catch {
      // Using the unsaved refresh token would revoke the one in the keystore.
      session.tokens = { ...tokens, refresh_token };
    }
    return session.tokens;
  }

  async function replaceTokens(
    session: Session,
    refusedTokens: TokenPair,
  ): Promise<TokenPair> {
    assertCurrent(session);
    if (session.tokens !== refusedTokens) {
      return session.pendingRefresh ?? loadTokens(session);
    }
    session.pendingRefresh ??= rotateTokens(session, refusedTokens).finally(
      () => {
        session.pendingRefresh = undefined;
      },
    );
    return session.pendingRefresh;
  }

  /**
   * Runs `send`, and once more with a refreshed token if it fails with 401.
   * Rejects with `session_ended` if the session ends meanwhile, so a request is
   * never repeated for another employee, nor its result handed to one.
   */
  async function runAuthorized<Result>(
    send: (accessToken: string) => Promise<Result>,
  ): Promise<Result> {
    const session = currentSession;
    assertCurrent(session);

    async function sendInSession({ access_token }: TokenPair) {
      assertCurrent(session);
      const result = await send(access_token);
      assertCurrent(session);
      return result;
    }

    const tokens = await loadTokens(session);
    try {
      return await sendInSession(tokens);
    } catch (error) {
      if (!hasStatus(error, 401)) {
        throw error;
      }
      return sendInSession(await replaceTokens(session, tokens));
    }
  }

  async function openSession(tokens: TokenPair): Promise<void> {
    await keystore
      .writeSecret('tokens', JSON.stringify(tokens))
      .catch(throwKeystoreError);
    currentSession = { tokens };
  }

  async function closeSession(): Promise<void> {
    currentSession = null;
    await keystore.deleteSecret('tokens');
  }

  async function getRefreshToken(): Promise<string> {
    assertCurrent(currentSession);
    return (await loadTokens(currentSession)).refresh_token;
  }

  return {
    getEmployeeId,
    runAuthorized,
    openSession,
    closeSession,
    getRefreshToken,
    /** The server refused the refresh token, or the keystore holds none. */
    onExpired: expirations.subscribe,
  };
}

export type TokenManager = ReturnType<typeof createTokenManager>;
