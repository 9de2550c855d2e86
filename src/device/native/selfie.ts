import type { Image } from 'react-native-nitro-image';
import type { CameraPhotoOutput } from 'react-native-vision-camera';
import { createImageFaceDetector } from 'react-native-vision-camera-face-detector';
import type { Selfie } from '../camera';
import { deleteIfExists, toFileUri } from './file-system';

/** 720 × 960 pixels at about 1.2 bits per pixel is about 100 KB. */
const MAX_SIDE_PIXELS = 960;
const JPEG_QUALITY = 80;
/** Fraction of the image width. The default, 0.15, misses a person behind. */
const MIN_FACE_SIZE = 0.08;

const faceDetector = createImageFaceDetector({
  minFaceSize: MIN_FACE_SIZE,
  // Contour detection limits the result to one face.
  runContours: false,
});

/**
 * Resizing redraws the pixels upright. The iOS detector ignores EXIF
 * orientation, and finds no face in a sideways image.
 */
async function saveUprightJpeg(image: Image): Promise<string> {
  const scale = Math.min(
    1,
    MAX_SIDE_PIXELS / Math.max(image.width, image.height),
  );
  const resizedImage = await image.resizeAsync(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  return resizedImage
    .saveToTemporaryFileAsync('jpg', JPEG_QUALITY)
    .finally(() => resizedImage.dispose());
}

export async function captureSelfie(
  photoOutput: CameraPhotoOutput,
): Promise<Selfie> {
  const photo = await photoOutput.capturePhoto({ flashMode: 'off' }, {});
  const image = await photo.toImageAsync().finally(() => photo.dispose());
  // On Android a resized image can share the bitmap of its source, so the
  // source is disposed only after the save.
  const path = await saveUprightJpeg(image).finally(() => image.dispose());
  const uri = toFileUri(path);
  try {
    return { uri, faceCount: faceDetector.detectFaces(uri).length };
  } catch (error) {
    await deleteIfExists(path);
    throw error;
  }
}
