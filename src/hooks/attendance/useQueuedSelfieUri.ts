import { useDevice } from '../app/useDevice';
import { useOutboxPunches } from '../outbox/useOutboxPunches';

/** The selfie file of a punch, for as long as the punch is queued. */
export function useQueuedSelfieUri(punchId: string): string | undefined {
  const { files } = useDevice();
  const punch = useOutboxPunches().find(({ record }) => record.id === punchId);
  return punch?.selfieFile ? files.getUri(punch.selfieFile) : undefined;
}
