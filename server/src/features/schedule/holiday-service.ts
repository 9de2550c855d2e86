import { randomUUID } from 'node:crypto';
import type { Page } from '@muster/domain/api/pagination';
import type { HolidayListQuery } from '@muster/domain/schedule/admin-endpoints';
import { listEmployeeHolidays } from '@muster/domain/schedule/day-plans';
import {
  isSameHoliday,
  matchStoredHolidays,
} from '@muster/domain/schedule/holidays';
import type {
  Holiday,
  HolidayPatch,
  NewHoliday,
} from '@muster/domain/schedule/schemas';
import { getYear } from '@muster/domain/time/calendar';
import type { AdminActor, EmployeeActor } from '../../core/auth/actors';
import { type Context, getToday } from '../../core/context';
import { requireRecord } from '../../core/errors';
import { applyPatch } from '../../core/writes/apply-patch';
import { runWrite, type Write } from '../../core/writes/run-write';
import { changePlans, lockPlans } from '../plan-changes/change-plans';
import { loadHolidayScope } from '../plan-changes/scopes';
import { getRosterSources } from '../plans/queries';
import { assertSitesExist } from '../sites/service';
import {
  deleteHolidayRow,
  findHoliday,
  listHolidays,
  listHolidaysOn,
  upsertHolidays,
} from './holiday-queries';

interface ChangedHoliday extends Holiday {
  is_new: boolean;
}

/** Leaves out the holidays of sites at which the employee is not on their date. */
export async function listHolidaysOfYear(
  context: Context,
  actor: EmployeeActor,
  query: HolidayListQuery,
): Promise<Page<Holiday>> {
  const year = query.year ?? getYear(getToday(context, actor));
  const range = { from: `${year}-01-01`, to: `${year}-12-31` };
  const sources = await getRosterSources(context.db, actor, range);
  const ids = listEmployeeHolidays(sources).map(holiday => holiday.id);
  return listHolidays(context.db, actor.companyId, { ...query, year, ids });
}

function recordHolidayChange(
  write: Write,
  { id, date, name, site_ids }: Holiday,
  action: string,
): void {
  const details = { date, name, site_ids };
  write.recordChange('holiday', { id, employee_id: null }, action, details);
}

/** Creates or renames `holidays`, which must be distinct, and returns those that changed. */
export async function saveHolidays(
  write: Write,
  holidays: NewHoliday[],
): Promise<ChangedHoliday[]> {
  const { db, actor } = write;
  await lockPlans(write);
  await assertSitesExist(
    write,
    holidays.flatMap(holiday => holiday.site_ids ?? []),
    'site_ids',
  );
  const storedHolidays = await listHolidaysOn(
    db,
    actor.companyId,
    holidays.map(holiday => holiday.date),
  );
  const changedHolidays = matchStoredHolidays(holidays, storedHolidays)
    .filter(({ holiday, stored }) => holiday.name !== stored?.name)
    .map(({ holiday, stored }) => ({
      ...holiday,
      id: stored?.id ?? randomUUID(),
      company_id: actor.companyId,
      site_ids: holiday.site_ids ?? [],
      is_new: !stored,
    }));
  if (changedHolidays.length === 0) {
    return [];
  }

  const scope = await loadHolidayScope(write, changedHolidays);
  await changePlans(write, scope, () => upsertHolidays(db, changedHolidays));
  for (const holiday of changedHolidays) {
    recordHolidayChange(write, holiday, holiday.is_new ? 'create' : 'update');
  }
  return changedHolidays;
}

export function createHoliday(
  context: Context,
  actor: AdminActor,
  holiday: NewHoliday,
): Promise<Holiday> {
  return runWrite(context, actor, async write => {
    await saveHolidays(write, [holiday]);
    const holidays = await listHolidaysOn(write.db, actor.companyId, [
      holiday.date,
    ]);
    return requireRecord(
      holidays.find(stored => isSameHoliday(holiday, stored)),
      'holiday',
    );
  });
}

async function lockHoliday(write: Write, id: string): Promise<Holiday> {
  await lockPlans(write);
  return requireRecord(
    await findHoliday(write.db, write.actor.companyId, id),
    'holiday',
  );
}

export function updateHoliday(
  context: Context,
  actor: AdminActor,
  id: string,
  patch: HolidayPatch,
): Promise<Holiday> {
  return runWrite(context, actor, async write => {
    const holiday = applyPatch(await lockHoliday(write, id), patch);
    await assertSitesExist(write, holiday.site_ids, 'site_ids');
    const scope = await loadHolidayScope(write, [holiday]);
    await changePlans(write, scope, () => upsertHolidays(write.db, [holiday]));
    recordHolidayChange(write, holiday, 'update');
    return holiday;
  });
}

export function deleteHoliday(
  context: Context,
  actor: AdminActor,
  id: string,
): Promise<void> {
  return runWrite(context, actor, async write => {
    const holiday = await lockHoliday(write, id);
    const scope = await loadHolidayScope(write, [holiday]);
    await changePlans(write, scope, () => deleteHolidayRow(write.db, id));
    recordHolidayChange(write, holiday, 'delete');
  });
}
