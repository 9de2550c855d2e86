import sharp, { type Sharp } from 'sharp';

export function createImage(width: number, height: number): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'gray' } });
}

export function createJpeg(): Promise<Buffer> {
  return createImage(48, 64).jpeg().toBuffer();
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
