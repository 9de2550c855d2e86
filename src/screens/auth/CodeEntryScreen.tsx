export function CodeEntryScreen() {
  return null;
}
