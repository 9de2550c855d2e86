import type { PunchType } from '@muster/domain/punches/schemas';
import type { Phone } from './phone';

/** Presses the punch circle, then Confirm. */
export async function submitPunch(
  phone: Phone,
  type: PunchType,
): Promise<void> {
  await phone.getButton(`Punch ${type}`).click();
  await phone.getButton(`Confirm punch ${type}`).click();
}
