export function RegularizationsScreen() {
  return null;
}
