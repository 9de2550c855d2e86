import {
  adminListQuerySchema,
  type AdminListQuery,
} from '@muster/domain/api/pagination';
import type { Command } from 'commander';
import {
  addFieldOptions,
  parseFieldOptions,
  type FieldOptions,
} from './field-options';
import { resolveEmployee } from './resolve-names';
import type { CompanySession } from './runtime';

const DATE_OPTIONS: FieldOptions = {
  from: ['--from <date>', 'first date, as YYYY-MM-DD'],
  to: ['--to <date>', 'last date'],
};

export const LIMIT_OPTIONS: FieldOptions = {
  limit: ['--limit <count>', 'at most this many, up to 1000 (default: 50)'],
};

export const TRUNCATION_MESSAGE =
  'There are more. Raise --limit, or narrow the dates.';

export function addListFilters(command: Command): Command {
  return addFieldOptions(command, DATE_OPTIONS).option(
    '--employee <employee>',
    'code or e-mail address',
  );
}

export async function readListFilters(
  session: CompanySession,
  command: Command,
): Promise<AdminListQuery> {
  const { employee } = command.opts<{ employee?: string }>();
  return parseFieldOptions(
    command,
    { ...DATE_OPTIONS, ...LIMIT_OPTIONS },
    adminListQuerySchema,
    {
      employee_id:
        employee === undefined
          ? undefined
          : (await resolveEmployee(session, employee)).id,
    },
  );
}
