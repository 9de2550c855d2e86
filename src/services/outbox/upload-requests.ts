import type { BatchResult } from '@muster/domain/api/batch';
import { mediaEndpoints } from '@muster/domain/media/endpoints';
import { punchEndpoints } from '@muster/domain/punches/endpoints';
import { toIsoInstant } from '@muster/domain/time/calendar';
import type { Device } from '../../device/device';
import type { CorrectedClock } from '../clock/corrected-clock';
import {
  ApiError,
  createSessionEndedError,
  hasStatus,
} from '../http/api-error';
import type { HttpClient } from '../http/http-client';
import type { OutboxPunch } from './outbox-format';
import type { PointQueue } from './point-queue';
import type { PunchArchive } from './punch-archive';
import type { PunchQueue } from './punch-queue';
import { deleteSelfieFile } from './selfie-file';

/** Ends the repetition when the server keeps losing an upload. */
export const MAX_SELFIE_UPLOADS = 3;

/** Statuses that refuse the file itself, which no retry changes. */
const FILE_REFUSAL_STATUSES = [413, 415, 422];

export interface UploadContext {
  device: Device;
  clock: CorrectedClock;
  http: HttpClient;
  punchQueue: PunchQueue;
  pointQueue: PointQueue;
  archive: PunchArchive;
  /** Aborts when the session of the queues' owner ends. */
  signal: AbortSignal;
  onPointsRefused(): void;
}

export function findResult(results: BatchResult[], id: string): BatchResult {
  const result = results.find(candidate => candidate.id === id);
  if (!result) {
    throw new ApiError({
      code: 'unexpected_response',
      message: `The batch response has no result for id ${id}.`,
    });
  }
  return result;
}

/** Resolves with the server's path, or with null when the file is lost or refused. */
export async function sendSelfie(
  { device, http, signal }: UploadContext,
  selfieFile: string | null,
): Promise<string | null> {
  if (!selfieFile || !(await device.files.hasFile(selfieFile))) {
    return null;
  }
  if (signal.aborted) {
    throw createSessionEndedError();
  }
  try {
    const { path } = await http.upload(
      mediaEndpoints.uploadMedia,
      { kind: 'selfie' },
      { path: selfieFile, name: 'selfie.jpg', mime: 'image/jpeg' },
    );
    return path;
  } catch (error) {
    if (!hasStatus(error, ...FILE_REFUSAL_STATUSES)) {
      throw error;
    }
    await deleteSelfieFile(device.files, selfieFile);
    return null;
  }
}

export async function sendPunches(
  { device, http }: UploadContext,
  records: OutboxPunch['record'][],
): Promise<BatchResult[]> {
  const { results } = await http.request(punchEndpoints.uploadPunches, {
    body: { sent_at: toIsoInstant(device.clock.now()), punches: records },
  });
  return results;
}
