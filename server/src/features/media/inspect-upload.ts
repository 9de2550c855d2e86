import { PDF_MIME_TYPE } from '@muster/domain/media/mime-types';
import {
  ACCEPTED_MIME_TYPES,
  type MediaKind,
} from '@muster/domain/media/schemas';
import { fileTypeFromBuffer, fileTypeFromFile } from 'file-type';
import type { Metadata } from 'sharp';
import { ServiceError } from '../../core/errors';
import type { UploadedFile } from '../../core/http/uploaded-file';
import { openImage } from './convert-photo';
import { hasPdfHeader } from './pdf-markers';

/** Above a 108-megapixel camera. Cameras write baseline JPEG, which decodes in strips. */
const MAX_BASELINE_JPEG_PIXELS = 110_000_000;
/** Other formats can need all their pixels in memory: about 100 MB at 8 bits a channel. */
const MAX_OTHER_PIXELS = 25_000_000;
const MAX_EDGE_PIXELS = 32_768;

export interface InspectedUpload {
  file: UploadedFile;
  kind: MediaKind;
  /** Undefined for a PDF. */
  image?: Metadata;
}

export function throwUnreadableImage(): never {
  throw new ServiceError(
    415,
    'unsupported_media_type',
    'The image is damaged and cannot be decoded.',
  );
}

function getMaxPixelCount({ format, isProgressive, depth }: Metadata): number {
  if (format === 'jpeg' && !isProgressive) {
    return MAX_BASELINE_JPEG_PIXELS;
  }
  return depth === 'uchar' ? MAX_OTHER_PIXELS : MAX_OTHER_PIXELS / 2;
}

function assertDecodable(image: Metadata): void {
  const { width, height } = image;
  const maxPixelCount = getMaxPixelCount(image);
  if (
    width * height > maxPixelCount ||
    Math.max(width, height) > MAX_EDGE_PIXELS
  ) {
    throw new ServiceError(
      413,
      'image_too_large',
      `The image is ${width} × ${height} pixels; the limit for its format is ${maxPixelCount} in all, and ${MAX_EDGE_PIXELS} on an edge.`,
    );
  }
}

async function detectMimeType(file: UploadedFile): Promise<string> {
  const type = await (Buffer.isBuffer(file)
    ? fileTypeFromBuffer(file)
    : fileTypeFromFile(file.path));
  // file-type expects a PDF's header at the first byte.
  return type?.mime ?? ((await hasPdfHeader(file)) ? PDF_MIME_TYPE : 'unknown');
}

/** Judges a file by its header alone, and throws a 413 or a 415. */
export async function inspectUpload(
  file: UploadedFile,
  kind: MediaKind,
): Promise<InspectedUpload> {
  const acceptedTypes = ACCEPTED_MIME_TYPES[kind];
  const mime = await detectMimeType(file);
  if (!acceptedTypes.includes(mime)) {
    throw new ServiceError(
      415,
      'unsupported_media_type',
      `The file's type is ${mime}; kind ${kind} takes ${acceptedTypes.join(', ')}.`,
    );
  }
  if (mime === PDF_MIME_TYPE) {
    return { file, kind };
  }
  const image = await openImage(Buffer.isBuffer(file) ? file : file.path)
    .metadata()
    .catch(throwUnreadableImage);
  assertDecodable(image);
  return { file, kind, image };
}
