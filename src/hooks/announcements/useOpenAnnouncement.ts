import { announcementEndpoints } from '@muster/domain/announcements/endpoints';
import type { Announcement } from '@muster/domain/announcements/schemas';
import { useNavigation } from '@react-navigation/native';
import { useServices } from '../app/useServices';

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
    );
    navigation.navigate('AnnouncementDetail', params);
  };
}
