import { MINUTE_MS } from '@muster/domain/time/calendar';
import type { Participant } from './invariants';
import type { FaultCounter } from './fault-counter';
import type { Random } from './random';

const CLOCK_CHANGE_PROBABILITY = 0.05;
const MAX_CLOCK_ERROR_MINUTES = 180;
const ONLINE_REBOOT_PROBABILITY = 0.02;
/** High enough that some boots begin and end without a response. */
const OFFLINE_REBOOT_PROBABILITY = 0.1;

/** Runs before each record. */
export async function injectClockFaults(
  { phone, changesClock }: Participant,
  random: Random,
  faultCounter: FaultCounter,
): Promise<void> {
  const { clock, network } = phone.device;
  if (changesClock && random.drawBoolean(CLOCK_CHANGE_PROBABILITY)) {
    faultCounter.countFault('clock changed');
    const errorMinutes =
      random.drawInteger(2 * MAX_CLOCK_ERROR_MINUTES) - MAX_CLOCK_ERROR_MINUTES;
    clock.errorMs = errorMinutes * MINUTE_MS;
  }
  if (
    random.drawBoolean(
      network.isOnline()
        ? ONLINE_REBOOT_PROBABILITY
        : OFFLINE_REBOOT_PROBABILITY,
    )
  ) {
    faultCounter.countFault('phone rebooted');
    await phone.reboot();
  }
}
