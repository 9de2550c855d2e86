import { useMemo } from 'react';
import { listQueuedDates } from '../../services/outbox/queued-dates';
import { useCurrentAttendance } from '../home/useCurrentAttendance';
import { useOutboxPunches } from './useOutboxPunches';

export function useQueuedDates(): string[] {
  const outboxPunches = useOutboxPunches();
  const inputs = useCurrentAttendance();
  return useMemo(
    () => listQueuedDates(outboxPunches, inputs),
    [outboxPunches, inputs],
  );
}
