import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { ExpenseClaim } from '@muster/domain/expenses/schemas';
import { drawInvoicePdf } from '../../dev/demo/receipt-files';
import { createJpeg } from '../../server/test/support/sample-files';
import { requireSuccess } from '../../server/test/support/test-client';
import { setUpHarness } from './support/harness';

const PHOTO = {
  name: 'taxi.jpg',
  mimeType: 'image/jpeg',
  buffer: await createJpeg(),
};
const PDF = {
  name: 'invoice.pdf',
  mimeType: 'application/pdf',
  buffer: await drawInvoicePdf({
    merchant: 'Test Taxi',
    date: '2027-02-08',
    items: { Fare: '1250.50' },
    total: '1250.50',
  }),
};

const harness = await setUpHarness();
const company = await harness.server.createCompany();

/** Opens a new employee's claim form, and fills in all but the receipts. */
async function openFilledForm() {
  const employee = await company.addEmployee();
  const phone = await harness.openPhone({ employeeId: employee.id });
  await phone.page.getByRole('tab', { name: 'Pay' }).click();
  await phone.getButton('Expenses').click();
  await phone.getButton('New claim').click();
  await phone.getField('Amount').fill('1,250.5');
  await phone.getButton(/^Category/).click();
  await phone.page.getByRole('radio', { name: 'Travel' }).click();

  async function listClaims(): Promise<ExpenseClaim[]> {
    return (await requireSuccess(employee.get('/expense-claims'))).items;
  }
  return { phone, listClaims };
}

async function openFormWithOfflineReceipt() {
  const { phone, listClaims } = await openFilledForm();
  await phone.controls.setState({ network: 'offline' });
  await phone.chooseFiles(phone.getButton('Camera'), PHOTO);
  await phone.waitForText('Uploads when you’re online');
  return { phone, listClaims };
}

test('acceptance check 9: a claim with no receipt is blocked', async () => {
  const { phone, listClaims } = await openFilledForm();

  await phone.getButton('Submit claim').click();

  await phone.waitForText('Add at least one receipt.');
  assert.deepEqual(await listClaims(), []);
});

test('a claim whose first upload fails is followed live to reimbursed', async () => {
  const { phone, listClaims } = await openFilledForm();
  await phone.controls.setState({ network: 'no_internet' });
  await phone.chooseFiles(phone.getButton('Camera'), PHOTO);
  await phone.waitForText('Upload failed');
  await phone.controls.setState({ network: 'online' });
  await phone.getButton('Upload receipt 1 again').click();
  await phone.waitForText('Uploaded');
  await phone.chooseFiles(phone.getButton('PDF'), PDF);
  await phone.waitForText('invoice.pdf');
  await phone.getButton('Submit claim').click();
  await phone.getButton(/₹1,250\.50.*Submitted/).click();
  await phone.waitForText('Progress');

  const [claim] = await listClaims();
  const path = `/admin/expense-claims/${claim?.id}`;
  await company.admin.patch(path, {
    status: 'approved',
    reviewer_note: 'Paid on Friday',
  });
  await phone.waitForText('Paid on Friday');
  await company.admin.patch(path, { status: 'reimbursed' });
  await phone.getText('Not yet').waitFor({ state: 'detached' });

  await phone.getButton('Receipt 2, PDF').click();
  await phone.page.getByTestId('pdf-page').waitFor();
  assert.deepEqual(
    claim?.receipts.map(receipt => receipt.mime),
    ['image/jpeg', 'application/pdf'],
  );
});

test('a claim and its failed upload survive a restart', async () => {
  const { phone, listClaims } = await openFormWithOfflineReceipt();
  await phone.restartApp();
  await phone.controls.setState({ network: 'online' });

  await phone.getButton('Expenses').click();
  await phone.getButton('Finish unsent claim').click();
  await phone.getButton('Submit claim').click();

  await phone.getButton('New claim').waitFor();
  const [claim] = await listClaims();
  assert.deepEqual([claim?.amount, claim?.receipts.length], ['1250.50', 1]);
});

test('a claim left for later stays on the phone until it is discarded', async () => {
  const { phone } = await openFormWithOfflineReceipt();
  await phone.getButton('Finish later').click();
  await phone.getButton('Finish unsent claim').click();
  await phone.waitForText('taxi.jpg');

  await phone.getButton('Back').click();
  await phone.getButton('Discard').click();

  await phone.getButton('New claim').waitFor();
});

test('signing out removes an unsent claim from the phone', async () => {
  const { phone } = await openFormWithOfflineReceipt();
  await phone.restartApp();

  await phone.getButton(/^Profile/).click();
  await phone.getButton('Sign out').click();
  await phone.getButton('Sign out anyway').click();
  await phone.getField('Work e-mail').waitFor();

  const storage = await phone.page.context().storageState();
  assert.doesNotMatch(JSON.stringify(storage), /taxi\.jpg/);
});

test('a draft without receipts is saved, edited and submitted', async () => {
  const { phone, listClaims } = await openFilledForm();
  await phone.getButton('Save as draft').click();
  await phone.getButton(/₹1,250\.50.*Draft/).click();

  await phone.getField('Amount').fill('900');
  await phone.chooseFiles(phone.getButton('Photos'), PHOTO);
  await phone.waitForText('taxi.jpg');
  await phone.getButton('Submit claim').click();

  await phone.getButton(/₹900\.00.*Submitted/).waitFor();
  assert.equal((await listClaims()).length, 1);
});

test('an edited draft is discarded after one question', async () => {
  const { phone, listClaims } = await openFilledForm();
  await phone.getButton('Save as draft').click();
  await phone.getButton(/Draft$/).click();
  await phone.getField('Amount').fill('900');

  await phone.getButton('Discard draft').click();
  await phone.getButton('Discard').click();

  await phone.waitForText('No claims yet');
  assert.deepEqual(await listClaims(), []);
});

test('submitting after a failed draft save requires a receipt', async () => {
  const { phone, listClaims } = await openFilledForm();
  await phone.getField('Amount').fill('100000.01');
  await phone.getButton('Save as draft').click();
  await phone.waitForText('A claim can be up to 100,000.');
  await phone.getField('Amount').fill('100000');

  await phone.getButton('Submit claim').click();

  await phone.waitForText('Add at least one receipt.');
  assert.deepEqual(await listClaims(), []);
});

test('a picker that sends the app to the background does not lock it', async () => {
  const { phone } = await openFilledForm();
  await phone.controls.setState({ unlock: 'cancelled' });
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.getButton('Photos').click(),
  ]);

  await phone.controls.setState({ lifecycle: 'background' });
  await phone.controls.setState({ lifecycle: 'active' });
  await chooser.setFiles(PHOTO);

  await phone.getButton('Receipt 1').click();
  await phone.getButton('Zoom in').waitFor();
});
