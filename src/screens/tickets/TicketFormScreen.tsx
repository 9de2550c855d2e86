export function TicketFormScreen() {
  return null;
}
