import { MAX_PAGE_SIZE } from '@muster/domain/api/pagination';
import { siteAdminEndpoints } from '@muster/domain/sites/admin-endpoints';
import { useAdminQuery } from './useAdminQuery';

/** Maps site ids to names; also usable as a `DeskForm` field's `options`. */
export function useSiteNames(): Record<string, string> {
  const { data } = useAdminQuery(siteAdminEndpoints.listSites, {
    query: { limit: MAX_PAGE_SIZE },
  });
  return Object.fromEntries(
    (data?.items ?? []).map(site => [site.id, site.name]),
  );
}

export function formatSiteNames(
  siteNames: Record<string, string>,
  siteIds: string[],
): string {
  return siteIds.map(id => siteNames[id]).join(', ');
}
