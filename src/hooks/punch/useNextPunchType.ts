import { getLateOutPrompt } from '@muster/domain/attendance/current-shift';
import type { PunchType } from '@muster/domain/punches/schemas';
import { useNow } from '../app/useNow';
import { useCurrentAttendance } from '../home/useCurrentAttendance';
import { usePunchState } from './usePunchState';

/** With `startsShift`, an "in" is next for as long as it would start a later shift. */
export function useNextPunchType(startsShift: boolean): PunchType {
  const { nextType } = usePunchState();
  const inputs = useCurrentAttendance();
  const nowMs = useNow();
  return startsShift && getLateOutPrompt(inputs, nowMs)?.canStartShift
    ? 'in'
    : nextType;
}
