import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import type { Advance } from '@muster/domain/advances/schemas';
import Papa from 'papaparse';
import { submitTestAdvance } from './support/money-requests';
import { publishTestPayslip } from './support/payslips';
import { createTestCli } from './support/test-cli';
import { requireSuccess } from './support/test-client';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
after(server.stop);

/** 10,000 over 3 months, decided on 1 January. The clock is then at 2 March. */
async function setUpAdvance(statuses = ['approved', 'disbursed']) {
  // Still December in UTC.
  server.clock.setTime('2027-01-01T01:00:00+05:30');
  const company = await server.createCompany();
  const employee = await company.addEmployee();
  const { id } = await submitTestAdvance(company, employee);
  const decideAdvance = (status: string) =>
    requireSuccess(company.admin.patch(`/admin/advances/${id}`, { status }));
  for (const status of statuses) {
    await decideAdvance(status);
  }
  server.clock.setTime('2027-03-02T10:00:00+05:30');

  return {
    company,
    employee,
    decideAdvance,
    getAdvance: (): Promise<Advance> =>
      requireSuccess(employee.get(`/advances/${id}`)),
    publishPayslip: (month: string, earnings?: Record<string, string>) =>
      publishTestPayslip(company, employee, { month, earnings }),
    async exportInstalments(month: string) {
      const csv = await requireSuccess(
        company.admin.get(`/admin/exports/advance-instalments?month=${month}`),
      );
      const { data } = Papa.parse<Record<string, string>>(String(csv), {
        header: true,
        skipEmptyLines: true,
      });
      return data.map(row => [row.Instalment, row.Amount, row.Status]);
    },
  };
}

describe('what is owed on an advance', () => {
  it('is nothing before the payout', async () => {
    const { getAdvance } = await setUpAdvance(['approved']);
    const { outstanding, schedule } = await getAdvance();
    assert.deepEqual([outstanding, schedule], ['0.00', []]);
  });

  it("is 6,666.67, next due in March, once February's payslip is out", async () => {
    const { getAdvance, publishPayslip } = await setUpAdvance();
    await publishPayslip('2027-02');

    const { outstanding, schedule } = await getAdvance();
    assert.equal(outstanding, '6666.67');
    assert.deepEqual(schedule, [
      { month: '2027-02', amount: '3333.33', recovered: true },
      { month: '2027-03', amount: '3333.33', recovered: false },
      { month: '2027-04', amount: '3333.34', recovered: false },
    ]);
  });

  it('rises again when the payslip is retracted', async () => {
    const { company, getAdvance, publishPayslip } = await setUpAdvance();
    const { id } = await publishPayslip('2027-02');
    await company.admin.delete(`/admin/payslips/${id}`);
    assert.equal((await getAdvance()).outstanding, '10000.00');
  });

  it('is nothing once it is marked repaid', async () => {
    const { decideAdvance } = await setUpAdvance();
    assert.equal((await decideAdvance('repaid')).outstanding, '0.00');
  });
});

describe('what is owed on another advance', () => {
  async function setUpSecondRequest(payslipMonths = ['2027-02']) {
    const { company, employee, publishPayslip } = await setUpAdvance();
    for (const month of payslipMonths) {
      await publishPayslip(month);
    }
    return {
      company,
      employee,
      request: await submitTestAdvance(company, employee),
    };
  }

  const listOutstanding = (advances: Advance[]) =>
    advances.map(advance => advance.outstanding);

  it('reaches the form', async () => {
    const { employee } = await setUpSecondRequest();
    const { body } = await employee.get('/advances/eligibility');
    assert.deepEqual(listOutstanding(body.open_advances), ['6666.67']);
  });

  it('reaches the approver', async () => {
    const { company } = await setUpSecondRequest();
    const { body } = await company.admin.get('/admin/advances?status=pending');
    assert.deepEqual(listOutstanding(body.items[0].other_open_advances), [
      '6666.67',
    ]);
  });

  it('shows on the command line', async () => {
    const { company, request } = await setUpSecondRequest();
    const cli = await createTestCli(server, company);
    assert.match(
      await cli.readText('show', request.id),
      /Others not repaid .*₹6,666\.67 owed/,
    );
  });

  it('is left out once every instalment is recovered', async () => {
    const { company, request } = await setUpSecondRequest([
      '2027-02',
      '2027-03',
      '2027-04',
    ]);
    const { body } = await company.admin.get(`/admin/advances/${request.id}`);
    assert.deepEqual(body.other_open_advances, []);
  });
});

describe('the export of instalments', () => {
  it('has each instalment in its own month', async () => {
    const { exportInstalments } = await setUpAdvance();
    const months = ['2027-01', '2027-02', '2027-03', '2027-04', '2027-05'];
    const exports = [];
    for (const month of months) {
      exports.push(await exportInstalments(month));
    }
    assert.deepEqual(exports, [
      [],
      [['1', '3333.33', 'due']],
      [['2', '3333.33', 'due']],
      [['3', '3333.34', 'due']],
      [],
    ]);
  });

  it('leaves out an instalment that an early repayment settled', async () => {
    const { decideAdvance, publishPayslip, exportInstalments } =
      await setUpAdvance();
    await decideAdvance('repaid');
    await publishPayslip('2027-02');
    assert.deepEqual(await exportInstalments('2027-02'), []);
  });

  it('keeps an instalment that was recovered before the repayment', async () => {
    const { decideAdvance, publishPayslip, exportInstalments } =
      await setUpAdvance();
    await publishPayslip('2027-02');
    await decideAdvance('repaid');
    await publishPayslip('2027-02', { Basic: '51000' });
    assert.deepEqual(await exportInstalments('2027-02'), [
      ['1', '3333.33', 'recovered'],
    ]);
  });
});
