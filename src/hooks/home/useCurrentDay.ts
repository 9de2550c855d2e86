import { useMemo } from 'react';
import {
  getCurrentDay,
  type CurrentDay,
} from '../../services/home/current-day';
import { useNow } from '../app/useNow';
import { useProfile } from '../auth/useProfile';
import { useCurrentAttendance } from './useCurrentAttendance';

export function useCurrentDay(): CurrentDay {
  const inputs = useCurrentAttendance();
  const profile = useProfile();
  const nowMs = useNow();
  return useMemo(
    () => getCurrentDay(inputs, profile, nowMs),
    [inputs, profile, nowMs],
  );
}
