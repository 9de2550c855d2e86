import type { MediaKind } from '@muster/domain/media/schemas';
import { readUploadedFile } from '../../core/http/uploaded-file';
import {
  openImage,
  throwUnreadableImage,
  type InspectedUpload,
} from './inspect-upload';
import { sanitizePdf } from './pdf-markers';
import { stripJpegMetadata } from './strip-jpeg-metadata';

const MAX_EDGE_PIXELS: Record<MediaKind, number> = {
  selfie: 1280,
  id_doc: 4096,
  receipt: 4096,
};
const JPEG_QUALITY = 80;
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

function convertToUprightJpeg({
  file,
  kind,
}: InspectedUpload): Promise<Buffer> {
  const maxEdge = MAX_EDGE_PIXELS[kind];
  return (
    openImage(file)
      .autoOrient()
      .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      // Optimised coding holds the whole image, in memory that its thread then keeps.
      .jpeg({ quality: JPEG_QUALITY, optimiseCoding: false })
      .toBuffer()
      .catch(throwUnreadableImage)
  );
}

/** Returns the content to store. A photo keeps no metadata, such as GPS tags. */
export async function sanitizeUpload(upload: InspectedUpload): Promise<Buffer> {
  if (!upload.image) {
    return sanitizePdf(await readUploadedFile(upload.file));
  }
  const strippedSelfie = isPreparedSelfie(upload)
    ? stripJpegMetadata(await readUploadedFile(upload.file))
    : undefined;
  return strippedSelfie ?? convertToUprightJpeg(upload);
}
