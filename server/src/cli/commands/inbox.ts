import { groupBy } from '@muster/domain/collections/group-by';
import type {
  InboxItem,
  InboxQuery,
} from '@muster/domain/inbox/admin-endpoints';
import { Option } from 'commander';
import { collectPages } from '../../core/db/iterate-pages';
import { listInbox } from '../../features/inbox/service';
import type { AdminCommand } from '../admin-command';
import { formatInstant } from '../../core/format-instant';
import { formatShortId, formatTable } from '../format';
import {
  LIMIT_OPTIONS,
  TRUNCATION_MESSAGE,
  FILTER_OPTIONS,
  readListFilters,
} from '../list-filters';
import { RECORD_KINDS } from '../records/kinds';
import {
  SAVE_FILES_OPTION,
  printRecord,
  type ShowOptions,
} from '../records/print-record';
import { resolveRecord } from '../records/resolve-record';
import { loadEmployeeLabels } from '../resolve-names';
import type { CompanySession, Runtime } from '../runtime';

async function printRecords(
  runtime: Runtime,
  session: CompanySession,
  records: InboxItem[],
  emptyMessage: string,
) {
  const labels = await loadEmployeeLabels(session, records);
  const items = records.map(record => ({
    ...record,
    employee: labels.get(record.employee_id),
  }));
  const rows = items.map(item => ({
    Id: formatShortId(item.id),
    Kind: item.kind,
    Status: item.status,
    Employee: item.employee,
    Summary: item.summary,
    Received: formatInstant(item.received_at, session.actor.zoneHistory),
  }));
  runtime.printResult(items, formatTable(rows, emptyMessage));
}

export function addInboxCommands(
  program: AdminCommand,
  runtime: Runtime,
): void {
  program
    .command('inbox')
    .description('list everything that waits for an admin')
    .addFields(FILTER_OPTIONS)
    .addOption(
      new Option('--kind <kind>', 'only this kind').choices(
        RECORD_KINDS.map(kind => kind.name),
      ),
    )
    .addExamples('inbox --kind leave', 'inbox --kind punch --from 2027-02-01')
    .action(async function ({ kind }: Pick<InboxQuery, 'kind'>) {
      const session = await runtime.openCompany();
      const filters = await readListFilters(session, this);
      const items = await collectPages(page =>
        listInbox(session.context, session.actor, {
          ...filters,
          ...page,
          kind,
        }),
      );
      const groups = groupBy(items, item => `${item.kind} ${item.status}`);
      const records = [...groups.values()].flatMap(group => group.toReversed());
      await printRecords(runtime, session, records, 'Nothing is waiting.');
    });

  const listGroup = program
    .command('list')
    .description('list the records of one kind, decided ones included')
    .addExamples(
      'list advance --status disbursed',
      'list leave --employee E001',
    );
  for (const kind of RECORD_KINDS) {
    listGroup
      .command(kind.name)
      .description(`by status: ${kind.statuses.join(', ')}`)
      .addFields(FILTER_OPTIONS)
      .addFields(LIMIT_OPTIONS)
      .addOption(
        new Option('--status <status>', 'only this status').choices(
          kind.statuses,
        ),
      )
      .action(async function ({ status }: { status?: string }) {
        const session = await runtime.openCompany();
        const filters = await readListFilters(session, this);
        const page = await kind.listPage(session.context, session.actor, {
          ...filters,
          status,
        });
        const records = page.items.map(record => ({
          kind: kind.name,
          ...record,
        }));
        await printRecords(runtime, session, records, 'No records.');
        if (page.next_cursor) {
          runtime.printMessage(TRUNCATION_MESSAGE);
        }
      });
  }

  program
    .command('show <id>')
    .description('show a record with what is needed to decide on it')
    .option(...SAVE_FILES_OPTION)
    .addExamples('show 3f2a9c1e --save-files review')
    .action(async (idPrefix: string, options: ShowOptions) => {
      const session = await runtime.openCompany();
      await printRecord(
        runtime,
        session,
        await resolveRecord(session, idPrefix, RECORD_KINDS),
        options,
      );
    });
}
