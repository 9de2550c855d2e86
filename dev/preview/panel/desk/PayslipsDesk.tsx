export function PayslipsDesk() {
  return null;
}
