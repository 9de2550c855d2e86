/** An undefined field of `patch` leaves the record's value; null replaces it. */
export function applyPatch<Row extends object>(
  record: Row,
  patch: Partial<NoInfer<Row>>,
): Row {
  const definedFields = Object.entries(patch).filter(
    ([, value]) => value !== undefined,
  );
  return { ...record, ...Object.fromEntries(definedFields) };
}
