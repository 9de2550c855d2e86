/** Labels match regardless of case and spacing. */
export function getLabelKey({ label }: { label: string }): string {
  return label.toLowerCase().replace(/\s+/g, ' ');
}
