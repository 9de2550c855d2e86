import { getLateOutPrompt } from '@muster/domain/attendance/current-shift';
import type { PunchType } from '@muster/domain/punches/schemas';
import { useNow } from '../app/useNow';
import { useCurrentAttendance } from '../home/useCurrentAttendance';
import { useStoredAttendance } from '../home/useStoredAttendance';
import { usePunchState } from './usePunchState';

/**
 * The employee's `chosenType` applies while the punch state is unknown, and a
 * chosen "in" for as long as it would start a later shift.
 */
export function useNextPunchType(chosenType: PunchType | undefined): PunchType {
  const { nextType } = usePunchState();
  const isStateKnown = useStoredAttendance() !== undefined;
  const inputs = useCurrentAttendance();
  const nowMs = useNow();
  const startsShift =
    chosenType === 'in' && getLateOutPrompt(inputs, nowMs)?.canStartShift;
  return chosenType && (startsShift || !isStateKnown) ? chosenType : nextType;
}
