import { useState } from 'react';
import { waitUntilSettled } from '../../services/events/wait-until-settled';
import { useServices } from '../app/useServices';

const UPLOAD_TIMEOUT_MS = 10_000;

type SignOutStep = 'idle' | 'uploading' | 'confirming' | 'signing_out';
type SignOutWarning = 'queued' | 'drafts' | 'offline' | 'no_email';

/** Sign-out uploads the outbox first, and needs confirmation if there is a warning. */
export function useSignOut() {
  const { auth, device, drafts, offlineStore, outbox } = useServices();
  const [step, setStep] = useState<SignOutStep>('idle');
  const [warnings, setWarnings] = useState<SignOutWarning[]>([]);

  function listWarnings(): SignOutWarning[] {
    const candidates = [
      outbox.hasQueuedRecords() && 'queued',
      drafts.getDrafts().length > 0 && 'drafts',
      !device.network.isOnline() && 'offline',
      offlineStore.getProfile()?.email === null && 'no_email',
    ] as const;
    return candidates.filter(warning => warning !== false);
  }

  async function confirmSignOut(): Promise<void> {
    setStep('signing_out');
    drafts.removeAllDrafts();
    await auth.signOut();
  }

  async function requestSignOut(): Promise<void> {
    setStep('uploading');
    await waitUntilSettled(outbox.flush(), UPLOAD_TIMEOUT_MS);
    const currentWarnings = listWarnings();
    if (currentWarnings.length > 0) {
      setWarnings(currentWarnings);
      setStep('confirming');
    } else {
      await confirmSignOut();
    }
  }

  return {
    step,
    warnings,
    requestSignOut,
    confirmSignOut,
    cancelSignOut: () => setStep('idle'),
  };
}
