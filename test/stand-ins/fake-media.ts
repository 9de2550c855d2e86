import { useEffect, useImperativeHandle } from 'react';
import type { Camera, ViewfinderProps } from '../../src/device/camera';
import type { PickedFile, Pickers } from '../../src/device/pickers';
import type { FakeLifecycle } from './fake-system';
import type { MemoryFiles } from './memory-files';

/** A gray image of 8 × 8 pixels. */
export const SAMPLE_JPEG = Buffer.from(
  '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAIAAgDASIAAhEBAxEB/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/xAAUAQEAAAAAAAAAAAAAAAAAAAAA/8QAFBEBAAAAAAAAAAAAAAAAAAAAAP/aAAwDAQACEQMRAD8AAA//2Q==',
  'base64',
);

export function createFakeCamera(
  files: MemoryFiles,
): Camera & { faceCount: number } {
  const camera = { faceCount: 1, Viewfinder };

  function Viewfinder({ ref, isActive, onReady }: ViewfinderProps) {
    useImperativeHandle(ref, () => ({
      captureSelfie: async () => ({
        uri: files.createTemporaryFile(SAMPLE_JPEG),
        faceCount: camera.faceCount,
      }),
    }));
    useEffect(() => {
      if (isActive) {
        onReady();
      }
    }, [isActive, onReady]);
    return null;
  }

  return camera;
}

export function createFakePickers(
  lifecycle: FakeLifecycle,
): Pickers & { result: PickedFile[] } {
  const pickers = {
    result: [],
    takePhoto: pickFiles,
    pickPhotos: pickFiles,
    pickPdfs: pickFiles,
  };

  async function pickFiles(): Promise<PickedFile[]> {
    await lifecycle.showSystemPrompt();
    return pickers.result;
  }

  return pickers;
}
