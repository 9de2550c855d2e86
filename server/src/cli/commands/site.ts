import { newSiteSchema, type Site } from '@muster/domain/sites/schemas';
import type { Command } from 'commander';
import { createSite, updateSite } from '../../features/sites/service';
import {
  addFieldOptions,
  assertHasOptions,
  parseFieldOptions,
  parseNumber,
  type FieldOptions,
} from '../field-options';
import { formatExamples, formatTable } from '../format';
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

export function addSiteCommands(program: Command, runtime: Runtime): void {
  const group = program.command('site').description('work sites');

  addFieldOptions(group.command('add'), SITE_OPTIONS, Object.keys(SITE_OPTIONS))
    .description('add a site')
    .addHelpText(
      'after',
      formatExamples(
        'site add --name "Head Office" --lat 12.9716 --lng 77.5946 --radius 200',
      ),
    )
    .action(async (_options, command: Command) => {
      const fields = parseFieldOptions(command, SITE_OPTIONS, newSiteSchema);
      const { context, actor } = await runtime.openCompany();
      const site = await createSite(context, actor, fields);
      runtime.printResult(site, formatSites([site]));
    });

  addFieldOptions(group.command('set <site>'), SITE_OPTIONS)
    .description('change a site')
    .addHelpText('after', formatExamples('site set "Head Office" --radius 300'))
    .action(async (name: string, _options, command: Command) => {
      assertHasOptions(command);
      const patch = parseFieldOptions(
        command,
        SITE_OPTIONS,
        newSiteSchema.partial(),
      );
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
