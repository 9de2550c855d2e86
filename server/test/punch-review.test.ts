import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, it } from 'node:test';
import type { InboxItem } from '@muster/domain/inbox/admin-endpoints';
import type { PunchRecord } from '@muster/domain/punches/schemas';
import { getWeekday, listDates } from '@muster/domain/time/calendar';
import { toInstant } from '../../domain/test/support/attendance';
import { assertError } from './support/assert-error';
import { buildPunchRecord, fetchDay, sendPunchBatch } from './support/punches';
import { addSite } from './support/sites';
import { createTestCli } from './support/test-cli';
import { requireSuccess } from './support/test-client';
import { startTestServer } from './support/test-server';

const YESTERDAY = '2027-01-19';

const server = await startTestServer({ startTime: toInstant('01-20 12:00') });
after(() => server.stop());

async function createFixture(employeeFields = {}) {
  const company = await server.createCompany({ max_offline_days: 14 });
  const employee = await company.addEmployee({
    code: 'E001',
    ...employeeFields,
  });
  const { admin } = company;
  return {
    company,
    admin,
    employee,
    cli: await createTestCli(server, company),
    sendPunches: (...punches: PunchRecord[]) =>
      sendPunchBatch(employee, server.clock.now(), punches),
    async listInbox(): Promise<string[]> {
      const { items } = await requireSuccess(
        admin.get('/admin/inbox?kind=punch'),
      );
      return items.map((item: InboxItem) => item.status);
    },
    async fetchDecemberMinutes(): Promise<number> {
      const { totals } = await requireSuccess(
        employee.get('/attendance?from=2026-12-01&to=2026-12-31'),
      );
      return totals.worked_minutes;
    },
    setShift(date: string, start_time: string, end_time: string) {
      const shift = {
        employee_id: employee.id,
        kind: 'work',
        date,
        start_time,
        end_time,
      };
      return requireSuccess(admin.put('/admin/shifts', { shifts: [shift] }));
    },
  };
}

function buildDecemberPunches(): PunchRecord[] {
  return listDates('2026-12-01', '2026-12-31')
    .filter(date => !['sat', 'sun'].includes(getWeekday(date)))
    .flatMap(date => [
      buildPunchRecord('in', '01-01 00:00', {
        taken_at: `${date}T09:00:00+05:30`,
      }),
      buildPunchRecord('out', '01-01 00:00', {
        taken_at: `${date}T17:00:00+05:30`,
      }),
    ]);
}

const buildIn = () => buildPunchRecord('in', '01-19 09:00');
const buildOut = () => buildPunchRecord('out', '01-19 17:00');

describe('46 punches for December that arrive on 20 January', () => {
  it('do not count', async () => {
    const { sendPunches, fetchDecemberMinutes } = await createFixture();
    const results = await sendPunches(...buildDecemberPunches());
    assert.deepEqual(results, Array(46).fill('punch_too_old'));
    assert.equal(await fetchDecemberMinutes(), 0);
  });

  it('wait in the inbox', async () => {
    const { sendPunches, listInbox } = await createFixture();
    await sendPunches(...buildDecemberPunches());
    assert.deepEqual(await listInbox(), Array(46).fill('refused'));
  });

  it('count once the admin accepts them', async () => {
    const { cli, sendPunches, listInbox, fetchDecemberMinutes } =
      await createFixture();
    await sendPunches(...buildDecemberPunches());
    await cli.readText('punch', 'accept', '--late', '--reason', 'No network');
    assert.deepEqual(
      [await fetchDecemberMinutes(), await listInbox()],
      [23 * 480, []],
    );
  });

  it('are accepted all or none', async () => {
    const { admin, sendPunches, fetchDecemberMinutes } = await createFixture();
    const [firstIn, firstOut, , secondOut] = buildDecemberPunches();
    await sendPunches(firstIn, firstOut, secondOut);
    const ids = [firstIn.id, firstOut.id, secondOut.id];
    assertError(
      await admin.post('/admin/punches/accept', { ids, reason: 'No network' }),
      422,
      'regularization_order',
    );
    assert.equal(await fetchDecemberMinutes(), 0);
  });
});

it('keeps the site of a late punch that the admin accepts', async () => {
  const { company, admin, employee, sendPunches } = await createFixture();
  const depot = await addSite(company, 'Depot');
  await admin.patch(`/admin/employees/${employee.id}`, {
    other_site_ids: [depot.id],
  });
  const punch = buildPunchRecord('in', '01-04 09:00', { lat: depot.lat });
  await sendPunches(punch);
  await admin.post('/admin/punches/accept', {
    ids: [punch.id],
    reason: 'No network',
  });
  const { punches } = await fetchDay(employee, '2027-01-04');
  assert.equal(punches[0]?.site_name, 'Depot');
});

describe('an uploaded punch', () => {
  it('is refused before the employment', async () => {
    const { sendPunches } = await createFixture({ joined_on: '2027-01-20' });
    assert.deepEqual(await sendPunches(buildIn(), buildOut()), [
      'outside_employment',
      'outside_employment',
    ]);
  });

  it('ends a last night shift on the day after leaving, but starts no other', async () => {
    const { admin, employee, sendPunches, setShift } = await createFixture();
    await setShift(YESTERDAY, '22:00', '06:00');
    await requireSuccess(
      admin.patch(`/admin/employees/${employee.id}`, { left_on: YESTERDAY }),
    );
    const results = await sendPunches(
      buildPunchRecord('in', '01-19 22:00'),
      buildPunchRecord('out', '01-20 06:00'),
      buildPunchRecord('in', '01-20 11:00'),
    );
    assert.deepEqual(results, ['accepted', 'accepted', 'outside_employment']);
  });

  it('ends a rostered 24-hour duty', async () => {
    const { sendPunches, setShift } = await createFixture();
    await setShift(YESTERDAY, '08:00', '08:00');
    await sendPunches(buildPunchRecord('in', '01-19 08:00'));
    assert.deepEqual(
      await sendPunches(buildPunchRecord('out', '01-20 08:00')),
      ['accepted'],
    );
  });

  it('is judged by the mode of its instant, not of its date', async () => {
    const { admin, sendPunches } = await createFixture();
    await requireSuccess(
      admin.patch('/admin/company', { attendance_mode: 'selfie' }),
    );
    const results = await sendPunches(
      buildPunchRecord('in', '01-20 11:58'),
      buildPunchRecord('out', '01-20 12:04'),
    );
    assert.deepEqual(results, ['accepted', 'selfie_required']);
  });
});

describe('the review of punches', () => {
  it('clears a flag and a refusal from the inbox', async () => {
    const { admin, sendPunches, listInbox } = await createFixture();
    const punches = [buildIn(), { ...buildOut(), accuracy_m: 500 }];
    await sendPunches(...punches);
    assert.deepEqual(await listInbox(), ['refused', 'flagged']);
    await requireSuccess(
      admin.post('/admin/punches/review', { ids: punches.map(({ id }) => id) }),
    );
    assert.deepEqual(await listInbox(), []);
  });

  it('survives the phone sending the refused punch again', async () => {
    const { cli, sendPunches, listInbox } = await createFixture();
    const refused = { ...buildIn(), accuracy_m: 500 };
    await sendPunches(refused);
    await cli.readText('punch', 'review', refused.id);
    await sendPunches(refused);
    assert.deepEqual(await listInbox(), []);
  });

  it('marks nothing when an id is unknown', async () => {
    const { admin, sendPunches, listInbox } = await createFixture();
    const punch = buildIn();
    await sendPunches(punch);
    assertError(
      await admin.post('/admin/punches/review', {
        ids: [punch.id, randomUUID()],
      }),
      404,
      'not_found',
    );
    assert.deepEqual(await listInbox(), ['flagged']);
  });

  it('by flag leaves the punches that have another flag too', async () => {
    const { cli, sendPunches } = await createFixture();
    const mockedOut = { ...buildOut(), mocked: true };
    await sendPunches(buildIn(), mockedOut);
    await cli.readText('punch', 'review', '--flag', 'offline');
    const items: InboxItem[] = await cli.readJson('inbox');
    assert.deepEqual(
      items.map(item => item.id),
      [mockedOut.id],
    );
  });

  it('never lists a punch that counts as refused', async () => {
    const { admin, sendPunches, listInbox } = await createFixture();
    assert.deepEqual(await sendPunches(buildOut()), ['punch_order']);
    await sendPunches(buildIn());
    const { items } = await requireSuccess(
      admin.get('/admin/punches?status=rejected'),
    );
    assert.deepEqual([items, await listInbox()], [[], ['flagged', 'flagged']]);
  });
});

describe('the command line', () => {
  it('replaces a punch', async () => {
    const { cli, employee, sendPunches } = await createFixture();
    const out = buildPunchRecord('out', '01-19 09:02');
    await sendPunches(buildIn(), out);
    await cli.readText(
      'punch',
      'replace',
      out.id,
      '--at',
      `${YESTERDAY} 17:00`,
      '--reason',
      'A slip',
    );
    assert.equal((await fetchDay(employee, YESTERDAY)).worked_minutes, 480);
  });

  it("shows a voided punch among a person's days", async () => {
    const { cli, sendPunches } = await createFixture();
    const out = buildOut();
    await sendPunches(buildIn(), out);
    await cli.readText('punch', 'void', out.id, '--reason', 'A slip');
    assert.match(
      await cli.readText('attendance', 'show', 'E001', '--from', YESTERDAY),
      /2027-01-19 .* missing_punch .* out 17:00 \(\w{8}, voided\)/,
    );
  });

  it("lists today's absentees once their shifts have started", async () => {
    const { cli, company, setShift } = await createFixture();
    await setShift('2027-01-20', '14:00', '22:00');
    const absentee = await company.addEmployee();
    await sendPunchBatch(await company.addEmployee(), server.clock.now(), [
      buildPunchRecord('in', '01-20 09:00'),
    ]);
    const items: { employee_id: string }[] = await cli.readJson(
      'attendance',
      'absent',
    );
    assert.deepEqual(
      items.map(item => item.employee_id),
      [absentee.id],
    );
  });
});

describe("a field employee's punches outside the sites", () => {
  async function createFieldFixture({ is_field = true, mocked = false } = {}) {
    const fixture = await createFixture({ is_field });
    const punches = [
      buildPunchRecord('in', '01-19 09:00', { lat: 13, mocked }),
      buildPunchRecord('out', '01-19 17:00', { lat: 13 }),
      buildPunchRecord('in', '01-20 12:00', { lat: 13 }),
    ];
    await fixture.sendPunches(...punches);
    return { ...fixture, punches };
  }

  it('are one row of the inbox', async () => {
    const { admin } = await createFieldFixture();
    const { items } = await requireSuccess(admin.get('/admin/inbox'));
    assert.deepEqual(
      items.map((item: InboxItem) => item.summary),
      ['3 punches, the latest in at 2027-01-20 12:00: outside_site'],
    );
  });

  it("are all reviewed with that row's id", async () => {
    const { admin, listInbox } = await createFieldFixture();
    const { items } = await requireSuccess(admin.get('/admin/inbox'));
    const { body } = await admin.post('/admin/punches/review', {
      ids: [items[0].id],
    });
    assert.deepEqual([body.reviewed_count, await listInbox()], [3, []]);
  });

  it('can be reviewed singly', async () => {
    const { admin, punches } = await createFieldFixture();
    const { body } = await admin.post('/admin/punches/review', {
      ids: [punches[1]?.id],
    });
    assert.equal(body.reviewed_count, 1);
  });

  it('do not hide one with a mocked position', async () => {
    const { listInbox } = await createFieldFixture({ mocked: true });
    assert.equal((await listInbox()).length, 2);
  });

  it("differ from other staff's, which stay apart", async () => {
    const { listInbox } = await createFieldFixture({ is_field: false });
    assert.equal((await listInbox()).length, 3);
  });
});
