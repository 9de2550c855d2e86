import sharp, { type Sharp } from 'sharp';

export function createImage(width: number, height: number): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'gray' } });
}

export function createJpeg(): Promise<Buffer> {
  return createImage(48, 64).jpeg().toBuffer();
}

/** A small file whose header declares 60,000 × 60,000 pixels. */
export async function createEnormousJpeg(): Promise<Buffer> {
  const photo = await createJpeg();
  const frameHeaderIndex = photo.indexOf(Buffer.from([0xff, 0xc0]));
  photo.writeUInt16BE(60_000, frameHeaderIndex + 5);
  photo.writeUInt16BE(60_000, frameHeaderIndex + 7);
  return photo;
}

export const SAMPLE_PDF = Buffer.from(
  [
    '%PDF-1.4',
    '1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj',
    '2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj',
    '3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 200 200]>> endobj',
    'trailer <</Root 1 0 R>>',
    '%%EOF',
  ].join('\n'),
);
