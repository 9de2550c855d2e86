export function PunchesDesk() {
  return null;
}
