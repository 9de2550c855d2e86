import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@muster/domain/time/calendar';
import { waitUntil } from '../../server/test/support/wait-until';
import { setUpHarness } from './support/harness';
import type { Phone } from './support/phone';

const PIN = '482913';
const WRONG_CODE_MESSAGE = /^That code is wrong or has expired/;
const UNREACHABLE_MESSAGE = 'We couldn’t reach the server. Try again.';
const PRIMER_TITLE = 'Before your first punch';

const harness = await setUpHarness();
const company = await harness.server.createCompany();

const getHomeTab = (phone: Phone) =>
  phone.page.getByRole('tab', { name: 'Home' });

function waitForCode(email: string, mailIndex = 0): Promise<string> {
  const { mails } = harness.server.mailCatcher;
  return waitUntil(
    () => mails.filter(mail => mail.to === email)[mailIndex]?.code,
  );
}

async function submitEmail(phone: Phone, email: string): Promise<void> {
  await phone.getField('Work e-mail').fill(email);
  await phone.getButton('Send code').click();
}

async function openCodeEntry() {
  const { email } = await company.addEmployee();
  const phone = await harness.openPhone();
  await submitEmail(phone, ` ${email.toUpperCase()} `);
  return { phone, email, code: await waitForCode(email) };
}

const enterPin = (phone: Phone, pin: string) =>
  phone.page.getByLabel('PIN', { exact: true }).fill(pin);

test('the mailed code leads through the unlock and the primer to Home', async () => {
  const { phone, code } = await openCodeEntry();
  await phone.getField('Sign-in code').fill(code);
  await phone.getButton('Continue').click();
  await getHomeTab(phone).waitFor();
  assert.deepEqual((await phone.controls.getState()).permissions, {
    camera: 'granted',
    location: 'granted',
    notifications: 'granted',
    backgroundLocation: 'denied',
  });
});

test('a sixth request for a code says to wait', async () => {
  const { email } = await company.addEmployee();
  for (let index = 0; index < 5; index++) {
    await harness.server.anonymous.post('/auth/request-link', { email });
  }
  const phone = await harness.openPhone();

  await submitEmail(phone, email);

  await phone.waitForText('Too many attempts. Wait a little and try again.');
});

test('an expired code shows an inline error, and a resent one works', async () => {
  const { phone, email, code } = await openCodeEntry();
  assert.equal(await phone.getButton(/^Resend code in/).isDisabled(), true);
  await harness.advanceTime(11 * MINUTE_MS);
  await phone.getField('Sign-in code').fill(code);
  await phone.waitForText(WRONG_CODE_MESSAGE);

  await phone.getButton('Resend code').click();
  await phone.waitForText('A new code is on its way.');
  await phone.getField('Sign-in code').fill(await waitForCode(email, 1));
  await phone.waitForText(PRIMER_TITLE);
});

test('an unreachable server keeps the code for a retry', async () => {
  const { phone, code } = await openCodeEntry();
  await phone.getField('Sign-in code').waitFor();
  await phone.controls.setState({ network: 'no_internet' });
  await phone.getField('Sign-in code').fill(code);
  await phone.waitForText(UNREACHABLE_MESSAGE);

  await phone.controls.setState({ network: 'online' });
  await phone.getButton('Sign in').click();
  await phone.waitForText(PRIMER_TITLE);
});

test('the app stays covered until the phone’s unlock succeeds', async () => {
  const { id } = await company.addEmployee();
  const phone = await harness.openPhone({
    employeeId: id,
    state: { unlock: 'failed' },
  });
  await phone.waitForText(/^Your phone couldn’t confirm it’s you/);
  assert.equal(await getHomeTab(phone).count(), 0);

  await phone.controls.setState({ unlock: 'unlocked' });
  await phone.getButton('Unlock').click();
  await getHomeTab(phone).waitFor();
});

test('a phone without a screen lock sets a PIN, and needs it at the next start', async () => {
  const { email } = await company.addEmployee();
  const phone = await harness.openPhone({ state: { unlock: 'no_lock' } });
  await phone.signIn(email);
  await enterPin(phone, PIN);
  await phone.waitForText('Confirm your PIN');
  await enterPin(phone, PIN);
  await phone.getButton('Not now').click();
  await getHomeTab(phone).waitFor();

  await phone.controls.setState({ network: 'offline' });
  await phone.restartApp();
  await enterPin(phone, '000000');
  await phone.waitForText('Wrong PIN. 4 tries left.');
  await enterPin(phone, PIN);
  await phone.getText('Enter your PIN').waitFor({ state: 'detached' });
});
