import { useState } from 'react';
import { waitUntilSettled } from '../../services/events/wait-until-settled';
import { useServices } from '../app/useServices';

const UPLOAD_TIMEOUT_MS = 10_000;

type SignOutStep = 'idle' | 'uploading' | 'confirming' | 'signing_out';

/** Sign-out uploads the outbox first, and needs confirmation if anything is left. */
export function useSignOut() {
  const { auth, outbox } = useServices();
  const [step, setStep] = useState<SignOutStep>('idle');

  async function confirmSignOut(): Promise<void> {
    setStep('signing_out');
    await auth.signOut();
  }

  async function requestSignOut(): Promise<void> {
    setStep('uploading');
    await waitUntilSettled(outbox.flush(), UPLOAD_TIMEOUT_MS);
    if (outbox.hasQueuedRecords()) {
      setStep('confirming');
    } else {
      await confirmSignOut();
    }
  }

  return {
    step,
    requestSignOut,
    confirmSignOut,
    cancelSignOut: () => setStep('idle'),
  };
}
