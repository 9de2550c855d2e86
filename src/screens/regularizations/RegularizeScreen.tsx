export function RegularizeScreen() {
  return null;
}
