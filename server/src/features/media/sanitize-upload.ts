import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import type { MediaKind } from '@muster/domain/media/schemas';
import { readUploadedFile } from '../../core/http/uploaded-file';
import { convertToUprightJpeg } from './convert-photo';
import { throwUnreadableImage, type InspectedUpload } from './inspect-upload';
import { sanitizePdf } from './pdf-markers';
import { stripJpegMetadata } from './strip-jpeg-metadata';

const MAX_EDGE_PIXELS: Record<MediaKind, number> = {
  selfie: 1280,
  id_doc: 4096,
  receipt: 4096,
};
/** Above the 2,048 × 2,048 pixels to which the app reduces a photo. */
const LARGE_PHOTO_PIXELS = 5_000_000;
const CONVERSION_TIMEOUT_MS = 60_000;
const MAX_PREPARED_SELFIE_BYTES = 400 * 1024;

/** True for a selfie as the app sends it, which re-encoding would not improve. */
export function isPreparedSelfie({
  file,
  kind,
  image,
}: InspectedUpload): boolean {
  return (
    kind === 'selfie' &&
    file.length <= MAX_PREPARED_SELFIE_BYTES &&
    image?.format === 'jpeg' &&
    !image.isProgressive &&
    image.space === 'srgb' &&
    (image.orientation ?? 1) === 1 &&
    Math.max(image.width, image.height) <= MAX_EDGE_PIXELS.selfie
  );
}

export function isLargePhoto({ image }: InspectedUpload): boolean {
  return !!image && image.width * image.height > LARGE_PHOTO_PIXELS;
}

/** In this process, the allocator would keep the 100 MB or more that a large photo needs. */
async function convertInChildProcess(
  photo: Buffer,
  maxEdge: number,
): Promise<Buffer> {
  const conversion = promisify(execFile)(
    process.execPath,
    [join(import.meta.dirname, 'photo-worker.js'), String(maxEdge)],
    { encoding: 'buffer', maxBuffer: Infinity, timeout: CONVERSION_TIMEOUT_MS },
  );
  // If the child ends before it has read the photo, `conversion` reports why.
  conversion.child.stdin?.on('error', () => {}).end(photo);
  return (await conversion).stdout;
}

async function convertPhoto(
  upload: InspectedUpload,
  photo: Buffer,
): Promise<Buffer> {
  const convert = isLargePhoto(upload)
    ? convertInChildProcess
    : convertToUprightJpeg;
  const jpeg = await convert(photo, MAX_EDGE_PIXELS[upload.kind]);
  return jpeg.length > 0 ? jpeg : throwUnreadableImage();
}

/** Returns the content to store. A photo keeps no metadata, such as GPS tags. */
export async function sanitizeUpload(upload: InspectedUpload): Promise<Buffer> {
  const content = await readUploadedFile(upload.file);
  if (!upload.image) {
    return sanitizePdf(content);
  }
  const strippedSelfie = isPreparedSelfie(upload) && stripJpegMetadata(content);
  return strippedSelfie || convertPhoto(upload, content);
}
