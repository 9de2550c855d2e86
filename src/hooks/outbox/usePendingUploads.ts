import { useSyncExternalStore } from 'react';
import { toPunch } from '../../services/outbox/local-punches';
import { isQueued, isRefused } from '../../services/outbox/outbox-format';
import { useServices } from '../app/useServices';
import { useStoreSelector } from '../app/useStoreSelector';
import { useSiteSources } from '../home/useSiteSources';
import { useOutboxPunches } from './useOutboxPunches';

export function usePendingUploads() {
  const { outbox } = useServices();
  const siteSources = useSiteSources();
  const punches = useOutboxPunches();
  const pointCount = useSyncExternalStore(outbox.subscribe, outbox.countPoints);
  const selfieCount = useSyncExternalStore(
    outbox.subscribe,
    outbox.countDueSelfies,
  );
  const unreadableCount = useSyncExternalStore(
    outbox.subscribe,
    outbox.countUnreadablePunches,
  );
  const { isUploading, errorCode } = useStoreSelector(state => state.uploads);
  const queuedPunches = punches.filter(isQueued);

  return {
    queuedPunches: queuedPunches.map(punch => toPunch(punch, siteSources)),
    refusedPunches: punches.filter(isRefused).map(punch => ({
      punch: toPunch(punch, siteSources),
      rejectionCode: punch.answer?.rejectionCode ?? undefined,
    })),
    pointCount,
    selfieCount,
    recordCount: queuedPunches.length + pointCount + selfieCount,
    unreadableCount,
    needsAttention: unreadableCount > 0 || punches.some(isRefused),
    isUploading,
    errorCode,
    dismissUnreadablePunches: outbox.removeUnreadablePunches,
    dismissRefusedPunch: (id: string) =>
      outbox.removeAnsweredPunches(punch => punch.record.id === id),
  };
}
