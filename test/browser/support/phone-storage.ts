import type { TokenPair } from '@muster/domain/auth/schemas';
import {
  getSecretKey,
  getStorePrefix,
} from '../../../dev/preview/device/storage';
import type { PhoneState } from '../../../dev/preview/simulator/phone-state';
import { PHONE_STATE_KEY } from '../../../dev/preview/simulator/phone-store';
import { insertSession } from '../../../server/src/features/auth/session-queries';
import { requireSuccess } from '../../../server/test/support/test-client';
import type { TestServer } from '../../../server/test/support/test-server';
import type { Preferences } from '../../../src/redux/preferences-slice';
import { OFFLINE_FORMAT_VERSION } from '../../../src/services/offline/offline-format';

export interface PhoneSetup {
  /** Starts signed in and past the primer, with every permission granted. */
  employeeId?: string;
  theme?: Preferences['theme'];
  /** The phone's language, which the app follows. */
  language?: NonNullable<Preferences['language']>;
  /** 1.5 is 150% text. */
  textScale?: number;
  permissions?: Partial<PhoneState['permissions']>;
  /** The stand-ins' initial state, such as `{ faceCount: 2 }`. */
  state?: Partial<PhoneState>;
}

const STATE_PREFIX = getStorePrefix('state');

export const OFFLINE_STORE_KEY = `${STATE_PREFIX}offline`;

/** redux-persist stores each field of a slice as its own JSON text. */
function toPersistedSlice(slice: object): Record<string, string> {
  return Object.fromEntries(
    Object.entries(slice).map(([name, value]) => [name, JSON.stringify(value)]),
  );
}

async function createSessionValues(server: TestServer, employeeId: string) {
  const { db, tokens, clock } = server.context;
  const session = await insertSession(db, employeeId, new Date(clock.now()));
  const tokenPair: TokenPair = {
    access_token: tokens.signAccessToken(session, clock.now()),
    refresh_token: tokens.signRefreshToken(session),
    employee_id: employeeId,
  };
  const client = server.createClient(tokenPair.access_token);
  return {
    [getSecretKey('tokens')]: tokenPair,
    [OFFLINE_STORE_KEY]: {
      version: OFFLINE_FORMAT_VERSION,
      profile: await requireSuccess(client.get('/me')),
    },
    [`${STATE_PREFIX}persist:auth`]: toPersistedSlice({
      employeeId,
      hasUnlocked: true,
    }),
  };
}

/** Builds the `localStorage` entries of a phone in the given `setup`. */
export async function buildPhoneStorage(server: TestServer, setup: PhoneSetup) {
  const { employeeId, theme = 'dark', language = 'en', textScale = 1 } = setup;
  const status = employeeId ? 'granted' : 'denied';
  const phoneState: Partial<PhoneState> = {
    timeOffsetMs: server.clock.now() - Date.now(),
    languageTag: language === 'es' ? 'es-ES' : `${language}-IN`,
    textScale,
    permissions: {
      camera: status,
      location: status,
      backgroundLocation: status,
      notifications: status,
      exactAlarms: status,
      ...setup.permissions,
    },
    ...setup.state,
  };
  const preferences: Partial<Preferences> = {
    theme,
    hasSeenPrimer: Boolean(employeeId),
    hasSeenTrackingPrimer: Boolean(employeeId),
  };
  const values = {
    [PHONE_STATE_KEY]: phoneState,
    [`${STATE_PREFIX}persist:preferences`]: toPersistedSlice(preferences),
    ...(employeeId && (await createSessionValues(server, employeeId))),
  };
  return Object.entries(values).map(([name, value]) => ({
    name,
    value: JSON.stringify(value),
  }));
}
