import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, it } from 'node:test';
import { requireSuccess } from './support/test-client';
import type { TestEmployee } from './support/test-company';
import { createLeaveFixture } from './support/test-leave';
import { startTestServer } from './support/test-server';

const pushes: { token: string; data: Record<string, string> }[] = [];
const server = await startTestServer({
  pushSender: {
    async sendPush({ token }, data) {
      if (token === 'refused') {
        throw new Error('The vendor refused the token.');
      }
      pushes.push({ token, data });
    },
  },
});
const company = await server.createCompany();
after(() => server.stop());

async function addJoinerWithDevice(token: string = randomUUID()) {
  const joiner = await company.addEmployee({
    onboarding_status: 'pending_review',
  });
  await requireSuccess(
    joiner.put('/device-tokens', { token, platform: 'android' }),
  );
  return { joiner, token };
}

async function reviewProfile({ id }: TestEmployee, onboarding_status: string) {
  await requireSuccess(
    company.admin.patch(`/admin/employees/${id}`, { onboarding_status }),
  );
  await server.context.backgroundTasks.waitForTasks();
}

function listPushedRecordIds(token: string) {
  return pushes
    .filter(push => push.token === token)
    .map(push => push.data.record_id);
}

async function listNotifications(employee: TestEmployee) {
  return (await requireSuccess(employee.get('/notifications'))).items;
}

describe('push', () => {
  it('sends a repeated decision once', async () => {
    const { joiner, token } = await addJoinerWithDevice();
    await reviewProfile(joiner, 'approved');
    await reviewProfile(joiner, 'approved');
    assert.deepEqual(listPushedRecordIds(token), [joiner.id]);
  });

  it('reaches only the last person who registered a token', async () => {
    const first = await addJoinerWithDevice();
    const second = await addJoinerWithDevice(first.token);
    await reviewProfile(first.joiner, 'approved');
    await reviewProfile(second.joiner, 'approved');
    assert.deepEqual(listPushedRecordIds(first.token), [second.joiner.id]);
  });

  it('stops at sign-out', async () => {
    const { joiner, token } = await addJoinerWithDevice();
    await server.anonymous.post('/auth/sign-out', {
      refresh_token: joiner.refreshToken,
    });
    await reviewProfile(joiner, 'approved');
    assert.deepEqual(listPushedRecordIds(token), []);
  });

  it('stops when the token is deleted', async () => {
    const { joiner, token } = await addJoinerWithDevice();
    await requireSuccess(joiner.delete('/device-tokens', { token }));
    await reviewProfile(joiner, 'approved');
    assert.deepEqual(listPushedRecordIds(token), []);
  });
});

describe('GET /notifications', () => {
  it('lists a notification whose push was refused', async () => {
    const { joiner } = await addJoinerWithDevice('refused');
    await reviewProfile(joiner, 'approved');
    const [notification] = await listNotifications(joiner);
    assert.deepEqual(
      [notification.entity, notification.event],
      ['employee', 'approved'],
    );
  });

  it('names the type and dates of a leave request', async () => {
    const leave = await createLeaveFixture(server);
    const { id } = await leave.addPendingRequest('2027-04-05');
    await leave.sendDecision(id, 'approved');
    const [{ record_name, record_date, record_end_date }] =
      await listNotifications(leave.employee);
    assert.deepEqual(
      [record_name, record_date, record_end_date],
      ['Casual', '2027-04-05', '2027-04-05'],
    );
  });

  it('leaves a newer notification unread when an older one is marked', async () => {
    const { joiner } = await addJoinerWithDevice();
    await reviewProfile(joiner, 'rejected');
    const [rejection] = await listNotifications(joiner);
    await reviewProfile(joiner, 'approved');
    await requireSuccess(joiner.post(`/notifications/${rejection.id}/read`));
    const [newer, older] = await listNotifications(joiner);
    assert.deepEqual([newer.read, older.read], [false, true]);
  });
});

describe('POST /notifications/read', () => {
  async function addNotifiedJoiner() {
    const { joiner } = await addJoinerWithDevice();
    await reviewProfile(joiner, 'rejected');
    await reviewProfile(joiner, 'approved');
    const [{ id }] = await listNotifications(joiner);
    return { joiner, body: { ids: [id] } };
  }

  it('leaves older notifications unread', async () => {
    const { joiner, body } = await addNotifiedJoiner();
    await requireSuccess(joiner.post('/notifications/read', body));
    const [newer, older] = await listNotifications(joiner);
    assert.deepEqual([newer.read, older.read], [true, false]);
  });

  it('ignores the notification of another employee', async () => {
    const { joiner, body } = await addNotifiedJoiner();
    const colleague = await company.addEmployee();
    await requireSuccess(colleague.post('/notifications/read', body));
    assert.equal((await listNotifications(joiner))[0].read, false);
  });
});
