import type { PunchType } from '@muster/domain/punches/schemas';
import { toIsoInstant } from '@muster/domain/time/calendar';
import { v4 as createUuid } from 'uuid';
import type { Services } from '../types';
import type { PunchEvidence } from './evidence';

/** Writes one punch to the outbox, however often `savePunch` is called. */
export function createPunchWriter(
  { device, outbox, offlineStore }: Services,
  type: PunchType,
) {
  const id = createUuid();
  let latestWrite = Promise.resolve();

  function savePunch({ selfie, fix, siteId }: PunchEvidence): Promise<void> {
    latestWrite = outbox.addPunch(
      {
        id,
        type,
        taken_at: toIsoInstant(device.clock.now()),
        lat: fix?.lat,
        lng: fix?.lng,
        accuracy_m: fix?.accuracyMeters,
        mocked: fix?.isMocked,
        site_id: siteId,
        attendance_mode: offlineStore.getProfile()?.company.attendance_mode,
      },
      selfie?.uri,
    );
    return latestWrite;
  }

  /** Waits for a write in progress, which may still be copying the file. */
  async function deleteSelfie(uri: string): Promise<void> {
    await Promise.allSettled([latestWrite]);
    await device.files
      .deleteTemporaryFile(uri)
      .catch(error => console.warn('Deleting a selfie file failed.', error));
  }

  return { savePunch, deleteSelfie };
}
