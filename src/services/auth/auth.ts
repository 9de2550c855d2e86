import { authEndpoints } from '@muster/domain/auth/endpoints';
import type { TokenPair } from '@muster/domain/auth/schemas';
import { profileEndpoints } from '@muster/domain/employees/endpoints';
import type { Persistor } from 'redux-persist';
import { v4 as createUuid } from 'uuid';
import { CACHE_DIRECTORY } from '../../constants/files';
import {
  signedIn,
  signedOut,
  type SignOutReason,
  type StrandedPunch,
} from '../../redux/auth-slice';
import { watchStore } from '../../redux/store';
import { combineSubscriptions } from '../events/subscriptions';
import { waitUntilSettled } from '../events/wait-until-settled';
import { throwKeystoreError } from '../http/api-error';
import { buildAuthHeaders, type Transport } from '../http/transport';
import type { BaseServices, Services } from '../types';
import { createRevocationQueue } from './revocation-queue';
import { listStrandedPunches } from './stranded-punches';
import type { TokenManager } from './token-manager';

const REVOCATION_TIMEOUT_MS = 4000;

/** A mailed code with its address, or an activation code alone. */
interface Credentials {
  email?: string;
  code: string;
}

type Dependencies = BaseServices & Pick<Services, 'outbox'>;

export function createAuth(
  { device, store, queries, offlineStore, outbox }: Dependencies,
  persistor: Persistor,
  transport: Transport,
  tokens: TokenManager,
) {
  const revocations = createRevocationQueue(device, transport);
  /** A code works once; this id lets a sign-in that broke off send it again. */
  let attemptId = createUuid();
  let pendingSignOut: Promise<void> | undefined;

  function redeemCode({ email, code }: Credentials): Promise<TokenPair> {
    const body = {
      code,
      attempt_id: attemptId,
      device_name: device.system.modelName,
    };
    return email
      ? transport.sendRequest(authEndpoints.verifyCode, {
          body: { ...body, email },
        })
      : transport.sendRequest(authEndpoints.activate, { body });
  }

  async function signIn(credentials: Credentials): Promise<void> {
    const tokenPair = await redeemCode(credentials);
    const headers = buildAuthHeaders(tokenPair.access_token);
    const profile = await transport.sendRequest(
      profileEndpoints.getProfile,
      {},
      { headers },
    );

    // An interrupted sign-out can leave the previous employee's data behind.
    queries.clearCache();
    await device.files.deletePath(CACHE_DIRECTORY);
    await device.keystore.deleteSecret('pin').catch(throwKeystoreError);

    await tokens.openSession(tokenPair);
    attemptId = createUuid();
    offlineStore.updateData({ profile });
    store.dispatch(signedIn(tokenPair.employee_id));
    await persistor.flush();
  }

  /** Removes everything of the employee from the phone, except the outbox and drafts. */
  async function clearSession(
    reason: SignOutReason | null,
    strandedPunches: StrandedPunch[] = [],
  ): Promise<void> {
    const employeeId = tokens.getEmployeeId();
    store.dispatch(signedOut({ employeeId, reason, strandedPunches }));
    queries.clearCache();
    await Promise.allSettled([
      tokens.closeSession(),
      persistor.flush(),
      device.keystore.deleteSecret('pin'),
      device.files.deletePath(CACHE_DIRECTORY),
    ]);
  }

  /** A deactivated employee cannot sign in again, so their punches are listed for HR. */
  function handleExpiry(): void {
    const lastProfile = offlineStore.getProfile();
    if (!pendingSignOut) {
      void clearSession(
        'session_expired',
        lastProfile
          ? listStrandedPunches(outbox.getPunches(), lastProfile)
          : [],
      );
    }
  }

  async function revokeSession(): Promise<void> {
    const refreshToken = await tokens.getRefreshToken();
    await revocations.addToken(refreshToken).finally(revocations.flush);
  }

  async function runSignOut(reason: SignOutReason | null): Promise<void> {
    await waitUntilSettled(revokeSession(), REVOCATION_TIMEOUT_MS);
    await clearSession(reason);
  }

  /** Also succeeds offline. */
  function signOut(reason: SignOutReason | null = null): Promise<void> {
    pendingSignOut ??= runSignOut(reason).finally(() => {
      pendingSignOut = undefined;
    });
    return pendingSignOut;
  }

  return {
    signIn,
    signOut,
    /** Null while nobody is signed in. */
    getEmployeeId: tokens.getEmployeeId,
    /** Reports every sign-in, sign-out and expired session. */
    subscribe: (listener: (employeeId: string | null) => void) =>
      watchStore(store, state => state.auth.employeeId, listener),
    /** Tells the server of sign-outs that were made offline. Never rejects. */
    flushSignOuts: revocations.flush,
    start: () =>
      combineSubscriptions([
        revocations.start(),
        tokens.onExpired(handleExpiry),
      ]),
  };
}

export type Auth = ReturnType<typeof createAuth>;
