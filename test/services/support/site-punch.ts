import { randomUUID } from 'node:crypto';
import type { PunchType } from '@muster/domain/punches/schemas';
import { toIsoInstant } from '@muster/domain/time/calendar';
import { TEST_SITE } from '../../../server/test/support/test-company';
import type { NewPunch } from '../../../src/services/outbox/outbox-format';
import type { TestPhone } from './test-phone';

/** A punch at the test site, at the phone's current time. */
export function buildSitePunch({ device }: TestPhone, type: PunchType) {
  const { lat, lng } = TEST_SITE;
  const takenAt = toIsoInstant(device.clock.now());
  return { id: randomUUID(), type, taken_at: takenAt, lat, lng, accuracy_m: 8 };
}

/** Resolves after the first upload attempt. */
export async function addSitePunch(
  phone: TestPhone,
  type: PunchType,
  overrides?: Partial<NewPunch>,
): Promise<void> {
  await phone.services.outbox.addPunch({
    ...buildSitePunch(phone, type),
    ...overrides,
  });
  await phone.services.outbox.flush();
}
