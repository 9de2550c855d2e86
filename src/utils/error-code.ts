/** Returns the `code` of a thrown `ApiError` or of a rule's `Violation`. */
export function getErrorCode(error: unknown): string | undefined {
  return typeof error === 'object' && error !== null && 'code' in error
    ? String(error.code)
    : undefined;
}

export function isNetworkError(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'network_unreachable' || code === 'network_timeout';
}
