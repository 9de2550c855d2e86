import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import type { BatchResult } from '@muster/domain/api/batch';
import { toIsoInstant } from '@muster/domain/time/calendar';
import { toInstant } from '../../domain/test/support/attendance';
import { punchRoutes } from '../src/features/punches/routes';
import { buildIn, buildOut, fetchDay, sendPunchBatch } from './support/punches';
import type { TestEmployee } from './support/test-company';
import { startTestServer } from './support/test-server';
import { waitUntil } from './support/wait-until';

const server = await startTestServer({ startTime: toInstant('02-08 18:00') });
const company = await server.createCompany();
const selfieCompany = await server.createCompany({
  attendance_mode: 'selfie_location',
});
after(() => server.stop());

const sendPunches = (employee: TestEmployee, ...punches: unknown[]) =>
  sendPunchBatch(employee, server.clock.now(), punches);

/** Blocks inserts until every upload has done its read, so that they race. */
async function raceUploads(...uploads: [TestEmployee, unknown][]) {
  const client = await server.context.db.connect();
  await client.query('BEGIN; LOCK punches IN SHARE MODE');
  const results: Promise<string[]>[] = [];
  try {
    for (const upload of uploads) {
      results.push(sendPunches(...upload));
      await waitUntil(async () => {
        const { rowCount } = await client.query(
          'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))',
        );
        return rowCount === results.length;
      });
    }
  } finally {
    await client.query('COMMIT');
    client.release();
  }
  return (await Promise.all(results)).flat().sort();
}

describe('uploads that race', () => {
  it('accepts one of two concurrent copies', async () => {
    const employee = await company.addEmployee();
    const record = buildIn();
    assert.deepEqual(
      await raceUploads([employee, record], [employee, record]),
      ['accepted', 'duplicate'],
    );
  });

  it("rejects a colleague's id, even in a race", async () => {
    const record = buildIn();
    assert.deepEqual(
      await raceUploads(
        [await company.addEmployee(), record],
        [await company.addEmployee(), record],
      ),
      ['accepted', 'invalid_record'],
    );
  });

  it('gives a selfie to one of two concurrent punches', async () => {
    const employee = await selfieCompany.addEmployee();
    const selfie = { selfie_path: await employee.uploadPhoto('selfie') };
    assert.deepEqual(
      await raceUploads(
        [employee, buildIn(selfie)],
        [employee, buildIn(selfie)],
      ),
      ['accepted', 'selfie_already_used'],
    );
  });
});

describe('uploads that share a statement', () => {
  /** Calls the handler directly, so that all calls fall in one event-loop turn. */
  function uploadTogether(...uploads: [TestEmployee, unknown][]) {
    const { context, clock } = server;
    const outcomes = uploads.map(([employee, record]) => {
      const claims = context.tokens.verifyAccessToken(
        employee.getAccessToken(),
        clock.now(),
      );
      const body = { sent_at: toIsoInstant(clock.now()), punches: [record] };
      const response = punchRoutes[0]!.handleRequest({
        context,
        claims,
        body,
      }) as Promise<{ results: BatchResult[] }>;
      return response.then(
        ({ results: [result] }) => result?.code ?? result?.status,
        error => error.code,
      );
    });
    return Promise.all(outcomes);
  }

  it('checks each against its own session, company and history', async () => {
    const leaver = await company.addEmployee();
    await company.admin.patch(`/admin/employees/${leaver.id}`, {
      active: false,
    });
    const punchedIn = await company.addEmployee();
    await sendPunches(punchedIn, buildIn());
    assert.deepEqual(
      await uploadTogether(
        [leaver, buildIn()],
        [await selfieCompany.addEmployee(), buildIn()],
        [await company.addEmployee(), buildOut()],
        [punchedIn, buildOut()],
      ),
      ['unauthorized', 'selfie_required', 'punch_order', 'accepted'],
    );
  });

  it("stores a punch although a colleague's duplicate fails the statement", async () => {
    const employee = await company.addEmployee();
    const colleague = await company.addEmployee();
    const record = buildIn();
    const outcomes = await uploadTogether(
      [colleague, record],
      [colleague, record],
      [employee, buildIn()],
    );
    assert.deepEqual(outcomes.sort(), ['accepted', 'accepted', 'duplicate']);
    assert.equal((await fetchDay(employee, '2027-02-08')).punches.length, 1);
  });
});
