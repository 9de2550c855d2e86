import { authEndpoints } from '@muster/domain/auth/endpoints';
import type { CodeVerification, TokenPair } from '@muster/domain/auth/schemas';
import { profileEndpoints } from '@muster/domain/employees/endpoints';
import type { Persistor } from 'redux-persist';
import { CACHE_DIRECTORY } from '../../constants/files';
import type { Device } from '../../device/device';
import {
  signedIn,
  signedOut,
  type SignOutReason,
} from '../../redux/auth-slice';
import { watchStore, type Store } from '../../redux/store';
import { waitUntilSettled } from '../events/wait-until-settled';
import { throwKeystoreError } from '../http/api-error';
import { buildAuthHeaders, type Transport } from '../http/transport';
import type { Queries } from '../queries/queries';
import type { ProfileSource } from './profile-source';
import type { TokenManager } from './token-manager';

const REVOCATION_TIMEOUT_MS = 4000;

interface Dependencies {
  device: Device;
  store: Store;
  persistor: Persistor;
  transport: Transport;
  tokens: TokenManager;
  queries: Queries;
  profile: ProfileSource;
}

export function createAuth({
  device,
  store,
  persistor,
  transport,
  tokens,
  queries,
  profile,
}: Dependencies) {
  let redeemedCode: (CodeVerification & { tokenPair: TokenPair }) | undefined;
  let pendingSignOut: Promise<void> | undefined;

  /** A code works once, so its tokens are kept for a retry of the later steps. */
  async function redeemCode({
    email,
    code,
  }: CodeVerification): Promise<TokenPair> {
    if (redeemedCode?.email !== email || redeemedCode.code !== code) {
      const tokenPair = await transport.sendRequest(authEndpoints.verifyCode, {
        body: { email, code },
      });
      redeemedCode = { email, code, tokenPair };
    }
    return redeemedCode.tokenPair;
  }

  async function signIn(verification: CodeVerification): Promise<void> {
    const tokenPair = await redeemCode(verification);
    const headers = buildAuthHeaders(tokenPair.access_token);
    const fetchedProfile = await transport.sendRequest(
      profileEndpoints.getProfile,
      {},
      { headers },
    );

    // An interrupted sign-out can leave the previous employee's data behind.
    queries.clearCache();
    await device.files.deletePath(CACHE_DIRECTORY);
    await device.keystore.deleteSecret('pin').catch(throwKeystoreError);

    await tokens.openSession(tokenPair);
    redeemedCode = undefined;
    profile.setProfile(fetchedProfile);
    store.dispatch(signedIn(tokenPair.employee_id));
    await persistor.flush();
  }

  /** Removes everything of the employee from the phone, except the outbox. */
  async function clearSession(reason: SignOutReason | null): Promise<void> {
    store.dispatch(signedOut(reason));
    queries.clearCache();
    await Promise.allSettled([
      tokens.closeSession(),
      persistor.flush(),
      device.keystore.deleteSecret('pin'),
      device.files.deletePath(CACHE_DIRECTORY),
    ]);
  }

  async function runSignOut(reason: SignOutReason | null): Promise<void> {
    await waitUntilSettled(tokens.revokeSession(), REVOCATION_TIMEOUT_MS);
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
    start: () =>
      tokens.onExpired(() => {
        if (!pendingSignOut) {
          void clearSession('session_expired');
        }
      }),
  };
}

export type Auth = ReturnType<typeof createAuth>;
