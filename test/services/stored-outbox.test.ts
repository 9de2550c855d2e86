import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { LocationPoint } from '@muster/domain/tracking/schemas';
import { requireSuccess } from '../../server/test/support/test-client';
// Phones hold outboxes like this one. Never edit it; a new format adds a fixture.
import fixture from './fixtures/outbox-v1.json';
import { startPhoneFixture } from './support/phone-fixture';
import type { TestPhone } from './support/test-phone';
import {
  listRejectionCodes,
  listStoredPunches,
  waitUntilUploaded,
} from './support/uploads';

const { company, startSignedInPhone } = await startPhoneFixture({
  attendance_mode: 'selfie_location',
});

function installFixture({ device }: TestPhone, employeeId: string): void {
  const replaceOwner = (text: string) =>
    text.replaceAll(fixture.employeeId, employeeId);
  for (const [key, value] of Object.entries(fixture.entries)) {
    device.storage.stores.outbox.setItem(
      replaceOwner(key),
      replaceOwner(value),
    );
  }
  for (const [path, content] of Object.entries(fixture.base64Files)) {
    device.files.storedFiles.set(
      replaceOwner(path),
      Buffer.from(content, 'base64'),
    );
  }
}

test('an outbox of format version 1', async t => {
  const { phone, employee } = await startSignedInPhone(t, { is_field: true });
  await phone.restartApp(() => installFixture(phone, employee.id));
  await waitUntilUploaded(phone);
  const punches = await listStoredPunches(company, employee.id);

  await t.test('uploads its queued punch', () => {
    assert.deepEqual(
      punches.map(punch => [punch.type, punch.taken_at]),
      [['in', '2027-02-05T03:30:00.000Z']],
    );
  });

  await t.test('uploads the selfie of that punch', async () => {
    const response = await employee.get(`/media/${punches[0]?.selfie_path}`);
    assert.equal(response.headers.get('content-type'), 'image/jpeg');
  });

  await t.test('uploads its points', async () => {
    const { items } = await requireSuccess(
      company.admin.get(`/admin/location-points?employee_id=${employee.id}`),
    );
    assert.deepEqual(
      items.map((point: LocationPoint) => point.recorded_at),
      [
        '2027-02-05T03:32:00.000Z',
        '2027-02-05T03:34:00.000Z',
        '2027-02-05T03:36:00.000Z',
      ],
    );
  });

  await t.test('still lists its refused punch', () => {
    assert.ok(listRejectionCodes(phone).includes('location_inaccurate'));
  });
});
