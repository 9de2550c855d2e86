import {
  fullNameSchema,
  newEmployeeSchema,
  type EmployeePatch,
} from '@muster/domain/employees/schemas';
import { getText } from '../sheet/cells';
import type { Row } from '../sheet/row';
import type { Table } from '../sheet/table';
import {
  createChoiceParser,
  createNameParser,
  createYesNoParser,
} from '../values/choices';
import { createDateParser } from '../values/dates';
import { createSiteListParser } from '../values/sites';
import {
  createIdentifierParser,
  createTextParser,
  validateValue,
} from '../values/text';
import type { EmployeeField } from './headings';

export const LEAVER_STATUSES = `inactive, left, resigned, terminated, retired,
  relieved, exited, separated, absconded, dismissed, former, inactivo, baja`;

const { shape } = newEmployeeSchema;

const parseName = createTextParser(fullNameSchema);
const parseAddress = createTextParser(shape.address);
const parsePhone = createIdentifierParser(shape.phone);
const parseBankAccount = createIdentifierParser(shape.bank_account);
const parseBankCode = createIdentifierParser(shape.bank_code);
const parseIsField = createYesNoParser({ yes: 'field', no: 'office' });
const parseRosteredOnly = createYesNoParser({ yes: 'rostered', no: 'fixed' });
const parseActive = createYesNoParser({
  yes: `active, working, employed, confirmed, permanent, probation,
    on probation, on leave, full time, part time, contract, activo`,
  no: LEAVER_STATUSES,
});
const parseOnboarding = createChoiceParser({
  draft: 'new, not started',
  pending_review: 'in review',
  approved: 'complete, completed, done',
  rejected: 'declined',
});

/** Beside "Surname", a bare "Name" is the given name, or yields to "First name". */
function listNameColumns({ columns }: Table<EmployeeField>) {
  const { full_name, first_name, middle_name, last_name } = columns;
  const isBare = /^name$/i.test(full_name?.heading ?? '');
  const givenNames = [first_name ?? full_name, middle_name];
  return full_name && (!isBare || (first_name && !last_name))
    ? [full_name]
    : [...givenNames, last_name, columns.second_last_name];
}

/** Returns a function that reads a row's fields, other than its code and e-mail address. */
export function createEmployeeFieldReader(table: Table<EmployeeField>) {
  const nameColumns = listNameColumns(table);
  const createFieldDateParser = (field: EmployeeField) =>
    createDateParser(table.listValues(field), table.context);
  const parseJoinedOn = createFieldDateParser('joined_on');
  const parseLeftOn = createFieldDateParser('left_on');
  const parseBirthDate = createFieldDateParser('date_of_birth');
  const { sites } = table.context;
  const parseSite = createNameParser('site', sites);
  const siteIds = sites.map(site => site.id).sort();
  const parseSites = createSiteListParser(sites, siteIds);

  function readFullName(row: Row): string | undefined {
    const parts = nameColumns.flatMap(key => row.readCell(key, getText) ?? []);
    const firstColumn = nameColumns.find(key => row.hasValue(key));
    return (
      parts[0] && row.readCell(firstColumn, () => parseName(parts.join(' ')))
    );
  }

  return (row: Row<EmployeeField>): EmployeePatch => ({
    full_name: readFullName(row),
    phone: row.readCell('phone', parsePhone),
    site_id: row.readCell('site', parseSite),
    other_site_ids: row.readCell('other_sites', cell =>
      validateValue(shape.other_site_ids, parseSites(cell)),
    ),
    rostered_only: row.readCell('rostered_only', parseRosteredOnly),
    is_field: row.readCell('is_field', parseIsField),
    joined_on: row.readCell('joined_on', parseJoinedOn),
    left_on: row.readCell('left_on', parseLeftOn),
    date_of_birth: row.readCell('date_of_birth', parseBirthDate),
    address: row.readCell('address', parseAddress),
    bank_account: row.readCell('bank_account', parseBankAccount),
    bank_code: row.readCell('bank_code', parseBankCode),
    onboarding_status: row.readCell('onboarding', parseOnboarding),
    active: row.readCell('active', parseActive),
  });
}
