import type { Home, HomeActivity } from '@muster/domain/home/endpoints';
import { listBalances } from '@muster/domain/leave/balance';
import { addDays, getYear } from '@muster/domain/time/calendar';
import type { EmployeeActor } from '../../core/auth/actors';
import { type Context, getToday } from '../../core/context';
import { toAttendanceInputs } from '../attendance/service';
import { toProfile } from '../employees/service';
import { getHomeActivity, getHomeRow } from './queries';

/** Reaches a punch that was missed before a long weekend. */
const PAST_DAY_COUNT = 4;
/** How long an offline phone knows its shifts and can schedule reminders. */
const FUTURE_DAY_COUNT = 14;

function restrictActivity(
  { isLeaver }: EmployeeActor,
  activity: HomeActivity,
): HomeActivity {
  return isLeaver
    ? {
        latest_announcement: null,
        unread: { ...activity.unread, announcements: 0, tasks: 0 },
      }
    : activity;
}

export async function getActivity(
  { db }: Context,
  actor: EmployeeActor,
): Promise<HomeActivity> {
  return restrictActivity(actor, await getHomeActivity(db, actor.employeeId));
}

export async function getHome(
  context: Context,
  actor: EmployeeActor,
): Promise<Home> {
  const today = getToday(context, actor);
  const year = getYear(today);
  const range = {
    from: addDays(today, -PAST_DAY_COUNT),
    to: addDays(today, FUTURE_DAY_COUNT),
  };
  const { attendance, ledger, activity, change_cursor, ...profile } =
    await getHomeRow(context.db, actor, range, year);
  return {
    profile: toProfile(context.secrets, profile),
    attendance: toAttendanceInputs(attendance, range),
    leave_balances: actor.isLeaver ? [] : listBalances(ledger, year, today),
    ...restrictActivity(actor, activity),
    change_cursor,
  };
}
