export function PunchScreen() {
  return null;
}
