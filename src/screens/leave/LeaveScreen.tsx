export function LeaveScreen() {
  return null;
}
