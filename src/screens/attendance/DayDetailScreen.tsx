export function DayDetailScreen() {
  return null;
}
