export function AdvancesDesk() {
  return null;
}
