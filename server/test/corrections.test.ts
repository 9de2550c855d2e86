import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import type { PunchRecord, PunchType } from '@muster/domain/punches/schemas';
import type { Regularization } from '@muster/domain/regularizations/schemas';
import fc from 'fast-check';
import { toInstant } from '../../domain/test/support/attendance';
import { assertError } from './support/assert-error';
import { buildPunchRecord, fetchDay, sendPunchBatch } from './support/punches';
import { requireSuccess } from './support/test-client';
import { startTestServer } from './support/test-server';

const MONDAY = '2027-02-08';
const TUESDAY = '2027-02-09';
const ACCIDENT = ['in 02-08 09:00', 'out 02-08 09:02'];
const FULL_DAY = ['in 02-08 09:00', 'out 02-08 17:00'];
const BREAK = ['out 02-08 13:00', 'in 02-08 13:30'];

const server = await startTestServer({ startTime: toInstant('02-10 12:00') });
const company = await server.createCompany();
const { admin } = company;
after(() => server.stop());

/** Parses `in MM-DD HH:mm` or `out MM-DD HH:mm`. */
function parsePunch(text: string): PunchRecord {
  const [type, ...time] = text.split(' ');
  return buildPunchRecord(type as PunchType, time.join(' '));
}

function buildAddition(text: string) {
  const { type, taken_at } = parsePunch(text);
  return { punch_type: type, proposed_time: taken_at };
}

function decideRequest({ id }: { id: string }, status: string, note?: string) {
  return admin.patch(`/admin/regularizations/${id}`, {
    status,
    reviewer_note: note,
  });
}

function voidPunch({ id }: { id: string }) {
  return admin.post(`/admin/punches/${id}/void`, { reason: 'Not at work' });
}

/** An employee with `punchTexts` uploaded, and the calls that correct their Monday. */
async function createFixture(punchTexts: string[] = []) {
  const employee = await company.addEmployee();

  async function sendPunches(texts: string[]) {
    const records = texts.map(parsePunch);
    await sendPunchBatch(employee, server.clock.now(), records);
    return records;
  }

  function postRequest(changes: object[]) {
    const regularizations = changes.map(change => ({
      date: MONDAY,
      reason: 'My mistake',
      ...change,
    }));
    return employee.post('/regularizations/batch', { regularizations });
  }

  async function sendRequest(changes: object[]): Promise<Regularization[]> {
    return (await requireSuccess(postRequest(changes))).items;
  }

  return {
    employee,
    punches: await sendPunches(punchTexts),
    sendPunches,
    postRequest,
    sendRequest,
    async addApprovedRequest(changes: object[]): Promise<Regularization> {
      const [first] = await sendRequest(changes);
      return requireSuccess(decideRequest(first, 'approved'));
    },
    addAdminPunch(text: string, replaces_punch_id?: string) {
      const { type, taken_at } = parsePunch(text);
      const fields = {
        type,
        taken_at,
        replaces_punch_id,
        reason: 'Gate register',
      };
      return admin.post('/admin/punches', {
        ...fields,
        employee_id: employee.id,
      });
    },
    fetchMonday: () => fetchDay(employee, MONDAY),
    fetchMinutes: async (date = MONDAY) =>
      (await fetchDay(employee, date)).worked_minutes,
  };
}

describe('Tuesday after a Monday without an "out"', () => {
  for (const status of [
    'absent',
    'pending',
    'approved',
    'rejected',
    'withdrawn',
  ]) {
    it(`counts 485 minutes when Monday's request is ${status}`, async () => {
      const fixture = await createFixture([
        'in 02-08 14:00',
        'in 02-09 08:55',
        'out 02-09 17:00',
      ]);
      if (status !== 'absent') {
        const [request] = await fixture.sendRequest([
          buildAddition('out 02-08 17:00'),
        ]);
        if (status === 'withdrawn') {
          await requireSuccess(
            fixture.employee.post(`/regularizations/${request.id}/withdraw`),
          );
        } else if (status !== 'pending') {
          await requireSuccess(decideRequest(request, status));
        }
      }
      assert.equal(await fixture.fetchMinutes(TUESDAY), 485);
    });
  }
});

describe('a request that replaces or removes a punch', () => {
  async function createCorrectedFixture() {
    const fixture = await createFixture(ACCIDENT);
    const request = await fixture.addApprovedRequest([
      {
        ...buildAddition('out 02-08 17:00'),
        replaces_punch_id: fixture.punches[1].id,
      },
    ]);
    return { ...fixture, request };
  }

  it('puts an accidental "out" right', async () => {
    const { fetchMinutes } = await createCorrectedFixture();
    assert.equal(await fetchMinutes(), 480);
  });

  it('keeps the replaced punch, with who voided it, when and why', async () => {
    const { fetchMonday, punches, request } = await createCorrectedFixture();
    const [voided] = (await fetchMonday()).voided_punches;
    assert.deepEqual(
      [voided.id, voided.voided_by, voided.voided_at, voided.void_reason],
      [punches[1].id, 'dashboard', request.decided_at, 'My mistake'],
    );
  });

  it('does not bring back a voided punch that the phone sends again', async () => {
    const { employee, punches, fetchMinutes } = await createCorrectedFixture();
    await sendPunchBatch(employee, server.clock.now(), punches);
    assert.equal(await fetchMinutes(), 480);
  });

  it('restores the replaced punch when it is reversed', async () => {
    const { request, fetchMinutes } = await createCorrectedFixture();
    await requireSuccess(decideRequest(request, 'rejected'));
    assert.equal(await fetchMinutes(), 2);
  });

  it('cannot be reversed under a later correction of its punch', async () => {
    const { request, addAdminPunch } = await createCorrectedFixture();
    await requireSuccess(addAdminPunch('out 02-08 18:00', request.punch_id));
    assertError(
      await decideRequest(request, 'rejected'),
      422,
      'regularization_superseded',
    );
  });

  it('removes the lateness of an "in" after a flat battery', async () => {
    const fixture = await createFixture(['in 02-08 11:30', 'out 02-08 17:00']);
    await fixture.addApprovedRequest([
      {
        ...buildAddition('in 02-08 09:00'),
        replaces_punch_id: fixture.punches[0].id,
      },
    ]);
    const day = await fixture.fetchMonday();
    assert.deepEqual([day.worked_minutes, day.late_minutes], [480, 0]);
  });

  it('removes a punch whose proposed_time is null', async () => {
    const fixture = await createFixture([...BREAK, ...FULL_DAY]);
    await fixture.addApprovedRequest(
      fixture.punches
        .slice(0, 2)
        .map(({ id }) => ({ replaces_punch_id: id, proposed_time: null })),
    );
    assert.equal(await fixture.fetchMinutes(), 480);
  });

  it('refuses a null proposed_time that names no punch', async () => {
    const { postRequest } = await createFixture();
    assertError(
      await postRequest([{ punch_type: 'in', proposed_time: null }]),
      400,
      'invalid_request',
    );
  });

  it("refuses a colleague's punch", async () => {
    const { punches } = await createFixture(ACCIDENT);
    const { postRequest } = await createFixture();
    assertError(
      await postRequest([
        { replaces_punch_id: punches[1].id, proposed_time: null },
      ]),
      422,
      'regularization_punch_not_found',
    );
  });
});

describe('regularizations that are sent together', () => {
  async function createBreakFixture() {
    const fixture = await createFixture(FULL_DAY);
    const [first, second] = await fixture.sendRequest(BREAK.map(buildAddition));
    return {
      ...fixture,
      first,
      second,
      withdrawRequest: () =>
        fixture.employee.post(`/regularizations/${second.id}/withdraw`),
      async listStatuses() {
        const { items } = await requireSuccess(
          fixture.employee.get('/regularizations'),
        );
        return items.map((item: Regularization) => item.status);
      },
    };
  }

  for (const [status, expectedMinutes] of [
    ['approved', 450],
    ['rejected', 480],
  ] as const) {
    it(`are ${status} as one`, async () => {
      const { first, listStatuses, fetchMinutes } = await createBreakFixture();
      await requireSuccess(decideRequest(first, status));
      assert.deepEqual(
        [await listStatuses(), await fetchMinutes()],
        [[status, status], expectedMinutes],
      );
    });
  }

  it('send one notification, however often the decision is repeated', async () => {
    const { employee, first, second } = await createBreakFixture();
    for (const item of [first, second, first]) {
      await requireSuccess(decideRequest(item, 'approved'));
    }
    assert.equal(
      (await requireSuccess(employee.get('/notifications'))).items.length,
      1,
    );
  });

  it('are one item of the inbox', async () => {
    const { employee } = await createBreakFixture();
    const { items } = await requireSuccess(
      admin.get(`/admin/inbox?kind=regularization&employee_id=${employee.id}`),
    );
    assert.deepEqual(
      items.map((item: { summary: string }) => item.summary),
      ['out at 2027-02-08 13:00; in at 2027-02-08 13:30'],
    );
  });

  it('are withdrawn as one', async () => {
    const { withdrawRequest, listStatuses } = await createBreakFixture();
    await requireSuccess(withdrawRequest());
    assert.deepEqual(await listStatuses(), ['withdrawn', 'withdrawn']);
  });

  it('cannot be approved once withdrawn', async () => {
    const { first, withdrawRequest } = await createBreakFixture();
    await requireSuccess(withdrawRequest());
    assertError(
      await decideRequest(first, 'approved'),
      409,
      'invalid_transition',
    );
  });

  it('cannot be withdrawn once approved', async () => {
    const { first, withdrawRequest } = await createBreakFixture();
    await requireSuccess(decideRequest(first, 'approved'));
    assertError(await withdrawRequest(), 409, 'invalid_transition');
  });

  it('number at most 12', async () => {
    const { postRequest } = await createFixture();
    const changes = Array.from({ length: 13 }, (_item, index) =>
      buildAddition(`${index % 2 ? 'out' : 'in'} 02-08 10:${10 + index}`),
    );
    assertError(await postRequest(changes), 400, 'invalid_request');
    assert.equal((await postRequest(changes.slice(0, 12))).status, 201);
  });
});

describe('changing a decision', () => {
  it('makes a missed day that was approved by mistake absent again', async () => {
    const { addApprovedRequest, fetchMonday } = await createFixture();
    const request = await addApprovedRequest(FULL_DAY.map(buildAddition));
    await requireSuccess(decideRequest(request, 'rejected'));
    assert.equal((await fetchMonday()).status, 'absent');
  });

  it('approves again what was reversed, with the same punches', async () => {
    const { addApprovedRequest, fetchMonday } = await createFixture();
    const request = await addApprovedRequest(FULL_DAY.map(buildAddition));
    const approvedDay = await fetchMonday();
    await requireSuccess(decideRequest(request, 'rejected'));
    await requireSuccess(decideRequest(request, 'approved'));
    assert.deepEqual(await fetchMonday(), approvedDay);
  });

  it('does not punch back in someone whose removal of a mistaken "in" is rejected', async () => {
    const { employee, punches, sendRequest } = await createFixture([
      'in 02-10 09:00',
    ]);
    const [request] = await sendRequest([
      {
        date: '2027-02-10',
        replaces_punch_id: punches[0].id,
        proposed_time: null,
      },
    ]);
    await requireSuccess(decideRequest(request, 'rejected'));
    assert.equal(
      (await fetchDay(employee, '2027-02-10')).status,
      'missing_punch',
    );
  });

  it('keeps every decision with its note', async () => {
    const { sendRequest } = await createFixture();
    const [request] = await sendRequest(FULL_DAY.map(buildAddition));
    await requireSuccess(
      decideRequest(request, 'rejected', 'Not in the register'),
    );
    const { decisions }: Regularization = await requireSuccess(
      decideRequest(request, 'approved', 'Found it'),
    );
    assert.deepEqual(
      decisions.map(decision => [decision.status, decision.reviewer_note]),
      [
        ['rejected', 'Not in the register'],
        ['approved', 'Found it'],
      ],
    );
  });

  it('refuses a reversal after which the punches would not alternate', async () => {
    const { addApprovedRequest } = await createFixture();
    const wholeDay = await addApprovedRequest(FULL_DAY.map(buildAddition));
    await addApprovedRequest(BREAK.map(buildAddition));
    const response = await decideRequest(wholeDay, 'rejected');
    assertError(response, 422, 'regularization_order');
    assert.match(response.body.error.message, /"out" at 2027-02-08 13:00/);
  });

  it('refuses to approve a rejected request that no longer fits', async () => {
    const { sendRequest, sendPunches } = await createFixture([
      'in 02-08 09:00',
    ]);
    const [request] = await sendRequest([buildAddition('out 02-08 17:00')]);
    await requireSuccess(decideRequest(request, 'rejected'));
    await sendPunches(['out 02-08 16:00']);
    assertError(
      await decideRequest(request, 'approved'),
      422,
      'regularization_order',
    );
  });
});

describe("an admin's own correction", () => {
  it('replaces a punch', async () => {
    const { addAdminPunch, punches, fetchMinutes } =
      await createFixture(ACCIDENT);
    await requireSuccess(addAdminPunch('out 02-08 17:00', punches[1].id));
    assert.equal(await fetchMinutes(), 480);
  });

  it('is refused with the cause when it would change nothing', async () => {
    const { addAdminPunch, fetchMonday } = await createFixture(ACCIDENT);
    const response = await addAdminPunch('out 02-08 17:00');
    assertError(response, 422, 'regularization_order');
    assert.match(response.body.error.message, /the "out" at 2027-02-08 09:02/);
    assert.deepEqual((await fetchMonday()).extra_punches, []);
  });

  it('adds a break one punch at a time', async () => {
    const { addAdminPunch, fetchMinutes } = await createFixture(FULL_DAY);
    for (const text of BREAK) {
      await requireSuccess(addAdminPunch(text));
    }
    assert.equal(await fetchMinutes(), 450);
  });

  it('is refused before the employment', async () => {
    const { id } = await company.addEmployee({ joined_on: TUESDAY });
    const fields = {
      employee_id: id,
      type: 'in',
      taken_at: toInstant('02-08 09:00'),
      reason: 'Trial day',
    };
    assertError(
      await admin.post('/admin/punches', fields),
      422,
      'outside_employment',
    );
  });

  it('voids punches', async () => {
    const { punches, fetchMonday } = await createFixture(FULL_DAY);
    for (const punch of punches) {
      await requireSuccess(voidPunch(punch));
    }
    const day = await fetchMonday();
    assert.deepEqual([day.status, day.voided_punches.length], ['absent', 2]);
  });

  it('does not void a punch twice', async () => {
    const { punches } = await createFixture(FULL_DAY);
    await requireSuccess(voidPunch(punches[1]));
    assertError(
      await voidPunch(punches[1]),
      422,
      'regularization_punch_not_found',
    );
  });

  it('notifies the employee', async () => {
    const { employee, punches } = await createFixture(FULL_DAY);
    await requireSuccess(voidPunch(punches[1]));
    const [notification] = (
      await requireSuccess(employee.get('/notifications'))
    ).items;
    assert.deepEqual(
      [notification.entity, notification.event, notification.record_date],
      ['regularization', 'revised', MONDAY],
    );
  });

  it('can be reversed like a request', async () => {
    const { employee, punches, fetchMinutes } = await createFixture(FULL_DAY);
    await requireSuccess(voidPunch(punches[1]));
    const [correction] = (
      await requireSuccess(employee.get('/regularizations'))
    ).items;
    await requireSuccess(decideRequest(correction, 'rejected'));
    assert.equal(await fetchMinutes(), 480);
  });
});

describe('a request that rewrites any mess of punches', () => {
  const punchArbitrary = fc
    .tuple(fc.constantFrom('in', 'out'), fc.integer({ min: 10, max: 20 }))
    .map(([type, hour]) => `${type} 02-08 ${hour}:15`);

  it('gives the true day, and its reversal the original one', async () => {
    const property = fc.asyncProperty(
      fc.array(punchArbitrary, { maxLength: 10, size: 'max' }),
      async mess => {
        const { punches, addApprovedRequest, fetchMonday } =
          await createFixture(mess);
        const original = await fetchMonday();
        const request = await addApprovedRequest([
          ...punches.map(({ id }) => ({
            replaces_punch_id: id,
            proposed_time: null,
          })),
          ...FULL_DAY.map(buildAddition),
        ]);
        assert.equal((await fetchMonday()).worked_minutes, 480);
        await requireSuccess(decideRequest(request, 'rejected'));
        assert.deepEqual(
          { ...(await fetchMonday()), voided_punches: [] },
          original,
        );
      },
    );
    await fc.assert(property, { seed: 20270208, numRuns: 12 });
  });
});

it('counts the rest of a day while the removal of a stray "in" is pending', async () => {
  const { employee, punches, sendRequest } = await createFixture([
    ...FULL_DAY,
    'in 02-08 17:01',
  ]);
  await sendRequest([
    { replaces_punch_id: punches[2]?.id, proposed_time: null },
  ]);
  assert.equal((await fetchDay(employee, MONDAY)).worked_minutes, 480);
});
