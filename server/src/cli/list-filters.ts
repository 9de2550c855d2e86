import {
  adminListQuerySchema,
  type AdminListQuery,
} from '@muster/domain/api/pagination';
import type { AdminCommand, FieldOptions } from './admin-command';
import { resolveEmployeeFilter } from './resolve-names';
import type { CompanySession } from './runtime';

export const FILTER_OPTIONS: FieldOptions = {
  from: ['--from <date>', 'first date, as YYYY-MM-DD'],
  to: ['--to <date>', 'last date'],
  employee: ['--employee <employee>', 'code or e-mail address'],
};

export const LIMIT_OPTIONS: FieldOptions = {
  limit: ['--limit <count>', 'at most this many, up to 1000 (default: 50)'],
};

export const TRUNCATION_MESSAGE =
  'There are more. Raise --limit, or narrow the dates.';

export async function readListFilters(
  session: CompanySession,
  command: AdminCommand,
): Promise<AdminListQuery> {
  const { employee } = command.opts<{ employee?: string }>();
  return command.parseFields(adminListQuerySchema, {
    employee_id: await resolveEmployeeFilter(session, employee),
  });
}
