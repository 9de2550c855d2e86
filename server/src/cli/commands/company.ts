import {
  companyPatchSchema,
  newCompanySchema,
  type Company,
} from '@muster/domain/company/schemas';
import { getCompany, listCompanies } from '../../features/company/queries';
import { createCompany, updateCompany } from '../../features/company/service';
import type { AdminCommand, FieldOptions } from '../admin-command';
import { parseList, parseNumber, parseTimeOfDay } from '../option-parsers';
import { formatFields, formatShortId, formatTable } from '../format';
import { assertCompanyNameUnused } from '../resolve-company';
import type { Runtime } from '../runtime';

/** Shortens "Sunday" to the API's "sun". */
function parseWeekdays(text: string): string[] {
  return parseList(text.toLowerCase()).map(name =>
    name.replace(/^(\w{3})\w{0,3}day$/, '$1'),
  );
}

const CREATE_OPTIONS: FieldOptions = {
  name: ['--name <name>', "the company's name"],
  timezone: ['--timezone <zone>', 'IANA time zone, such as Asia/Kolkata'],
  currency: ['--currency <code>', 'ISO 4217 code, such as INR'],
  attendance_mode: ['--mode <mode>', 'selfie, location or selfie_location'],
  attendance_starts_on: [
    '--attendance-starts-on <date>',
    'nobody is absent before this date; at first, today',
  ],
};

const SET_OPTIONS: FieldOptions = {
  ...CREATE_OPTIONS,
  late_grace_min: [
    '--grace <minutes>',
    'minutes before an arrival is late',
    parseNumber,
  ],
  shift_start: [
    '--shift-start <HH:MM>',
    'start of the usual shift',
    parseTimeOfDay,
  ],
  shift_end: ['--shift-end <HH:MM>', 'end of the usual shift', parseTimeOfDay],
  week_offs: ['--week-offs <days>', 'such as sat,sun', parseWeekdays],
  max_offline_days: [
    '--max-offline-days <days>',
    'a punch that arrives later is held for an admin',
    parseNumber,
  ],
  fiscal_year_start_month: [
    '--fiscal-year-start <month>',
    '1 to 12',
    parseNumber,
  ],
  pay_period_start_day: [
    '--pay-period-start <day>',
    'the day of the month on which a pay period starts, 1 to 28',
    parseNumber,
  ],
  full_day_pct: [
    '--full-day <percent>',
    'the share of a shift that earns a full day',
    parseNumber,
  ],
  half_day_pct: [
    '--half-day <percent>',
    'the share of a shift that earns half a day',
    parseNumber,
  ],
  overtime_after_min: [
    '--overtime-after <minutes>',
    'the least extra time in a day that counts as overtime',
    parseNumber,
  ],
  expense_categories: [
    '--expense-categories <list>',
    'comma-separated',
    parseList,
  ],
  ticket_categories: [
    '--ticket-categories <list>',
    'comma-separated',
    parseList,
  ],
};

function formatCompany(company: Company): string {
  return formatFields({
    Id: company.id,
    Name: company.name,
    'Time zone': [
      ...company.earlier_timezones.map(
        zone => `${zone.timezone} until ${zone.last_date}`,
      ),
      company.timezone,
    ].join(', then '),
    'Attendance starts': company.attendance_starts_on,
    Currency: company.currency,
    Mode: company.attendance_mode,
    Grace: `${company.late_grace_min} min`,
    'Usual shift': `${company.shift_start}–${company.shift_end}`,
    'Week-offs': company.week_offs.join(', ') || 'none',
    'Offline punches': `accepted for ${company.max_offline_days} days`,
    'Fiscal year start': `month ${company.fiscal_year_start_month}`,
    'Pay period start': `day ${company.pay_period_start_day}`,
    'Paid day': `full from ${company.full_day_pct}%, half from ${company.half_day_pct}%`,
    Overtime: `from ${company.overtime_after_min} min`,
    'Expense categories': company.expense_categories.join(', '),
    'Ticket categories': company.ticket_categories.join(', '),
  });
}

export function addCompanyCommands(
  program: AdminCommand,
  runtime: Runtime,
): void {
  const group = program
    .command('company')
    .description('companies and their settings');

  group
    .command('create')
    .description('create a company, and print its first admin key')
    .addFields(CREATE_OPTIONS, [
      'name',
      'timezone',
      'currency',
      'attendance_mode',
    ])
    .addExamples(
      'company create --name "Example Ltd" --timezone Asia/Kolkata --currency INR --mode selfie_location',
    )
    .action(async function () {
      const fields = this.parseFields(newCompanySchema);
      const context = await runtime.openContext();
      await assertCompanyNameUnused(context.db, fields.name);
      const company = await createCompany(
        context,
        runtime.operatorName,
        fields,
      );
      runtime.printResult(
        company,
        formatFields({
          Id: company.id,
          'Admin key (shown once)': company.admin_key,
        }),
      );
    });

  group
    .command('list')
    .description('list the companies of this installation')
    .action(async () => {
      const { db } = await runtime.openContext();
      const companies = await listCompanies(db);
      const rows = companies.map(company => ({
        Id: formatShortId(company.id),
        Name: company.name,
        'Time zone': company.timezone,
        Currency: company.currency,
      }));
      runtime.printResult(companies, formatTable(rows, 'No companies.'));
    });

  group
    .command('show')
    .description("show the company's settings")
    .action(async () => {
      const { context, actor } = await runtime.openCompany();
      const company = await getCompany(context.db, actor.companyId);
      runtime.printResult(company, formatCompany(company));
    });

  group
    .command('set')
    .description(
      'change settings; mode, grace, shift and week-offs apply from today',
    )
    .addFields(SET_OPTIONS)
    .addExamples(
      'company set --shift-start 09:30 --shift-end 18:00 --week-offs sun --grace 15',
    )
    .action(async function () {
      this.assertHasOptions();
      const patch = this.parseFields(companyPatchSchema);
      const { context, actor } = await runtime.openCompany();
      const company = await updateCompany(context, actor, patch);
      runtime.printResult(company, formatCompany(company));
    });
}
