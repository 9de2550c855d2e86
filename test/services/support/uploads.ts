import type { AdminPunch, Punch } from '@muster/domain/punches/schemas';
import { requireSuccess } from '../../../server/test/support/test-client';
import type { TestCompany } from '../../../server/test/support/test-company';
import { waitUntil } from '../../../server/test/support/wait-until';
import { SAMPLE_JPEG } from '../../stand-ins/fake-media';
import { buildSitePunch } from './site-punch';
import type { TestPhone } from './test-phone';

/** Resolves with the punch, after the first upload attempt. */
export async function addSelfiePunch(
  phone: TestPhone,
  punch = buildSitePunch(phone, 'in'),
  selfie = SAMPLE_JPEG,
) {
  const selfieUri = phone.device.files.createTemporaryFile(selfie);
  await phone.services.outbox.addPunch(punch, selfieUri);
  await phone.services.outbox.flush();
  return punch;
}

export async function waitUntilUploaded(phone: TestPhone): Promise<void> {
  await waitUntil(() => !phone.services.outbox.hasQueuedRecords());
}

export async function listStoredPunches(
  company: TestCompany,
  employeeId: string,
): Promise<(AdminPunch & Punch)[]> {
  const path = `/admin/punches?employee_id=${employeeId}`;
  return (await requireSuccess(company.admin.get(path))).items;
}

export async function listStoredIds(
  company: TestCompany,
  employeeId: string,
): Promise<string[]> {
  return (await listStoredPunches(company, employeeId)).map(punch => punch.id);
}

export function listRejectionCodes({ services }: TestPhone) {
  return services.outbox.getPunches().map(punch => punch.answer?.rejectionCode);
}
