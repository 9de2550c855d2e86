import { findPublicationTimeViolation } from '@muster/domain/announcements/publication-time';
import type {
  Announcement,
  AnnouncementPatch,
  CompanyAnnouncement,
  NewAnnouncement,
} from '@muster/domain/announcements/schemas';
import type { AdminActor, EmployeeActor } from '../auth/actors';
import type { Context } from '../context';
import type { Database } from '../db/query';
import { assertNoViolation, requireRecord } from '../errors';
import { runWrite } from '../writes/run-write';
import {
  findAnnouncement,
  insertReadMark,
  insertReadMarksUpTo,
} from './feed-queries';
import { pushAnnouncement } from './push';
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

export async function createAnnouncement(
  context: Context,
  actor: AdminActor,
  newAnnouncement: NewAnnouncement,
): Promise<CompanyAnnouncement> {
  const nowMs = context.clock.now();
  const requestedMs = new Date(newAnnouncement.published_at ?? nowMs).getTime();
  assertNoViolation(findPublicationTimeViolation(requestedMs, nowMs));
  const publishedAt = new Date(Math.min(requestedMs, nowMs));

  const announcement = await runWrite(context, actor, async write => {
    const inserted = await insertAnnouncement(
      write.db,
      actor,
      newAnnouncement,
      publishedAt,
    );
    write.recordChange({
      entity: 'announcement',
      id: inserted.id,
      employeeId: null,
      action: 'create',
      details: newAnnouncement,
    });
    return inserted;
  });
  pushAnnouncement(context, actor.companyId, announcement.id);
  return announcement;
}

export function updateAnnouncement(
  context: Context,
  actor: AdminActor,
  id: string,
  patch: AnnouncementPatch,
): Promise<CompanyAnnouncement> {
  return runWrite(context, actor, async write => {
    const announcement = requireRecord(
      await patchAnnouncement(write.db, actor.companyId, id, patch),
      'announcement',
    );
    write.recordChange({
      entity: 'announcement',
      id,
      employeeId: null,
      action: 'update',
      details: patch,
    });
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
