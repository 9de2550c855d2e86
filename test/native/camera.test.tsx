import './support/mock-libraries';
import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Camera, usePhotoOutput } from 'react-native-vision-camera';
import { createImageFaceDetector } from 'react-native-vision-camera-face-detector';
import type { ViewfinderHandle } from '../../src/device/camera';
import { Viewfinder } from '../../src/device/native/Viewfinder';
import { fileContents } from './support/memory-file-system';
import { getLastArguments } from './support/mock-controls';

const SELFIE_PATH = '/tmp/selfie.jpg';

const [detectorOptions] = getLastArguments(createImageFaceDetector);
const detectFaces = createImageFaceDetector().detectFaces as jest.Mock;

interface Bitmap {
  width: number;
  height: number;
}

const liveBitmaps = new Set<Bitmap>();

/** As on Android, resizing to the same size shares the bitmap. */
function createImage(bitmap: Bitmap): object {
  liveBitmaps.add(bitmap);
  return {
    ...bitmap,
    dispose: () => liveBitmaps.delete(bitmap),
    resizeAsync: async (width: number, height: number) =>
      createImage(width === bitmap.width ? bitmap : { width, height }),
    async saveToTemporaryFileAsync(format: string) {
      if (!liveBitmaps.has(bitmap)) {
        throw new Error('The bitmap is recycled.');
      }
      fileContents.set(
        SELFIE_PATH,
        `${format} ${bitmap.width}x${bitmap.height}`,
      );
      return SELFIE_PATH;
    },
  };
}

function renderViewfinder(photoSize: Bitmap = { width: 3024, height: 4032 }) {
  const photo = {
    toImageAsync: jest.fn(async () => createImage(photoSize)),
    dispose: jest.fn(),
  };
  (usePhotoOutput as jest.Mock).mockReturnValue({
    capturePhoto: async () => photo,
  });
  const ref = createRef<ViewfinderHandle>();
  const onReady = jest.fn();
  render(
    <Viewfinder ref={ref} isActive onReady={onReady} onError={jest.fn()} />,
  );
  return { photo, onReady, captureSelfie: () => ref.current?.captureSelfie() };
}

it('is ready only when the camera session has started', () => {
  const { onReady } = renderViewfinder();
  expect(onReady).not.toHaveBeenCalled();

  getLastArguments(Camera)[0].onStarted?.();
  expect(onReady).toHaveBeenCalledTimes(1);
});

it('orients the photo by the screen instead of the motion sensor', () => {
  renderViewfinder();

  expect(getLastArguments(Camera)[0].orientationSource).toBe('interface');
});

it('captures HD JPEG instead of the default UHD HEIC', () => {
  renderViewfinder();

  expect(usePhotoOutput).toHaveBeenCalledWith({
    containerFormat: 'jpeg',
    targetResolution: { width: 768, height: 1024 },
  });
});

it('configures the detector to find a second, smaller face', () => {
  expect(detectorOptions?.runContours).toBe(false);
  expect(detectorOptions?.minFaceSize).toBeLessThan(0.15);
});

it('redraws the photo as a 720 × 960 JPEG', async () => {
  await renderViewfinder().captureSelfie();

  expect(fileContents.get(SELFIE_PATH)).toBe('jpg 720x960');
});

it('saves a small photo without enlarging it', async () => {
  await renderViewfinder({ width: 480, height: 640 }).captureSelfie();

  expect(fileContents.get(SELFIE_PATH)).toBe('jpg 480x640');
});

it('counts the faces in the file that it returns', async () => {
  detectFaces.mockReturnValueOnce([{}, {}]);

  const selfie = await renderViewfinder().captureSelfie();

  expect(selfie).toEqual({ uri: `file://${SELFIE_PATH}`, faceCount: 2 });
  expect(detectFaces).toHaveBeenCalledWith(selfie?.uri);
});

it('disposes every image', async () => {
  await renderViewfinder().captureSelfie();

  expect(liveBitmaps.size).toBe(0);
});

it('disposes the photo when decoding fails', async () => {
  const { photo, captureSelfie } = renderViewfinder();
  photo.toImageAsync.mockRejectedValueOnce(new Error('Decoding failed'));

  await expect(captureSelfie()).rejects.toThrow('Decoding failed');
  expect(photo.dispose).toHaveBeenCalledTimes(1);
});

it('deletes the file when detection throws', async () => {
  detectFaces.mockImplementationOnce(() => {
    throw new Error('Detection failed');
  });

  await expect(renderViewfinder().captureSelfie()).rejects.toThrow(
    'Detection failed',
  );
  expect(fileContents.size).toBe(0);
});
