import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import type { Payslip } from '@muster/domain/payslips/schemas';
import { publishTestPayslip } from '../../server/test/support/payslips';
import { loadPayslipPdf } from '../../src/services/pay/payslip-pdf';
import { startPhoneFixture } from './support/phone-fixture';

const { company, startSignedInPhone } = await startPhoneFixture();

async function downloadPayslip(testContext: TestContext) {
  const { phone, employee } = await startSignedInPhone(testContext);
  const loadPdf = (payslip: Payslip) =>
    loadPayslipPdf(phone.services, payslip, () => {});
  const payslip = await publishTestPayslip(company, employee);
  return { phone, employee, payslip, loadPdf, file: await loadPdf(payslip) };
}

test('a downloaded PDF opens offline', async t => {
  const { phone, payslip, loadPdf, file } = await downloadPayslip(t);

  phone.goOffline();

  assert.deepEqual(await loadPdf(payslip), file);
});

test('the PDF of a replaced revision does not open offline', async t => {
  const { phone, employee, loadPdf } = await downloadPayslip(t);
  const revised = await publishTestPayslip(company, employee, {
    earnings: { Basic: '51000' },
  });

  phone.goOffline();

  await assert.rejects(loadPdf(revised), { code: 'network_unreachable' });
});

test('signing out deletes a downloaded PDF', async t => {
  const { phone, file } = await downloadPayslip(t);

  await phone.services.auth.signOut();

  assert.equal(await phone.device.files.hasFile(file.path), false);
});
