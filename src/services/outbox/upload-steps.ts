import { MAX_BATCH_SIZE, type BatchResult } from '@muster/domain/api/batch';
import { healthEndpoints } from '@muster/domain/health/endpoints';
import { mediaEndpoints } from '@muster/domain/media/endpoints';
import { punchEndpoints } from '@muster/domain/punches/endpoints';
import { toIsoInstant } from '@muster/domain/time/calendar';
import { trackingEndpoints } from '@muster/domain/tracking/endpoints';
import type { Device } from '../../device/device';
import type { CorrectedClock } from '../clock/corrected-clock';
import { ApiError, hasStatus } from '../http/api-error';
import type { HttpClient } from '../http/http-client';
import { isQueued, type OutboxPunch } from './outbox-format';
import type { PointQueue } from './point-queue';
import type { PunchQueue } from './punch-queue';
import { deleteSelfieFile } from './selfie-file';

const MAX_SELFIE_UPLOADS = 3;

/** Statuses that refuse the file itself, which no retry changes. */
const FILE_REFUSAL_STATUSES = [413, 415, 422];

export interface UploadContext {
  device: Device;
  clock: CorrectedClock;
  http: HttpClient;
  punchQueue: PunchQueue;
  pointQueue: PointQueue;
  /** Aborts when the session of the queues' owner ends. */
  signal: AbortSignal;
  onPointsRefused(): void;
}

function findResult(results: BatchResult[], id: string): BatchResult {
  const result = results.find(candidate => candidate.id === id);
  if (!result) {
    throw new ApiError({
      code: 'unexpected_response',
      message: `The batch response has no result for id ${id}.`,
    });
  }
  return result;
}

/** A punch whose selfie is lost or refused is sent without it, for the server to judge. */
async function uploadSelfie(
  { device, http, punchQueue, signal }: UploadContext,
  punch: OutboxPunch,
  selfieFile: string,
): Promise<void> {
  const hasFile = await device.files.hasFile(selfieFile);
  if (signal.aborted) {
    return;
  }
  if (!hasFile) {
    punchQueue.updatePunch({ ...punch, selfieFile: null });
    return;
  }
  try {
    const { path } = await http.upload(
      mediaEndpoints.uploadMedia,
      { kind: 'selfie' },
      { path: selfieFile, name: 'selfie.jpg', mime: 'image/jpeg' },
    );
    punchQueue.updatePunch({
      ...punch,
      record: { ...punch.record, selfie_path: path },
      selfieUploadCount: punch.selfieUploadCount + 1,
    });
  } catch (error) {
    if (!hasStatus(error, ...FILE_REFUSAL_STATUSES)) {
      throw error;
    }
    await deleteSelfieFile(device.files, selfieFile);
    punchQueue.updatePunch({ ...punch, selfieFile: null });
  }
}

async function applyPunchResult(
  { device, clock, punchQueue }: UploadContext,
  punch: OutboxPunch,
  { status, code = 'invalid_record' }: BatchResult,
): Promise<void> {
  const { selfieFile } = punch;
  const rejectionCode = status === 'rejected' ? code : null;
  if (
    rejectionCode === 'selfie_not_found' &&
    selfieFile &&
    punch.selfieUploadCount < MAX_SELFIE_UPLOADS
  ) {
    punchQueue.updatePunch({
      ...punch,
      record: { ...punch.record, selfie_path: null },
    });
    return;
  }
  // The file goes first. A kill in between then repeats the punch, which the
  // server ignores, and leaves no photo that nothing refers to.
  await deleteSelfieFile(device.files, selfieFile);
  punchQueue.updatePunch({
    ...punch,
    selfieFile: null,
    answer: {
      answeredAt: clock.now(),
      correctionMs: punch.record.clock_offset_ms ?? 0,
      rejectionCode,
    },
  });
}

async function uploadPunches(
  context: UploadContext,
  punches: OutboxPunch[],
): Promise<void> {
  const { results } = await context.http.request(punchEndpoints.uploadPunches, {
    body: {
      sent_at: toIsoInstant(context.device.clock.now()),
      punches: punches.map(punch => punch.record),
    },
  });
  await Promise.all(
    punches.map(punch =>
      applyPunchResult(context, punch, findResult(results, punch.record.id)),
    ),
  );
}

async function uploadPoints({
  device,
  clock,
  http,
  pointQueue,
  onPointsRefused,
}: UploadContext): Promise<void> {
  const points = pointQueue.readBatch();
  if (points.length === 0) {
    return;
  }
  const { results } = await http.request(trackingEndpoints.uploadPoints, {
    body: {
      sent_at: toIsoInstant(device.clock.now()),
      points: points.map(({ record, stamp }) => ({
        ...record,
        ...clock.getTiming(stamp),
      })),
    },
  });
  points.forEach(point => findResult(results, point.record.id));
  pointQueue.removePoints(points);
  if (results.some(result => result.status === 'rejected')) {
    onPointsRefused();
  }
}

/**
 * Sends the one request that is due: a selfie, else a batch of punches, else a
 * batch of points, which the server accepts only after their "in".
 */
export async function runUploadStep(context: UploadContext): Promise<void> {
  // The first response after a reboot verifies the time of the records since.
  if (!context.clock.isAnchored()) {
    await context.http.request(healthEndpoints.getHealth, {});
    return;
  }
  context.punchQueue.updateTimings();
  const punches = context.punchQueue
    .getPunches()
    .filter(isQueued)
    .slice(0, MAX_BATCH_SIZE);
  for (const punch of punches) {
    if (punch.selfieFile && !punch.record.selfie_path) {
      return uploadSelfie(context, punch, punch.selfieFile);
    }
  }
  return punches.length > 0
    ? uploadPunches(context, punches)
    : uploadPoints(context);
}
