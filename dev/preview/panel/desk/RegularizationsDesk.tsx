export function RegularizationsDesk() {
  return null;
}
