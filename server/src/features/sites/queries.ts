import type { PageQuery } from '@muster/domain/api/pagination';
import type { NewSite, Site } from '@muster/domain/sites/schemas';
import sql from 'sql-template-tag';
import { queryPage } from '../../core/db/pagination';
import { queryOptionalRow, queryRow, type Database } from '../../core/db/query';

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

export function patchSite(
  db: Database,
  companyId: string,
  id: string,
  patch: Partial<NewSite>,
) {
  return queryOptionalRow<Site>(
    db,
    sql`
      UPDATE sites
      SET name = coalesce(${patch.name}, name),
        lat = coalesce(${patch.lat}, lat),
        lng = coalesce(${patch.lng}, lng),
        radius_m = coalesce(${patch.radius_m}, radius_m)
      WHERE company_id = ${companyId} AND id = ${id}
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
