import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { CURRENCY_CODES } from '@muster/domain/money/currency';
import { formatMoney } from '@muster/domain/money/format';
import type { Payslip } from '@muster/domain/payslips/schemas';
import {
  MAX_QUEUED_RENDERS,
  renderPayslipInWorker,
} from '../src/features/payslips/pdf/render-pool';
import { spellAmount } from '../src/features/payslips/pdf/spell-amount';
import { splitIntoRuns } from '../src/features/payslips/pdf/text-runs';
import { publishTestPayslip, readPdfPages } from './support/payslips';
import { requireSuccess } from './support/test-client';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
const company = await server.createCompany();
const employee = await company.addEmployee({
  code: 'E-007',
  bank_account: '001234567890',
});
after(() => server.stop());

const publishPayslip = publishTestPayslip.bind(null, company, employee);

function downloadPdf(payslip: Payslip): Promise<Buffer> {
  return requireSuccess(company.admin.get(`/admin${payslip.pdf_path}`));
}

async function readLines(payslip: Payslip): Promise<string[]> {
  return (await readPdfPages(await downloadPdf(payslip))).flat();
}

/** Shaping reorders vowel signs, so Indic text is compared as a character set. */
function listMissingCharacters(expected: string, lines: string[]): string[] {
  const text = lines.join(' ');
  return [...expected.replace(/\s/g, '')].filter(
    character => !text.includes(character),
  );
}

describe('the payslip PDF', () => {
  it('is an attachment named after its month', async () => {
    const { headers } = await employee.get((await publishPayslip()).pdf_path);
    assert.equal(headers.get('content-type'), 'application/pdf');
    assert.equal(
      headers.get('content-disposition'),
      'attachment; filename=payslip-2027-01.pdf',
    );
  });

  it('names the company, the employee and the period', async () => {
    const text = (await readLines(await publishPayslip())).join('\n');
    for (const expected of [
      'Test Company',
      'Test Employee',
      'E-007',
      '1 – 31 January 2027',
    ]) {
      assert.ok(text.includes(expected), expected);
    }
  });

  it('masks the bank account', async () => {
    const text = (await readLines(await publishPayslip())).join('\n');
    assert.match(text, /••••7890/);
    assert.doesNotMatch(text, /001234567890/);
  });

  it('keeps the name and account of its first publication', async () => {
    const payee = await company.addEmployee({
      full_name: 'Old Name',
      bank_account: '001234561111',
    });
    const payslip = await publishTestPayslip(company, payee);
    await requireSuccess(
      company.admin.patch(`/admin/employees/${payee.id}`, {
        full_name: 'New Name',
        bank_account: '001234562222',
      }),
    );
    await publishTestPayslip(company, payee, { paid_days: 31 });

    assert.match((await readLines(payslip)).join(' '), /Old Name.*••••1111/);
  });

  it('keeps its date of joining when the employee is hired again', async () => {
    const payee = await company.addEmployee({ joined_on: '2026-01-05' });
    const payslip = await publishTestPayslip(company, payee, {
      month: '2026-06',
    });
    for (const patch of [
      { left_on: '2026-06-15', active: false },
      { active: true },
    ]) {
      await requireSuccess(
        company.admin.patch(`/admin/employees/${payee.id}`, patch),
      );
    }
    assert.match(
      (await readLines(payslip)).join(' '),
      /Date of joining 5 January 2026/,
    );
  });

  it('shows paid days, overtime and details', async () => {
    const payslip = await publishPayslip({
      paid_days: 27.5,
      overtime_hours: 0,
      details: [{ label: 'Designation', value: 'Guard' }],
    });
    assert.match(
      (await readLines(payslip)).join(' '),
      /Paid days 27\.5 Overtime hours 0 Designation Guard/,
    );
  });

  it('continues long details on the next page', async () => {
    const details = Array.from({ length: 30 }, (_item, index) => ({
      label: `Detail ${index + 1}`,
      value: 'word '.repeat(40),
    }));
    const lines = await readLines(await publishPayslip({ details }));
    assert.deepEqual(
      lines.filter(line => line.startsWith('Detail')),
      details.map(detail => detail.label),
    );
  });

  for (const [currency, expected] of [
    ['INR', 'Net pay ₹44,000.00'],
    ['JPY', 'Net pay ¥44,000'],
    ['KWD', 'Net pay KWD 44,000.000'],
  ] as const) {
    it(`writes ${currency} as the app does`, async () => {
      assert.ok(
        (await readLines(await publishPayslip({ currency }))).includes(
          expected,
        ),
      );
    });
  }

  it('shows only the new lines of a replaced month', async () => {
    const payslip = await publishPayslip();
    await downloadPdf(payslip);
    await publishPayslip({ earnings: { Basic: '125000' } });

    const lines = await readLines(payslip);
    assert.deepEqual(
      lines.filter(line => line.startsWith('Basic')),
      ['Basic ₹1,25,000.00'],
    );
  });

  it('continues 60 lines over numbered pages', async () => {
    const labels = Array.from(
      { length: 60 },
      (_item, index) => `Allowance ${index + 1}`,
    );
    const earnings = Object.fromEntries(labels.map(label => [label, '1000']));
    const pages = await readPdfPages(
      await downloadPdf(await publishPayslip({ earnings })),
    );

    assert.deepEqual(
      pages.flat().filter(line => line.startsWith('Allowance')),
      labels.map(label => `${label} ₹1,000.00`),
    );
    assert.equal(pages[1]?.[0], 'Earnings (continued) Amount');
    assert.ok(pages[1]?.join().includes(`Page 2 of ${pages.length}`));
  });

  it('wraps a label without spaces and loses none of it', async () => {
    const label = 'W'.repeat(200);
    const lines = await readLines(
      await publishPayslip({ earnings: { [label]: '50000' } }),
    );
    const fragments = lines.flatMap(line => line.match(/^W+/) ?? []);

    assert.ok(fragments.length > 1);
    assert.equal(fragments.join(''), label);
  });

  for (const name of [
    'परीक्षण कर्मचारी',
    'পরীক্ষা কর্মচারী',
    'Тестовый Сотрудник',
    'Test/परीक्षण/পরীক্ষা',
    'மாதிரி ஊழியர்',
    'పరీక్ష',
    'ಮಾದರಿ',
    'മാതൃക',
    'નમૂનો',
    'ਨਮੂਨਾ',
    'ନମୁନା',
    'ᱥᱟᱱᱛᱟᱲᱤ',
    'ꯃꯤꯇꯩ',
    'محمد سالم',
    'พนักงาน ทดสอบ',
    '测试 員工',
    '山﨑 さくら',
    '시험 직원',
  ]) {
    it(`prints the name ${name}`, async () => {
      const payslip = await publishTestPayslip(
        company,
        await company.addEmployee({ full_name: name }),
      );
      assert.deepEqual(
        listMissingCharacters(name, await readLines(payslip)),
        [],
      );
    });
  }

  it('lays out Arabic words from right to left', async () => {
    const lines = await readLines(
      await publishPayslip({ earnings: { 'سعر العمل': '50000' } }),
    );
    // The reader turns the glyphs' order on the page back into reading order.
    assert.ok(lines.some(line => line.includes('سعر العمل')));
  });

  it('keeps numbers and brackets readable within Arabic', () => {
    const runs = splitIntoRuns('سكن (١٢) 2026', 'Regular');
    // fontkit reverses the two runs in Arabic script.
    assert.deepEqual(
      runs.map(run => run.layoutText),
      ['2026', ' (', '٢١', ')', 'سكن '],
    );
  });

  it('has a glyph for every currency symbol', async () => {
    const formatted = CURRENCY_CODES.map(code => formatMoney('1000', code));
    const label = [...new Set(formatted.join(''))].join('');
    const lines = await readLines(
      await publishPayslip({ earnings: { [label]: '50000' } }),
    );
    assert.deepEqual(listMissingCharacters(label, lines), []);
  });

  it('refuses a render at once while the queue is full', async () => {
    const profile = await requireSuccess(employee.get('/me'));
    const source = {
      company: profile.company,
      employee: profile,
      payslip: await publishPayslip(),
      period: { from: '2027-01-01', to: '2027-01-31' },
      yearToDate: await requireSuccess(employee.get('/payslips/ytd')),
    };
    const renders = Array.from({ length: 2 * MAX_QUEUED_RENDERS }, () =>
      renderPayslipInWorker(source),
    );

    await assert.rejects(Promise.race(renders), { status: 503 });
    await Promise.allSettled(renders);
  });
});

describe('spellAmount', () => {
  for (const [amount, currency, expected] of [
    ['104350.00', 'INR', 'one lakh four thousand three hundred fifty'],
    [
      '1230000019.05',
      'INR',
      'one hundred twenty-three crore nineteen and 05/100',
    ],
    ['1250000', 'JPY', 'one million two hundred fifty thousand'],
    ['0.125', 'KWD', 'zero and 125/1000'],
  ] as const) {
    it(`spells ${amount} ${currency}`, () => {
      assert.equal(
        spellAmount(amount, currency),
        `${currency} ${expected} only`,
      );
    });
  }
});
