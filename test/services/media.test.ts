import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sendClaim } from '../../src/services/expenses/claim-requests';
import {
  buildUploadQuery,
  importAttachment,
} from '../../src/services/media/attachments';
import { loadMediaFile } from '../../src/services/media/media-cache';
import { SAMPLE_JPEG } from '../stand-ins/fake-media';
import { startPhoneFixture } from './support/phone-fixture';

const { server, startSignedInPhone } = await startPhoneFixture();

test('a receipt that the server no longer has is uploaded again', async t => {
  const { phone, employee } = await startSignedInPhone(t);
  const { services, device } = phone;
  const receipt = await importAttachment(device.files, {
    name: 'taxi.jpg',
    mime: 'image/jpeg',
    uri: device.files.createTemporaryFile(SAMPLE_JPEG),
  });
  const upload = await services.queryClient.fetchQuery(
    buildUploadQuery(services, 'receipt', receipt),
  );
  await server.context.db.query('DELETE FROM media WHERE path = $1', [
    upload.path,
  ]);

  await sendClaim(services, randomUUID(), undefined, {
    date: '2027-02-01',
    category: 'travel',
    amount: '450',
    currency: 'INR',
    description: '',
    receipts: [receipt],
    status: 'submitted',
  });

  const { body } = await employee.get('/expense-claims');
  assert.notEqual(body.items[0].receipt_paths[0], upload.path);
});

test('a downloaded receipt opens offline after a restart', async t => {
  const { phone, employee } = await startSignedInPhone(t);
  const path = await employee.uploadPhoto('receipt');
  const uri = await loadMediaFile(phone.services, path);

  await phone.restartApp(phone.goOffline);

  assert.equal(await loadMediaFile(phone.services, path), uri);
});
