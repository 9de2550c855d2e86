export function LeaveFormScreen() {
  return null;
}
