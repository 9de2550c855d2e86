import type { EmployeePatch } from '@muster/domain/employees/schemas';
import { siteIdsSchema, type Site } from '@muster/domain/sites/schemas';
import { Option } from 'commander';
import { listAllSites, resolveSite } from './resolve-names';
import type { CompanySession } from './runtime';
import { selectByName } from './select-by-name';

/** Repeated rather than comma-separated, since a site's name can hold a comma. */
export function createSiteListOption(
  flag: string,
  description: string,
): Option {
  return new Option(
    `${flag} <name>`,
    `${description}; repeat it for several`,
  ).argParser((name, earlierNames: string[] = []) => [...earlierNames, name]);
}

/** Undefined when the option is absent. An empty name stands for an empty list. */
export async function resolveSiteIds(
  session: CompanySession,
  names: string[] | undefined,
): Promise<string[] | undefined> {
  if (!names) {
    return undefined;
  }
  const sites = await listAllSites(session);
  return siteIdsSchema.parse(
    names.filter(Boolean).map(name => selectByName(sites, name, 'site').id),
  );
}

export interface EmployeeSiteOptions {
  site?: string;
  otherSite?: string[];
}

export async function resolveEmployeeSites(
  session: CompanySession,
  { site, otherSite }: EmployeeSiteOptions,
): Promise<EmployeePatch> {
  const patch: EmployeePatch = {
    other_site_ids: await resolveSiteIds(session, otherSite),
  };
  if (site !== undefined) {
    patch.site_id = site === '' ? null : (await resolveSite(session, site)).id;
  }
  return patch;
}

export function formatSiteNames(sites: Site[], siteIds: string[]): string {
  return sites
    .filter(site => siteIds.includes(site.id))
    .map(site => site.name)
    .join('; ');
}
