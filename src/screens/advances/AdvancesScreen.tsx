export function AdvancesScreen() {
  return null;
}
