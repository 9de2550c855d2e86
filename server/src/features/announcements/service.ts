import { isDeepStrictEqual } from 'node:util';
import { planPublication } from '@muster/domain/announcements/publication';
import type {
  Announcement,
  AnnouncementPatch,
  CompanyAnnouncement,
  NewAnnouncement,
} from '@muster/domain/announcements/schemas';
import type { AdminActor, EmployeeActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import type { Database } from '../../core/db/query';
import { requireRecord } from '../../core/errors';
import {
  pushAnnouncement,
  type AnnouncementDelivery,
} from '../../core/push/push';
import { runWrite, type Write } from '../../core/writes/run-write';
import { assertSitesExist } from '../sites/service';
import { listDeliveryChanges, planDelivery } from './audience';
import {
  findAnnouncement,
  insertReadMark,
  insertReadMarksUpTo,
} from './feed-queries';
import {
  findCompanyAnnouncement,
  insertAnnouncement,
  patchAnnouncement,
} from './queries';

export async function getAnnouncement(
  db: Database,
  employeeId: string,
  id: string,
) {
  return requireRecord(
    await findAnnouncement(db, employeeId, id),
    'announcement',
  );
}

export async function getCompanyAnnouncement(
  db: Database,
  companyId: string,
  id: string,
) {
  return requireRecord(
    await findCompanyAnnouncement(db, companyId, id),
    'announcement',
  );
}

async function publishToAudience(
  write: Write,
  announcement: CompanyAnnouncement,
): Promise<AnnouncementDelivery> {
  const delivery = await planDelivery(write.db, announcement);
  for (const { entity, id, employeeId } of listDeliveryChanges(delivery)) {
    write.publishChange(entity, { id, employee_id: employeeId });
  }
  return delivery;
}

/** A scheduled announcement enters the change feed only when it is published. */
export async function createAnnouncement(
  context: Context,
  actor: AdminActor,
  newAnnouncement: NewAnnouncement,
): Promise<CompanyAnnouncement> {
  const nowMs = context.clock.now();
  const requestedMs = new Date(newAnnouncement.published_at ?? nowMs).getTime();
  const publication = planPublication(requestedMs, nowMs);

  const result = await runWrite(context, actor, async write => {
    await assertSitesExist(write, newAnnouncement.site_ids ?? [], 'site_ids');
    const announcement = await insertAnnouncement(
      write.db,
      actor,
      newAnnouncement,
      publication,
    );
    write.recordAudit(
      'announcement',
      { id: announcement.id, employee_id: null },
      'create',
      newAnnouncement,
    );
    const delivery = publication.isScheduled
      ? null
      : await publishToAudience(write, announcement);
    return { announcement, delivery };
  });
  if (result.delivery) {
    pushAnnouncement(context, result.delivery);
  }
  return result.announcement;
}

export function updateAnnouncement(
  context: Context,
  actor: AdminActor,
  id: string,
  patch: AnnouncementPatch,
): Promise<CompanyAnnouncement> {
  return runWrite(context, actor, async write => {
    const previous = await getCompanyAnnouncement(
      write.db,
      actor.companyId,
      id,
    );
    await assertSitesExist(write, patch.site_ids ?? [], 'site_ids');
    const { is_scheduled: isScheduled, ...announcement } = requireRecord(
      await patchAnnouncement(write.db, actor.companyId, id, patch),
      'announcement',
    );
    write.recordAudit(
      'announcement',
      { id, employee_id: null },
      'update',
      patch,
    );
    if (isScheduled) {
      return announcement;
    }
    await publishToAudience(write, announcement);
    if (!isDeepStrictEqual(previous.site_ids, announcement.site_ids)) {
      // The phones of the former audience must drop their copies.
      await publishToAudience(write, previous);
    }
    return announcement;
  });
}

export function markAnnouncementRead(
  context: Context,
  actor: EmployeeActor,
  id: string,
): Promise<Announcement> {
  const { employeeId } = actor;
  return runWrite(context, actor, async write => {
    const announcement = await getAnnouncement(write.db, employeeId, id);
    if (!announcement.read) {
      await insertReadMark(write.db, employeeId, id, write.now);
      write.publishChange('announcement', { id, employee_id: employeeId });
    }
    return { ...announcement, read: true };
  });
}

export function markAnnouncementsReadUpTo(
  context: Context,
  actor: EmployeeActor,
  newestId: string,
): Promise<void> {
  const { employeeId } = actor;
  return runWrite(context, actor, async write => {
    const { id } = await getAnnouncement(write.db, employeeId, newestId);
    await insertReadMarksUpTo(write.db, employeeId, id, write.now);
    write.publishChange('announcement', { id, employee_id: employeeId });
  });
}
