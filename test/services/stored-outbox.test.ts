import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { LocationPoint } from '@muster/domain/tracking/schemas';
import { requireSuccess } from '../../server/test/support/test-client';
// Phones hold outboxes like these. Never edit them; a new format adds a fixture.
import stampedFixture from './fixtures/outbox-v1-stamped.json';
import unstampedFixture from './fixtures/outbox-v1.json';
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

interface OutboxFixture {
  employeeId: string;
  entries: Record<string, string>;
  base64Files: Record<string, string>;
}

function installFixture(
  { device }: TestPhone,
  employeeId: string,
  fixture: OutboxFixture,
): void {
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
  await phone.restartApp(() =>
    installFixture(phone, employee.id, unstampedFixture),
  );
  await waitUntilUploaded(phone);
  const punches = await listStoredPunches(company, employee.id);

  await t.test('uploads its queued punch', () => {
    assert.deepEqual(
      punches.map(punch => [punch.type, punch.taken_at]),
      [['in', '2027-02-05T03:30:00.000Z']],
    );
  });

  await t.test('flags the time of that punch as unverified', () => {
    assert.ok(punches[0]?.flags.includes('time_unverified'));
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

test('a punch queued by version 1.0 takes the offset that it last stored', async t => {
  const { phone, employee } = await startSignedInPhone(t);
  await phone.restartApp(() => {
    installFixture(phone, employee.id, unstampedFixture);
    const { outbox, state } = phone.device.storage.stores;
    // The first test has stored the fixture's punch id for another employee.
    for (const [key, value] of [...outbox.items]) {
      outbox.removeItem(key);
      outbox.setItem(
        key.replace('c83f4407', 'c83f4408'),
        value.replace('"c83f4407', '"c83f4408'),
      );
    }
    state.setItem('clock-offset', '3600000');
  });
  await waitUntilUploaded(phone);
  const [punch] = await listStoredPunches(company, employee.id);
  assert.equal(punch?.taken_at, '2027-02-05T04:30:00.000Z');
});

test('an outbox with clock stamps and an archive', async t => {
  const { phone, employee } = await startSignedInPhone(t, { is_field: true });
  phone.goOffline();
  await phone.restartApp(() => {
    installFixture(phone, employee.id, stampedFixture);
    phone.device.storage.stores.state.setItem(
      'clock-anchors',
      stampedFixture.clockAnchors,
    );
    phone.device.clock.startNewBoot();
  });
  phone.services.outbox.resendPunches();
  phone.goOnline();
  await waitUntilUploaded(phone);

  await t.test(
    'uploads its archived and queued punches at their true times, with selfies',
    async () => {
      assert.deepEqual(
        (await listStoredPunches(company, employee.id)).map(punch => [
          punch.taken_at.slice(0, 16),
          ...punch.flags,
        ]),
        [
          ['2027-02-05T03:34', 'clock_skew', 'offline'],
          ['2027-02-05T03:30', 'offline'],
        ],
      );
    },
  );

  await t.test('uploads its point at its true time', async () => {
    const { items } = await requireSuccess(
      company.admin.get(`/admin/location-points?employee_id=${employee.id}`),
    );
    assert.match(items[0].recorded_at, /^2027-02-05T03:32/);
  });
});
