import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import type { OnboardingDetails } from '@muster/domain/onboarding/schemas';
import { reviewOnboarding } from '../src/features/onboarding/review-service';
import { assertError } from './support/assert-error';
import { requireSuccess } from './support/test-client';
import { startTestServer } from './support/test-server';

// 8 February in the company's zone, and still 7 February in UTC.
const server = await startTestServer({
  startTime: '2027-02-08T01:00:00+05:30',
});
after(() => server.stop());
const company = await server.createCompany();

async function addJoiner() {
  const employee = await company.addEmployee({ onboarding_status: 'draft' });
  const adminPath = `/admin/employees/${employee.id}`;
  const details: OnboardingDetails = {
    full_name: 'Test Joiner',
    phone: '+919876543210',
    date_of_birth: '1995-03-14',
    address: '1 Test Street',
    bank_account: '123456789012',
    bank_code: 'TEST0001234',
    id_doc_path: await employee.uploadPhoto('id_doc'),
  };
  return {
    employee,
    details,
    submitDetails: (fields?: Partial<OnboardingDetails>) =>
      employee.put('/me/onboarding', { ...details, ...fields }),
    setStatus: (onboarding_status: string, reviewer_note?: string) =>
      requireSuccess(
        company.admin.patch(adminPath, { onboarding_status, reviewer_note }),
      ),
    getStoredRecord: () => requireSuccess(company.admin.get(adminPath)),
  };
}

test('a submission is stored for review', async () => {
  const joiner = await addJoiner();
  const draft = await joiner.getStoredRecord();

  await requireSuccess(joiner.submitDetails());

  assert.deepEqual(await joiner.getStoredRecord(), {
    ...draft,
    ...joiner.details,
    onboarding_status: 'pending_review',
  });
});

test('the response is the profile, with the account masked', async () => {
  const joiner = await addJoiner();
  const profile = await requireSuccess(joiner.submitDetails());
  assert.equal(profile.bank_account, '••••9012');
  assert.equal(profile.company.id, company.id);
});

for (const [field, typed, expected] of [
  ['full_name', ' परीक्षण   कर्मचारी ', 'परीक्षण कर्मचारी'],
  ['full_name', 'পরীক্ষা', 'পরীক্ষা'],
  ['phone', '+91 (98765) 43-210', '+919876543210'],
  ['phone', '९८७६५ ४३२१०', '9876543210'],
  ['bank_account', '0012 3456 7890', '001234567890'],
  ['bank_code', ' test 0001234', 'TEST0001234'],
  ['bank_code', '12-34-56', '123456'],
  ['bank_code', 'testinbb', 'TESTINBB'],
  ['bank_code', '', null],
  ['date_of_birth', '2013-02-08', '2013-02-08'],
  ['date_of_birth', '1926-02-09', '1926-02-09'],
] as const) {
  test(`${field} "${typed}" is stored as ${expected}`, async () => {
    const joiner = await addJoiner();
    await requireSuccess(joiner.submitDetails({ [field]: typed }));
    assert.equal((await joiner.getStoredRecord())[field], expected);
  });
}

for (const [field, value, status, code] of [
  ['full_name', '  ', 400, 'invalid_request'],
  ['phone', '12', 400, 'invalid_request'],
  ['bank_account', '••••9012', 400, 'invalid_request'],
  ['bank_account', undefined, 422, 'bank_account_required'],
  ['bank_code', '@@ not a code!!', 400, 'invalid_request'],
  ['bank_code', 'none', 400, 'invalid_request'],
  ['date_of_birth', '1995-02-30', 400, 'invalid_request'],
  ['date_of_birth', '2013-02-09', 422, 'implausible_birth_date'],
  ['date_of_birth', '1926-02-08', 422, 'implausible_birth_date'],
  ['id_doc_path', 'missing.jpg', 422, 'unknown_id_doc'],
] as const) {
  test(`${field} "${value}" is refused with ${code}`, async () => {
    const joiner = await addJoiner();
    const response = await joiner.submitDetails({ [field]: value });
    assertError(response, status, code);
    assert.deepEqual(Object.keys(response.body.error.fields), [field]);
  });
}

test('an admin cannot set a malformed bank_code either', async () => {
  const { employee } = await addJoiner();
  const response = await company.admin.patch(
    `/admin/employees/${employee.id}`,
    {
      bank_code: '@@ not a code!!',
    },
  );
  assertError(response, 400, 'invalid_request');
});

test('another employee’s ID photo is refused', async () => {
  const joiner = await addJoiner();
  const { id_doc_path } = (await addJoiner()).details;
  assertError(
    await joiner.submitDetails({ id_doc_path }),
    422,
    'unknown_id_doc',
  );
});

test('an upload of another kind is refused as the ID photo', async () => {
  const joiner = await addJoiner();
  await joiner.setStatus('approved');
  const id_doc_path = await joiner.employee.uploadPhoto('selfie');
  await joiner.setStatus('rejected');
  assertError(
    await joiner.submitDetails({ id_doc_path }),
    422,
    'unknown_id_doc',
  );
});

test('a joiner cannot set the admin’s fields', async () => {
  const { employee, details } = await addJoiner();
  const body = { ...details, onboarding_status: 'approved', is_field: true };

  const profile = await requireSuccess(employee.put('/me/onboarding', body));

  assert.equal(profile.onboarding_status, 'pending_review');
  assert.equal(profile.is_field, false);
});

for (const status of ['pending_review', 'approved']) {
  test(`a retry succeeds, and leaves the status ${status}`, async () => {
    const joiner = await addJoiner();
    await requireSuccess(joiner.submitDetails());
    await joiner.setStatus(status);

    const profile = await requireSuccess(joiner.submitDetails());

    assert.equal(profile.onboarding_status, status);
  });

  test(`changed details are refused while the status is ${status}`, async () => {
    const joiner = await addJoiner();
    await requireSuccess(joiner.submitDetails());
    await joiner.setStatus(status);

    const response = await joiner.submitDetails({ bank_account: '99999999' });

    assertError(response, 409, 'onboarding_already_submitted');
  });
}

test('of two different submissions at the same moment, one is accepted', async () => {
  const joiner = await addJoiner();
  const responses = await Promise.all([
    joiner.submitDetails({ bank_account: '11111111' }),
    joiner.submitDetails({ bank_account: '22222222' }),
  ]);
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
});

test('a correction returns to review without the reviewer’s note', async () => {
  const joiner = await addJoiner();
  await joiner.setStatus('rejected', 'The address is incomplete.');

  const profile = await requireSuccess(joiner.submitDetails());

  assert.equal(profile.onboarding_status, 'pending_review');
  assert.equal(profile.reviewer_note, null);
});

test('a correction that omits bank_account keeps the stored account', async () => {
  const joiner = await addJoiner();
  await requireSuccess(joiner.submitDetails());
  await joiner.setStatus('rejected');

  await requireSuccess(joiner.submitDetails({ bank_account: undefined }));

  assert.equal((await joiner.getStoredRecord()).bank_account, '123456789012');
});

test('a submission made before the admin’s correction is refused', async () => {
  const joiner = await addJoiner();
  const previous = await requireSuccess(joiner.submitDetails());
  await joiner.setStatus('rejected', 'Check your account.');
  await requireSuccess(
    company.admin.patch(`/admin/employees/${joiner.employee.id}`, {
      bank_code: 'TEST0009999',
    }),
  );

  assertError(await joiner.submitDetails({ previous }), 409, 'stale_draft');
});

test('of two concurrent reviews, only one decides', async () => {
  const { employee, submitDetails } = await addJoiner();
  await requireSuccess(submitDetails());
  const results = await Promise.allSettled(
    (['approved', 'rejected'] as const).map(onboarding_status =>
      reviewOnboarding(server.context, company.adminActor, employee.id, {
        onboarding_status,
      }),
    ),
  );
  assert.deepEqual(
    results.flatMap(result =>
      result.status === 'rejected' ? result.reason.code : [],
    ),
    ['invalid_transition'],
  );
});
