import type { BatchResult } from '@muster/domain/api/batch';
import type { ArchivedPunch } from './outbox-format';
import {
  MAX_SELFIE_UPLOADS,
  findResult,
  sendPunches,
  sendSelfie,
  type UploadContext,
} from './upload-requests';

export function getStepAfter(
  result: BatchResult,
  {
    selfieFile,
    selfieUploadCount,
  }: Pick<ArchivedPunch, 'selfieFile' | 'selfieUploadCount'>,
): ArchivedPunch['nextStep'] {
  return result.selfie_missing &&
    selfieFile &&
    selfieUploadCount < MAX_SELFIE_UPLOADS
    ? 'upload_selfie'
    : null;
}

export async function uploadArchivedSelfie(
  context: UploadContext,
  punch: ArchivedPunch,
): Promise<void> {
  const path = await sendSelfie(context, punch.selfieFile);
  context.archive.savePunch({
    ...punch,
    record: { ...punch.record, selfie_path: path },
    selfieUploadCount: punch.selfieUploadCount + 1,
    nextStep: path === null ? null : 'attach_selfie',
  });
}

/** The server stores those that it lacks, and attaches each selfie that it lacks. */
export async function resendArchivedPunches(
  context: UploadContext,
  punches: ArchivedPunch[],
): Promise<void> {
  const results = await sendPunches(
    context,
    punches.map(({ record, selfieFile }) => ({
      ...record,
      selfie_pending: selfieFile !== null,
    })),
  );
  for (const punch of punches) {
    const nextStep = getStepAfter(findResult(results, punch.record.id), punch);
    context.archive.savePunch({ ...punch, nextStep });
  }
}
