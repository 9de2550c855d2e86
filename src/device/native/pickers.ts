import { stat } from '@dr.pogodin/react-native-fs';
import {
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { v4 as createUuid } from 'uuid';
import type { PickedFile, Pickers } from '../pickers';
import { ignoreCancellation } from './document-picker-errors';
import { toFilePath } from './file-system';
import { permissions } from './permissions';

/** A quality below 1 makes the library re-encode HEIC photos as JPEG. */
const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  quality: 0.8,
  maxWidth: 2048,
  maxHeight: 2048,
  assetRepresentationMode: 'compatible',
};

/** Numbers the photos, because the library's file names are random. */
let photoCount = 0;

async function getSizeBytes(fileUri: string): Promise<number> {
  return (await stat(toFilePath(fileUri))).size;
}

async function toPickedPhoto({ uri, type }: Asset): Promise<PickedFile> {
  if (uri === undefined) {
    throw new Error('The image picker returned an asset without a uri.');
  }
  photoCount += 1;
  // A re-encoded JPEG is labelled image/jpg on iOS, and on Android keeps the
  // type and file name of its source.
  const format =
    type === 'image/png'
      ? { name: `photo-${photoCount}.png`, mime: 'image/png' }
      : { name: `photo-${photoCount}.jpg`, mime: 'image/jpeg' };
  return { uri, ...format, sizeBytes: await getSizeBytes(uri) };
}

function toPickedPhotos({
  assets = [],
  errorCode,
  errorMessage,
}: ImagePickerResponse): Promise<PickedFile[]> {
  if (errorCode) {
    throw new Error(`The image picker failed: ${errorMessage ?? errorCode}`);
  }
  return Promise.all(assets.map(toPickedPhoto));
}

/** The picker's own URI is a content URI on Android, and short-lived on iOS. */
async function copyPickedPdf({
  uri,
  name,
}: DocumentPickerResponse): Promise<PickedFile> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: `${createUuid()}.pdf` }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return {
    uri: copy.localUri,
    name: name ?? 'document.pdf',
    mime: 'application/pdf',
    sizeBytes: await getSizeBytes(copy.localUri),
  };
}

export const pickers: Pickers = {
  async takePhoto() {
    // Android requires the grant because the manifest declares CAMERA.
    const status = await permissions.requestPermission('camera');
    if (status !== 'granted') {
      throw new Error(`The camera permission is ${status}.`);
    }
    return toPickedPhotos(await launchCamera(PHOTO_OPTIONS));
  },

  async pickPhotos(maxCount) {
    const photos = await toPickedPhotos(
      await launchImageLibrary({ ...PHOTO_OPTIONS, selectionLimit: maxCount }),
    );
    // Android versions without the system photo picker ignore selectionLimit.
    return photos.slice(0, maxCount);
  },

  async pickPdfs() {
    const documents = await pick({
      type: [types.pdf],
      allowMultiSelection: true,
    }).catch(ignoreCancellation);
    return Promise.all(documents.map(copyPickedPdf));
  },
};
