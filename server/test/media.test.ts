import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { MAX_MEDIA_BYTES } from '@muster/domain/media/schemas';
import sharp from 'sharp';
import { assertError } from './support/assert-error';
import {
  SAMPLE_PDF,
  createEnormousJpeg,
  createImage,
  createJpeg,
} from './support/sample-files';
import { requireSuccess } from './support/test-client';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
const company = await server.createCompany();
const employee = await company.addEmployee();
after(() => server.stop());

const uploadReceipt = (file: Buffer | string) =>
  employee.upload('/media', file, { kind: 'receipt' });

async function storeAndDownload(file: Buffer): Promise<Buffer> {
  const { path } = await requireSuccess(uploadReceipt(file));
  return requireSuccess(employee.get(`/media/${path}`));
}

describe('POST /media', () => {
  it('stores a photo with EXIF orientation 6 upright', async () => {
    const photo = await createImage(4000, 3000)
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    const { width, height } = await sharp(
      await storeAndDownload(photo),
    ).metadata();
    assert.deepEqual([width, height], [3000, 4000]);
  });

  it('strips GPS tags', async () => {
    const photo = await createImage(40, 30)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '12/1 58/1 0/1' } })
      .jpeg()
      .toBuffer();
    assert.ok((await sharp(photo).metadata()).exif);
    assert.equal(
      (await sharp(await storeAndDownload(photo)).metadata()).exif,
      undefined,
    );
  });

  it('stores a PDF receipt unchanged', async () => {
    assert.deepEqual(await storeAndDownload(SAMPLE_PDF), SAMPLE_PDF);
  });

  it('accepts a file of exactly 10 MB', async () => {
    assert.equal(
      (await uploadReceipt(Buffer.concat([SAMPLE_PDF], MAX_MEDIA_BYTES)))
        .status,
      201,
    );
  });

  it('refuses a file one byte over 10 MB', async () => {
    assertError(
      await uploadReceipt(Buffer.concat([SAMPLE_PDF], MAX_MEDIA_BYTES + 1)),
      413,
      'payload_too_large',
    );
  });

  it('refuses a PDF as a selfie', async () => {
    assertError(
      await employee.upload('/media', SAMPLE_PDF, { kind: 'selfie' }),
      415,
      'unsupported_media_type',
    );
  });

  it('names HEIC as the unsupported type', async () => {
    const response = await uploadReceipt('\0\0\0\x18ftypheic\0\0\0\0mif1heic');
    assertError(response, 415, 'unsupported_media_type');
    assert.match(response.body.error.message, /image\/heic/);
  });

  for (const [name, content] of Object.entries({
    'an empty file': '',
    'an SVG': '<svg xmlns="http://www.w3.org/2000/svg"/>',
    'a truncated ZIP': 'PK\x03\x04\x14\0\0\0',
  })) {
    it(`refuses ${name}`, async () => {
      assertError(await uploadReceipt(content), 415, 'unsupported_media_type');
    });
  }

  it('refuses a truncated JPEG', async () => {
    assertError(
      await uploadReceipt((await createJpeg()).subarray(0, 100)),
      415,
      'unsupported_media_type',
    );
  });

  it('refuses an image whose header declares oversized dimensions', async () => {
    const photo = await createEnormousJpeg();
    assertError(await uploadReceipt(photo), 413, 'image_too_large');
  });

  it('takes only an ID photo before approval', async () => {
    const joiner = await company.addEmployee({ onboarding_status: 'draft' });
    const photo = await createJpeg();
    assert.equal(
      (await joiner.upload('/media', photo, { kind: 'id_doc' })).status,
      201,
    );
    assertError(
      await joiner.upload('/media', photo, { kind: 'selfie' }),
      403,
      'not_approved',
    );
  });
});

describe('GET /media/{path}', () => {
  it("serves the uploader's admin", async () => {
    const response = await company.admin.get(
      `/admin/media/${await employee.uploadPhoto('selfie')}`,
    );
    assert.equal(response.headers.get('content-type'), 'image/jpeg');
  });

  it('answers 404 to a colleague', async () => {
    const colleague = await company.addEmployee();
    assertError(
      await colleague.get(`/media/${await employee.uploadPhoto('selfie')}`),
      404,
      'not_found',
    );
  });

  it("answers 404 to another company's admin", async () => {
    const { admin } = await server.createCompany();
    assertError(
      await admin.get(`/admin/media/${await employee.uploadPhoto('selfie')}`),
      404,
      'not_found',
    );
  });

  it('answers 404 to a path outside the media directory', async () => {
    assertError(
      await employee.get('/media/..%2F..%2Fpackage.json'),
      404,
      'not_found',
    );
  });
});
