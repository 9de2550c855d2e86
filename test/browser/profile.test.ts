import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { EmployeePatch } from '@muster/domain/employees/schemas';
import { requireSuccess } from '../../server/test/support/test-client';
import { waitUntil } from '../../server/test/support/wait-until';
import { setUpHarness } from './support/harness';
import type { Phone } from './support/phone';

const harness = await setUpHarness();
const company = await harness.server.createCompany();

async function openProfile(fields?: EmployeePatch): Promise<Phone> {
  const { id } = await company.addEmployee(fields);
  const phone = await harness.openPhone({ employeeId: id });
  await phone.getButton('Profile').click();
  return phone;
}

async function chooseSetting(phone: Phone, row: RegExp, option: string) {
  await phone.getButton(row).click();
  await phone.page.getByRole('radio', { name: option }).click();
  await phone.page.getByRole('radiogroup').waitFor({ state: 'detached' });
}

async function countPunches(employeeId: string): Promise<number> {
  const { items } = await requireSuccess(
    company.admin.get(`/admin/punches?employee_id=${employeeId}`),
  );
  return items.length;
}

test('a punch left at sign-out is hidden from the next person, and uploads when its owner returns', async () => {
  const first = await company.addEmployee({ full_name: 'First Employee' });
  const second = await company.addEmployee({ full_name: 'Second Employee' });
  const phone = await harness.openPhone({ employeeId: first.id });
  await phone.getButton('Punch in').click();
  await phone.controls.setState({ network: 'offline' });
  await phone.getButton('Confirm punch in').click();
  await phone.getButton('Profile').click();
  await phone.getButton('Sign out').click();
  await phone.waitForText(/^1 record hasn’t reached your company yet/);
  await phone.getButton('Sign out anyway').click();
  await phone.getField('Work e-mail').waitFor();

  await phone.controls.setState({ network: 'online' });
  await phone.signIn(second.email);
  await phone.getButton('Continue').click();
  await phone.getButton('Punch in').waitFor();
  await phone.getButton('Profile').click();
  await phone.waitForText('Second Employee');
  await phone.getButton('Pending uploads None').waitFor();
  await phone.getButton('Sign out').click();
  await phone.getField('Work e-mail').waitFor();
  assert.equal(await countPunches(first.id), 0);

  await phone.signIn(first.email);
  await phone.waitForText('Punched in');
  await waitUntil(async () => (await countPunches(first.id)) === 1);
  assert.equal(await countPunches(second.id), 0);
});

test('the chosen language applies at once and after a restart', async () => {
  const phone = await openProfile();

  await chooseSetting(phone, /^Language/, 'Español');

  await phone.waitForText('Datos personales');
  await phone.restartApp();
  await phone.getButton('Perfil').waitFor();
});

test('the chosen theme applies at once and after a restart', async () => {
  const phone = await openProfile();
  const getTextColor = (text: string) =>
    phone.getText(text).evaluate(element => getComputedStyle(element).color);

  await chooseSetting(phone, /^Theme/, 'Light');

  assert.equal(await getTextColor('Personal details'), 'rgb(0, 0, 0)');
  await phone.restartApp();
  assert.equal(await getTextColor('Roster'), 'rgb(0, 0, 0)');
});

test('personal details show the account masked', async () => {
  const phone = await openProfile({ bank_account: '123456789012' });

  await phone.getButton('Personal details').click();

  await phone.waitForText('••••9012');
});

test('asking HR about personal details opens a prefilled ticket', async () => {
  const phone = await openProfile();
  await phone.getButton('Personal details').click();

  await phone.getButton('Ask HR about this').click();

  assert.equal(
    await phone.getField('Subject').inputValue(),
    'My personal details',
  );
  await phone.getButton('Category, Personal details').waitFor();
});

async function signOut(phone: Phone): Promise<void> {
  await phone.getButton('Sign out').click();
  await phone.getField('Work e-mail').waitFor();
}

test('the notification toggle and the primer belong to each employee', async () => {
  const first = await company.addEmployee();
  const second = await company.addEmployee({ is_field: true });
  const phone = await harness.openPhone({ employeeId: first.id });
  const toggle = phone.page.getByRole('switch', { name: /^Notifications/ });
  await phone.getButton('Profile').click();
  await toggle.click();
  await signOut(phone);

  await phone.signIn(second.email);
  await phone.waitForText(/your route while you’re punched in/);
  await phone.getButton('Continue').click();
  await phone.getButton('Profile').click();
  assert.equal(await toggle.isChecked(), true);
  await signOut(phone);

  await phone.signIn(first.email);
  await phone.getButton('Profile').click();
  assert.equal(await toggle.isChecked(), false);
});

test('someone who becomes a field employee is told about tracking', async () => {
  const { id, email } = await company.addEmployee();
  const phone = await harness.openPhone();
  await phone.signIn(email);
  await phone.getButton('Continue').click();
  await phone.getButton('Punch in').waitFor();

  await company.admin.patch(`/admin/employees/${id}`, { is_field: true });

  await phone.waitForText(/your route while you’re punched in/);
  await phone.getButton('Continue').click();
  await phone.getButton('Punch in').waitFor();
});

test('a new sign-in is announced on the first phone, which signs it out', async () => {
  const { id, email } = await company.addEmployee();
  const ownPhone = await harness.openPhone({ employeeId: id });
  const otherPhone = await harness.openPhone();
  await otherPhone.signIn(email);

  await ownPhone.getButton(/^Notifications/).click();
  await ownPhone.getButton(/^New sign-in/).click();
  await ownPhone.getButton('Sign it out').first().click();
  await ownPhone.waitForText('Sign out Preview phone?');
  await ownPhone.getButton('Sign out').click();

  await otherPhone.waitForText(/^Your sign-in has ended/);
});

test('an offline sign-out warns first, and reaches the server later', async () => {
  const employee = await company.addEmployee();
  const phone = await harness.openPhone({ employeeId: employee.id });
  await phone.getButton('Profile').click();
  await phone.controls.setState({ network: 'offline' });
  await phone.getButton('Sign out').click();
  await phone.waitForText('Sign out while offline?');
  await phone.getButton('Sign out anyway').click();
  await phone.getField('Work e-mail').waitFor();

  await phone.controls.setState({ network: 'online' });

  // The test's own client holds the remaining session.
  await waitUntil(
    async () => (await employee.get('/sessions')).body.items.length === 1,
  );
});
