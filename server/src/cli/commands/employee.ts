import { describeOpenItem } from '@muster/domain/employees/open-items';
import {
  employeePatchSchema,
  newEmployeeSchema,
  type Employee,
  type EmployeePatch,
} from '@muster/domain/employees/schemas';
import { collectPages } from '../../core/db/iterate-pages';
import {
  createEmployee,
  listEmployees,
  updateEmployee,
} from '../../features/employees/service';
import type { AdminCommand, FieldOptions } from '../admin-command';
import { parseBoolean, parseList } from '../option-parsers';
import { formatTable } from '../format';
import { sendInvitations } from '../../features/invitations/service';
import { profileKind } from '../records/profile';
import {
  printRecord,
  SAVE_FILES_OPTION,
  type ShowOptions,
} from '../records/print-record';
import { listAllSites, resolveEmployee } from '../resolve-names';
import type { CompanySession, Runtime } from '../runtime';
import {
  createSiteListOption,
  resolveEmployeeSites,
  type EmployeeSiteOptions,
} from '../site-options';
import { addAccessCommands } from './employee-access';
import { addInviteCommand, assertInvitationsSent } from './employee-invite';

const LEAVER_OPTIONS: FieldOptions = {
  left_on: ['--left-on <date>', 'last day of employment'],
};

const REHIRE_OPTIONS: FieldOptions = {
  joined_on: ['--joined-on <date>', 'first day back; today by default'],
  left_on: ['--left-on <date>', 'a last day to keep; "" undoes the departure'],
};

function parsePeriods(text: string) {
  return parseList(text).map(period => {
    const [joined_on, left_on] = period.split('..');
    return { joined_on, left_on };
  });
}

const EMPLOYEE_OPTIONS: FieldOptions = {
  email: [
    '--email <address>',
    'work e-mail, for sign-in; without it, --code is required',
  ],
  full_name: ['--name <name>', 'full name'],
  code: ['--code <code>', 'employee code'],
  onboarding_status: [
    '--status <status>',
    'approved skips onboarding; a new employee is a draft',
  ],
  rostered_only: [
    '--rostered-only <yes|no>',
    "the company's usual week does not apply",
    parseBoolean,
  ],
  is_field: ['--field <yes|no>', 'tracked while punched in', parseBoolean],
  joined_on: [
    '--joined-on <date>',
    'first day of employment; today for a new employee',
  ],
  ...LEAVER_OPTIONS,
  earlier_periods: [
    '--earlier-periods <list>',
    'corrects earlier employment, such as 2024-03-01..2026-06-30',
    parsePeriods,
  ],
  phone: ['--phone <number>', 'phone number'],
  date_of_birth: ['--born-on <date>', 'date of birth'],
  address: ['--address <text>', 'home address'],
  bank_account: ['--bank-account <number>', 'account number or IBAN'],
  bank_code: ['--bank-code <code>', 'IFSC, SWIFT or sort code'],
};

async function formatEmployees(
  session: CompanySession,
  employees: Employee[],
): Promise<string> {
  const sites = await listAllSites(session);
  const rows = employees.map(employee => ({
    Code: employee.code,
    Name: employee.full_name,
    'E-mail': employee.email,
    Site: sites.find(site => site.id === employee.site_id)?.name,
    Field: employee.is_field,
    Status: employee.active ? employee.onboarding_status : 'deactivated',
    Joined: employee.joined_on,
    Left: employee.left_on,
  }));
  return formatTable(rows, 'No employees.');
}

export function addEmployeeCommands(
  program: AdminCommand,
  runtime: Runtime,
): void {
  const group = program
    .command('employee')
    .description('employees, named by code or e-mail address');

  async function saveEmployee(
    session: CompanySession,
    id: string,
    patch: EmployeePatch,
  ) {
    const employee = await updateEmployee(
      session.context,
      session.actor,
      id,
      patch,
    );
    const lines = employee.open_items.map(
      item => `Still open: ${describeOpenItem(item)} (${item.id})`,
    );
    runtime.printResult(
      employee,
      [await formatEmployees(session, [employee]), ...lines].join('\n'),
    );
  }

  group
    .command('add')
    .description('add an employee')
    .addFields(EMPLOYEE_OPTIONS)
    .option('--site <name>', 'home site')
    .addOption(
      createSiteListOption('--other-site', 'another site at which they work'),
    )
    .option('--invite', 'send an invitation mail')
    .addExamples(
      'employee add --email ADDRESS --site "Head Office" --invite',
      'employee add --email ADDRESS --name "Example Employee" --code E001 --status approved',
      'employee add --code G017 --name "Example Guard" --status approved',
    )
    .action(async function (
      options: EmployeeSiteOptions & { invite?: boolean },
    ) {
      const session = await runtime.openCompany();
      const siteFields = await resolveEmployeeSites(session, options);
      const fields = this.parseFields(newEmployeeSchema, siteFields);
      const employee = await createEmployee(
        session.context,
        session.actor,
        fields,
      );
      runtime.printResult(employee, await formatEmployees(session, [employee]));
      if (options.invite) {
        assertInvitationsSent(
          await sendInvitations(session.context, session.actor, [employee.id]),
        );
        runtime.printMessage(`Invited ${employee.email}.`);
      }
    });

  group
    .command('set <employee>')
    .description('change an employee; an empty value clears a field')
    .addFields(EMPLOYEE_OPTIONS)
    .option('--site <name>', 'home site')
    .addOption(
      createSiteListOption('--other-site', 'another site at which they work'),
    )
    .addExamples('employee set E001 --field yes --site ""')
    .action(async function (reference: string, options: EmployeeSiteOptions) {
      this.assertHasOptions();
      const session = await runtime.openCompany();
      const { id } = await resolveEmployee(session, reference);
      const siteFields = await resolveEmployeeSites(session, options);
      await saveEmployee(
        session,
        id,
        this.parseFields(employeePatchSchema, siteFields),
      );
    });

  function addActiveFlagCommand(
    name: string,
    fieldOptions: FieldOptions,
    active: boolean,
  ): AdminCommand {
    return group
      .command(`${name} <employee>`)
      .addFields(fieldOptions)
      .action(async function (reference: string) {
        const patch = this.parseFields(employeePatchSchema, { active });
        const session = await runtime.openCompany();
        const employee = await resolveEmployee(session, reference);
        await saveEmployee(session, employee.id, patch);
      });
  }

  addActiveFlagCommand('deactivate', LEAVER_OPTIONS, false).description(
    'end access at once; the last day defaults to today',
  );
  addActiveFlagCommand('reactivate', REHIRE_OPTIONS, true).description(
    'restore access; after a past last day, start a new employment period',
  );

  group
    .command('list')
    .description('list the employees, leavers included')
    .action(async () => {
      const session = await runtime.openCompany();
      const employees = await collectPages(page =>
        listEmployees(session.context, session.actor, page),
      );
      runtime.printResult(employees, await formatEmployees(session, employees));
    });

  group
    .command('show <employee>')
    .description('show a profile, with its bank details in full')
    .option(...SAVE_FILES_OPTION)
    .action(async (reference: string, options: ShowOptions) => {
      const session = await runtime.openCompany();
      const { id } = await resolveEmployee(session, reference);
      await printRecord(
        runtime,
        session,
        { kind: profileKind, id, employee_id: id },
        options,
      );
    });

  addInviteCommand(group, runtime);
  addAccessCommands(group, runtime);
}
