import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test, type TestContext } from 'node:test';
import type { ClaimFormValues } from '@muster/domain/expenses/form-schema';
import { MAX_MEDIA_BYTES } from '@muster/domain/media/schemas';
import { waitUntil } from '../../server/test/support/wait-until';
import {
  deleteDraft,
  sendClaim,
} from '../../src/services/expenses/claim-requests';
import { createReceiptQueue } from '../../src/services/expenses/receipt-queue';
import { deleteUnsentClaim } from '../../src/services/expenses/unsent-claim';
import { loadMediaFile } from '../../src/services/media/media-cache';
import { SAMPLE_JPEG } from '../stand-ins/fake-media';
import { startPhoneFixture } from './support/phone-fixture';

const DRAFT: ClaimFormValues = {
  date: '2027-02-01',
  category: 'travel',
  amount: '450',
  currency: 'INR',
  description: '',
  receiptKeys: [],
  status: 'draft',
};

const { server, startSignedInPhone } = await startPhoneFixture();

async function startQueue(testContext: TestContext) {
  const { phone, employee } = await startSignedInPhone(testContext);
  const id = randomUUID();
  const queue = createReceiptQueue(phone.services, id, []);
  testContext.after(queue.start());
  return {
    phone,
    queue,
    employee,
    id,
    saveClaim: (values: ClaimFormValues) =>
      sendClaim(
        phone.services.http,
        { id, isNew: true, receiptQueue: queue },
        {
          ...values,
          receiptKeys: queue.getState().receipts.map(({ key }) => key),
        },
      ),
    pickFile: (name: string, content = SAMPLE_JPEG) => ({
      name,
      mime: 'image/jpeg',
      sizeBytes: content.length,
      uri: phone.device.files.createTemporaryFile(content),
    }),
    finishUploads: () =>
      queue.finishUploads(queue.getState().receipts.map(({ key }) => key)),
    waitForStatus: (status: string) =>
      waitUntil(() => queue.getState().receipts[0]?.status === status),
  };
}

describe('the receipt queue', () => {
  test('uploads a file picked offline when the network returns', async t => {
    const { phone, queue, pickFile, waitForStatus } = await startQueue(t);
    phone.goOffline();
    await queue.addFiles([pickFile('taxi.jpg')]);
    await waitForStatus('failed');

    phone.goOnline();

    await waitForStatus('uploaded');
    assert.equal(phone.proxy.listRequests('/media').length, 1);
  });

  test('retries a failed upload when the claim is saved', async t => {
    const { phone, queue, pickFile, waitForStatus, finishUploads } =
      await startQueue(t);
    phone.proxy.injectFault('/media', 'drop_request', 1);
    await queue.addFiles([pickFile('taxi.jpg')]);
    await waitForStatus('failed');

    assert.equal((await finishUploads()).length, 1);
  });

  test('blocks the save while an upload keeps failing', async t => {
    const { phone, queue, pickFile, finishUploads } = await startQueue(t);
    phone.proxy.injectFault('/media', 'drop_request');
    await queue.addFiles([pickFile('taxi.jpg')]);

    await assert.rejects(finishUploads(), { code: 'receipt_not_uploaded' });
  });

  test('uploads a receipt again when the server no longer has it', async t => {
    const { employee, queue, pickFile, finishUploads, saveClaim } =
      await startQueue(t);
    await queue.addFiles([pickFile('taxi.jpg')]);
    const [deletedPath] = await finishUploads();
    await server.context.db.query('DELETE FROM media WHERE path = $1', [
      deletedPath,
    ]);

    await saveClaim({ ...DRAFT, status: 'submitted' });

    const { body } = await employee.get('/expense-claims');
    assert.notEqual(body.items[0].receipt_paths[0], deletedPath);
  });

  test('names a file over 10 MB', async t => {
    const { queue, pickFile } = await startQueue(t);

    await queue.addFiles([
      pickFile('scan.jpg', Buffer.alloc(MAX_MEDIA_BYTES + 1)),
    ]);

    assert.deepEqual(queue.getState(), {
      receipts: [],
      rejections: [{ name: 'scan.jpg', reason: 'tooLarge' }],
    });
  });

  test('names a file whose bytes the server refuses', async t => {
    const { queue, pickFile } = await startQueue(t);

    await queue.addFiles([pickFile('notes.jpg', Buffer.from('plain text'))]);

    await waitUntil(() => queue.getState().receipts.length === 0);
    assert.deepEqual(queue.getState().rejections, [
      { name: 'notes.jpg', reason: 'wrongType' },
    ]);
  });

  test('names the sixth file', async t => {
    const { queue, pickFile, finishUploads } = await startQueue(t);

    await queue.addFiles(
      [1, 2, 3, 4, 5, 6].map(number => pickFile(`${number}.jpg`)),
    );

    assert.equal((await finishUploads()).length, 5);
    assert.deepEqual(queue.getState().rejections, [
      { name: '6.jpg', reason: 'tooMany' },
    ]);
  });

  test('leaves no file on the phone once its claim is deleted', async t => {
    const { phone, queue, pickFile, finishUploads, id } = await startQueue(t);
    await queue.addFiles([pickFile('taxi.jpg')]);
    await finishUploads();

    deleteUnsentClaim(phone.services, id);

    const { storedFiles, temporaryFiles } = phone.device.files;
    assert.deepEqual([...storedFiles.keys(), ...temporaryFiles.keys()], []);
  });
});

describe('after a lost response', () => {
  test('submitting a claim that was saved as a draft submits it', async t => {
    const { phone, employee, queue, pickFile, saveClaim } = await startQueue(t);
    phone.proxy.injectFault('/expense-claims', 'drop_response', 1);
    await assert.rejects(saveClaim(DRAFT));
    await queue.addFiles([pickFile('taxi.jpg')]);

    await saveClaim({ ...DRAFT, status: 'submitted' });

    const { body } = await employee.get('/expense-claims');
    assert.equal(body.items.length, 1);
    assert.equal(body.items[0].status, 'submitted');
  });

  test('an edit of a claim that was submitted is reported as not saved', async t => {
    const { phone, queue, pickFile, saveClaim } = await startQueue(t);
    await queue.addFiles([pickFile('taxi.jpg')]);
    phone.proxy.injectFault('/expense-claims', 'drop_response', 1);
    await assert.rejects(saveClaim({ ...DRAFT, status: 'submitted' }));

    const result = await saveClaim({
      ...DRAFT,
      status: 'submitted',
      amount: '540',
    });

    assert.deepEqual(result, { isEarlierAttempt: true });
  });

  test('discarding the draft again succeeds', async t => {
    const { phone, id, saveClaim } = await startQueue(t);
    const { http } = phone.services;
    await saveClaim(DRAFT);
    phone.proxy.injectFault(`/expense-claims/${id}`, 'drop_response', 1);
    await assert.rejects(deleteDraft(http, id));

    await assert.doesNotReject(deleteDraft(http, id));
  });
});

test('a downloaded receipt opens offline after a restart', async t => {
  const { phone, employee } = await startSignedInPhone(t);
  const path = await employee.uploadPhoto('receipt');
  const uri = await loadMediaFile(phone.services, path);

  await phone.restartApp(phone.goOffline);

  assert.equal(await loadMediaFile(phone.services, path), uri);
});
