import {
  announcementPatchSchema,
  newAnnouncementSchema,
} from '@muster/domain/announcements/schemas';
import type { Command } from 'commander';
import { collectPages } from '../../core/db/iterate-pages';
import { formatInstant } from '../../core/format-instant';
import { listCompanyAnnouncements } from '../../features/announcements/queries';
import {
  createAnnouncement,
  updateAnnouncement,
} from '../../features/announcements/service';
import {
  addFieldOptions,
  assertHasOptions,
  parseFieldOptions,
  type FieldOptions,
} from '../field-options';
import { formatExamples, formatShortId, formatTable } from '../format';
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

function addCorrectionCommands(program: Command, runtime: Runtime): void {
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

  addFieldOptions(group.command('set <announcement>'), ANNOUNCEMENT_OPTIONS)
    .description('correct an announcement, named by its title or id')
    .addOption(
      createSiteListOption('--site', 'only to this site, or "" for all'),
    )
    .action(
      async (
        reference: string,
        options: { site?: string[] },
        command: Command,
      ) => {
        assertHasOptions(command);
        const session = await runtime.openCompany();
        const { id } = await resolveAnnouncement(session, reference);
        const patch = parseFieldOptions(
          command,
          ANNOUNCEMENT_OPTIONS,
          announcementPatchSchema,
          {
            site_ids: await resolveSiteIds(session, options.site),
          },
        );
        const announcement = await updateAnnouncement(
          session.context,
          session.actor,
          id,
          patch,
        );
        runtime.printResult(announcement, `Corrected "${announcement.title}".`);
      },
    );
}

export function addAnnouncementCommands(
  program: Command,
  runtime: Runtime,
): void {
  addFieldOptions(program.command('announce'), ANNOUNCEMENT_OPTIONS, [
    'title',
    'body',
  ])
    .description('publish an announcement to every employee, or to some sites')
    .addOption(createSiteListOption('--site', "only to this site's staff"))
    .addHelpText(
      'after',
      formatExamples(
        'announce --title "Office closed" --body "$(cat notice.txt)"',
      ),
    )
    .action(async (options: { site?: string[] }, command: Command) => {
      const fields = parseFieldOptions(
        command,
        ANNOUNCEMENT_OPTIONS,
        newAnnouncementSchema,
      );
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
