import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createJpeg } from '../../server/test/support/sample-files';
import { requireSuccess } from '../../server/test/support/test-client';
import { setUpHarness } from './support/harness';
import type { Phone } from './support/phone';

const ID_PHOTO = {
  name: 'id.jpg',
  mimeType: 'image/jpeg',
  buffer: await createJpeg(),
};
const NAME = 'परीक्षण';

const harness = await setUpHarness();
const company = await harness.server.createCompany();

const addJoiner = () =>
  company.addEmployee({ onboarding_status: 'draft', full_name: undefined });

async function openForm(): Promise<Phone> {
  return harness.openPhone({ employeeId: (await addJoiner()).id });
}

async function readStorage(phone: Phone): Promise<string> {
  return JSON.stringify(await phone.page.context().storageState());
}

async function fillUpToBankStep(phone: Phone): Promise<void> {
  await phone.getField('Full name').fill(NAME);
  await phone.getButton(/^Date of birth/).click();
  await phone.pickDateTime('1995-03-14');
  await phone.getButton('Next').click();
  await phone.getField('Phone number').fill('+91 98765 43210');
  await phone.getField('Home address').fill('1 Test Street');
  await phone.getButton('Next').click();
  await phone.getField(/^Account number/).fill('0012 3456 7890');
  await phone.getField('Repeat account number').fill('001234567890');
}

async function fillUpToReview(phone: Phone): Promise<void> {
  await fillUpToBankStep(phone);
  await phone.getButton('Next').click();
  await phone.chooseFiles(phone.getButton('Take photo'), ID_PHOTO);
  await phone.getButton('Retake photo').waitFor();
  await phone.getButton('Next').click();
}

test('a joiner signs in, submits, is rejected, corrects, is approved and punches', async () => {
  const { id, email } = await addJoiner();
  const adminPath = `/admin/employees/${id}`;
  const sendDecision = (onboarding_status: string, reviewer_note?: string) =>
    requireSuccess(
      company.admin.patch(adminPath, { onboarding_status, reviewer_note }),
    );
  const phone = await harness.openPhone();
  await phone.signIn(email);
  await phone.getButton('Continue').click();
  await fillUpToReview(phone);
  await phone.getButton('Send for review').click();
  await phone.waitForText('Waiting for approval');

  await sendDecision('rejected', 'Add your town.');
  await phone.getButton('Update your details').click();
  await phone.waitForText('Add your town.');
  await phone.getButton('Edit: Contact details').click();
  await phone.getField('Home address').fill('1 Test Street, Test Town');
  await phone.getButton('Done').click();
  await phone.getButton('Send for review').click();
  await phone.waitForText('Waiting for approval');

  await sendDecision('approved');
  await phone.getText('Waiting for approval').waitFor({ state: 'detached' });
  await phone.getButton('Punch in').click();
  await phone.getButton('Confirm punch in').click();
  await phone.waitForText('Punched in');

  const stored = await requireSuccess(company.admin.get(adminPath));
  assert.deepEqual(
    [stored.full_name, stored.phone, stored.address, stored.bank_account],
    [NAME, '+919876543210', '1 Test Street, Test Town', '001234567890'],
  );
});

test('input survives the lock', async () => {
  const phone = await openForm();
  await fillUpToBankStep(phone);

  await phone.controls.setState({ lifecycle: 'background', unlock: 'failed' });
  await phone.controls.setState({ lifecycle: 'active' });
  await phone.waitForText(/^Your phone couldn’t confirm it’s you/);
  await phone.controls.setState({ unlock: 'unlocked' });
  await phone.getButton('Unlock').click();

  assert.equal(
    await phone.getField(/^Account number/).inputValue(),
    '0012 3456 7890',
  );
});

test('Back goes one step back, with its input', async () => {
  const phone = await openForm();
  await fillUpToBankStep(phone);

  await phone.getButton('Back').click();

  assert.equal(
    await phone.getField('Home address').inputValue(),
    '1 Test Street',
  );
});

test('input survives looking around and a restart', async () => {
  const phone = await openForm();
  await phone.getField('Full name').fill(NAME);

  await phone.getButton('Look around first').click();
  await phone.waitForText('Finish your profile');
  await phone.restartApp();

  assert.equal(await phone.getField('Full name').inputValue(), NAME);
});

test('a restart resumes at the first unfinished step', async () => {
  const phone = await openForm();
  await fillUpToBankStep(phone);

  await phone.restartApp();

  await phone.waitForText('Step 4 of 5');
});

test('signing out removes the typed account from the phone', async () => {
  const phone = await openForm();
  await fillUpToBankStep(phone);
  await phone.getButton('Settings and sign-out').click();
  assert.match(await readStorage(phone), /001234567890/);

  await phone.getButton('Sign out').click();
  await phone.getButton('Sign out anyway').click();
  await phone.getField('Work e-mail').waitFor();

  assert.doesNotMatch(await readStorage(phone), /001234567890/);
});

test('submitting removes the typed account from the phone', async () => {
  const phone = await openForm();
  await fillUpToReview(phone);

  await phone.getButton('Send for review').click();
  await phone.waitForText('Waiting for approval');

  assert.doesNotMatch(await readStorage(phone), /001234567890/);
});

test('differing account numbers hold the step until they match', async () => {
  const phone = await openForm();
  const mismatchError = phone.getText('The two account numbers don’t match.');
  await fillUpToBankStep(phone);
  await phone.getField(/^Account number/).fill('001234567891');

  await phone.getButton('Next').click();
  await mismatchError.waitFor();

  await phone.getField(/^Account number/).fill('001234567890');
  await mismatchError.waitFor({ state: 'detached' });
});

test('the retry of a failed submission does not upload the photo again', async () => {
  const phone = await openForm();
  await fillUpToReview(phone);
  await phone.page.route('**/me/onboarding', route => route.abort());
  await phone.getButton('Send for review').click();
  await phone.waitForText('We couldn’t reach the server. Try again.');

  await phone.page.unroute('**/me/onboarding');
  await phone.page.route('**/media', route => route.abort());
  await phone.getButton('Send for review').click();

  await phone.waitForText('Waiting for approval');
});
