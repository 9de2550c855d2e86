import { useCallback, useSyncExternalStore } from 'react';
import { onMinuteChange } from '../../services/clock/on-minute-change';
import { useServices } from './useServices';

/** Renders again only when the value derived from the corrected time changes. */
export function useClockValue<Value extends string | number | boolean>(
  deriveValue: (now: number) => Value,
): Value {
  const { device, clock } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => onMinuteChange(device, clock, listener),
    [device, clock],
  );
  return useSyncExternalStore(subscribe, () => deriveValue(clock.now()));
}
