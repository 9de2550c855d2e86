import type { AttendanceInputs } from '@muster/domain/attendance/schemas';
import { useMemo } from 'react';
import { addLocalPunches } from '../../services/outbox/local-punches';
import { useProfile } from '../auth/useProfile';
import { useOutboxPunches } from './useOutboxPunches';

/**
 * Returns `inputs` with the queued and acknowledged punches that it lacks. A
 * queued punch has a null `synced_at`.
 */
export function useWithLocalPunches(
  inputs: AttendanceInputs | undefined,
): AttendanceInputs | undefined {
  const outboxPunches = useOutboxPunches();
  const profile = useProfile();
  return useMemo(
    () => inputs && addLocalPunches(inputs, outboxPunches, profile),
    [inputs, outboxPunches, profile],
  );
}
