import type { Page } from '@muster/domain/api/pagination';
import type { HolidayListQuery } from '@muster/domain/schedule/admin-endpoints';
import type { Holiday, NewHoliday } from '@muster/domain/schedule/schemas';
import { getYear } from '@muster/domain/time/calendar';
import { getEnclosingRange } from '@muster/domain/time/date-range';
import { toLocalDate } from '@muster/domain/time/zone';
import type { Actor, AdminActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import { requireRecord } from '../../core/errors';
import { recountLeave } from '../leave/recount';
import { runWrite, type Write } from '../../core/writes/run-write';
import {
  deleteHolidayRow,
  getHolidayOn,
  listHolidays,
  upsertHolidays,
  type ChangedHoliday,
} from './holiday-queries';

export function listHolidaysOfYear(
  { db, clock }: Context,
  actor: Actor,
  query: HolidayListQuery,
): Promise<Page<Holiday>> {
  const year = query.year ?? getYear(toLocalDate(clock.now(), actor.timeZone));
  return listHolidays(db, actor.companyId, { ...query, year });
}

/**
 * Creates or renames `holidays`, whose dates must be distinct, and returns those
 * that changed.
 */
export async function saveHolidays(
  write: Write,
  holidays: NewHoliday[],
): Promise<ChangedHoliday[]> {
  const changedHolidays = await upsertHolidays(
    write.db,
    write.actor.companyId,
    holidays,
  );
  for (const { id, is_new, date, name } of changedHolidays) {
    write.recordChange({
      entity: 'holiday',
      id,
      employeeId: null,
      action: is_new ? 'create' : 'update',
      details: { date, name },
    });
  }
  const newHolidays = changedHolidays.filter(holiday => holiday.is_new);
  if (newHolidays.length > 0) {
    await recountLeave(write, getEnclosingRange(newHolidays));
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
    return getHolidayOn(write.db, actor.companyId, holiday.date);
  });
}

export function deleteHoliday(
  context: Context,
  actor: AdminActor,
  id: string,
): Promise<void> {
  return runWrite(context, actor, async write => {
    const holiday = requireRecord(
      await deleteHolidayRow(write.db, actor.companyId, id),
      'holiday',
    );
    write.recordChange({
      entity: 'holiday',
      id,
      employeeId: null,
      action: 'delete',
      details: holiday,
    });
    await recountLeave(write, { from: holiday.date, to: holiday.date });
  });
}
