import { newSiteSchema, type Site } from '@muster/domain/sites/schemas';
import { createSite, updateSite } from '../../features/sites/service';
import type { AdminCommand, FieldOptions } from '../admin-command';
import { parseNumber } from '../option-parsers';
import { formatTable } from '../format';
import { listAllSites, resolveSite } from '../resolve-names';
import type { Runtime } from '../runtime';

const SITE_OPTIONS: FieldOptions = {
  name: ['--name <name>', "the site's name"],
  lat: ['--lat <degrees>', 'latitude', parseNumber],
  lng: ['--lng <degrees>', 'longitude', parseNumber],
  radius_m: ['--radius <metres>', '50 to 1000', parseNumber],
};

function formatSites(sites: Site[]): string {
  const rows = sites.map(site => ({
    Name: site.name,
    Latitude: site.lat,
    Longitude: site.lng,
    Radius: `${site.radius_m} m`,
  }));
  return formatTable(rows, 'No sites.');
}

export function addSiteCommands(program: AdminCommand, runtime: Runtime): void {
  const group = program.command('site').description('work sites');

  group
    .command('add')
    .description('add a site')
    .addFields(SITE_OPTIONS, Object.keys(SITE_OPTIONS))
    .addExamples(
      'site add --name "Head Office" --lat 12.9716 --lng 77.5946 --radius 200',
    )
    .action(async function () {
      const fields = this.parseFields(newSiteSchema);
      const { context, actor } = await runtime.openCompany();
      const site = await createSite(context, actor, fields);
      runtime.printResult(site, formatSites([site]));
    });

  group
    .command('set <site>')
    .description('change a site')
    .addFields(SITE_OPTIONS)
    .addExamples('site set "Head Office" --radius 300')
    .action(async function (name: string) {
      this.assertHasOptions();
      const patch = this.parseFields(newSiteSchema.partial());
      const session = await runtime.openCompany();
      const { id } = await resolveSite(session, name);
      const site = await updateSite(session.context, session.actor, id, patch);
      runtime.printResult(site, formatSites([site]));
    });

  group
    .command('list')
    .description('list the sites')
    .action(async () => {
      const sites = await listAllSites(await runtime.openCompany());
      runtime.printResult(sites, formatSites(sites));
    });
}
