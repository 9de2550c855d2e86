import { useEffect, useState } from 'react';
import { useStoredAttendance } from '../home/useStoredAttendance';
import { usePunchState } from './usePunchState';

const DEBOUNCE_MS = 1000;

/**
 * The button ignores presses just after its type changes. Confirm lies over it,
 * so a repeated press of Confirm would otherwise start the opposite punch.
 */
export function usePunchButton() {
  const { nextType } = usePunchState();
  const isStateKnown = useStoredAttendance() !== undefined;
  const [debouncedType, setDebouncedType] = useState(nextType);
  const isDebouncing = debouncedType !== nextType;

  useEffect(() => {
    if (!isDebouncing) {
      return undefined;
    }
    const timer = setTimeout(() => setDebouncedType(nextType), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [isDebouncing, nextType]);

  return {
    nextType: isStateKnown ? nextType : ('unknown' as const),
    isDebouncing,
  };
}
