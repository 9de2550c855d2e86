import { announcementEndpoints } from '@muster/domain/announcements/endpoints';
import { useApiMutation } from '../api/useApiMutation';
import { useApiQuery } from '../api/useApiQuery';
import { useReadMark } from '../api/useReadMark';

/** Reads an announcement, and marks it as read. */
export function useAnnouncement(id: string) {
  const query = useApiQuery(
    announcementEndpoints.getAnnouncement,
    { params: { id } },
    { dependsOn: ['announcement'] },
  );
  const { mutate: markRead } = useApiMutation(announcementEndpoints.markRead, {
    changes: ['announcement'],
  });
  const { data: announcement, dataUpdatedAt } = query;
  useReadMark({
    id,
    isUnread: announcement?.read === false,
    dataUpdatedAt,
    markRead,
  });
  return query;
}
