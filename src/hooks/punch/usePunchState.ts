import {
  getPunchState,
  type PunchState,
} from '@muster/domain/punches/punch-state';
import { useMemo } from 'react';
import { useNow } from '../app/useNow';
import { useCurrentAttendance } from '../home/useCurrentAttendance';

export function usePunchState(): PunchState {
  const inputs = useCurrentAttendance();
  const nowMs = useNow();
  return useMemo(() => getPunchState(inputs, nowMs), [inputs, nowMs]);
}
