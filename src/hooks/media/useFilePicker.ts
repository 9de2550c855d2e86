import { useMutation } from '@tanstack/react-query';
import type { PickedFile } from '../../device/pickers';
import { useDevice } from '../app/useDevice';
import { usePermission } from '../app/usePermission';
import { useWithoutLocking } from '../auth/useWithoutLocking';

export type FileSource = 'camera' | 'library' | 'pdf';

/**
 * Opens the phone's camera and pickers without locking the app. `onPick` gets no
 * files after a cancellation.
 */
export function useFilePicker(
  maxPhotoCount: number,
  onPick: (files: PickedFile[]) => Promise<void>,
) {
  const { pickers } = useDevice();
  const camera = usePermission('camera');
  const runWithoutLocking = useWithoutLocking();

  async function openPicker(source: FileSource): Promise<PickedFile[]> {
    switch (source) {
      case 'camera':
        return (await camera.requestPermission()) === 'granted'
          ? pickers.takePhoto()
          : [];
      case 'library':
        return pickers.pickPhotos(maxPhotoCount);
      case 'pdf':
        return pickers.pickPdfs();
    }
  }

  const picking = useMutation({
    mutationFn: async (source: FileSource) =>
      onPick(await runWithoutLocking(() => openPicker(source))),
  });

  return {
    pickFiles: picking.mutate,
    isPicking: picking.isPending,
    hasFailed: picking.isError,
    isCameraDenied:
      picking.isSuccess &&
      picking.variables === 'camera' &&
      camera.status !== 'granted',
    openSettings: camera.openSettings,
  };
}
