import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import type {
  NewPayslip,
  TimesheetCheck,
} from '@muster/domain/payslips/schemas';
import { checkAgainstTimesheet } from '@muster/domain/payslips/timesheet-check';
import { sumFigures } from '@muster/domain/timesheets/figures';
import { publishTestPayslip, readPdfPages } from './support/payslips';
import { createTestCli } from './support/test-cli';
import { requireSuccess } from './support/test-client';
import { startTestServer } from './support/test-server';
import { createTimesheetFixture } from './support/test-timesheets';

const server = await startTestServer({
  startTime: '2027-03-01T10:00:00+05:30',
});
after(server.stop);

// February has 30 paid days and 130 minutes of overtime. A late approval for
// January adds 1 day and 60 minutes.
const fixture = await createTimesheetFixture(server, {
  pay_period_start_day: 26,
});
const { company, admin, employee } = fixture;
await fixture.closePeriod('2027-01');
await fixture.regularizeDay('01-21', '18:00');
await fixture.workWeekdays('01-26', '02-24', ['02-09']);
await fixture.addWork(['02-25'], '09:00', '19:10');
await fixture.closePeriod('2027-02');

type Figures = Partial<
  Pick<NewPayslip, 'month' | 'paid_days' | 'overtime_hours'>
>;

const publishPayslip = (figures: Figures) =>
  publishTestPayslip(company, employee, { month: '2027-02', ...figures });

async function publishAndCheck(figures: Figures): Promise<TimesheetCheck> {
  const { id } = await publishPayslip(figures);
  return (await requireSuccess(employee.get(`/payslips/${id}`)))
    .timesheet_check;
}

describe('the check of a payslip against its closed timesheet', () => {
  for (const [description, figures, expected] of [
    [
      'accepts figures that include the adjustments',
      { paid_days: 31, overtime_hours: 3.17 },
      [],
    ],
    [
      'finds paid days without the adjustment',
      { paid_days: 30, overtime_hours: 3.17 },
      ['paid_days'],
    ],
    [
      'finds overtime that is a minute short',
      { paid_days: 31, overtime_hours: 3.15 },
      ['overtime_hours'],
    ],
    ['finds an overpayment', { paid_days: 31.5 }, ['paid_days']],
    ['checks a zero', { overtime_hours: 0 }, ['overtime_hours']],
    ['skips a figure that the payslip lacks', { paid_days: 31 }, []],
  ] as const) {
    it(description, async () => {
      assert.deepEqual((await publishAndCheck(figures)).mismatches, expected);
    });
  }

  it("gives the period's dates and the adjusted ones", async () => {
    const { from, to, adjustments } = await publishAndCheck({ paid_days: 28 });
    assert.deepEqual(
      [from, to, adjustments.map(({ date }) => date)],
      ['2027-01-26', '2027-02-25', ['2027-01-21']],
    );
  });

  it('is absent without either figure', async () => {
    assert.equal(await publishAndCheck({}), null);
  });

  it('is absent while the period is open', async () => {
    assert.equal(
      await publishAndCheck({ month: '2027-03', paid_days: 1 }),
      null,
    );
  });

  for (const paid_days of [27.12, 27.13]) {
    it(`accepts ${paid_days} for 27.125 days`, () => {
      const { mismatches } = checkAgainstTimesheet(
        { paid_days, overtime_hours: null },
        {
          from: '2027-02-01',
          to: '2027-02-28',
          totals: { ...sumFigures([]), paid_days: 27.125 },
          adjustments: [],
        },
      );
      assert.deepEqual(mismatches, []);
    });
  }
});

describe('a payslip that differs from its timesheet', () => {
  async function listImportNotices(paidDays: number, overtime: string) {
    const register = `Email,Month,Paid Days,OT Hours,Basic,Gross\n${employee.email},Feb-2027,${paidDays},${overtime},900,900`;
    const report = await requireSuccess(
      admin.upload(
        '/admin/imports/payslips?existing=replace&dry_run=true',
        register,
      ),
    );
    return report.notices;
  }

  it("is named in the import's report, also on a dry run", async () => {
    const [notice] = await listImportNotices(28, '2:10');
    assert.equal(notice.row, 2);
    assert.match(
      notice.message,
      /Test Employee.*28 paid days, not 31; 2\.17 overtime hours, not 3\.17/,
    );
  });

  it('leaves the report once its figures agree', async () => {
    assert.deepEqual(await listImportNotices(31, '3:10'), []);
  });

  it('is marked by payslip list', async () => {
    await publishPayslip({ paid_days: 28 });
    const cli = await createTestCli(server, company);
    assert.match(
      await cli.readText('payslip', 'list', '2027-02'),
      /28 paid days, not 31/,
    );
  });
});

describe("the PDF's pay period", () => {
  for (const [month, expected] of [
    ['2027-02', '26 January – 25 February 2027'],
    ['2027-03', '26 February – 25 March 2027'],
  ] as const) {
    it(`is ${expected}`, async () => {
      const { pdf_path } = await publishPayslip({ month });
      const [lines] = await readPdfPages(
        await requireSuccess(employee.get(pdf_path)),
      );
      assert.ok(lines?.join(' ').includes(`Pay period ${expected}`));
    });
  }
});
