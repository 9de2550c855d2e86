import { announcementEndpoints } from '@muster/domain/announcements/endpoints';
import { useApiMutation } from '../api/useApiMutation';
import { usePagedQuery } from '../api/usePagedQuery';

export function useAnnouncements() {
  const query = usePagedQuery(announcementEndpoints.listAnnouncements, {
    query: {},
  });
  const mutation = useApiMutation(announcementEndpoints.markAllRead);
  const announcements = query.data ?? [];

  return {
    query,
    hasUnread: announcements.some(announcement => !announcement.read),
    isMarkingAllRead: mutation.isPending,
    async markAllRead() {
      const [newest] = announcements;
      if (newest) {
        await mutation.mutateAsync({ params: { id: newest.id } });
      }
    },
  };
}
