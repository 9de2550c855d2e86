export function TrackingDesk() {
  return null;
}
