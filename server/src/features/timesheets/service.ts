import { hash } from 'node:crypto';
import type { Page } from '@muster/domain/api/pagination';
import type { TimesheetListQuery } from '@muster/domain/timesheets/admin-endpoints';
import { FIGURE_NAMES, sumFigures } from '@muster/domain/timesheets/figures';
import type { PayPeriod } from '@muster/domain/timesheets/periods';
import type { Timesheet } from '@muster/domain/timesheets/schemas';
import type { AdminActor, EmployeeActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import { runSnapshotRead } from '../../core/db/transaction';
import { createConflictError } from '../../core/errors';
import { lockCompanyRecords } from '../../core/writes/locks';
import { runWrite } from '../../core/writes/run-write';
import { batchEmployeeIds } from '../attendance/service';
import { listCandidatePage } from './employee-queries';
import { loadTimesheetRows } from './load-timesheets';
import {
  listConfirmations,
  upsertConfirmation,
  type Confirmation,
  type TimesheetRow,
} from './queries';
import { loadPeriodScope, type PeriodScope } from './scope';

const MAX_TIMESHEETS_PER_PAGE = 200;

/** An employee who has no row in the period gets an empty timesheet. */
function toTimesheet(
  { period }: PeriodScope,
  row: Pick<TimesheetRow, 'employee_id'> & Partial<TimesheetRow>,
  confirmations: Confirmation[],
): Timesheet {
  const {
    employee_id,
    employee,
    days = [],
    totals = sumFigures(days),
    adjustments = [],
    exceptions = [],
  } = row;
  const figures = [...days, ...adjustments].map(entry => [
    entry.date,
    FIGURE_NAMES.map(name => entry[name]),
  ]);
  const digest = hash('sha256', JSON.stringify(figures), 'base64url');
  const confirmation = confirmations.find(
    candidate =>
      candidate.employee_id === employee_id &&
      candidate.figures_digest === digest,
  );
  return {
    ...period,
    employee_id,
    code: employee?.code ?? null,
    full_name: employee?.full_name ?? null,
    totals,
    days,
    adjustments,
    exceptions,
    figures_digest: digest,
    confirmed_at: confirmation?.confirmed_at ?? null,
  };
}

/** In the order of `employeeIds`. */
async function loadTimesheets(
  scope: PeriodScope,
  employeeIds: string[],
): Promise<Timesheet[]> {
  const rows = await loadTimesheetRows(scope, employeeIds);
  const confirmations = await listConfirmations(
    scope.db,
    scope.period.month,
    employeeIds,
  );
  return employeeIds
    .flatMap(id => rows.filter(row => row.employee_id === id))
    .map(row => toTimesheet(scope, row, confirmations));
}

async function loadTimesheet(scope: PeriodScope, employeeId: string) {
  const [timesheet] = await loadTimesheets(scope, [employeeId]);
  return timesheet ?? toTimesheet(scope, { employee_id: employeeId }, []);
}

export function getTimesheet(
  context: Context,
  actor: EmployeeActor,
  month: string,
): Promise<Timesheet> {
  return runSnapshotRead(context.db, async db => {
    const scope = await loadPeriodScope(db, actor, month, context.clock.now());
    return loadTimesheet(scope, actor.employeeId);
  });
}

/** A page can hold fewer than `query.limit` timesheets; follow `next_cursor`. */
export function listTimesheets(
  context: Context,
  actor: AdminActor,
  query: TimesheetListQuery,
): Promise<Page<Timesheet>> {
  const limit = Math.min(query.limit, MAX_TIMESHEETS_PER_PAGE);
  return runSnapshotRead(context.db, async db => {
    const scope = await loadPeriodScope(
      db,
      actor,
      query.month,
      context.clock.now(),
    );
    const page = await listCandidatePage(scope, { ...query, limit });
    const items: Timesheet[] = [];
    for (const employeeIds of batchEmployeeIds(page.items)) {
      items.push(...(await loadTimesheets(scope, employeeIds)));
    }
    return { ...page, items };
  });
}

export function assertPeriodEnded(
  { month, to }: PayPeriod,
  today: string,
): void {
  if (today <= to) {
    throw createConflictError({
      code: 'period_not_ended',
      message: `The pay period ${month} runs until ${to}.`,
    });
  }
}

export function confirmTimesheet(
  context: Context,
  actor: EmployeeActor,
  month: string,
  seenDigest?: string,
): Promise<Timesheet> {
  const { employeeId } = actor;
  return runWrite(context, actor, async write => {
    await lockCompanyRecords(write, 'shared');
    const scope = await loadPeriodScope(
      write.db,
      actor,
      month,
      write.now.getTime(),
    );
    assertPeriodEnded(scope.period, write.today);
    const timesheet = await loadTimesheet(scope, employeeId);
    if (seenDigest !== undefined && seenDigest !== timesheet.figures_digest) {
      throw createConflictError({
        code: 'timesheet_changed',
        message: 'The figures have changed since figures_digest was read.',
      });
    }
    if (timesheet.confirmed_at) {
      return timesheet;
    }
    const confirmed = { ...timesheet, confirmed_at: write.now.toISOString() };
    await upsertConfirmation(write.db, confirmed);
    write.publishChange('timesheet', {
      id: employeeId,
      employee_id: employeeId,
    });
    return confirmed;
  });
}
