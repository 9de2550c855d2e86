import { announcementEndpoints } from '@muster/domain/announcements/endpoints';
import type { Announcement } from '@muster/domain/announcements/schemas';
import { useNavigation } from '@react-navigation/native';
import type { QueryClient } from '@tanstack/react-query';
import { dependsOnEntity } from '../../services/queries/invalidation';
import { useServices } from '../app/useServices';

/** When the announcements on display were fetched, for the offline banner. */
function getDisplayedUpdatedAt(client: QueryClient): number | undefined {
  const updateTimes = client
    .getQueryCache()
    .findAll({ type: 'active' })
    .filter(query => query.state.data && dependsOnEntity(query, 'announcement'))
    .map(query => query.state.dataUpdatedAt);
  return updateTimes.length > 0 ? Math.min(...updateTimes) : undefined;
}

export function useOpenAnnouncement() {
  const navigation = useNavigation();
  const { queries } = useServices();

  return function openAnnouncement(announcement: Announcement) {
    const params = { id: announcement.id };
    // A listed announcement is complete, so its screen opens at once and offline.
    queries.setData(
      announcementEndpoints.getAnnouncement,
      { params },
      announcement,
      { updatedAt: getDisplayedUpdatedAt(queries.client) },
    );
    navigation.navigate('AnnouncementDetail', params);
  };
}
