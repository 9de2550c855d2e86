import assert from 'node:assert/strict';
import { describe, test, type TestContext } from 'node:test';
import { taskEndpoints } from '@muster/domain/tasks/endpoints';
import type { Task, TaskState } from '@muster/domain/tasks/schemas';
import { requireSuccess } from '../../server/test/support/test-client';
import { waitUntil } from '../../server/test/support/wait-until';
import { MAX_PIN_ATTEMPTS } from '../../src/constants/auth';
import type { Draft } from '../../src/services/drafts/draft-format';
import { importAttachment } from '../../src/services/media/attachments';
import { sendTaskPatch } from '../../src/services/writes/send-task-patch';
import { SAMPLE_JPEG } from '../stand-ins/fake-media';
import { startPhoneFixture } from './support/phone-fixture';
import type { TestPhone } from './support/test-phone';

const { company, startSignedInPhone } = await startPhoneFixture();

describe('a task’s patch', () => {
  async function startPhoneWithTask(testContext: TestContext) {
    const { phone, employee } = await startSignedInPhone(testContext);
    const { services, proxy } = phone;
    const task: Task = await requireSuccess(
      company.admin.post('/admin/tasks', {
        employee_id: employee.id,
        title: 'Count the stock',
      }),
    );
    const path = `/tasks/${task.id}`;
    await services.queryClient.fetchQuery(
      services.queries.buildOptions(taskEndpoints.getTask, {
        params: { id: task.id },
      }),
    );
    const sendPatch = (body: Partial<TaskState>) =>
      sendTaskPatch(services, task, body);
    return {
      proxy,
      path,
      sendPatch,
      async sendLatePatch(body: Partial<TaskState>) {
        proxy.injectFault(path, 'late_request', 1);
        await assert.rejects(sendPatch(body), { code: 'network_unreachable' });
      },
      fetchStatus: async () => (await employee.get(path)).body.status,
    };
  }

  test('that arrives late leaves the employee’s later one', async t => {
    const { proxy, sendPatch, sendLatePatch, fetchStatus } =
      await startPhoneWithTask(t);
    await sendLatePatch({ status: 'done' });
    await sendPatch({ status: 'blocked' });
    await sendPatch({ status: 'todo' });

    await proxy.deliverLateRequests();

    assert.equal(await fetchStatus(), 'todo');
  });

  test('that arrives late leaves the admin’s later one', async t => {
    const { proxy, path, sendLatePatch, fetchStatus } =
      await startPhoneWithTask(t);
    await sendLatePatch({ status: 'done' });
    await company.admin.patch(`/admin${path}`, { status: 'blocked' });

    await proxy.deliverLateRequests();

    assert.equal(await fetchStatus(), 'blocked');
  });

  test('is applied after a late one of which the phone has not heard', async t => {
    const { proxy, sendPatch, sendLatePatch, fetchStatus } =
      await startPhoneWithTask(t);
    await sendLatePatch({ status: 'blocked' });
    await proxy.deliverLateRequests();

    await sendPatch({ status: 'done' });

    assert.equal(await fetchStatus(), 'done');
  });

  test('takes one request when it waits behind another', async t => {
    const { proxy, path, sendPatch } = await startPhoneWithTask(t);
    proxy.forwardedRequests.length = 0;

    await Promise.all([
      sendPatch({ progress_pct: 10 }),
      sendPatch({ progress_pct: 20 }),
    ]);

    assert.equal(proxy.listRequests(path).length, 2);
  });
});

describe('a draft', () => {
  async function startPhoneWithDraft(testContext: TestContext) {
    const { phone, employee } = await startSignedInPhone(testContext);
    const { files } = phone.device;
    const receipt = await importAttachment(files, {
      name: 'taxi.jpg',
      mime: 'image/jpeg',
      uri: files.createTemporaryFile(SAMPLE_JPEG),
    });
    const draft: Draft = {
      kind: 'claim',
      id: 'claim-1',
      isNew: true,
      edits: { amount: '450', receipts: [receipt] },
    };
    phone.services.drafts.saveDraft(draft);

    async function assertDraftReturns() {
      await phone.restartApp();
      await phone.signIn(employee.email);
      assert.deepEqual(phone.services.drafts.getDrafts(), [draft]);
      assert.ok(await files.hasFile(receipt.path));
    }

    return { phone, employee, assertDraftReturns };
  }

  async function exhaustPinAttempts({ services: { auth, lock } }: TestPhone) {
    await lock.savePinAndUnlock('482913');
    for (let count = 0; count < MAX_PIN_ATTEMPTS; count++) {
      await lock.unlockWithPin('000000');
    }
    assert.equal(auth.getEmployeeId(), null);
  }

  async function signInColleague(phone: TestPhone) {
    await exhaustPinAttempts(phone);
    await phone.signIn((await company.addEmployee()).email);
  }

  test('outlives five wrong PINs', async t => {
    const { phone, assertDraftReturns } = await startPhoneWithDraft(t);
    await exhaustPinAttempts(phone);
    await assertDraftReturns();
  });

  test('outlives a session that the server ends', async t => {
    const { phone, employee, assertDraftReturns } =
      await startPhoneWithDraft(t);
    const { refresh_token } = JSON.parse(
      String(phone.device.keystore.secrets.get('tokens')),
    );
    await requireSuccess(employee.post('/auth/sign-out', { refresh_token }));
    await waitUntil(
      () => phone.getAuthState().signOutReason === 'session_expired',
    );
    await assertDraftReturns();
  });

  test('is hidden from a colleague on the same phone', async t => {
    const { phone } = await startPhoneWithDraft(t);
    await signInColleague(phone);
    assert.deepEqual(phone.services.drafts.getDrafts(), []);
  });

  test('outlives a colleague’s sign-out', async t => {
    const { phone, assertDraftReturns } = await startPhoneWithDraft(t);
    await signInColleague(phone);
    phone.services.drafts.removeAllDrafts();
    await phone.services.auth.signOut();
    await assertDraftReturns();
  });
});
