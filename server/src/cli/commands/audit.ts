import { listAuditEntries } from '../../features/audit/queries';
import type { AdminCommand } from '../admin-command';
import { formatInstant } from '../../core/format-instant';
import { formatShortId, formatTable } from '../format';
import {
  LIMIT_OPTIONS,
  TRUNCATION_MESSAGE,
  FILTER_OPTIONS,
  readListFilters,
} from '../list-filters';
import { loadEmployeeLabels } from '../resolve-names';
import type { Runtime } from '../runtime';

export function addAuditCommands(
  program: AdminCommand,
  runtime: Runtime,
): void {
  program
    .command('audit')
    .description('list what admins changed, newest first')
    .addFields(FILTER_OPTIONS)
    .addFields(LIMIT_OPTIONS)
    .addExamples('audit --employee E001 --from 2027-02-01')
    .action(async function () {
      const session = await runtime.openCompany();
      const { context, actor } = session;
      const page = await listAuditEntries(
        context.db,
        actor,
        await readListFilters(session, this),
      );
      const labels = await loadEmployeeLabels(session, page.items);
      const rows = page.items.map(entry => ({
        Time: formatInstant(entry.created_at, actor.zoneHistory),
        Actor: entry.actor,
        Action: entry.action,
        Record: `${entry.entity} ${formatShortId(entry.record_id)}`,
        Employee: labels.get(entry.employee_id),
      }));
      runtime.printResult(page.items, formatTable(rows, 'No entries.'));
      if (page.next_cursor) {
        runtime.printMessage(TRUNCATION_MESSAGE);
      }
    });
}
