import {
  ACCEPTED_MIME_TYPES,
  type Media,
  type MediaKind,
} from '@muster/domain/media/schemas';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import { ServiceError } from '../../core/errors';

/** Above a 108-megapixel phone camera. */
const MAX_INPUT_PIXELS = 110_000_000;
const MAX_EDGE_PIXELS: Record<MediaKind, number> = {
  selfie: 1280,
  id_doc: 4096,
  receipt: 4096,
};
const JPEG_QUALITY = 80;

// Each upload is decoded once, so libvips's operation cache would only hold memory.
sharp.cache(false);

interface SanitizedUpload {
  content: Buffer;
  mime: Media['mime'];
  extension: string;
}

function throwUnreadableImage(): never {
  throw new ServiceError(
    415,
    'unsupported_media_type',
    'The image is damaged and cannot be decoded.',
  );
}

/** Re-encoding drops all metadata, GPS tags included. */
async function convertToUprightJpeg(
  upload: Buffer,
  maxEdge: number,
): Promise<Buffer> {
  const image = sharp(upload, { limitInputPixels: false, failOn: 'error' });
  const { width, height } = await image.metadata().catch(throwUnreadableImage);
  if (width * height > MAX_INPUT_PIXELS) {
    throw new ServiceError(
      413,
      'image_too_large',
      `The image is ${width} × ${height} pixels; the limit is ${MAX_INPUT_PIXELS} in all.`,
    );
  }
  return image
    .autoOrient()
    .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(throwUnreadableImage);
}

/** Judges the type by the bytes alone, and returns the content to store. */
export async function sanitizeUpload(
  upload: Buffer,
  kind: MediaKind,
): Promise<SanitizedUpload> {
  const acceptedTypes = ACCEPTED_MIME_TYPES[kind];
  const mime = (await fileTypeFromBuffer(upload))?.mime ?? 'unknown';
  if (!acceptedTypes.includes(mime)) {
    throw new ServiceError(
      415,
      'unsupported_media_type',
      `The file's type is ${mime}; kind ${kind} takes ${acceptedTypes.join(', ')}.`,
    );
  }
  if (mime === 'application/pdf') {
    return { content: upload, mime, extension: 'pdf' };
  }
  const content = await convertToUprightJpeg(upload, MAX_EDGE_PIXELS[kind]);
  return { content, mime: 'image/jpeg', extension: 'jpg' };
}
