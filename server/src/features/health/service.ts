import type { Health } from '@muster/domain/health/endpoints';
import sql from 'sql-template-tag';
import type { Context } from '../../core/context';
import { queryRow } from '../../core/db/query';
import { createBusyError } from '../../core/errors';

/** A full media disk is no error: a balancer would stop sending punches too. */
export async function checkHealth({
  db,
  mediaStore,
}: Context): Promise<Health> {
  const { is_read_only } = await queryRow<{ is_read_only: boolean }>(
    db,
    sql`SELECT current_setting('transaction_read_only')::boolean AS is_read_only`,
  );
  if (is_read_only) {
    throw createBusyError('The database is read-only.');
  }
  return (await mediaStore.canSaveFiles())
    ? { status: 'ok' }
    : { status: 'degraded', problems: ['storage_unavailable'] };
}
