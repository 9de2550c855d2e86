import {
  announcementPatchSchema,
  newAnnouncementSchema,
} from '@muster/domain/announcements/schemas';
import { collectPages } from '../../core/db/iterate-pages';
import { formatInstant } from '../../core/format-instant';
import { listCompanyAnnouncements } from '../../features/announcements/queries';
import {
  createAnnouncement,
  updateAnnouncement,
} from '../../features/announcements/service';
import type { AdminCommand, FieldOptions } from '../admin-command';
import { formatShortId, formatTable } from '../format';
import { listAllSites } from '../resolve-names';
import type { CompanySession, Runtime } from '../runtime';
import { selectByName } from '../select-by-name';
import {
  createSiteListOption,
  formatSiteNames,
  resolveSiteIds,
} from '../site-options';

const ANNOUNCEMENT_OPTIONS: FieldOptions = {
  title: ['--title <text>', 'the headline'],
  body: ['--body <text>', 'the text'],
};

function listAllAnnouncements({ context, actor }: CompanySession) {
  return collectPages(page =>
    listCompanyAnnouncements(context.db, actor, page),
  );
}

async function resolveAnnouncement(session: CompanySession, reference: string) {
  const announcements = await listAllAnnouncements(session);
  return selectByName(
    announcements.map(({ id, title }) => ({ id, name: title })),
    reference,
    'announcement',
  );
}

function addCorrectionCommands(program: AdminCommand, runtime: Runtime): void {
  const group = program
    .command('announcement')
    .description('published and scheduled announcements');

  group
    .command('list')
    .description('list the announcements, newest first')
    .action(async () => {
      const session = await runtime.openCompany();
      const sites = await listAllSites(session);
      const announcements = await listAllAnnouncements(session);
      const rows = announcements.map(
        ({ id, title, site_ids, published_at }) => ({
          Id: formatShortId(id),
          Published: formatInstant(published_at, session.actor.zoneHistory),
          Title: title,
          Sites: formatSiteNames(sites, site_ids) || 'all',
        }),
      );
      runtime.printResult(
        announcements,
        formatTable(rows, 'No announcements.'),
      );
    });

  group
    .command('set <announcement>')
    .description('correct an announcement, named by its title or id')
    .addFields(ANNOUNCEMENT_OPTIONS)
    .addOption(
      createSiteListOption('--site', 'only to this site, or "" for all'),
    )
    .action(async function (reference: string, options: { site?: string[] }) {
      this.assertHasOptions();
      const session = await runtime.openCompany();
      const { id } = await resolveAnnouncement(session, reference);
      const patch = this.parseFields(announcementPatchSchema, {
        site_ids: await resolveSiteIds(session, options.site),
      });
      const announcement = await updateAnnouncement(
        session.context,
        session.actor,
        id,
        patch,
      );
      runtime.printResult(announcement, `Corrected "${announcement.title}".`);
    });
}

export function addAnnouncementCommands(
  program: AdminCommand,
  runtime: Runtime,
): void {
  program
    .command('announce')
    .description('publish an announcement to every employee, or to some sites')
    .addFields(ANNOUNCEMENT_OPTIONS, ['title', 'body'])
    .addOption(createSiteListOption('--site', "only to this site's staff"))
    .addExamples('announce --title "Office closed" --body "$(cat notice.txt)"')
    .action(async function (options: { site?: string[] }) {
      const fields = this.parseFields(newAnnouncementSchema);
      const session = await runtime.openCompany();
      const announcement = await createAnnouncement(
        session.context,
        session.actor,
        { ...fields, site_ids: await resolveSiteIds(session, options.site) },
      );
      runtime.printResult(announcement, `Published "${announcement.title}".`);
    });

  addCorrectionCommands(program, runtime);
}
