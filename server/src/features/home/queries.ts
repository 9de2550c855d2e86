import type { Home } from '@muster/domain/home/endpoints';
import sql from 'sql-template-tag';
import {
  selectLatestAnnouncement,
  selectUnreadAnnouncementCount,
} from '../announcements/feed-queries';
import { toJsonObject } from '../../core/db/json';
import { queryRow, type Database } from '../../core/db/query';
import { selectUnreadNotificationCount } from '../notifications/queries';
import { selectUnseenDayCount } from '../plan-changes/queries';
import { selectUnreadTaskCount } from '../tasks/queries';
import { selectUnreadReplyCount } from '../tickets/queries';

export function getHomeActivity(db: Database, employeeId: string) {
  const unreadCounts = sql`
    SELECT
      ${selectUnreadAnnouncementCount(employeeId)} AS announcements,
      ${selectUnreadNotificationCount(employeeId)} AS notifications,
      ${selectUnseenDayCount(employeeId)} AS roster,
      ${selectUnreadTaskCount(employeeId)} AS tasks,
      ${selectUnreadReplyCount(employeeId)} AS tickets`;

  return queryRow<Pick<Home, 'unread' | 'latest_announcement'>>(
    db,
    sql`
      SELECT
        ${toJsonObject(unreadCounts)} AS unread,
        ${selectLatestAnnouncement(employeeId)} AS latest_announcement`,
    'get_home_activity',
  );
}
