/** Resolves when all of `operations` have settled, and logs each failure under `name`. */
export async function settleOperations(
  name: string,
  operations: Promise<unknown>[],
): Promise<void> {
  for (const result of await Promise.allSettled(operations)) {
    if (result.status === 'rejected') {
      console.warn(`${name} failed:`, result.reason);
    }
  }
}
