import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@muster/domain/time/calendar';
import { waitUntil } from '../../server/test/support/wait-until';
import { setUpHarness } from './support/harness';
import { submitAndLoseResponse } from './support/lost-response';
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
    exactAlarms: 'denied',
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

async function openPhoneWithPin(): Promise<Phone> {
  const { email } = await company.addEmployee();
  const phone = await harness.openPhone({ state: { unlock: 'no_lock' } });
  await phone.signIn(email);
  await enterPin(phone, PIN);
  await phone.waitForText('Confirm your PIN');
  await enterPin(phone, PIN);
  await phone.getButton('Not now').click();
  await getHomeTab(phone).waitFor();
  return phone;
}

test('a phone without a screen lock sets a PIN, and needs it at the next start', async () => {
  const phone = await openPhoneWithPin();
  await phone.controls.setState({ network: 'offline' });
  await phone.restartApp();
  await enterPin(phone, '000000');
  await phone.waitForText('Wrong PIN. 4 tries left.');
  await enterPin(phone, PIN);
  await phone.getText('Enter your PIN').waitFor({ state: 'detached' });
});

test('a screen lock that is added later replaces the PIN only when its owner chooses it', async () => {
  const phone = await openPhoneWithPin();
  await phone.controls.setState({ unlock: 'unlocked' });
  await phone.restartApp();
  await phone.waitForText('Enter your PIN');
  assert.equal(await getHomeTab(phone).count(), 0);

  await enterPin(phone, PIN);
  await phone.getButton('Use screen lock').click();
  await phone.waitForText('Muster now uses your screen lock.');
  await phone.restartApp();
  await getHomeTab(phone).waitFor();
});

test('code entry is still open after the app was closed', async () => {
  const { phone, code } = await openCodeEntry();
  await phone.getField('Sign-in code').waitFor();

  await phone.restartApp();

  await phone.getField('Sign-in code').fill(code);
  await phone.waitForText(PRIMER_TITLE);
});

test('five wrong tries are said to be used up, and a new code works', async () => {
  const { phone, email, code } = await openCodeEntry();
  const field = phone.getField('Sign-in code');
  const wrongCode = code === '000000' ? '000001' : '000000';
  for (let count = 0; count < 4; count++) {
    await field.fill(wrongCode);
    await waitUntil(async () => (await field.inputValue()) === '');
  }
  await field.fill(wrongCode);
  await phone.waitForText('No tries left');

  await phone.getButton('Send a new code').click();
  await field.fill(await waitForCode(email, 1));
  await phone.waitForText(PRIMER_TITLE);
});

test('the language can be chosen before signing in', async () => {
  const phone = await harness.openPhone();

  await phone.page.getByRole('radio', { name: 'Español' }).click();

  await phone.getButton('Enviar código').waitFor();
});

test('an activation code signs in without e-mail, also when its first reply is lost', async () => {
  const { id } = await company.addEmployee({ email: null, code: 'G1' });
  const { body } = await company.admin.post(
    `/admin/employees/${id}/activation-codes`,
    {},
  );
  const phone = await harness.openPhone();
  await phone.getButton('I have an activation code').click();
  await phone.getField('Activation code').fill(body.code.toLowerCase());
  const submitCode = () => phone.getButton('Sign in').click();

  await submitAndLoseResponse(phone, '**/auth/activate', submitCode);
  await submitCode();

  await phone.waitForText(PRIMER_TITLE);
});
