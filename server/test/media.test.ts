import assert from 'node:assert/strict';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { ServerResponse, request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text as readText } from 'node:stream/consumers';
import { after, describe, it, type TestContext } from 'node:test';
import { MAX_MEDIA_BYTES } from '@muster/domain/media/schemas';
import { DAY_MS } from '@muster/domain/time/calendar';
import sharp from 'sharp';
import { DAILY_QUOTA_BYTES } from '../src/features/media/service';
import { assertError } from './support/assert-error';
import { breakDirectory } from './support/break-directory';
import {
  SAMPLE_PDF,
  createEnormousJpeg,
  createImage,
  createJpeg,
} from './support/sample-files';
import { requireSuccess } from './support/test-client';
import { startTestServer } from './support/test-server';
import { waitUntil } from './support/wait-until';

const server = await startTestServer();
const company = await server.createCompany();
const employee = await company.addEmployee();
after(() => server.stop());

const uploadReceipt = (file: Buffer | string) =>
  employee.upload('/media', file, { kind: 'receipt' });

async function storeAndDownload(
  file: Buffer,
  kind = 'receipt',
): Promise<Buffer> {
  const { path } = await requireSuccess(
    employee.upload('/media', file, { kind }),
  );
  return requireSuccess(employee.get(`/media/${path}`));
}

describe('the media store', () => {
  it('replaces a file that is saved again', async () => {
    const { mediaStore } = server.context;
    await mediaStore.saveFile('saved-twice', Buffer.from('the first content'));
    await mediaStore.saveFile('saved-twice', Buffer.from('the second'));
    assert.equal(
      await readText(await mediaStore.openFile('saved-twice')),
      'the second',
    );
  });
});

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

  it('refuses a progressive JPEG of 50 megapixels by its header', async () => {
    const photo = await createImage(8, 8)
      .jpeg({ progressive: true })
      .toBuffer();
    const frameHeaderIndex = photo.indexOf(Buffer.from([0xff, 0xc2]));
    photo.writeUInt16BE(6120, frameHeaderIndex + 5);
    photo.writeUInt16BE(8160, frameHeaderIndex + 7);
    assertError(await uploadReceipt(photo), 413, 'image_too_large');
  });

  it('refuses a 16-bit PNG of over 12.5 megapixels', async () => {
    const photo = await createImage(3600, 3600)
      .toColourspace('grey16')
      .png({ compressionLevel: 1 })
      .toBuffer();
    assertError(await uploadReceipt(photo), 413, 'image_too_large');
  });

  it("accepts a camera's JPEG of 50 megapixels", async () => {
    const photo = await createImage(8160, 6120)
      .jpeg({ optimiseCoding: false })
      .toBuffer();
    const stored = await storeAndDownload(photo, 'selfie');
    assert.equal((await sharp(stored).metadata()).width, 1280);
  });

  /** Returns the function that counts the entries of a new TMPDIR. */
  async function watchTemporaryDirectory(t: TestContext) {
    const systemDirectory = tmpdir();
    const directory = await mkdtemp(join(systemDirectory, 'muster-test-'));
    process.env.TMPDIR = directory;
    t.after(() => {
      process.env.TMPDIR = systemDirectory;
      return rm(directory, { recursive: true });
    });
    return async () => (await readdir(directory)).length;
  }

  it('leaves no temporary file of an upload that breaks off', async t => {
    const countEntries = await watchTemporaryDirectory(t);
    const upload = request(`${server.url}/media`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${employee.getAccessToken()}`,
        'content-type': 'multipart/form-data; boundary=part',
      },
    }).on('error', () => {});
    upload.write(
      '--part\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-1.4',
    );
    await waitUntil(async () => (await countEntries()) === 1);

    upload.destroy();

    assert.ok(await waitUntil(async () => (await countEntries()) === 0));
  });

  it('keeps a large upload in a temporary file only until it answers', async t => {
    const countEntries = await watchTemporaryDirectory(t);
    const saveFile = t.mock.method(
      server.context.mediaStore,
      'saveFile',
      countEntries,
    );

    await uploadReceipt(Buffer.concat([SAMPLE_PDF], 1024 * 1024));

    assert.equal(await saveFile.mock.calls[0]?.result, 1);
    assert.equal(await countEntries(), 0);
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

describe('a selfie as the app sends it', () => {
  const createSelfie = () => createImage(72, 96).jpeg({ quality: 95 });

  it('keeps its picture byte for byte, and nothing else', async () => {
    const tagged = await createSelfie()
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '12/1 58/1 0/1' } })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/"/>')
      .withIccProfile('srgb')
      .toBuffer();
    const comment = Buffer.from('\xff\xfe\0\x06note', 'latin1');
    const trailingImage = tagged;
    const selfie = Buffer.concat([
      tagged.subarray(0, 2),
      comment,
      tagged.subarray(2),
      trailingImage,
    ]);
    assert.deepEqual(
      await storeAndDownload(selfie, 'selfie'),
      await createSelfie().toBuffer(),
    );
  });

  it('loses a comment that follows its picture', async () => {
    const photo = await createSelfie().toBuffer();
    const comment = Buffer.from('\xff\xfe\0\x06note', 'latin1');
    const selfie = Buffer.concat([
      photo.subarray(0, -2),
      comment,
      photo.subarray(-2),
    ]);
    assert.equal(
      (await storeAndDownload(selfie, 'selfie')).includes('note'),
      false,
    );
  });

  it('is still turned upright when it has an orientation', async () => {
    const selfie = await createSelfie()
      .withMetadata({ orientation: 6 })
      .toBuffer();
    const stored = await storeAndDownload(selfie, 'selfie');
    assert.equal((await sharp(stored).metadata()).width, 96);
  });

  it('is refused when its picture breaks off', async () => {
    const selfie = (await createSelfie().toBuffer()).subarray(0, -20);
    assertError(
      await employee.upload('/media', selfie, { kind: 'selfie' }),
      415,
      'unsupported_media_type',
    );
  });
});

describe('the daily quota', () => {
  async function exhaustDocumentQuota() {
    const uploader = await company.addEmployee();
    await server.context.db.query(
      'UPDATE media SET quota_bytes = $1 WHERE path = $2',
      [DAILY_QUOTA_BYTES.documents, await uploader.uploadPhoto('receipt')],
    );
    return (kind: string) =>
      createJpeg().then(photo => uploader.upload('/media', photo, { kind }));
  }

  it('answers 429 with Retry-After', async () => {
    const uploadPhoto = await exhaustDocumentQuota();
    const response = await uploadPhoto('receipt');
    assertError(response, 429, 'upload_quota_exceeded');
    assert.equal(response.headers.get('retry-after'), '3600');
  });

  it('counts selfies apart from documents', async () => {
    const uploadPhoto = await exhaustDocumentQuota();
    assert.equal((await uploadPhoto('selfie')).status, 201);
  });

  it("counts no colleague's uploads", async () => {
    await exhaustDocumentQuota();
    assert.equal((await uploadReceipt(SAMPLE_PDF)).status, 201);
  });

  it('forgets an upload after 24 hours', async () => {
    const uploadPhoto = await exhaustDocumentQuota();
    server.clock.advanceTime(DAY_MS);
    assert.equal((await uploadPhoto('receipt')).status, 201);
  });
});

describe('a media disk that takes no file', () => {
  async function breakDisk(t: TestContext) {
    await breakDirectory(t, server.environment.MEDIA_DIR);
    const uploader = await company.addEmployee();
    const response = await uploader.upload('/media', SAMPLE_PDF, {
      kind: 'receipt',
    });
    assertError(response, 503, 'storage_unavailable');
    return uploader;
  }

  it('shows in /health, which still answers 200', async t => {
    await breakDisk(t);
    assert.deepEqual(await requireSuccess(server.anonymous.get('/health')), {
      status: 'degraded',
      problems: ['storage_unavailable'],
    });
  });

  it('uses up no quota', async t => {
    const { id } = await breakDisk(t);
    const { rowCount } = await server.context.db.query(
      'SELECT FROM media WHERE employee_id = $1',
      [id],
    );
    assert.equal(rowCount, 0);
  });

  it('leaves /health once a file is saved again', async () => {
    await employee.uploadPhoto('selfie');
    assert.deepEqual(await requireSuccess(server.anonymous.get('/health')), {
      status: 'ok',
    });
  });
});

describe('GET /media/{path}', () => {
  it("serves the uploader's admin", async () => {
    const response = await company.admin.get(
      `/admin/media/${await employee.uploadPhoto('selfie')}`,
    );
    assert.equal(response.headers.get('content-type'), 'image/jpeg');
  });

  it('cuts off a reader that stalls', async t => {
    const { path } = await requireSuccess(
      uploadReceipt(Buffer.concat([SAMPLE_PDF], MAX_MEDIA_BYTES)),
    );
    const { setTimeout } = ServerResponse.prototype;
    t.mock.method(
      ServerResponse.prototype,
      'setTimeout',
      function (
        this: ServerResponse,
        _timeoutMs: number,
        onTimeout: () => void,
      ) {
        return setTimeout.call(this, 100, onTimeout);
      },
    );

    const headers = { authorization: `Bearer ${employee.getAccessToken()}` };
    const download = request(
      `${server.url}/media/${path}`,
      { headers },
      response => response.pause(),
    ).end();
    t.after(() => download.destroy());

    const logLine = await waitUntil(() =>
      server.logLines.find(line => /media\/:path.*aborted/.test(line)),
    );
    assert.equal(JSON.parse(logLine).status, 200);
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

describe('a PDF receipt', () => {
  for (const [name, prefix, paddingBytes] of [
    ['a blank line before its header', '\r\n', 0],
    ['a byte order mark', '\uFEFF', 0],
    ['a blank line and a megabyte of padding', '\n', 1024 * 1024],
  ] as const) {
    it(`with ${name} is stored from its header`, async () => {
      const pdf = Buffer.concat([SAMPLE_PDF, Buffer.alloc(paddingBytes)]);
      const stored = await storeAndDownload(
        Buffer.concat([Buffer.from(prefix), pdf]),
      );
      assert.ok(stored.equals(pdf));
    });
  }

  for (const [name, file] of [
    ['after its header', SAMPLE_PDF.subarray(0, 9)],
    ['to 200 bytes', SAMPLE_PDF.subarray(0, 200)],
    ['after an earlier end marker', `${SAMPLE_PDF}\n4 0 obj <</Type`],
  ] as const) {
    it(`that is cut ${name} is refused`, async () => {
      assertError(await uploadReceipt(file), 415, 'unsupported_media_type');
    });
  }
});
