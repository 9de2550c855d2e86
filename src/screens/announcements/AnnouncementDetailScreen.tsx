export function AnnouncementDetailScreen() {
  return null;
}
