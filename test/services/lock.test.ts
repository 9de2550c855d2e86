import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@muster/domain/time/calendar';
import { startPhoneFixture } from './support/phone-fixture';

const PIN = '482913';
const WRONG_PIN = '000000';

const { startSignedInPhone } = await startPhoneFixture();

test('a restart locks the app', async t => {
  const { phone } = await startSignedInPhone(t);
  await phone.services.lock.unlockWithDevice();
  assert.equal(phone.getAuthState().isLocked, false);
  await phone.restartApp();
  assert.equal(phone.getAuthState().isLocked, true);
});

test('the app’s own picker does not lock it', async t => {
  const { phone } = await startSignedInPhone(t);
  await phone.services.lock.unlockWithDevice();
  await phone.services.lock.runWithoutLocking(phone.device.pickers.takePhoto);
  assert.equal(phone.getAuthState().isLocked, false);
});

test('a picker that stays open for over 5 minutes locks the app', async t => {
  const { phone } = await startSignedInPhone(t);
  await phone.services.lock.unlockWithDevice();
  const selection = phone.services.lock.runWithoutLocking(
    phone.device.pickers.takePhoto,
  );
  phone.device.clock.advanceTime(6 * MINUTE_MS);
  await selection;
  assert.equal(phone.getAuthState().isLocked, true);
});

test('a restart does not skip the PIN set-up', async t => {
  const { phone } = await startSignedInPhone(t);
  phone.device.unlock.hasScreenLock = false;
  await phone.restartApp();
  assert.equal(await phone.services.lock.getUnlockMethod(), 'pin_setup');
});

test('removing the screen lock requires a new sign-in', async t => {
  const { phone } = await startSignedInPhone(t);
  await phone.services.lock.unlockWithDevice();
  phone.device.unlock.hasScreenLock = false;
  await phone.restartApp();
  assert.equal(await phone.services.lock.getUnlockMethod(), 'sign_in');
});

test('the PIN unlocks offline', async t => {
  const { phone } = await startSignedInPhone(t);
  await phone.services.lock.savePinAndUnlock(PIN);
  phone.goOffline();
  await phone.restartApp();
  await phone.services.lock.unlockWithPin(PIN);
  assert.equal(phone.getAuthState().isLocked, false);
});

test('five wrong PINs end the session, also across restarts', async t => {
  const { phone } = await startSignedInPhone(t);
  await phone.services.lock.savePinAndUnlock(PIN);
  for (const remainingAttempts of [4, 3, 2, 1, 0]) {
    await phone.restartApp();
    assert.deepEqual(await phone.services.lock.unlockWithPin(WRONG_PIN), {
      isUnlocked: false,
      remainingAttempts,
    });
  }
  assert.equal(phone.getAuthState().signOutReason, 'pin_attempts_exceeded');
});

test('the right PIN restores all five attempts', async t => {
  const { lock } = (await startSignedInPhone(t)).phone.services;
  await lock.savePinAndUnlock(PIN);
  await lock.unlockWithPin(WRONG_PIN);
  await lock.unlockWithPin(PIN);
  assert.equal((await lock.unlockWithPin(WRONG_PIN)).remainingAttempts, 4);
});

test('a screen lock that is added after a removal does not open the app', async t => {
  const { phone } = await startSignedInPhone(t);
  await phone.services.lock.unlockWithDevice();
  phone.device.unlock.hasScreenLock = false;
  await phone.services.lock.getUnlockMethod();
  phone.device.unlock.hasScreenLock = true;
  await phone.restartApp();
  assert.equal(await phone.services.lock.getUnlockMethod(), 'sign_in');
});

test('a screen lock cannot replace a PIN that has not been entered', async t => {
  const { phone } = await startSignedInPhone(t);
  await phone.services.lock.savePinAndUnlock(PIN);
  await phone.restartApp();
  await phone.services.lock.replacePin();
  assert.equal(await phone.services.lock.getUnlockMethod(), 'pin');
});

test('a damaged PIN record does not fall back to the screen lock', async t => {
  const { phone } = await startSignedInPhone(t);
  phone.device.keystore.secrets.set('pin', '{"damaged');
  assert.equal(await phone.services.lock.getUnlockMethod(), 'pin');
});

test('the sign-in, PIN and preferences that version 1.0 stored still apply', async t => {
  const { phone, employee } = await startSignedInPhone(t);
  const { keystore, storage } = phone.device;
  const metadata = '"_persist":"{\\"version\\":-1,\\"rehydrated\\":true}"';
  await phone.restartApp(() => {
    keystore.secrets.set('pin', `{"pin":"${PIN}","attemptCount":0}`);
    storage.stores.state.setItem(
      'persist:auth',
      `{"employeeId":"\\"${employee.id}\\"","hasUnlocked":"true","signOutReason":"null",${metadata}}`,
    );
    storage.stores.state.setItem(
      'persist:preferences',
      `{"theme":"\\"light\\"","language":"\\"hi\\"","areNotificationsEnabled":"false","hasSeenPrimer":"true",${metadata}}`,
    );
  });

  await phone.services.lock.unlockWithPin(PIN);
  const { auth, preferences } = phone.services.store.getState();
  assert.deepEqual([auth.employeeId, auth.isLocked], [employee.id, false]);
  assert.deepEqual(preferences, {
    ...preferences,
    theme: 'light',
    language: 'hi',
    areNotificationsEnabled: false,
    hasSeenPrimer: true,
  });
});
