import { addMonths } from '@muster/domain/time/calendar';
import { getPayPeriodOn } from '@muster/domain/timesheets/periods';
import type {
  PeriodState,
  TimesheetException,
} from '@muster/domain/timesheets/schemas';
import type { AdminActor } from '../../core/auth/actors';
import { type Context, getToday } from '../../core/context';
import { ServiceError, createConflictError } from '../../core/errors';
import { runLongWrite, type Write } from '../../core/writes/run-write';
import { batchEmployeeIds } from '../attendance/service';
import { cancelLeaveDates, type LeaveDate } from '../leave/cancelled-dates';
import { deleteChanges, listChangeIds } from './changed-date-queries';
import { listWorkedLeaveDates } from './employee-days';
import { listCandidates } from './employee-queries';
import { computeTimesheets, toMusterRollRow } from './load-timesheets';
import {
  deleteClosedPeriod,
  getPayCalendar,
  insertClosedPeriod,
} from './period-queries';
import { insertTimesheets } from './queries';
import { getPeriodState, loadPeriodScope, type PeriodScope } from './scope';
import { assertPeriodEnded } from './service';

const MAX_REPORTED_EXCEPTIONS = 1000;

type EmployeeException = TimesheetException & { employee_id: string };

interface ClosingOptions {
  accept_exceptions?: boolean;
  onProgress?(closedCount: number, totalCount: number): void;
}

/** Newest first. Before any closing: the current period and the one before it. */
export async function listPayPeriods(
  context: Context,
  actor: AdminActor,
): Promise<{ items: PeriodState[] }> {
  const calendar = await getPayCalendar(context.db, actor.companyId);
  const current = getPayPeriodOn(calendar, getToday(context, actor));
  const firstMonth =
    calendar.closedPeriods[0]?.month ?? addMonths(current.month, -1);
  const items: PeriodState[] = [];
  for (
    let { month } = current;
    month >= firstMonth;
    month = addMonths(month, -1)
  ) {
    items.push(getPeriodState(calendar, month));
  }
  return { items };
}

/** Keeps the closed periods consecutive, so that one open period follows them all. */
function assertNextToClose({ calendar, period }: PeriodScope): void {
  const latest = calendar.closedPeriods.at(-1);
  const nextMonth = latest ? addMonths(latest.month, 1) : period.month;
  if (period.month !== nextMonth) {
    throw createConflictError({
      code: 'period_out_of_order',
      message: `Pay periods close in order, and the next to close is ${nextMonth}.`,
    });
  }
}

async function storeTimesheets(
  write: Write,
  scope: PeriodScope,
  { onProgress }: ClosingOptions,
): Promise<EmployeeException[]> {
  const { companyId, rules } = scope.calendar;
  const candidates = await listCandidates(scope);
  const exceptions: EmployeeException[] = [];
  const workedLeaveDates: LeaveDate[] = [];
  let closedCount = 0;

  for (const employeeIds of batchEmployeeIds(candidates)) {
    const rows = [];
    for await (const timesheet of computeTimesheets(scope, employeeIds)) {
      const { row, days, lateChanges } = timesheet;
      const { employee_id } = row;
      if (!timesheet.isEmpty) {
        rows.push(toMusterRollRow(timesheet, scope));
      }
      exceptions.push(
        ...row.exceptions.map(exception => ({ employee_id, ...exception })),
      );
      workedLeaveDates.push(
        ...lateChanges.flatMap(change => change.workedLeaveDates),
        ...listWorkedLeaveDates(employee_id, days, rules),
      );
    }
    await insertTimesheets(write.db, companyId, scope.period.month, rows);
    await write.flushLogs();
    closedCount += employeeIds.length;
    onProgress?.(closedCount, candidates.length);
  }
  await cancelLeaveDates(write, workedLeaveDates, 'Worked in full');
  return exceptions;
}

function recordPeriodChange(
  write: Write,
  action: string,
  details: object,
): void {
  write.recordChange(
    'timesheet',
    { id: write.actor.companyId, employee_id: null },
    action,
    details,
  );
}

/**
 * Punches go on meanwhile. One that a batch has read is in the timesheet; any
 * other differs from what was stored, and so becomes an adjustment.
 */
export function closePayPeriod(
  context: Context,
  actor: AdminActor,
  month: string,
  options: ClosingOptions,
): Promise<PeriodState> {
  return runLongWrite(context, actor, async write => {
    const { db, now } = write;
    const scope = await loadPeriodScope(db, actor, month, now.getTime());
    if (scope.period.status === 'closed') {
      return scope.period;
    }
    assertPeriodEnded(scope.period, write.today);
    assertNextToClose(scope);

    // Listed before any fact is read, so that a later change is never deleted.
    const settledChangeIds = await listChangeIds(db, actor.companyId);
    await insertClosedPeriod(db, scope.calendar, scope.period, now);
    const exceptions = await storeTimesheets(write, scope, options);
    const exception_count = exceptions.length;
    if (exception_count > 0 && !options.accept_exceptions) {
      throw new ServiceError(
        409,
        'period_has_exceptions',
        `Exceptions remain in the pay period ${month}: ${exception_count}. Resolve or accept them.`,
        {
          details: {
            exception_count,
            exceptions: exceptions.slice(0, MAX_REPORTED_EXCEPTIONS),
          },
        },
      );
    }
    await deleteChanges(db, settledChangeIds);
    recordPeriodChange(write, 'close', { month, exception_count });
    return { ...scope.period, status: 'closed', closed_at: now.toISOString() };
  });
}

export function reopenPayPeriod(
  context: Context,
  actor: AdminActor,
  month: string,
  reason: string,
): Promise<PeriodState> {
  return runLongWrite(context, actor, async write => {
    const calendar = await getPayCalendar(write.db, actor.companyId);
    const latest = calendar.closedPeriods.at(-1);
    if (latest?.month !== month) {
      throw createConflictError({
        code: 'period_not_latest_closed',
        message: latest
          ? `Only the latest closed pay period, ${latest.month}, can be reopened.`
          : 'No pay period is closed.',
      });
    }
    await deleteClosedPeriod(write.db, actor.companyId, month);
    recordPeriodChange(write, 'reopen', { month, reason });
    return getPeriodState(
      { ...calendar, closedPeriods: calendar.closedPeriods.slice(0, -1) },
      month,
    );
  });
}
