import { MAX_BATCH_SIZE } from '@muster/domain/api/batch';
import { healthEndpoints } from '@muster/domain/health/endpoints';
import { trackingEndpoints } from '@muster/domain/tracking/endpoints';
import { toIsoInstant } from '@muster/domain/time/calendar';
import { resendArchivedPunches, uploadArchivedSelfie } from './archive-steps';
import { isQueued, type OutboxPunch } from './outbox-format';
import { uploadQueuedPunches, uploadQueuedSelfie } from './punch-steps';
import { findResult, type UploadContext } from './upload-requests';

/** The first response after a reboot, of any status, verifies the time of the records since. */
async function anchorClock({ clock, http }: UploadContext): Promise<void> {
  try {
    await http.request(healthEndpoints.getHealth, {});
  } catch (error) {
    if (!clock.isAnchored()) {
      throw error;
    }
  }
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

function isWaitingForSelfie({ record, selfieFile }: OutboxPunch): boolean {
  return selfieFile !== null && !record.selfie_path && !record.selfie_pending;
}

/**
 * Sends the one request that is due. The server accepts an "out" or a point
 * only after its "in", and a selfie that follows its punch holds up nothing.
 */
export function runUploadStep(context: UploadContext): Promise<void> {
  const { archive, clock, pointQueue, punchQueue } = context;
  if (!clock.isAnchored()) {
    return anchorClock(context);
  }

  const resends = archive
    .getPunches()
    .filter(
      ({ nextStep }) => nextStep === 'resend' || nextStep === 'attach_selfie',
    );
  if (resends.length > 0) {
    return resendArchivedPunches(context, resends.slice(0, MAX_BATCH_SIZE));
  }

  punchQueue.updateTimings();
  const queued = punchQueue
    .getPunches()
    .filter(isQueued)
    .slice(0, MAX_BATCH_SIZE);
  if (queued.length > 0) {
    const waiting = queued.find(isWaitingForSelfie);
    return waiting
      ? uploadQueuedSelfie(context, waiting)
      : uploadQueuedPunches(context, queued);
  }

  const lateSelfie = archive
    .getPunches()
    .find(({ nextStep }) => nextStep === 'upload_selfie');
  return lateSelfie && pointQueue.countPoints() === 0
    ? uploadArchivedSelfie(context, lateSelfie)
    : uploadPoints(context);
}
