export function TicketThreadScreen() {
  return null;
}
