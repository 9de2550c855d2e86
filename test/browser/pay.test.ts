import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import {
  publishTestPayslip,
  readPdfPages,
} from '../../server/test/support/payslips';
import { requireSuccess } from '../../server/test/support/test-client';
import { createTimesheetFixture } from '../../server/test/support/test-timesheets';
import { setUpHarness } from './support/harness';
import { submitAndLoseResponse } from './support/lost-response';
import type { Phone } from './support/phone';

const harness = await setUpHarness();
const company = await harness.server.createCompany();

const SALARY = {
  earnings: { Basic: '93750', 'House rent allowance': '31250.50' },
  deductions: { 'Provident fund': '7500', 'Income tax': '13150.25' },
};

async function addPaidEmployee() {
  const employee = await company.addEmployee();
  await publishTestPayslip(company, employee, SALARY);
  return employee;
}

async function openPayTab(employeeId: string): Promise<Phone> {
  const phone = await harness.openPhone({ employeeId });
  await phone.page.getByRole('tab', { name: 'Pay' }).click();
  return phone;
}

async function openAdvanceForm(employeeId: string): Promise<Phone> {
  const phone = await openPayTab(employeeId);
  await phone.getButton('Advances').click();
  await phone.getButton('Request an advance').click();
  return phone;
}

async function submitAdvance(phone: Phone, amount: string) {
  await phone.getField('Amount').fill(amount);
  await phone.getField('Reason').fill('School fees');
  await phone.getButton('Submit').click();
}

/** Each amount on the screen with its label, such as "Basic ₹93,750.00". */
async function readAmountRows(phone: Phone): Promise<string[]> {
  const rows = await phone
    .getText(/^₹[\d,.]+$/)
    .locator('..')
    .allInnerTexts();
  return rows.map(row => row.replace(/\s+/g, ' '));
}

test('acceptance check 8: the downloaded PDF has the lines on the screen', async () => {
  const phone = await openPayTab((await addPaidEmployee()).id);
  await phone.getButton(/^January 2027/).click();
  await phone.waitForText('Total deductions');
  const screenRows = await readAmountRows(phone);

  await phone.getButton('Download PDF').click();
  await phone.page.getByTestId('pdf-page').waitFor();
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.getButton('Save to phone').click(),
  ]);

  const pages = await readPdfPages(await readFile(await download.path()));
  const pdfRows = pages.flat().filter(line => /^[^₹]+ ₹[\d,.]+$/.test(line));
  assert.ok(screenRows.includes('Net pay ₹1,04,350.25'));
  assert.deepEqual(pdfRows.sort(), screenRows.sort());
});

test('a republished month replaces the PDF that is open', async () => {
  const employee = await addPaidEmployee();
  const phone = await openPayTab(employee.id);
  await phone.getButton(/^January 2027/).click();
  await phone.getButton('Download PDF').click();
  await phone.page.getByAltText('Net pay ₹1,04,350.25').waitFor();

  await publishTestPayslip(company, employee);

  await phone.page.getByAltText('Net pay ₹44,000.00').waitFor();
});

test('a payslip that differs from the timesheet leads to a filled-in ticket', async () => {
  const fixture = await createTimesheetFixture(harness.server, {
    pay_period_start_day: 6,
  });
  await fixture.closePeriod('2027-01');
  await fixture.regularizeDay('01-04', '17:00');
  await fixture.workWeekdays('01-06', '02-05', ['01-20']);
  await publishTestPayslip(fixture.company, fixture.employee, {
    month: '2027-02',
    paid_days: 28,
  });
  const phone = await openPayTab(fixture.employee.id);
  await phone.getButton(/^February 2027/).click();
  await phone.waitForText('28 paid days');

  await fixture.closePeriod('2027-02');
  await phone.waitForText('Paid for 28 days; your timesheet has 31 days');
  await phone.waitForText(
    'That is 30 days in this period and 1 day from January 2027.',
  );
  await phone.getButton('Ask HR about this').click();
  await phone.getButton(/^Send/).click();
  await phone.getField(/reply/i).waitFor();

  const { items } = await requireSuccess(fixture.admin.get('/admin/tickets'));
  const ticket = await requireSuccess(
    fixture.admin.get(`/admin/tickets/${items[0].id}`),
  );
  assert.deepEqual(
    [ticket.category, ticket.subject, ...ticket.messages[0].body.split('\n')],
    [
      'payroll',
      'Payslip for February 2027',
      'My payslip for February 2027 differs from my timesheet for 6 Jan – 5 Feb.',
      'Paid days: 28 days on the payslip, 31 days on the timesheet.',
      'The timesheet includes adjustments for Mon 4 Jan.',
    ],
  );
});

test('a retracted payslip leaves the screen that shows it', async () => {
  const employee = await company.addEmployee();
  const { id } = await publishTestPayslip(company, employee);
  const phone = await openPayTab(employee.id);
  await phone.getButton(/^January 2027/).click();
  await phone.waitForText('Total deductions');

  await requireSuccess(company.admin.delete(`/admin/payslips/${id}`));

  await phone.waitForText('This is no longer available.');
});

test('a payslip that was only listed opens offline after a restart', async () => {
  const employee = await addPaidEmployee();
  await publishTestPayslip(company, employee, { month: '2026-12' });
  const phone = await openPayTab(employee.id);
  await phone.getButton(/^January 2027/).waitFor();

  await phone.controls.setState({ network: 'offline' });
  await phone.restartApp();
  await phone.page.getByRole('tab', { name: 'Pay' }).click();
  await phone.getButton(/^January 2027/).click();

  await phone.waitForText('Changes since December 2026');
  await phone.waitForText('₹93,750.00');
  await phone.waitForText(/^Offline, last updated/);
});

test('acceptance check 10: a second advance is refused while one is pending', async () => {
  const employee = await addPaidEmployee();
  await requireSuccess(
    employee.post('/advances', { amount: '5000', reason: 'Rent', months: 2 }),
  );
  const phone = await openAdvanceForm(employee.id);

  await submitAdvance(phone, '2000');

  await phone.waitForText('You can have only one pending advance at a time.');
  assert.equal((await employee.get('/advances')).body.items.length, 1);
});

test('an advance typed in Devanagari digits is stored exactly', async () => {
  const employee = await addPaidEmployee();
  const phone = await openAdvanceForm(employee.id);

  await submitAdvance(phone, '१०,०००.५');

  await phone.waitForText('Requested');
  const [advance] = (await employee.get('/advances')).body.items;
  assert.equal(advance.amount, '10000.50');
});

test('an edit after a lost response opens the advance that was stored', async () => {
  const phone = await openAdvanceForm((await addPaidEmployee()).id);
  await submitAndLoseResponse(phone, '**/advances', () =>
    submitAdvance(phone, '3000'),
  );

  await submitAdvance(phone, '6000');

  await phone.waitForText(/^Your first try had gone through/);
  await phone.waitForText('₹3,000.00');
});

test('"Ask HR about this" opens a ticket that names the payslip', async () => {
  const phone = await openPayTab((await addPaidEmployee()).id);
  await phone.getButton(/^January 2027/).click();

  await phone.getButton('Ask HR about this').click();

  assert.equal(
    await phone.getField('Subject').inputValue(),
    'Payslip for January 2027',
  );
});

test('without a payslip, the advance form leads to a payroll ticket', async () => {
  const phone = await openAdvanceForm((await company.addEmployee()).id);

  await phone.getButton('Contact Support').click();

  assert.equal(await phone.getField('Subject').inputValue(), 'Salary advance');
  await phone.waitForText('Payroll');
});
