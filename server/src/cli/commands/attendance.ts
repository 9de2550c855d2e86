import { dateSchema } from '@muster/domain/api/fields';
import type { DaySummary } from '@muster/domain/attendance/schemas';
import { toLocalTime } from '@muster/domain/time/zone';
import { z } from 'zod';
import { getToday } from '../../core/context';
import { requireRecord } from '../../core/errors';
import { listAbsentees } from '../../features/attendance/absentee-service';
import { listAttendance } from '../../features/attendance/service';
import type { AdminCommand, FieldOptions } from '../admin-command';
import { formatShortId, formatTable } from '../format';
import { describePlan, listDayPunches } from '../records/day-fields';
import { loadEmployeeLabels, resolveEmployee } from '../resolve-names';
import type { Runtime } from '../runtime';

const RANGE_OPTIONS: FieldOptions = {
  from: ['--from <date>', 'first date (default: the 1st of the month of --to)'],
  to: ['--to <date>', 'last date (default: today)'],
};

const DATE_OPTIONS: FieldOptions = {
  date: ['--date <date>', 'as YYYY-MM-DD (default: today)'],
};

const datesSchema = z
  .object({ from: dateSchema, to: dateSchema, date: dateSchema })
  .partial();

function toDayRow(day: DaySummary) {
  const punches = listDayPunches(day).map(({ punch, note }) => {
    const time = toLocalTime(Date.parse(punch.taken_at), day.plan.timezone);
    return `${punch.type} ${time} (${formatShortId(punch.id)}${note})`;
  });
  return {
    Date: day.date,
    Shift: describePlan(day.plan),
    Status: day.status,
    Worked: day.worked_minutes,
    Late: day.late_minutes,
    Early: day.early_minutes,
    Punches: punches.join(', '),
  };
}

export function addAttendanceCommands(
  program: AdminCommand,
  runtime: Runtime,
): void {
  const group = program.command('attendance').description("employees' days");

  group
    .command('show <employee>')
    .description("show one person's days in minutes, with each punch's id")
    .addFields(RANGE_OPTIONS)
    .addExamples('attendance show E001 --from 2027-02-01')
    .action(async function (name: string) {
      const range = this.parseFields(datesSchema);
      const session = await runtime.openCompany();
      const { id } = await resolveEmployee(session, name);
      const { items } = await listAttendance(session.context, session.actor, {
        ...range,
        employee_id: id,
        limit: 1,
      });
      const attendance = requireRecord(items[0], 'employee');
      runtime.printResult(
        attendance,
        formatTable(attendance.days.map(toDayRow), 'No days.'),
      );
    });

  group
    .command('absent')
    .description(
      'list those whose shift has started and who have not punched in',
    )
    .addFields(DATE_OPTIONS)
    .action(async function () {
      const session = await runtime.openCompany();
      const { context, actor } = session;
      const { date = getToday(context, actor) } = this.parseFields(datesSchema);
      const absentees = await listAbsentees(context, actor, date);
      const labels = await loadEmployeeLabels(session, absentees);
      const rows = absentees.flatMap(({ employee_id, days }) =>
        days.map(day => ({
          Employee: labels.get(employee_id),
          Shift: describePlan(day.plan),
        })),
      );
      runtime.printResult(
        absentees,
        formatTable(rows, `Nobody is absent on ${date}.`),
      );
    });
}
