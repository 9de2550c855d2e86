import { announcementEndpoints } from '@muster/domain/announcements/endpoints';
import { clearAnnouncements } from '../../services/notifications/clear-notifications';
import { useListedRecord } from '../api/useListedRecord';
import { usePagedQuery } from '../api/usePagedQuery';
import { useReadMark } from '../api/useReadMark';
import { useServices } from '../app/useServices';
import { useHome } from '../home/useHome';

const { getAnnouncement, listAnnouncements } = announcementEndpoints;

/** Reads an announcement, and marks it as read. */
export function useAnnouncement(id: string) {
  const services = useServices();
  const { data: home, dataUpdatedAt } = useHome();
  const latest = home?.latest_announcement;
  const query = useListedRecord(
    getAnnouncement,
    id,
    usePagedQuery(listAnnouncements, { query: {} }, { enabled: false }),
    { data: latest ? [latest] : [], dataUpdatedAt },
  );
  useReadMark(query.data?.read === false ? id : undefined, () => {
    clearAnnouncements(services, [id]);
    services.readMarks.addMark({ entity: 'announcement', id });
  });
  return query;
}
