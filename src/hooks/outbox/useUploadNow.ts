import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../app/useServices';
import { useToast } from '../feedback/useToast';

/** An attempt can fail too quickly to be seen, so what it leaves is reported. */
export function useUploadNow() {
  const { t } = useTranslation('uploads');
  const { device, outbox } = useServices();
  const showToast = useToast();
  // Excludes automatic attempts, which would disable the button in mid-press.
  const [isBusy, setIsBusy] = useState(false);

  async function uploadNow(): Promise<void> {
    setIsBusy(true);
    await outbox.flush().finally(() => setIsBusy(false));
    if (outbox.hasQueuedRecords()) {
      const network = device.network.isOnline() ? 'online' : 'offline';
      showToast(t(`stillQueued.${network}`), 'bad');
    }
  }

  return { uploadNow, isBusy };
}
