import type { Command } from 'commander';
import { listAuditEntries } from '../../features/audit/queries';
import { addFieldOptions } from '../field-options';
import { formatInstant } from '../../core/format-instant';
import { formatExamples, formatShortId, formatTable } from '../format';
import {
  LIMIT_OPTIONS,
  TRUNCATION_MESSAGE,
  addListFilters,
  readListFilters,
} from '../list-filters';
import { loadEmployeeLabels } from '../resolve-names';
import type { Runtime } from '../runtime';

export function addAuditCommands(program: Command, runtime: Runtime): void {
  addFieldOptions(addListFilters(program.command('audit')), LIMIT_OPTIONS)
    .description('list what admins changed, newest first')
    .addHelpText(
      'after',
      formatExamples('audit --employee E001 --from 2027-02-01'),
    )
    .action(async (_options, command: Command) => {
      const session = await runtime.openCompany();
      const { context, actor } = session;
      const page = await listAuditEntries(
        context.db,
        actor,
        await readListFilters(session, command),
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
