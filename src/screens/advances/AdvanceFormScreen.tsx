export function AdvanceFormScreen() {
  return null;
}
