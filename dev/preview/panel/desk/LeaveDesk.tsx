export function LeaveDesk() {
  return null;
}
