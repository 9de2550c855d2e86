import { MINUTE_MS } from '@muster/domain/time/calendar';
import type { Device } from '../../device/device';
import type { Unsubscribe } from '../../device/types';
import { combineSubscriptions, onForeground } from '../events/subscriptions';
import type { CorrectedClock } from './corrected-clock';

/** Calls `listener` as each minute starts, and whenever the time may have jumped. */
export function onMinuteChange(
  device: Device,
  clock: CorrectedClock,
  listener: () => void,
): Unsubscribe {
  let timer = scheduleTick();

  function scheduleTick() {
    return setTimeout(handleTick, MINUTE_MS - (clock.now() % MINUTE_MS));
  }

  function handleTick(): void {
    clearTimeout(timer);
    timer = scheduleTick();
    listener();
  }

  return combineSubscriptions([
    clock.subscribe(handleTick),
    onForeground(device, handleTick),
    () => clearTimeout(timer),
  ]);
}
