import sharp, { type Sharp } from 'sharp';

const JPEG_QUALITY = 80;

// Each upload is decoded once, so libvips's operation cache would only hold memory.
sharp.cache(false);

export function openImage(contentOrPath: Buffer | string): Sharp {
  return sharp(contentOrPath, { limitInputPixels: false, failOn: 'error' });
}

/** Resolves with no bytes if `photo` cannot be decoded. */
export function convertToUprightJpeg(
  photo: Buffer,
  maxEdge: number,
): Promise<Buffer> {
  return (
    openImage(photo)
      .autoOrient()
      .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      // Optimised coding holds the whole image, in memory that its thread then keeps.
      .jpeg({ quality: JPEG_QUALITY, optimiseCoding: false })
      .toBuffer()
      .catch(() => Buffer.alloc(0))
  );
}
