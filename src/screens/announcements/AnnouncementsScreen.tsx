export function AnnouncementsScreen() {
  return null;
}
