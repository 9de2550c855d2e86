import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, describe, it } from 'node:test';
import type { Notification } from '@muster/domain/notifications/schemas';
import type {
  CurrencyTotals,
  NewPayslip,
  Payslip,
} from '@muster/domain/payslips/schemas';
import { addMonths } from '@muster/domain/time/calendar';
import { publishPayslips } from '../src/features/payslips/publish';
import { runWrite } from '../src/core/writes/run-write';
import { assertError } from './support/assert-error';
import {
  buildPayslip,
  publishTestPayslip,
  readPdfPages,
} from './support/payslips';
import { createTestCli } from './support/test-cli';
import { requireSuccess, type TestClient } from './support/test-client';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
const company = await server.createCompany({ fiscal_year_start_month: 4 });
const otherCompany = await server.createCompany();
after(() => server.stop());

const publishPayslip = publishTestPayslip.bind(null, company);
const putPayslip = (payslip: NewPayslip) =>
  company.admin.put('/admin/payslips', payslip);
const publishBatch = (payslips: NewPayslip[]) =>
  runWrite(server.context, company.adminActor, write =>
    publishPayslips(write, payslips),
  );

async function listPayslipEvents(employee: TestClient) {
  const items: Notification[] = (await employee.get('/notifications')).body
    .items;
  return items
    .filter(item => item.entity === 'payslip')
    .map(item => item.event)
    .sort();
}

async function listMonths(client: TestClient, path: string) {
  const { body } = await client.get(path);
  return body.items.map((item: Payslip) => item.month);
}

async function getYearTotals(employee: TestClient, month: string) {
  const { body } = await employee.get(`/payslips/ytd?month=${month}`);
  return body.items.map((item: CurrencyTotals) => [
    item.currency,
    item.gross,
    item.deductions,
    item.net,
  ]);
}

describe('publishing a payslip', () => {
  for (const [currency, amount, expected] of [
    ['INR', '0.1', ['1000.10', '0.10', '1000.00']],
    ['JPY', '1.00', ['1001', '1', '1000']],
    ['KWD', '0.005', ['1000.005', '0.005', '1000.000']],
  ] as const) {
    it(`sums ${currency} lines in its minor unit`, async () => {
      const { gross, deductions, net } = await publishPayslip(
        await company.addEmployee(),
        {
          currency,
          earnings: { Basic: '1000', Arrears: amount },
          deductions: { Tax: amount },
        },
      );
      assert.deepEqual([gross, deductions, net], expected);
    });
  }

  it('names a line with more decimals than its currency has', async () => {
    const response = await putPayslip(
      buildPayslip(await company.addEmployee(), {
        currency: 'JPY',
        deductions: { Tax: '10.5' },
      }),
    );
    assertError(response, 422, 'too_many_decimals');
    assert.ok(response.body.error.fields['lines.1.amount']);
  });

  it('refuses deductions above the earnings', async () => {
    const payslip = buildPayslip(await company.addEmployee(), {
      deductions: { Tax: '50000.01' },
    });
    assertError(await putPayslip(payslip), 422, 'negative_net_pay');
  });

  it('stores paid days, overtime and details', async () => {
    const fields = {
      paid_days: 27.5,
      overtime_hours: 6.67,
      details: [{ label: 'Designation', value: 'Guard' }],
    };
    const { paid_days, overtime_hours, details } = await publishPayslip(
      await company.addEmployee(),
      fields,
    );
    assert.deepEqual({ paid_days, overtime_hours, details }, fields);
  });

  it('accepts next month', async () => {
    const payslip = buildPayslip(await company.addEmployee(), {
      month: '2027-03',
    });
    assert.equal((await putPayslip(payslip)).status, 200);
  });

  for (const month of ['2027-04', '2027-11']) {
    it(`refuses ${month} in February`, async () => {
      const payslip = buildPayslip(await company.addEmployee(), { month });
      assertError(await putPayslip(payslip), 422, 'payslip_in_future');
    });
  }

  it('replaces a month under the same id, and notifies a revision', async () => {
    const employee = await company.addEmployee();
    const { id } = await publishPayslip(employee);
    await publishPayslip(employee, { earnings: { Basic: '52000' } });

    const { body } = await employee.get(`/payslips/${id}`);
    assert.deepEqual([body.net, body.revision], ['46000.00', 2]);
    assert.deepEqual(await listPayslipEvents(employee), [
      'published',
      'revised',
    ]);
  });

  it('changes nothing when the same amounts are published again', async () => {
    const employee = await company.addEmployee();
    const first = await publishPayslip(employee);
    const second = await publishPayslip(employee, {
      earnings: { Basic: '50000.0' },
    });

    assert.deepEqual(second, first);
    assert.deepEqual(await listPayslipEvents(employee), ['published']);
  });

  it("cannot replace the payslip of another company's employee", async () => {
    const employee = await otherCompany.addEmployee();
    const { id } = await publishTestPayslip(otherCompany, employee);

    assertError(
      await putPayslip(buildPayslip(employee, { deductions: {} })),
      404,
      'not_found',
    );
    assert.equal((await employee.get(`/payslips/${id}`)).body.net, '44000.00');
  });
});

describe('publishing a batch', () => {
  it('returns only the payslips that changed', async () => {
    const employee = await company.addEmployee();
    const payslips = Array.from({ length: 300 }, (_item, index) =>
      buildPayslip(employee, { month: addMonths('2000-01', index) }),
    );
    await publishBatch(payslips.slice(1));

    const changed = await publishBatch(payslips);
    assert.deepEqual(
      changed.map(payslip => payslip.month),
      ['2000-01'],
    );
  });

  it('refuses two payslips for one month', async () => {
    const payslip = buildPayslip(await company.addEmployee());
    await assert.rejects(publishBatch([payslip, payslip]), {
      code: 'duplicate_payslip',
    });
  });
});

describe('reading payslips', async () => {
  const employee = await company.addEmployee();
  const january = await publishPayslip(employee);
  await publishPayslip(employee, { month: '2026-11' });
  await publishPayslip(employee, { month: '2026-12' });

  it('pages by month, whatever the order of publishing', async () => {
    const { next_cursor } = (await employee.get('/payslips?limit=1')).body;
    assert.deepEqual(
      await listMonths(employee, `/payslips?cursor=${next_cursor}`),
      ['2026-12', '2026-11'],
    );
  });

  it('filters the admin list by the months that a range touches', async () => {
    const path = `/admin/payslips?employee_id=${employee.id}&from=2026-11-15&to=2026-12-05`;
    assert.deepEqual(await listMonths(company.admin, path), [
      '2026-12',
      '2026-11',
    ]);
  });

  it('hides a payslip from a colleague', async () => {
    const colleague = await company.addEmployee();
    assert.deepEqual(await listMonths(colleague, '/payslips'), []);
    assertError(
      await colleague.get(`/payslips/${january.id}`),
      404,
      'not_found',
    );
    assertError(await colleague.get(january.pdf_path), 404, 'not_found');
  });

  it("hides a payslip from another company's admin", async () => {
    assertError(
      await otherCompany.admin.get(`/admin${january.pdf_path}`),
      404,
      'not_found',
    );
  });
});

describe('changes since the previous payslip', () => {
  async function compareWithDecember(
    options: Parameters<typeof buildPayslip>[1],
  ) {
    const employee = await company.addEmployee();
    await publishPayslip(employee, { month: '2026-12' });
    const { id } = await publishPayslip(employee, options);
    return (await employee.get(`/payslips/${id}`)).body.comparison;
  }

  it('lists changed, added and removed lines', async () => {
    assert.deepEqual(
      await compareWithDecember({
        earnings: { Basic: '49999.5', Bonus: '1000' },
        deductions: {},
      }),
      {
        previous_month: '2026-12',
        net_difference: '6999.50',
        changes: [
          {
            kind: 'earning',
            label: 'Basic',
            type: 'changed',
            difference: '-0.50',
          },
          {
            kind: 'earning',
            label: 'Bonus',
            type: 'added',
            difference: '1000.00',
          },
          {
            kind: 'deduction',
            label: 'Provident fund',
            type: 'removed',
            difference: '-6000.00',
          },
        ],
      },
    );
  });

  it('sums lines whose labels differ only in case', async () => {
    const { changes } = await compareWithDecember({
      earnings: { BASIC: '30000', basic: '20000' },
    });
    assert.deepEqual(changes, []);
  });

  it('does not compare across currencies', async () => {
    assert.equal(await compareWithDecember({ currency: 'USD' }), null);
  });
});

describe('changes since the previous revision', () => {
  async function compareLastRevision(
    ...revisions: Parameters<typeof buildPayslip>[1][]
  ) {
    const employee = await company.addEmployee();
    const { id } = await publishPayslip(employee);
    for (const revision of revisions) {
      await publishPayslip(employee, revision);
    }
    return (await employee.get(`/payslips/${id}`)).body.revision_comparison;
  }

  it('are null for a first publication', async () => {
    assert.equal(await compareLastRevision(), null);
  });

  it('list only what the latest revision changed', async () => {
    const { changes } = await compareLastRevision(
      { earnings: { Basic: '52000' } },
      { earnings: { Basic: '52000', Bonus: '7000' } },
    );
    assert.deepEqual(changes, [
      { kind: 'earning', label: 'Bonus', type: 'added', difference: '7000.00' },
    ]);
  });

  it('give the previous paid days', async () => {
    const { previous } = await compareLastRevision(
      { paid_days: 28 },
      { paid_days: 31 },
    );
    assert.equal(previous.paid_days, 28);
  });

  it('list changed and removed details', async () => {
    const { detail_changes } = await compareLastRevision(
      {
        details: [
          { label: 'Grade', value: 'B' },
          { label: 'UAN', value: '100' },
        ],
      },
      { details: [{ label: 'Grade', value: 'A' }] },
    );
    assert.deepEqual(detail_changes, [
      { label: 'Grade', previous_value: 'B', value: 'A' },
      { label: 'UAN', previous_value: '100', value: null },
    ]);
  });

  it('give the previous net pay, and no lines, after a change of currency', async () => {
    const { previous, changes } = await compareLastRevision({
      currency: 'JPY',
    });
    assert.deepEqual(
      [previous.currency, previous.net, changes],
      ['INR', '44000.00', []],
    );
  });
});

describe('a retracted payslip', async () => {
  const employee = await company.addEmployee();
  await publishPayslip(employee, { month: '2026-12' });
  const payslip = await publishPayslip(employee, {
    earnings: { Basic: '90000' },
  });
  await requireSuccess(
    company.admin.delete(`/admin/payslips/${payslip.id}?reason=Wrong+employee`),
  );

  it("leaves the employee's list", async () => {
    assert.deepEqual(await listMonths(employee, '/payslips'), ['2026-12']);
  });

  it('cannot be opened or downloaded', async () => {
    assertError(
      await employee.get(`/payslips/${payslip.id}`),
      404,
      'not_found',
    );
    assertError(await employee.get(payslip.pdf_path), 404, 'not_found');
  });

  it('leaves the year to date', async () => {
    assert.deepEqual(await getYearTotals(employee, '2027-01'), [
      ['INR', '50000.00', '6000.00', '44000.00'],
    ]);
  });

  it('no longer sets the advance cap', async () => {
    const { body } = await employee.get('/advances/eligibility');
    assert.equal(body.cap.amount, '44000.00');
  });

  it('stays in the audit log, with its reason and net pay', async () => {
    const { body } = await company.admin.get(
      `/admin/audit?employee_id=${employee.id}`,
    );
    const { details } = body.items.find(
      (entry: { action: string }) => entry.action === 'retract',
    );
    assert.deepEqual(
      [details.reason, details.net],
      ['Wrong employee', '84000.00'],
    );
  });

  it('has only the retraction among its notifications', async () => {
    const items: Notification[] = (await employee.get('/notifications')).body
      .items;
    assert.deepEqual(
      items
        .filter(item => item.record_id === payslip.id)
        .map(item => [item.event, item.record_date]),
      [['retracted', '2027-01-01']],
    );
  });

  it('frees its month for a first revision', async () => {
    const colleague = await company.addEmployee();
    await company.admin.delete(
      `/admin/payslips/${(await publishPayslip(colleague)).id}`,
    );
    assert.equal((await publishPayslip(colleague)).revision, 1);
  });
});

describe('the payslip commands', () => {
  async function setUpPayroll() {
    const payrollCompany = await server.createCompany();
    for (const code of ['E1', 'E2']) {
      await publishTestPayslip(
        payrollCompany,
        await payrollCompany.addEmployee({ code }),
      );
    }
    return createTestCli(server, payrollCompany);
  }

  it("retract one employee's payslip", async () => {
    const cli = await setUpPayroll();
    await cli.readText('payslip', 'retract', '2027-01', 'E1');
    const list = await cli.readText('payslip', 'list', '2027-01');
    assert.deepEqual(list.match(/E\d/g), ['E2']);
  });

  it('retract a whole month with --all', async () => {
    const cli = await setUpPayroll();
    await cli.readText('payslip', 'retract', '2027-01', '--all');
    assert.deepEqual(await cli.readJson('payslip', 'list', '2027-01'), []);
  });

  it('retract nothing without an employee or --all', async () => {
    const cli = await setUpPayroll();
    assert.match(
      await cli.readError('payslip', 'retract', '2027-01'),
      /an employee or --all/,
    );
  });

  it('write a PDF', async () => {
    const cli = await setUpPayroll();
    const { path } = await cli.readJson(
      'payslip',
      'pdf',
      '2027-01',
      'E1',
      'payslip.pdf',
    );
    const [lines] = await readPdfPages(await readFile(path));
    assert.ok(lines?.includes('Net pay ₹44,000.00'));
  });
});

describe('year to date, with a year that starts in April', async () => {
  const employee = await company.addEmployee();
  await publishBatch([
    ...['2026-01', '2026-02', '2026-03', '2026-05'].map(month =>
      buildPayslip(employee, { month }),
    ),
    buildPayslip(employee, {
      month: '2026-04',
      earnings: { Basic: '50000', Bonus: '10000' },
    }),
    buildPayslip(employee, { month: '2026-06', currency: 'JPY' }),
    buildPayslip(employee, { month: '2026-07', currency: 'KWD' }),
  ]);

  it('totals April and May, with the bonus', async () => {
    assert.deepEqual(await getYearTotals(employee, '2026-05'), [
      ['INR', '110000.00', '12000.00', '98000.00'],
    ]);
  });

  it('counts March in the year before', async () => {
    assert.deepEqual(await getYearTotals(employee, '2026-03'), [
      ['INR', '150000.00', '18000.00', '132000.00'],
    ]);
  });

  it('totals each currency separately', async () => {
    assert.deepEqual((await getYearTotals(employee, '2026-07')).slice(1), [
      ['JPY', '50000', '6000', '44000'],
      ['KWD', '50000.000', '6000.000', '44000.000'],
    ]);
  });

  it('ends at the current month by default', async () => {
    const { body } = await employee.get('/payslips/ytd');
    assert.deepEqual([body.from_month, body.to_month], ['2026-04', '2027-02']);
  });
});
