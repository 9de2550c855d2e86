export function PersonalDetailsScreen() {
  return null;
}
