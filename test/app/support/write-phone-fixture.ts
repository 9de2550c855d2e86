/** Stores what this version's services leave on phones, which every later version must open. */
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { test, type TestContext } from 'node:test';
import type { PunchType } from '@muster/domain/punches/schemas';
import { taskEndpoints } from '@muster/domain/tasks/endpoints';
import { MINUTE_MS } from '@muster/domain/time/calendar';
import packageManifest from '../../../package.json';
import { requireSuccess } from '../../../server/test/support/test-client';
import { TEST_SITE } from '../../../server/test/support/test-company';
import { waitUntil } from '../../../server/test/support/wait-until';
import { codeSent } from '../../../src/redux/auth-slice';
import { preferencesChanged } from '../../../src/redux/preferences-slice';
import { ONBOARDING_DRAFT_ID } from '../../../src/services/drafts/draft-format';
import { importAttachment } from '../../../src/services/media/attachments';
import { createPunchWriter } from '../../../src/services/punch/punch-writer';
import { stopServices } from '../../../src/services/services';
import { startFieldPhone } from '../../services/support/field-phone';
import {
  startPhoneFixture,
  waitUntilSynchronized,
} from '../../services/support/phone-fixture';
import type { TestPhone } from '../../services/support/test-phone';
import { SAMPLE_JPEG } from '../../stand-ins/fake-media';
import { capturePhone } from '../../stand-ins/stored-phone';

const { version } = packageManifest;
const fixture = await startPhoneFixture({ attendance_mode: 'selfie_location' });
const { company } = fixture;

async function savePunch({ device, services }: TestPhone, type: PunchType) {
  const capturedAtMs = device.clock.takeReading().uptimeMs;
  await createPunchWriter(services, type).savePunch({
    selfie: {
      uri: device.files.createTemporaryFile(SAMPLE_JPEG),
      faceCount: 1,
      capturedAtMs,
    },
    fix: { ...TEST_SITE, accuracyMeters: 8, isMocked: false, capturedAtMs },
    siteId: company.site.id,
  });
  await services.outbox.flush();
}

function attachPhoto({ device: { files } }: TestPhone, name: string) {
  const uri = files.createTemporaryFile(SAMPLE_JPEG);
  return importAttachment(files, { uri, name, mime: 'image/jpeg' });
}

async function stopAndCapture({ device }: TestPhone) {
  await stopServices(device);
  return capturePhone(device);
}

/** Assigns a task, which the phone announces and caches. Returns its id. */
async function receiveTask(
  { device, services }: TestPhone,
  employeeId: string,
) {
  const { queries, queryClient } = services;
  const { id } = await requireSuccess(
    company.admin.post('/admin/tasks', {
      employee_id: employeeId,
      title: 'Check the fire exits',
    }),
  );
  await waitUntil(() =>
    device.storage.stores.state.getItem('notification-deliveries'),
  );
  await queryClient.fetchInfiniteQuery(
    queries.buildPagedOptions(taskEndpoints.listTasks, { query: {} }),
  );
  await queryClient.fetchQuery(
    queries.buildOptions(taskEndpoints.getTask, { params: { id } }),
  );
  return id;
}

/** Punches in online, then works offline on a clock that is 10 minutes slow. */
async function captureFieldEmployee(testContext: TestContext) {
  const { phone, employee, tracker, simulateMinutes } = await startFieldPhone(
    fixture,
    testContext,
  );
  await phone.restartApp(() => {
    phone.device.system.appVersion = version;
    phone.device.clock.errorMs = -10 * MINUTE_MS;
  });
  const { drafts, lock, readMarks, stateStore, store } = phone.services;
  await lock.savePinAndUnlock('246810');
  store.dispatch(
    preferencesChanged({
      theme: 'light',
      language: 'en',
      hasSeenPrimer: true,
      hasSeenTrackingPrimer: true,
      hasSeenDeviceLockOffer: true,
    }),
  );
  await waitUntilSynchronized(phone);
  await tracker.emitEvent({
    type: 'geofence_enter',
    geofenceId: company.site.id,
  });
  await savePunch(phone, 'in');
  const taskId = await receiveTask(phone, employee.id);
  await company.admin.post('/admin/announcements', {
    title: 'Canteen',
    body: 'It opens at noon.',
  });
  await waitUntil(() => stateStore.getItem('announcement-deliveries'));
  await waitUntilSynchronized(phone);

  phone.goOffline();
  await simulateMinutes(11);
  await savePunch(phone, 'out');
  await simulateMinutes(2);
  await savePunch(phone, 'in');
  readMarks.addMark({ entity: 'task', id: taskId });
  drafts.saveDraft({
    kind: 'message',
    id: taskId,
    thread: 'task',
    edits: { id: randomUUID(), body: 'The east exit is blocked' },
  });
  drafts.saveDraft({
    kind: 'claim',
    id: randomUUID(),
    isNew: true,
    edits: { amount: '450', receipts: [await attachPhoto(phone, 'taxi.jpg')] },
  });
  return stopAndCapture(phone);
}

async function captureJoiner(testContext: TestContext) {
  const { phone } = await fixture.startSignedInPhone(testContext, {
    onboarding_status: 'draft',
  });
  await phone.restartApp(() => (phone.device.system.appVersion = version));
  await waitUntilSynchronized(phone);
  phone.services.drafts.saveDraft({
    kind: 'onboarding',
    id: ONBOARDING_DRAFT_ID,
    edits: {
      address: '1 Test Street',
      idPhoto: await attachPhoto(phone, 'id.jpg'),
    },
  });
  return stopAndCapture(phone);
}

/** Signs out offline with a queued punch, and awaits another sign-in code. */
async function captureSignedOutPhone(testContext: TestContext) {
  const { phone, employee } = await fixture.startSignedInPhone(testContext);
  const { auth, store } = phone.services;
  store.dispatch(preferencesChanged({ areNotificationsEnabled: false }));
  phone.goOffline();
  await savePunch(phone, 'in');
  await auth.signOut();
  const sentAt = phone.device.clock.now();
  const expiresAt = sentAt + 10 * MINUTE_MS;
  store.dispatch(codeSent({ email: employee.email, sentAt, expiresAt }));
  return stopAndCapture(phone);
}

test(`writes the phones of version ${version}`, async testContext => {
  const phones = {
    fieldEmployee: await captureFieldEmployee(testContext),
    joiner: await captureJoiner(testContext),
    signedOut: await captureSignedOutPhone(testContext),
  };
  await writeFile(
    new URL(`../fixtures/phones-${version}.json`, import.meta.url),
    `${JSON.stringify(phones, null, 2)}\n`,
  );
});
