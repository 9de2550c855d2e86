import { newAnnouncementSchema } from '@muster/domain/announcements/schemas';
import type { Command } from 'commander';
import { createAnnouncement } from '../../features/announcements/service';
import {
  addFieldOptions,
  parseFieldOptions,
  type FieldOptions,
} from '../field-options';
import { formatExamples } from '../format';
import type { Runtime } from '../runtime';
import { createSiteListOption, resolveSiteIds } from '../site-options';

const ANNOUNCEMENT_OPTIONS: FieldOptions = {
  title: ['--title <text>', 'the headline'],
  body: ['--body <text>', 'the text'],
};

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
}
