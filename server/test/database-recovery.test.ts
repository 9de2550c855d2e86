import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import type { Change } from '@muster/domain/changes/schemas';
import {
  CLOSE_CODE_TRY_AGAIN,
  CLOSE_CODE_UNAUTHORIZED,
} from '@muster/domain/changes/stream-protocol';
import { revokeAdminKey } from '../src/features/admin-keys/service';
import { assertError } from './support/assert-error';
import { backUpDatabase, setReadOnly } from './support/database-faults';
import { buildIn, sendPunchBatch } from './support/punches';
import { requireSuccess } from './support/test-client';
import { startTestServer } from './support/test-server';
import { openTestSocket } from './support/test-socket';
import { waitUntil } from './support/wait-until';

const server = await startTestServer();
const { DATABASE_URL } = server.environment;
const company = await server.createCompany();
const employee = await company.addEmployee();
after(() => server.stop());

async function refreshToken(token: string): Promise<string> {
  const tokens = await requireSuccess(
    server.anonymous.post('/auth/refresh', { refresh_token: token }),
  );
  return tokens.refresh_token;
}

describe('a database that is rewound under a running server', () => {
  let lost: Awaited<ReturnType<typeof loseHistory>>;

  async function loseHistory() {
    const restoreDatabase = await backUpDatabase(DATABASE_URL);
    const { adminKey } = await server.createCompany();
    const stream = await openTestSocket(server.url, adminKey);
    await company.addEmployee();
    const { items } = await requireSuccess(company.admin.get('/admin/changes'));
    const token = await refreshToken(await refreshToken(employee.refreshToken));
    await restoreDatabase();
    return { stream, token, cursor: items.at(-1).cursor };
  }

  const fetchChanges = (since: string) =>
    requireSuccess(company.admin.get(`/admin/changes?since=${since}`));

  before(async () => {
    lost = await loseHistory();
  });

  it('makes the open sockets authenticate again', async () => {
    assert.equal(
      await waitUntil(() => lost.stream.closeCode),
      CLOSE_CODE_TRY_AGAIN,
    );
  });

  it('lists a new change after a cursor that was lost', async () => {
    const { id } = await company.addEmployee();
    const { items } = await fetchChanges(lost.cursor);
    assert.deepEqual(
      items.map((change: Change) => change.id),
      [id],
    );
  });

  it('tells the holder of that cursor to resynchronise, once', async () => {
    const { resync_cursor } = await fetchChanges(lost.cursor);
    assert.deepEqual(await fetchChanges(resync_cursor), {
      items: [],
      next_cursor: null,
    });
  });

  it('accepts a refresh token that was issued after the backup', async () => {
    await assert.doesNotReject(refreshToken(lost.token));
  });

  it('closes the socket of a key that is revoked afterwards', async () => {
    const { adminKey, adminActor } = await server.createCompany();
    const stream = await openTestSocket(server.url, adminKey);
    await revokeAdminKey(server.context, adminActor, adminActor.adminKeyId!);
    assert.equal(
      await waitUntil(() => stream.closeCode),
      CLOSE_CODE_UNAUTHORIZED,
    );
  });

  it('is noticed too when only the contents of its tables go back', async () => {
    const stream = await openTestSocket(server.url, company.adminKey);
    const { id } = await company.addEmployee();
    await waitUntil(() => stream.changes.some(change => change.id === id));
    await server.context.db.query('DELETE FROM changes WHERE record_id = $1', [
      id,
    ]);
    assert.equal(await waitUntil(() => stream.closeCode), CLOSE_CODE_TRY_AGAIN);
  });
});

describe('a read-only database', () => {
  const sendPunch = () =>
    sendPunchBatch(employee, server.clock.now(), [buildIn()]);

  before(() => setReadOnly(DATABASE_URL, true));

  it('fails the health check with 503', async () => {
    assertError(
      await server.anonymous.get('/health'),
      503,
      'service_unavailable',
    );
  });

  it('answers a punch with 503', async () => {
    await assert.rejects(sendPunch(), /got 503/);
  });

  it('still answers reads', async () => {
    assert.equal((await employee.get('/home')).status, 200);
  });

  it('takes the punch once it is writable', async () => {
    await setReadOnly(DATABASE_URL, false);
    assert.deepEqual(await sendPunch(), ['accepted']);
  });
});
