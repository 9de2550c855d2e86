/** Returns the `code` of a thrown `ApiError` or of a rule's `Violation`. */
export function getErrorCode(error: unknown): string | undefined {
  return typeof error === 'object' && error !== null && 'code' in error
    ? String(error.code)
    : undefined;
}
