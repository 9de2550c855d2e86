import { listAdminKeys } from '../../features/admin-keys/queries';
import {
  revokeAdminKey,
  createAdminKey,
} from '../../features/admin-keys/service';
import { formatInstant } from '../../core/format-instant';
import type { AdminCommand } from '../admin-command';
import { formatFields, formatShortId, formatTable } from '../format';
import type { Runtime } from '../runtime';
import { selectByName } from '../select-by-name';

export function addKeyCommands(program: AdminCommand, runtime: Runtime): void {
  const group = program
    .command('key')
    .description('admin keys, for dashboards and scripts')
    .addExamples('key create payroll', 'key revoke payroll');

  group
    .command('create <name>')
    .description('create a key; the audit log shows its name')
    .action(async (name: string) => {
      const { context, actor } = await runtime.openCompany();
      const key = await createAdminKey(context, actor, name);
      runtime.printResult(
        key,
        formatFields({
          Name: key.name,
          'Admin key (shown once)': key.admin_key,
        }),
      );
    });

  group
    .command('list')
    .description('list the keys, without their secrets')
    .action(async () => {
      const { context, actor } = await runtime.openCompany();
      const keys = await listAdminKeys(context.db, actor.companyId);
      const rows = keys.map(key => ({
        Id: formatShortId(key.id),
        Name: key.name,
        Created: formatInstant(key.created_at, actor.zoneHistory),
        Revoked: formatInstant(key.revoked_at, actor.zoneHistory),
      }));
      runtime.printResult(keys, formatTable(rows, 'No keys.'));
    });

  group
    .command('revoke <name-or-id>')
    .description('revoke a key, and close its streams')
    .action(async (reference: string) => {
      const { context, actor } = await runtime.openCompany();
      const keys = await listAdminKeys(context.db, actor.companyId);
      const activeKeys = keys.filter(key => !key.revoked_at);
      const { id } = selectByName(activeKeys, reference, 'active key');
      const revokedKey = await revokeAdminKey(context, actor, id);
      runtime.printResult(revokedKey, `Revoked the key "${revokedKey.name}".`);
    });
}
