import { announcementEndpoints } from '@muster/domain/announcements/endpoints';
import { notificationEndpoints } from '@muster/domain/notifications/endpoints';
import { hasStatus } from '../http/api-error';
import type { Services } from '../types';
import type { Update } from './show-update';

const NEWEST_PAGE = { query: { limit: 20 } };

export function buildRecentNotificationsQuery({ queries }: Services) {
  return queries.buildOptions(
    notificationEndpoints.listNotifications,
    NEWEST_PAGE,
  );
}

/** A server list whose new records are shown as local notifications. */
export interface UpdateSource {
  storageKey: string;
  /** Also the id of the summary, so that a newer one replaces it. */
  summaryType: 'notification_summary' | 'announcement_summary';
  /** Newest first. */
  fetchUnread(services: Services): Promise<Update[]>;
}

export const NOTIFICATION_SOURCE: UpdateSource = {
  storageKey: 'notification-deliveries',
  summaryType: 'notification_summary',
  async fetchUnread(services) {
    const { http, i18n, queryClient, visibleThreadIds } = services;
    // Not `fetchQuery`, which would share a request that predates the notification.
    const page = await http.request(
      notificationEndpoints.listNotifications,
      NEWEST_PAGE,
    );
    queryClient.setQueryData(
      buildRecentNotificationsQuery(services).queryKey,
      page,
    );
    // The phone that signed in must not be able to silence that warning by reading it.
    return page.items
      .filter(({ read, entity }) => !read || entity === 'session')
      .filter(({ record_id }) => !visibleThreadIds.has(record_id))
      .map(({ id, entity, record_id, event }) => ({
        id,
        title: i18n.t(`notifications:titles.${entity}`, { context: event }),
        body: i18n.t(`notifications:bodies.${entity}`),
        data: { type: 'notification', id, entity, record_id, event },
      }));
  },
};

export const ANNOUNCEMENT_SOURCE: UpdateSource = {
  storageKey: 'announcement-deliveries',
  summaryType: 'announcement_summary',
  async fetchUnread({ http, i18n }) {
    const { items } = await http
      .request(announcementEndpoints.listAnnouncements, NEWEST_PAGE)
      // A leaver's socket that has stayed open since their last day still gets ids.
      .catch(error =>
        hasStatus(error, 403) ? { items: [] } : Promise.reject(error),
      );
    return items
      .filter(announcement => !announcement.read)
      .map(({ id, title }) => ({
        id,
        title: i18n.t('notifications:titles.announcement'),
        body: title,
        data: { type: 'announcement', id },
      }));
  },
};
