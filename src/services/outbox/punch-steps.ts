import type { BatchResult } from '@muster/domain/api/batch';
import { getErrorCode } from '../../utils/error-code';
import { getStepAfter } from './archive-steps';
import { FORMAT_VERSION, type OutboxPunch } from './outbox-format';
import { deleteSelfieFile } from './selfie-file';
import {
  MAX_SELFIE_UPLOADS,
  findResult,
  sendPunches,
  sendSelfie,
  type UploadContext,
} from './upload-requests';

/** Failures of a file's upload that a punch by itself does not meet. */
const DEFERRAL_CODES = [
  'network_timeout',
  'server_busy',
  'storage_unavailable',
  'upload_quota_exceeded',
];

/**
 * A punch whose selfie is lost or refused is sent without it, for the server to
 * judge. One whose selfie cannot be stored now is sent ahead of it.
 */
export async function uploadQueuedSelfie(
  context: UploadContext,
  punch: OutboxPunch,
): Promise<void> {
  const { punchQueue } = context;
  const { record, selfieFile, selfieUploadCount } = punch;
  try {
    const path = await sendSelfie(context, selfieFile);
    punchQueue.updatePunch({
      ...punch,
      record: { ...record, selfie_path: path },
      selfieFile: path === null ? null : selfieFile,
      selfieUploadCount: selfieUploadCount + 1,
    });
  } catch (error) {
    if (!DEFERRAL_CODES.includes(getErrorCode(error) ?? '')) {
      throw error;
    }
    punchQueue.updatePunch({
      ...punch,
      record: { ...record, selfie_pending: true },
    });
  }
}

async function applyPunchResult(
  { device, clock, punchQueue, archive }: UploadContext,
  punch: OutboxPunch,
  result: BatchResult,
): Promise<void> {
  const { record, selfieFile, selfieUploadCount } = punch;
  const { status, code = 'invalid_record' } = result;
  const rejectionCode = status === 'rejected' ? code : null;
  if (
    rejectionCode === 'selfie_not_found' &&
    selfieFile &&
    selfieUploadCount < MAX_SELFIE_UPLOADS
  ) {
    punchQueue.updatePunch({
      ...punch,
      record: { ...record, selfie_path: null },
    });
    return;
  }

  // The answer is stored last. A kill before it repeats the punch, which the
  // server ignores, and leaves no photo that nothing refers to.
  const answeredAt = clock.now();
  // The server stores a punch that is out of order, because it may count later.
  if (rejectionCode === null || rejectionCode === 'punch_order') {
    archive.savePunch({
      version: FORMAT_VERSION,
      record,
      selfieFile,
      selfieUploadCount,
      answeredAt,
      nextStep: getStepAfter(result, punch),
    });
  } else {
    await deleteSelfieFile(device.files, selfieFile);
  }
  punchQueue.updatePunch({
    ...punch,
    selfieFile: null,
    answer: {
      answeredAt,
      correctionMs: record.clock_offset_ms ?? 0,
      rejectionCode,
    },
  });
}

export async function uploadQueuedPunches(
  context: UploadContext,
  punches: OutboxPunch[],
): Promise<void> {
  const results = await sendPunches(
    context,
    punches.map(punch => punch.record),
  );
  await Promise.all(
    punches.map(punch =>
      applyPunchResult(context, punch, findResult(results, punch.record.id)),
    ),
  );
  await context.archive.removeExpiredPunches(context.clock.now());
}
