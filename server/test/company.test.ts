import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import type { EmployeePatch } from '@muster/domain/employees/schemas';
import { assertError } from './support/assert-error';
import { requireSuccess } from './support/test-client';
import { TEST_SITE } from './support/test-company';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
const company = await server.createCompany();
const otherCompany = await server.createCompany();
after(() => server.stop());

const BANK_ACCOUNT = '000123456789012345';

async function dumpTable(name: string): Promise<string> {
  return JSON.stringify((await server.context.db.query(`TABLE ${name}`)).rows);
}

describe('company settings', () => {
  it('changes only the fields that are sent', async () => {
    const { admin } = await server.createCompany();
    const previous = await requireSuccess(admin.get('/admin/company'));
    await requireSuccess(admin.patch('/admin/company', { late_grace_min: 30 }));
    assert.deepEqual((await admin.get('/admin/company')).body, {
      ...previous,
      late_grace_min: 30,
    });
  });

  it('names the field of an unknown time zone', async () => {
    const response = await company.admin.patch('/admin/company', {
      timezone: 'Asia/Nowhere',
    });
    assert.deepEqual(Object.keys(response.body.error.fields), ['timezone']);
  });

  it('stores only a hash of the admin key', async () => {
    assert.ok(!(await dumpTable('admin_keys')).includes(company.adminKey));
  });
});

describe('sites', () => {
  it('pages by name', async () => {
    const { admin } = await server.createCompany();
    await admin.post('/admin/sites', { ...TEST_SITE, name: 'Warehouse' });
    await admin.post('/admin/sites', { ...TEST_SITE, name: 'depot' });
    const first = await requireSuccess(admin.get('/admin/sites?limit=2'));
    const second = await requireSuccess(
      admin.get(`/admin/sites?limit=2&cursor=${first.next_cursor}`),
    );
    assert.deepEqual(
      [...first.items, ...second.items].map(site => site.name),
      ['depot', 'Head Office', 'Warehouse'],
    );
    assert.equal(second.next_cursor, null);
  });

  it('refuses a name that differs only in letter case', async () => {
    assertError(
      await company.admin.post('/admin/sites', {
        ...TEST_SITE,
        name: 'HEAD OFFICE',
      }),
      409,
      'site_name_taken',
    );
  });

  it("hides another company's site", async () => {
    assertError(
      await otherCompany.admin.patch(`/admin/sites/${company.site.id}`, {
        radius_m: 500,
      }),
      404,
      'not_found',
    );
  });
});

describe('employees', () => {
  it('answers /me with the company and the site', async () => {
    const { body } = await (await company.addEmployee()).get('/me');
    assert.deepEqual([body.company.id, body.site], [company.id, company.site]);
  });

  it('refuses an address that is active in another company', async () => {
    const { email } = await otherCompany.addEmployee();
    assertError(
      await company.admin.post('/admin/employees', {
        email: email.toUpperCase(),
      }),
      409,
      'email_taken',
    );
  });

  it("frees a deactivated employee's address", async () => {
    const { email } = await otherCompany.addEmployee({ active: false });
    assert.equal(
      (await company.admin.post('/admin/employees', { email })).status,
      201,
    );
  });

  it("refuses another company's site", async () => {
    const { id } = await company.addEmployee();
    assertError(
      await company.admin.patch(`/admin/employees/${id}`, {
        site_id: otherCompany.site.id,
      }),
      404,
      'not_found',
    );
  });

  it('clears a field with null and keeps an omitted one', async () => {
    const { id } = await company.addEmployee({ phone: '+91 98000 00007' });
    const { body } = await company.admin.patch(`/admin/employees/${id}`, {
      site_id: null,
    });
    assert.deepEqual([body.site_id, body.phone], [null, '+919800000007']);
  });
});

describe('bank details', () => {
  it('are masked for the employee', async () => {
    const employee = await company.addEmployee({ bank_account: BANK_ACCOUNT });
    assert.equal((await employee.get('/me')).body.bank_account, '••••2345');
  });

  it("are shown in full in the admin's single record only", async () => {
    const { id } = await company.addEmployee({
      bank_account: '0001 2345 6789 0123 45',
    });
    assert.equal(
      (await company.admin.get(`/admin/employees/${id}`)).body.bank_account,
      BANK_ACCOUNT,
    );
    assert.ok(
      !JSON.stringify(
        (await company.admin.get('/admin/employees')).body,
      ).includes(BANK_ACCOUNT),
    );
  });

  for (const table of ['employees', 'audit_entries']) {
    it(`are not readable in the ${table} table`, async () => {
      await company.addEmployee({ bank_account: BANK_ACCOUNT });
      assert.ok(!(await dumpTable(table)).includes(BANK_ACCOUNT));
    });
  }
});

describe('audit log', () => {
  it('names the key and the fields that it changed', async () => {
    const { id } = await company.addEmployee();
    await company.admin.patch(`/admin/employees/${id}`, { is_field: true });
    const [entry] = (await company.admin.get(`/admin/audit?employee_id=${id}`))
      .body.items;
    assert.deepEqual(
      [entry.actor, entry.action, entry.details.changed_fields],
      ['dashboard', 'update', ['is_field']],
    );
  });

  it("hides another company's entries", async () => {
    const { id } = await company.addEmployee();
    assert.deepEqual(
      (await otherCompany.admin.get(`/admin/audit?employee_id=${id}`)).body
        .items,
      [],
    );
  });
});

describe('left_on', () => {
  async function patchNewEmployee(fields: EmployeePatch, patch: EmployeePatch) {
    const { admin, addEmployee } = await server.createCompany();
    const { id } = await addEmployee(fields);
    server.clock.setTime('2027-02-08T09:00:00+05:30');
    return requireSuccess(admin.patch(`/admin/employees/${id}`, patch));
  }

  it('becomes today at deactivation', async () => {
    const { left_on } = await patchNewEmployee({}, { active: false });
    assert.equal(left_on, '2027-02-08');
  });

  it('is not set before a future joining date', async () => {
    const { left_on } = await patchNewEmployee(
      { joined_on: '2027-06-01' },
      { active: false },
    );
    assert.equal(left_on, '2027-06-01');
  });

  it('keeps its stored date at deactivation', async () => {
    const { left_on } = await patchNewEmployee(
      { left_on: '2027-01-31' },
      { active: false },
    );
    assert.equal(left_on, '2027-01-31');
  });

  it('is cleared at reactivation', async () => {
    const { left_on } = await patchNewEmployee(
      { active: false },
      { active: true },
    );
    assert.equal(left_on, null);
  });
});

it('lists an employee as invited once the mail is sent', async () => {
  const { admin } = await server.createCompany();
  const { body } = await admin.post('/admin/employees', {
    email: 'invited@example.com',
  });
  await admin.post('/admin/invitations', { employee_ids: [body.id] });
  assert.deepEqual((await admin.get('/admin/invitations')).body.items, [
    { employee_id: body.id, status: 'invited' },
  ]);
});
