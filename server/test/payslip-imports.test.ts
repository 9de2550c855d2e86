import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import type { Payslip } from '@muster/domain/payslips/schemas';
import { importSpreadsheet } from '../src/features/imports/service';
import { assertError } from './support/assert-error';
import { readErrors, readRecords } from './support/import-sheets';
import { publishTestPayslip } from './support/payslips';
import { createWorkbook } from './support/spreadsheets';
import { requireSuccess } from './support/test-client';
import {
  assertIssues,
  createImportCompany,
  type ImportCompany,
} from './support/test-imports';
import { startTestServer } from './support/test-server';

const REGISTER = `Emp Code,Month,Designation,Paid Days,Basic,Gross,PF,Net Pay
K1,Nov-2026,Guard,30,19650,19650,1800,17850`;
const BONUS_SHEET = 'Emp Code,Month,Bonus,Gross\nK1,Nov-2026,7000,7000';
const LIST_HEADER = 'employee,month,kind,label,amount,currency';

const server = await startTestServer();
after(server.stop);

describe('importing over a published payslip', () => {
  let company: ImportCompany;
  beforeEach(async () => {
    company = await createImportCompany(server);
    await company.addEmployee({ code: 'K1' });
    await company.importFile('payslips', REGISTER);
  });

  const addSheet = (sheet: string) =>
    company.uploadFile('payslips', sheet, '?existing=add');

  async function getPayslip(): Promise<Payslip> {
    return (await requireSuccess(company.admin.get('/admin/payslips')))
      .items[0];
  }

  it('is refused until told whether to replace or add', async () => {
    assertIssues(await company.listErrors('payslips', BONUS_SHEET), [
      [2, null, /"add".*"replace"/],
    ]);
    assert.equal((await getPayslip()).net, '17850.00');
  });

  it('needs no option for a file that changes nothing', async () => {
    assert.equal((await company.importFile('payslips', REGISTER)).unchanged, 1);
  });

  it('keeps only the new lines with replace', async () => {
    await company.importFile('payslips', BONUS_SHEET, '?existing=replace');
    assert.equal((await getPayslip()).net, '7000.00');
  });

  it('adds a bonus to the salary with add', async () => {
    await addSheet(BONUS_SHEET);
    assert.equal((await getPayslip()).net, '24850.00');
  });

  it('keeps the paid days and details that the added sheet lacks', async () => {
    await requireSuccess(addSheet(BONUS_SHEET));
    const { paid_days, details } = await getPayslip();
    assert.deepEqual(
      [paid_days, details],
      [30, [{ label: 'Designation', value: 'Guard' }]],
    );
  });

  it('changes nothing when a sheet is added again', async () => {
    await addSheet(BONUS_SHEET);
    assert.equal((await addSheet(BONUS_SHEET)).body.unchanged, 1);
  });

  it('overwrites only a line of the same kind and label', async () => {
    await addSheet(
      `${LIST_HEADER}\nK1,2026-11,earning,BASIC,20000\nK1,2026-11,earning,PF,50`,
    );
    assert.deepEqual(await company.listStored('payslips', ['lines']), [
      'BASIC +20000.00, PF -1800.00, PF +50.00',
    ]);
  });

  it('adds a sheet that has only deductions', async () => {
    await addSheet(`${LIST_HEADER}\nK1,2026-11,deduction,Canteen,850`);
    assert.equal((await getPayslip()).net, '17000.00');
  });

  for (const [description, row, expected] of [
    [
      'deductions above the published earnings',
      '2026-11,deduction,Loan,17851',
      /must not exceed/,
    ],
    [
      'deductions for a month without a payslip',
      '2026-12,deduction,Loan,1',
      /must not exceed/,
    ],
    ['another currency', '2026-11,earning,Bonus,10,USD', /which is in INR/],
  ] as const) {
    it(`refuses to add ${description}`, async () => {
      const response = await addSheet(`${LIST_HEADER}\nK1,${row}`);
      assertError(response, 422, 'import_invalid');
      assertIssues(response.body.error.details.errors, [[2, null, expected]]);
    });
  }

  it('lets a publication that arrives during it go second', async () => {
    const { employee_id: id } = await getPayslip();
    let publication: Promise<Payslip> | undefined;
    await importSpreadsheet(server.context, company.adminActor, {
      kind: 'payslips',
      file: Buffer.from(BONUS_SHEET),
      readOptions: { existing: 'add' },
      onProgress() {
        publication ??= publishTestPayslip(
          company,
          { id },
          { month: '2026-11' },
        );
      },
    });
    assert.equal((await publication)?.revision, 3);
  });

  it("reads a workbook's duration of over 24 hours", async () => {
    const workbook = await createWorkbook([
      ['Code', 'Month', 'OT Hours', 'Overtime', 'Gross'],
      ['K1', '2026-11', [26.5 / 24, '[h]:mm'], 900, 900],
    ]);
    await company.importFile('payslips', workbook, '?existing=add');
    assert.equal((await getPayslip()).overtime_hours, 26.5);
  });
});

describe("a register's figures and details", () => {
  const readRegister = (headings: string, values: string) =>
    readRecords(
      'payslips',
      `Code|Month|${headings}|Basic|Gross`,
      `007|2026-12|${values}|900|900`,
    )[0];

  for (const text of ['27.125', '27,125']) {
    it(`reads ${text} paid days`, () => {
      assert.equal(readRegister('Days Paid', text)?.paid_days, 27.125);
    });
  }

  for (const text of ['6.67', '6:40', '06:40:00', '6h 40m']) {
    it(`reads ${text} of overtime`, () => {
      assert.equal(readRegister('OT (hrs)', text)?.overtime_hours, 6.67);
    });
  }

  it('labels details as the file does', () => {
    assert.deepEqual(readRegister('Grade|PF No.', '3|0012345')?.details, [
      { label: 'Grade', value: '3' },
      { label: 'PF No.', value: '0012345' },
    ]);
  });

  it('shows neither remarks nor a bank account', () => {
    assert.deepEqual(
      readRegister('Remarks|Account No', 'On notice|001234567890')?.details,
      [],
    );
  });

  it('names the row of a month later than next month', () => {
    assert.match(
      readErrors('payslips', 'Code|Month|Basic|Gross', '007|2027-11|900|900'),
      /^2, Month: .*later than next month/,
    );
  });
});

describe('paid days in a list of lines', () => {
  const buildLines = (firstDays: string, secondDays: string) => [
    'employee|month|kind|label|amount|paid_days',
    `007|2026-12|earning|Basic|900|${firstDays}`,
    `007|2026-12|earning|HRA|100|${secondDays}`,
  ];

  it('may be on any row of the payslip', () => {
    assert.equal(
      readRecords('payslips', ...buildLines('', '30'))[0]?.paid_days,
      30,
    );
  });

  it('must agree between the rows', () => {
    assert.match(
      readErrors('payslips', ...buildLines('31', '30')),
      /^3, .*paid_days as 31/,
    );
  });
});
