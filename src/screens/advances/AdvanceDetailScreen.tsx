export function AdvanceDetailScreen() {
  return null;
}
