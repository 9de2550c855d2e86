import { randomUUID } from 'node:crypto';
import { reviseSite } from '@muster/domain/sites/areas';
import type { NewSite, Site, WorkSite } from '@muster/domain/sites/schemas';
import type { AdminActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import { mapConstraintErrors } from '../../core/db/errors';
import { findUnknownId } from '../../core/db/references';
import {
  createConflictError,
  createUnknownReferenceError,
  requireRecord,
} from '../../core/errors';
import { applyPatch } from '../../core/writes/apply-patch';
import { runWrite, type Write } from '../../core/writes/run-write';
import { lockSite, upsertSite } from './queries';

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
  const unknownId = await findUnknownId(db, actor.companyId, 'sites', siteIds);
  if (unknownId) {
    throw createUnknownReferenceError('site', unknownId, field);
  }
}

function saveSite(
  write: Write,
  site: WorkSite,
  action: string,
  details: object,
): Promise<Site> {
  write.recordChange(
    'site',
    { id: site.id, employee_id: null },
    action,
    details,
  );
  return mapConstraintErrors(
    upsertSite(write.db, write.actor.companyId, site),
    CONSTRAINT_ERRORS,
  );
}

export function createSite(
  context: Context,
  actor: AdminActor,
  newSite: NewSite,
): Promise<Site> {
  return runWrite(context, actor, write => {
    const site = { ...newSite, id: randomUUID(), earlier_areas: [] };
    return saveSite(write, site, 'create', newSite);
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
    return saveSite(write, revised, 'update', patch);
  });
}
