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
import { pushAnnouncement } from '../../core/push/push';
import { runWrite, type Write } from '../../core/writes/run-write';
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

/** A scheduled announcement enters the change feed only when it is published. */
function recordAnnouncementChange(
  write: Write,
  { id, isScheduled }: { id: string; isScheduled: boolean },
  action: string,
  details: object,
): void {
  write.recordAudit({ entity: 'announcement', id, action, details });
  if (!isScheduled) {
    write.publishChange({ entity: 'announcement', id, employeeId: null });
  }
}

export async function createAnnouncement(
  context: Context,
  actor: AdminActor,
  newAnnouncement: NewAnnouncement,
): Promise<CompanyAnnouncement> {
  const nowMs = context.clock.now();
  const requestedMs = new Date(newAnnouncement.published_at ?? nowMs).getTime();
  const publication = planPublication(requestedMs, nowMs);
  const { isScheduled } = publication;

  const announcement = await runWrite(context, actor, async write => {
    const inserted = await insertAnnouncement(
      write.db,
      actor,
      newAnnouncement,
      publication,
    );
    recordAnnouncementChange(
      write,
      { id: inserted.id, isScheduled },
      'create',
      newAnnouncement,
    );
    return inserted;
  });
  if (!isScheduled) {
    pushAnnouncement(context, actor.companyId, announcement.id);
  }
  return announcement;
}

export function updateAnnouncement(
  context: Context,
  actor: AdminActor,
  id: string,
  patch: AnnouncementPatch,
): Promise<CompanyAnnouncement> {
  return runWrite(context, actor, async write => {
    const { is_scheduled: isScheduled, ...announcement } = requireRecord(
      await patchAnnouncement(write.db, actor.companyId, id, patch),
      'announcement',
    );
    recordAnnouncementChange(write, { id, isScheduled }, 'update', patch);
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
      write.publishChange({ entity: 'announcement', id, employeeId });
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
    write.publishChange({ entity: 'announcement', id, employeeId });
  });
}
