import { MINUTE_MS } from '@muster/domain/time/calendar';
import { z } from 'zod';
import { MAX_PIN_ATTEMPTS } from '../../constants/auth';
import type { LifecycleState } from '../../device/app-lifecycle';
import type { UnlockResult } from '../../device/unlock';
import { deviceLockLost, locked, unlocked } from '../../redux/auth-slice';
import { throwKeystoreError } from '../http/api-error';
import { parseStoredJson } from '../storage/stored-value';
import type { BaseServices } from '../types';
import type { Auth } from './auth';

/** After this long in a picker or prompt, the phone counts as unattended. */
const PROMPT_TIMEOUT_MS = 5 * MINUTE_MS;

const pinRecordSchema = z.object({ pin: z.string(), attemptCount: z.number() });

/**
 * `sign_in` applies when the phone's lock was removed during the session:
 * whoever holds the phone must not get in by choosing a PIN or a new lock.
 */
export type UnlockMethod = 'device' | 'pin' | 'pin_setup' | 'sign_in';

export function createLock({ device, i18n, store }: BaseServices, auth: Auth) {
  let openPromptCount = 0;
  let leftForPromptAt: number | undefined;

  function readPinSecret() {
    return device.keystore.readSecret('pin').catch(throwKeystoreError);
  }

  function writePinRecord(record: z.infer<typeof pinRecordSchema>) {
    return device.keystore
      .writeSecret('pin', JSON.stringify(record))
      .catch(throwKeystoreError);
  }

  function handleLifecycleChange(state: LifecycleState): void {
    if (state === 'background' && openPromptCount === 0) {
      store.dispatch(locked());
    } else if (state === 'background') {
      leftForPromptAt = device.clock.takeReading().uptimeMs;
    } else if (state === 'active' && leftForPromptAt !== undefined) {
      const { uptimeMs } = device.clock.takeReading();
      if (uptimeMs - leftForPromptAt > PROMPT_TIMEOUT_MS) {
        store.dispatch(locked());
      }
      leftForPromptAt = undefined;
    }
  }

  /** Android reports the app's own pickers and prompts as `background`. */
  async function runWithoutLocking<Result>(
    openPrompt: () => Promise<Result>,
  ): Promise<Result> {
    openPromptCount += 1;
    try {
      return await openPrompt();
    } finally {
      openPromptCount -= 1;
    }
  }

  async function hasPin(): Promise<boolean> {
    return (await readPinSecret()) !== null;
  }

  /** A PIN comes first, because anyone can add a screen lock to a phone that has none. */
  async function getUnlockMethod(): Promise<UnlockMethod> {
    if (await hasPin()) {
      return 'pin';
    }
    const { hasUnlocked, hasLostDeviceLock } = store.getState().auth;
    if (!hasLostDeviceLock && (await device.unlock.isAvailable())) {
      return 'device';
    }
    if (!hasUnlocked) {
      return 'pin_setup';
    }
    store.dispatch(deviceLockLost());
    return 'sign_in';
  }

  function promptDeviceLock(): Promise<UnlockResult> {
    const title = i18n.t('auth:lock.prompt');
    const labels = { title, cancel: i18n.t('common:actions.cancel') };
    return runWithoutLocking(() => device.unlock.requestUnlock(labels));
  }

  /** True while the app is unlocked by its PIN on a phone that has a lock of its own. */
  async function canReplacePin(): Promise<boolean> {
    const hasBothLocks =
      (await hasPin()) && (await device.unlock.isAvailable());
    return hasBothLocks && !store.getState().auth.isLocked;
  }

  /** Deletes the PIN once its owner has also passed the phone's lock. */
  async function replacePin(): Promise<UnlockResult> {
    const result = (await canReplacePin())
      ? await promptDeviceLock()
      : 'failed';
    if (result === 'unlocked' && (await canReplacePin())) {
      await device.keystore.deleteSecret('pin').catch(throwKeystoreError);
    }
    return result;
  }

  async function unlockWithDevice(): Promise<UnlockResult> {
    const result = await promptDeviceLock();
    if (result === 'unlocked') {
      store.dispatch(unlocked());
    }
    return result;
  }

  async function savePinAndUnlock(pin: string): Promise<void> {
    await writePinRecord({ pin, attemptCount: 0 });
    store.dispatch(unlocked());
  }

  /** Signs the employee out after `MAX_PIN_ATTEMPTS` wrong PINs in a row. */
  async function unlockWithPin(
    pin: string,
  ): Promise<{ isUnlocked: boolean; remainingAttempts: number }> {
    const record = parseStoredJson(await readPinSecret(), pinRecordSchema);
    const attemptCount = (record?.attemptCount ?? MAX_PIN_ATTEMPTS) + 1;
    if (record?.pin === pin && attemptCount <= MAX_PIN_ATTEMPTS) {
      await savePinAndUnlock(pin);
      return { isUnlocked: true, remainingAttempts: MAX_PIN_ATTEMPTS };
    }
    if (record) {
      await writePinRecord({ ...record, attemptCount });
    }
    const remainingAttempts = Math.max(0, MAX_PIN_ATTEMPTS - attemptCount);
    if (remainingAttempts === 0) {
      await auth.signOut('pin_attempts_exceeded');
    }
    return { isUnlocked: false, remainingAttempts };
  }

  return {
    runWithoutLocking,
    getUnlockMethod,
    unlockWithDevice,
    unlockWithPin,
    savePinAndUnlock,
    canReplacePin,
    replacePin,
    start: () => device.lifecycle.subscribe(handleLifecycleChange),
  };
}

export type Lock = ReturnType<typeof createLock>;
