import type { DateRange } from '@muster/domain/api/fields';
import type { HomeActivity } from '@muster/domain/home/endpoints';
import type { LeaveLedger } from '@muster/domain/leave/ledger-schemas';
import sql, { type Sql } from 'sql-template-tag';
import {
  selectLatestAnnouncement,
  selectUnreadAnnouncementCount,
} from '../announcements/feed-queries';
import { toJsonObject } from '../../core/db/json';
import { queryRow, type Database } from '../../core/db/query';
import type { EmployeeActor } from '../../core/auth/actors';
import { selectAttendanceRow, type AttendanceRow } from '../attendance/queries';
import { CURSOR_RANGE } from '../changes/queries';
import { selectProfileRow, type ProfileRow } from '../employees/queries';
import { selectLeaveLedger } from '../leave/ledger-queries';
import { selectUnreadNotificationCount } from '../notifications/queries';
import { selectUnseenDayCount } from '../plan-changes/queries';
import { selectUnreadTaskCount } from '../tasks/queries';
import { selectUnreadReplyCount } from '../tickets/queries';

type HomeRow = ProfileRow & {
  attendance: AttendanceRow;
  ledger: LeaveLedger;
  activity: HomeActivity;
  change_cursor: string;
};

function selectActivity(employeeId: string): Sql {
  const unreadCounts = sql`
    SELECT
      ${selectUnreadAnnouncementCount(employeeId)} AS announcements,
      ${selectUnreadNotificationCount(employeeId)} AS notifications,
      ${selectUnseenDayCount(employeeId)} AS roster,
      ${selectUnreadTaskCount(employeeId)} AS tasks,
      ${selectUnreadReplyCount(employeeId)} AS tickets`;

  return sql`
    SELECT
      ${toJsonObject(unreadCounts)} AS unread,
      ${selectLatestAnnouncement(employeeId)} AS latest_announcement`;
}

export function getHomeActivity(db: Database, employeeId: string) {
  return queryRow<HomeActivity>(
    db,
    selectActivity(employeeId),
    'get_home_activity',
  );
}

/** One statement, so that it costs one round trip and reflects every change up to its cursor. */
export function getHomeRow(
  db: Database,
  actor: EmployeeActor,
  range: DateRange,
  leaveYear: number,
) {
  return queryRow<HomeRow>(
    db,
    sql`
      SELECT
        profile.*,
        ${toJsonObject(selectAttendanceRow(actor, range))} AS attendance,
        ${toJsonObject(selectLeaveLedger(actor, leaveYear))} AS ledger,
        ${toJsonObject(selectActivity(actor.employeeId))} AS activity,
        cursors.latest::text AS change_cursor
      FROM (${selectProfileRow(actor)}) AS profile, (${CURSOR_RANGE}) AS cursors`,
    'get_home_row',
  );
}
