export function PendingUploadsScreen() {
  return null;
}
