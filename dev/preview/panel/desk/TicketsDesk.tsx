export function TicketsDesk() {
  return null;
}
