export function TrackingStatusScreen() {
  return null;
}
