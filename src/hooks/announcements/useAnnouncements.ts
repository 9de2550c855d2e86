import { announcementEndpoints } from '@muster/domain/announcements/endpoints';
import { useTranslation } from 'react-i18next';
import { clearAnnouncements } from '../../services/notifications/clear-notifications';
import { useApiMutation } from '../api/useApiMutation';
import { usePagedQuery } from '../api/usePagedQuery';
import { useServices } from '../app/useServices';
import { useToast } from '../feedback/useToast';
import { useErrorMessage } from '../format/useErrorMessage';

const { listAnnouncements, markAllRead } = announcementEndpoints;

export function useAnnouncements() {
  const { t } = useTranslation('announcements');
  const services = useServices();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const query = usePagedQuery(listAnnouncements, { query: {} });
  const { mutateAsync, isPending } = useApiMutation(
    markAllRead,
    t('markedAllRead'),
  );

  async function markListRead(): Promise<void> {
    const ids = query.data?.map(({ id }) => id) ?? [];
    try {
      await mutateAsync({ params: { id: ids[0] ?? '' } });
      clearAnnouncements(services, ids);
    } catch (error) {
      showToast(getErrorMessage(error), 'bad');
    }
  }

  return { query, markListRead, isMarking: isPending };
}
