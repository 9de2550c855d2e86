import type { PageQuery } from '@muster/domain/api/pagination';
import {
  type Site,
  type WorkSite,
  workSiteSchema,
} from '@muster/domain/sites/schemas';
import sql from 'sql-template-tag';
import { queryPage } from '../../core/db/pagination';
import { queryOptionalRow, queryRow, type Database } from '../../core/db/query';
import { buildUpsert } from '../../core/db/upsert';
import { WORK_SITE_COLUMNS } from '../plans/queries';

export const SITE_COLUMNS = sql`id, company_id, name, lat, lng, radius_m`;

export function listSites(db: Database, companyId: string, query: PageQuery) {
  return queryPage<Site>(db, query, {
    select: SITE_COLUMNS,
    from: sql`sites`,
    where: [sql`company_id = ${companyId}`],
    orderBy: ['lower(name)'],
    direction: 'ASC',
  });
}

export function lockSite(db: Database, companyId: string, id: string) {
  return queryOptionalRow<WorkSite>(
    db,
    sql`SELECT ${WORK_SITE_COLUMNS} FROM sites WHERE company_id = ${companyId} AND id = ${id} FOR NO KEY UPDATE`,
  );
}

export function upsertSite(db: Database, companyId: string, site: WorkSite) {
  const upsert = buildUpsert(
    'sites',
    ['company_id', ...workSiteSchema.keyof().options],
    [{ ...site, company_id: companyId }],
  );
  return queryRow<Site>(db, sql`${upsert} RETURNING ${SITE_COLUMNS}`);
}
