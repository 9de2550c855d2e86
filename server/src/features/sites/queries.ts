import type { PageQuery } from '@muster/domain/api/pagination';
import type { NewSite, Site, WorkSite } from '@muster/domain/sites/schemas';
import sql from 'sql-template-tag';
import { queryPage } from '../../core/db/pagination';
import {
  queryOptionalRow,
  queryRow,
  toJsonParameter,
  type Database,
} from '../../core/db/query';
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

export function insertSite(db: Database, companyId: string, site: NewSite) {
  return queryRow<Site>(
    db,
    sql`
      INSERT INTO sites (company_id, name, lat, lng, radius_m)
      VALUES (${companyId}, ${site.name}, ${site.lat}, ${site.lng}, ${site.radius_m})
      RETURNING ${SITE_COLUMNS}`,
  );
}

export function lockSite(db: Database, companyId: string, id: string) {
  return queryOptionalRow<WorkSite>(
    db,
    sql`SELECT ${WORK_SITE_COLUMNS} FROM sites WHERE company_id = ${companyId} AND id = ${id} FOR NO KEY UPDATE`,
  );
}

export function updateSiteRow(db: Database, site: WorkSite) {
  return queryRow<Site>(
    db,
    sql`
      UPDATE sites
      SET name = ${site.name},
        lat = ${site.lat},
        lng = ${site.lng},
        radius_m = ${site.radius_m},
        earlier_areas = ${toJsonParameter(site.earlier_areas)}
      WHERE id = ${site.id}
      RETURNING ${SITE_COLUMNS}`,
  );
}

export function findUnknownSite(
  db: Database,
  companyId: string,
  siteIds: string[],
) {
  return queryOptionalRow<{ id: string }>(
    db,
    sql`
      SELECT unnest(${siteIds}::uuid[]) AS id
      EXCEPT
      SELECT id FROM sites WHERE company_id = ${companyId} AND id = ANY (${siteIds})
      LIMIT 1`,
  );
}
