export function LeaveDetailScreen() {
  return null;
}
