import assert from 'node:assert/strict';
import { test } from 'node:test';
import { backUpDatabase } from '../../server/test/support/database-faults';
import { waitUntil } from '../../server/test/support/wait-until';
import { startPhoneFixture } from './support/phone-fixture';
import { startTestPhone } from './support/test-phone';
import {
  addSelfiePunch,
  listStoredIds,
  listStoredPunches,
} from './support/uploads';

const { server, company, startSignedInPhone } = await startPhoneFixture({
  attendance_mode: 'selfie_location',
});

async function waitForPunchWithSelfie(employeeId: string): Promise<string> {
  const punch = await waitUntil(async () => {
    const punches = await listStoredPunches(company, employeeId);
    return punches.find(({ selfie_path }) => selfie_path);
  });
  return punch.id;
}

test('an open app sends again the punch and the selfie that a restore lost', async t => {
  const { phone, employee } = await startSignedInPhone(t);
  const restoreDatabase = await backUpDatabase(server.environment.DATABASE_URL);
  const { id } = await addSelfiePunch(phone);

  await restoreDatabase();

  assert.equal(await waitForPunchWithSelfie(employee.id), id);
});

test('a phone that first signed in after the backup sends its punch at its next sign-in', async t => {
  const employee = await company.addEmployee();
  const restoreDatabase = await backUpDatabase(server.environment.DATABASE_URL);
  const phone = await startTestPhone(t, server);
  await phone.signIn(employee.email);
  const { id } = await addSelfiePunch(phone);

  await restoreDatabase();
  await waitUntil(() => phone.services.auth.getEmployeeId() === null);
  await phone.signIn(employee.email);

  await waitUntil(
    async () => (await listStoredIds(company, employee.id)).length,
  );
  assert.deepEqual(await listStoredIds(company, employee.id), [id]);
});
