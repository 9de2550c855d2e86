import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { z } from 'zod';
import { assertError } from './support/assert-error';
import {
  ENDPOINTS,
  createRouteSamples,
  getRouteName,
} from './support/samples/route-samples';
import { createSampleScenario } from './support/samples/sample-scenario';
import { requireSuccess } from './support/test-client';
import { startTestServer } from './support/test-server';

/** Each has items of the owner, in February 2027 or the months around it. */
const EMPLOYEE_COLLECTIONS = [
  'advances',
  'attendance',
  'audit',
  'changes',
  'employees',
  'expense-claims',
  'leave-balances',
  'leave-requests',
  'location-points',
  'payslips',
  'punches',
  'regularizations',
  'shifts',
  'tasks',
  'tickets',
];

/** A status that no sample record has, by collection. */
const UNUSED_STATUSES = {
  advances: 'repaid',
  attendance: 'on_leave',
  employees: 'rejected',
  'expense-claims': 'reimbursed',
  'leave-requests': 'rejected',
  regularizations: 'rejected',
  tasks: 'blocked',
  tickets: 'closed',
};

/** Optional in their schema, but called for by another field of the sample. */
const CONDITIONAL_FIELDS = [
  'start_time',
  'hours',
  'bank_account',
  'email',
  'receipt_paths',
  'punch_type',
];

const server = await startTestServer();
after(() => server.stop());

const scenario = await createSampleScenario(server);
const { company, owner } = scenario;
const { admin } = company;
const samples = createRouteSamples(scenario);
await samples.sendEveryWrite();
const colleague = await company.addEmployee();

async function listItems(collection: string, query = ''): Promise<unknown[]> {
  return (await requireSuccess(admin.get(`/admin/${collection}?${query}`)))
    .items;
}

function listFields(schema: z.ZodType | undefined): [string, z.ZodType][] {
  return schema instanceof z.ZodObject ? Object.entries(schema.shape) : [];
}

describe('an admin list', () => {
  for (const collection of EMPLOYEE_COLLECTIONS) {
    it(`of ${collection} is filtered by employee_id`, async () => {
      const ownItems = await listItems(collection, `employee_id=${owner.id}`);
      const otherItems = await listItems(
        collection,
        `employee_id=${colleague.id}`,
      );
      assert.ok(JSON.stringify(ownItems).includes(owner.id));
      assert.ok(!JSON.stringify(otherItems).includes(owner.id));
    });
  }

  for (const collection of [
    ...EMPLOYEE_COLLECTIONS,
    'announcements',
    'holidays',
  ]) {
    it(`of ${collection} is filtered by dates`, async () => {
      assert.notDeepEqual(await listItems(collection), []);
      assert.deepEqual(
        await listItems(collection, 'from=2020-01-01&to=2020-01-31'),
        [],
      );
    });
  }

  for (const [collection, status] of Object.entries(UNUSED_STATUSES)) {
    it(`of ${collection} is filtered by status`, async () => {
      assert.deepEqual(await listItems(collection, `status=${status}`), []);
    });
  }

  it('of attendance keeps the employees who have a day of the status', async () => {
    const { items } = await requireSuccess(
      admin.get('/admin/attendance?status=missing_punch'),
    );
    assert.deepEqual([items.length, items[0].employee_id], [1, owner.id]);
  });

  it('of attendance covers the month so far by default', async () => {
    const {
      items: [{ days }],
    } = await requireSuccess(admin.get('/admin/attendance'));
    assert.deepEqual(
      [days[0].date, days.at(-1).date],
      ['2027-02-01', '2027-02-08'],
    );
  });

  it('takes a limit above the largest page', async () => {
    assert.notDeepEqual(await listItems('sites', 'limit=100000'), []);
  });
});

describe('following next_cursor yields each item once', () => {
  for (const endpoint of ENDPOINTS.filter(({ query }) => query?.shape.cursor)) {
    it(getRouteName(endpoint), async () => {
      const request = await samples.buildRequest(endpoint);
      const fetchPage = (paging: object) =>
        requireSuccess(
          samples.sendAsOwner({
            ...request,
            query: { ...request.query, ...paging },
          }),
        );

      const { items } = await fetchPage({});
      const firstPage = await fetchPage({ limit: 1 });
      const cursor = firstPage.next_cursor;
      const laterItems = cursor ? (await fetchPage({ cursor })).items : [];
      assert.deepEqual(
        [firstPage.items, laterItems],
        [items.slice(0, 1), items.slice(1)],
      );
    });
  }
});

describe('null', () => {
  for (const endpoint of ENDPOINTS) {
    const nullFields = listFields(endpoint.body)
      .filter(
        ([name, schema]) =>
          schema.safeParse(undefined).success &&
          !CONDITIONAL_FIELDS.includes(name),
      )
      .map(([name]) => [name, null]);

    if (nullFields.length > 0) {
      it(`is taken for the optional fields of ${getRouteName(endpoint)}`, async () => {
        const request = await samples.buildRequest(endpoint);
        const body = {
          ...Object(request.body),
          ...Object.fromEntries(nullFields),
        };
        const response = await samples.sendAsOwner({ ...request, body });
        assert.equal(response.body.error, undefined);
      });
    }
  }

  it('leaves a field that cannot be cleared unchanged', async () => {
    const { body } = await admin.patch(`/admin/employees/${owner.id}`, {
      is_field: null,
    });
    assert.equal(body.is_field, true);
  });

  it('clears a field that can be cleared', async () => {
    const { body } = await admin.patch(`/admin/employees/${colleague.id}`, {
      site_id: null,
      active: null,
    });
    assert.equal(body.site_id, null);
  });

  it('is taken inside a list', async () => {
    const shift = {
      employee_id: owner.id,
      date: '2027-12-01',
      kind: 'work',
      works_on_holiday: null,
    };
    const { body } = await admin.put('/admin/shifts', { shifts: [shift] });
    assert.equal(body.items[0].works_on_holiday, false);
  });

  it('is refused for a required field', async () => {
    const response = await admin.post('/admin/holidays', {
      date: '2027-12-25',
      name: null,
    });
    assertError(response, 400, 'invalid_request');
  });
});

describe('an instant', () => {
  for (const instant of [
    '2026-03-02T09:00+05:30',
    '2026-03-02T09:00:00.000000+05:30',
    '2026-03-02T03:30:00Z',
  ]) {
    it(`can be written ${instant}`, async () => {
      const { body } = await admin.post('/admin/announcements', {
        title: 'Drill',
        body: 'Today',
        published_at: instant,
      });
      assert.equal(body.published_at, '2026-03-02T03:30:00.000Z');
    });
  }
});

describe("a rejection does not inherit an approval's note", () => {
  for (const collection of ['advances', 'expense-claims', 'leave-requests']) {
    it(collection, async () => {
      const { id } = await samples.sendSample(`PATCH /admin/${collection}/:id`);
      const { body } = await admin.patch(`/admin/${collection}/${id}`, {
        status: 'rejected',
      });
      assert.equal(body.reviewer_note, null);
    });
  }
});

describe('an unknown field', () => {
  for (const endpoint of ENDPOINTS.filter(
    ({ body, upload }) => body && !upload,
  )) {
    const isRefused = endpoint.access === 'admin';
    it(`is ${isRefused ? 'refused' : 'ignored'} by ${getRouteName(endpoint)}`, async () => {
      const request = await samples.buildRequest(endpoint);
      const { body } = await samples.sendAsOwner({
        ...request,
        body: { ...request.body, misspelt: null },
      });
      assert.equal(
        body?.error?.message,
        isRefused ? 'misspelt: This route has no such field.' : undefined,
      );
    });
  }

  it('is named by its path inside a list', async () => {
    const { body } = await admin.put('/admin/shifts', {
      shifts: [
        {
          employee_id: owner.id,
          date: '2027-03-01',
          kind: 'work',
          start: '10:00',
        },
      ],
    });
    assert.deepEqual(Object.keys(body.error.fields), ['shifts.0.start']);
  });

  it("is refused in an admin write's query", async () => {
    assertError(
      await admin.patch('/admin/company?dry_run=true', { name: 'Other' }),
      400,
      'invalid_request',
    );
  });

  it("is refused among an import's form fields", async () => {
    const response = await admin.upload(
      '/admin/imports/holidays',
      Buffer.from('Date,Name\n2027-05-01,May Day'),
      { dry_run: 'true' },
    );
    assertError(response, 400, 'invalid_request');
  });
});
