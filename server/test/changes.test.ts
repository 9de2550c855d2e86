import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, it } from 'node:test';
import type { Change } from '@muster/domain/changes/schemas';
import {
  CLOSE_CODE_TRY_AGAIN,
  CLOSE_CODE_UNAUTHORIZED,
} from '@muster/domain/changes/stream-protocol';
import { revokeAdminKey } from '../src/features/admin-keys/service';
import { insertPendingChanges } from '../src/core/writes/log-queries';
import { closeContext, createContext } from '../src/core/context';
import { runTransaction } from '../src/core/db/transaction';
import { PHONES_PER_GROUP } from '../src/features/stream/fetch-pacer';
import { MAX_SOCKETS } from '../src/features/stream/subscriptions';
import { startServer } from '../src/server';
import { requireSuccess, type TestClient } from './support/test-client';
import { TEST_SITE, type TestCompany } from './support/test-company';
import { startTestServer } from './support/test-server';
import { openTestSocket } from './support/test-socket';
import { waitUntil } from './support/wait-until';

const server = await startTestServer();

// A second server that shares only the database with the first.
const { settings, clock, logger } = server.context;
const peerContext = createContext(settings, { clock, logger });
const peerServer = await startServer(peerContext);
const openPeerSocket = (token: string) =>
  openTestSocket(`http://127.0.0.1:${peerServer.port}`, token);

after(async () => {
  await peerServer.stop();
  await closeContext(peerContext);
  await server.stop();
});

const listIds = (changes: Change[]) => changes.map(change => change.id);

async function listChanges(
  client: TestClient,
  path: string,
): Promise<Change[]> {
  return (await requireSuccess(client.get(path))).items;
}

function renameEmployee(company: TestCompany, id: string) {
  return requireSuccess(
    company.admin.patch(`/admin/employees/${id}`, { full_name: randomUUID() }),
  );
}

describe('GET /changes', () => {
  it("lists the employee's own and company-wide changes only", async () => {
    const company = await server.createCompany();
    const employee = await company.addEmployee();
    await company.addEmployee();
    await server.createCompany();
    assert.deepEqual(listIds(await listChanges(employee, '/changes')), [
      company.id,
      company.site.id,
      employee.id,
    ]);
  });

  it("pages through the whole company's changes for an admin", async () => {
    const company = await server.createCompany();
    const first = await company.addEmployee();
    const second = await company.addEmployee();
    const page = await requireSuccess(
      company.admin.get('/admin/changes?limit=2'),
    );
    const rest = await listChanges(
      company.admin,
      `/admin/changes?since=${page.next_cursor}`,
    );
    assert.deepEqual(listIds([...page.items, ...rest]), [
      company.id,
      company.site.id,
      first.id,
      second.id,
    ]);
  });

  it('does not skip a change that commits after a later one was read', async () => {
    const company = await server.createCompany();
    const slowChange = {
      entity: 'holiday',
      id: randomUUID(),
      employeeId: null,
    } as const;

    const cursor = await runTransaction(server.context.db, async db => {
      await insertPendingChanges(db, company.id, [slowChange], new Date());
      const employee = await company.addEmployee();
      const changes = await listChanges(company.admin, '/admin/changes');
      return changes.find(change => change.id === employee.id)?.cursor;
    });

    assert.deepEqual(
      listIds(
        await listChanges(company.admin, `/admin/changes?since=${cursor}`),
      ),
      [slowChange.id],
    );
  });

  it('records nothing for a write that fails', async () => {
    const company = await server.createCompany();
    const response = await company.admin.post('/admin/sites', TEST_SITE);
    assert.equal(response.status, 409);
    assert.deepEqual(
      listIds(await listChanges(company.admin, '/admin/changes')),
      [company.id, company.site.id],
    );
  });
});

describe('/stream on another server', () => {
  it('sends the same item as GET /changes', async () => {
    const company = await server.createCompany();
    const stream = await openPeerSocket(company.adminKey);
    const employee = await company.addEmployee();
    const streamed = await waitUntil(() =>
      stream.changes.find(change => change.id === employee.id),
    );
    assert.deepEqual(
      streamed,
      (await listChanges(employee, '/changes')).at(-1),
    );
  });

  it("sends neither a colleague's nor another company's changes", async () => {
    const company = await server.createCompany();
    const employee = await company.addEmployee();
    const stream = await openPeerSocket(employee.getAccessToken());
    await company.addEmployee();
    await server.createCompany();
    await renameEmployee(company, employee.id);

    const lastChange = (await listChanges(employee, '/changes')).at(-1);
    await waitUntil(() => stream.changes.at(-1)?.cursor === lastChange?.cursor);
    const ownIds = [employee.id, company.id, company.site.id];
    assert.deepEqual(
      listIds(stream.changes).filter(id => !ownIds.includes(id)),
      [],
    );
  });

  it('refuses an invalid token', async () => {
    assert.equal(
      (await openPeerSocket('invalid')).closeCode,
      CLOSE_CODE_UNAUTHORIZED,
    );
  });

  it('closes at sign-out', async () => {
    const employee = await (await server.createCompany()).addEmployee();
    const stream = await openPeerSocket(employee.getAccessToken());
    await server.anonymous.post('/auth/sign-out', {
      refresh_token: employee.refreshToken,
    });
    assert.equal(
      await waitUntil(() => stream.closeCode),
      CLOSE_CODE_UNAUTHORIZED,
    );
  });

  it('closes at deactivation', async () => {
    const company = await server.createCompany();
    const employee = await company.addEmployee();
    const stream = await openPeerSocket(employee.getAccessToken());
    await company.admin.patch(`/admin/employees/${employee.id}`, {
      active: false,
    });
    assert.equal(
      await waitUntil(() => stream.closeCode),
      CLOSE_CODE_UNAUTHORIZED,
    );
  });

  it('closes when the admin key is revoked', async () => {
    const { adminKey, adminActor } = await server.createCompany();
    const stream = await openPeerSocket(adminKey);
    await revokeAdminKey(server.context, adminActor, adminActor.adminKeyId!);
    assert.equal(
      await waitUntil(() => stream.closeCode),
      CLOSE_CODE_UNAUTHORIZED,
    );
  });
});

describe('the limits of /stream', () => {
  it('tells a rate-limited phone to try again', async () => {
    const employee = await (await server.createCompany()).addEmployee();
    await Promise.allSettled(
      Array.from({ length: 3000 }, () =>
        peerContext.rateLimits.consumeRequest(employee.id),
      ),
    );
    const stream = await openPeerSocket(employee.getAccessToken());
    assert.equal(stream.closeCode, CLOSE_CODE_TRY_AGAIN);
  });

  it("closes a token's oldest socket past the cap", async () => {
    const employee = await (await server.createCompany()).addEmployee();
    const oldest = await openPeerSocket(employee.getAccessToken());
    const others = await Promise.all(
      Array.from({ length: MAX_SOCKETS.employee }, () =>
        openPeerSocket(employee.getAccessToken()),
      ),
    );
    assert.equal(await waitUntil(() => oldest.closeCode), CLOSE_CODE_TRY_AGAIN);
    assert.ok(others.every(stream => stream.closeCode === undefined));
  });
});

describe('a write that reaches many phones', async () => {
  const company = await server.createCompany();
  const employees = await Promise.all(
    Array.from({ length: PHONES_PER_GROUP + 2 }, () => company.addEmployee()),
  );
  const streams = await Promise.all(
    employees.map(employee => openPeerSocket(employee.getAccessToken())),
  );

  /** Each element of `writes` lists the employees that one write changes. */
  async function countDelayedPhones(writes: (string | null)[][]) {
    const id = randomUUID();
    for (const employeeIds of writes) {
      const changes = employeeIds.map(employeeId => ({
        entity: 'payslip' as const,
        id,
        employeeId,
      }));
      server.clock.advanceTime(1);
      await insertPendingChanges(
        server.context.db,
        company.id,
        changes,
        new Date(clock.now()),
      );
    }
    const received = await Promise.all(
      streams.map(stream =>
        waitUntil(() => stream.changes.find(change => change.id === id)),
      ),
    );
    return received.filter(change => change.fetch_delay_ms).length;
  }

  it('delays the fetches beyond the first group', async () => {
    assert.equal(await countDelayedPhones([[null]]), 2);
  });

  it('does so too when each phone has a change of its own', async () => {
    assert.equal(await countDelayedPhones([employees.map(({ id }) => id)]), 2);
  });

  it('differs from as many separate writes, which delay nobody', async () => {
    assert.equal(await countDelayedPhones(employees.map(({ id }) => [id])), 0);
  });
});
