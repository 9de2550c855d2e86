import { reviseSite } from '@muster/domain/sites/areas';
import type { NewSite, Site } from '@muster/domain/sites/schemas';
import type { AdminActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import { mapConstraintErrors } from '../../core/db/errors';
import {
  createConflictError,
  createUnknownReferenceError,
  requireRecord,
} from '../../core/errors';
import { applyPatch } from '../../core/writes/apply-patch';
import { runWrite, type Write } from '../../core/writes/run-write';
import {
  findUnknownSite,
  insertSite,
  lockSite,
  updateSiteRow,
} from './queries';

const CONSTRAINT_ERRORS = {
  sites_name_key: () =>
    createConflictError({
      code: 'site_name_taken',
      message: 'Another site has this name.',
      field: 'name',
    }),
};

/** Throws a 404 that names `field` and one of `siteIds` that is not the company's. */
export async function assertSitesExist(
  { db, actor }: Write,
  siteIds: string[],
  field: string,
): Promise<void> {
  if (siteIds.length === 0) {
    return;
  }
  const unknown = await findUnknownSite(db, actor.companyId, [
    ...new Set(siteIds),
  ]);
  if (unknown) {
    throw createUnknownReferenceError('site', unknown.id, field);
  }
}

export function createSite(
  context: Context,
  actor: AdminActor,
  newSite: NewSite,
): Promise<Site> {
  return runWrite(context, actor, async write => {
    const site = await mapConstraintErrors(
      insertSite(write.db, actor.companyId, newSite),
      CONSTRAINT_ERRORS,
    );
    write.recordChange({
      entity: 'site',
      id: site.id,
      employeeId: null,
      action: 'create',
      details: newSite,
    });
    return site;
  });
}

export function updateSite(
  context: Context,
  actor: AdminActor,
  id: string,
  patch: Partial<NewSite>,
): Promise<Site> {
  return runWrite(context, actor, async write => {
    const previous = requireRecord(
      await lockSite(write.db, actor.companyId, id),
      'site',
    );
    const revised = reviseSite(
      previous,
      applyPatch(previous, patch),
      write.now.getTime(),
    );
    const site = await mapConstraintErrors(
      updateSiteRow(write.db, revised),
      CONSTRAINT_ERRORS,
    );
    write.recordChange({
      entity: 'site',
      id,
      employeeId: null,
      action: 'update',
      details: patch,
    });
    return site;
  });
}
