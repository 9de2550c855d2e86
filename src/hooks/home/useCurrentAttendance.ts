import type { AttendanceInputs } from '@muster/domain/attendance/schemas';
import { useMemo } from 'react';
import { addFallbackPlans } from '../../services/home/fallback-plans';
import { addLocalPunches } from '../../services/outbox/local-punches';
import { useToday } from '../app/useToday';
import { useProfile } from '../auth/useProfile';
import { useOutboxPunches } from '../outbox/useOutboxPunches';
import { useStoredAttendance } from './useStoredAttendance';

/** The days around today with the outbox's punches. Never waits for the network. */
export function useCurrentAttendance(): AttendanceInputs {
  const storedInputs = useStoredAttendance();
  const profile = useProfile();
  const today = useToday();
  const outboxPunches = useOutboxPunches();
  return useMemo(
    () =>
      addLocalPunches(
        addFallbackPlans(storedInputs, profile, today),
        outboxPunches,
        profile,
      ),
    [storedInputs, profile, today, outboxPunches],
  );
}
