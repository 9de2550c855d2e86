/** `records`, followed by those of `additions` whose id is not among them. */
export function mergeRecords<Item extends { id: string }>(
  records: readonly Item[],
  additions: readonly Item[],
): Item[] {
  const ids = new Set(records.map(record => record.id));
  return [...records, ...additions.filter(record => !ids.has(record.id))];
}
