import { MAX_RECEIPT_COUNT } from '@muster/domain/expenses/schemas';
import { useMutation } from '@tanstack/react-query';
import type { PickedFile } from '../../device/pickers';
import type { ReceiptQueue } from '../../services/expenses/receipt-queue';
import { useDevice } from '../app/useDevice';
import { usePermission } from '../app/usePermission';
import { useWithoutLocking } from '../auth/useWithoutLocking';

export type ReceiptSource = 'camera' | 'library' | 'pdf';

/** Opens the phone's pickers, and adds the picked files to `queue`. */
export function useReceiptPicker(queue: ReceiptQueue) {
  const { pickers } = useDevice();
  const camera = usePermission('camera');
  const runWithoutLocking = useWithoutLocking();

  async function openPicker(source: ReceiptSource): Promise<PickedFile[]> {
    switch (source) {
      case 'camera':
        return (await camera.requestPermission()) === 'granted'
          ? pickers.takePhoto()
          : [];
      case 'library':
        return pickers.pickPhotos(
          MAX_RECEIPT_COUNT - queue.getState().receipts.length,
        );
      case 'pdf':
        return pickers.pickPdfs();
    }
  }

  const picking = useMutation({
    mutationFn: async (source: ReceiptSource) =>
      queue.addFiles(await runWithoutLocking(() => openPicker(source))),
  });

  return {
    pickReceipts: picking.mutate,
    isPicking: picking.isPending,
    hasFailed: picking.isError,
    isCameraDenied:
      picking.isSuccess &&
      picking.variables === 'camera' &&
      camera.status !== 'granted',
    openSettings: camera.openSettings,
  };
}
