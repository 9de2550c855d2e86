import type { Home, HomeActivity } from '@muster/domain/home/endpoints';
import { addDays } from '@muster/domain/time/calendar';
import { toLocalDate } from '@muster/domain/time/zone';
import { loadAttendanceInputs } from '../attendance/service';
import type { EmployeeActor } from '../../core/auth/actors';
import { getLatestCursor } from '../changes/queries';
import type { Context } from '../../core/context';
import { getProfile } from '../employees/service';
import { listEmployeeBalances } from '../leave/ledger-service';
import { getHomeActivity } from './queries';

/** Reaches a punch that was missed before a long weekend. */
const PAST_DAY_COUNT = 4;
/** How long an offline phone knows its shifts and can schedule reminders. */
const FUTURE_DAY_COUNT = 14;

export async function getActivity(
  { db }: Context,
  actor: EmployeeActor,
): Promise<HomeActivity> {
  const activity = await getHomeActivity(db, actor.employeeId);
  return actor.isLeaver
    ? {
        latest_announcement: null,
        unread: { ...activity.unread, announcements: 0, tasks: 0 },
      }
    : activity;
}

export async function getHome(
  context: Context,
  actor: EmployeeActor,
): Promise<Home> {
  const { db, clock } = context;
  const today = toLocalDate(clock.now(), actor.timeZone);
  const range = {
    from: addDays(today, -PAST_DAY_COUNT),
    to: addDays(today, FUTURE_DAY_COUNT),
  };

  // Read first, so that the queries below see every change up to it.
  const changeCursor = await getLatestCursor(db);
  const [profile, attendance, balances, activity] = await Promise.all([
    getProfile(context, actor),
    loadAttendanceInputs(db, actor, range),
    listEmployeeBalances(context, actor),
    getActivity(context, actor),
  ]);
  return {
    profile,
    attendance,
    leave_balances: actor.isLeaver ? [] : balances.items,
    ...activity,
    change_cursor: changeCursor,
  };
}
