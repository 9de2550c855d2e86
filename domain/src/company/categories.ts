/** Returns the company's own spelling of `name`, which is matched in any case. */
export function findCategory(
  categories: readonly string[],
  name: string,
): string | undefined {
  return categories.find(
    category => category.toLowerCase() === name.toLowerCase(),
  );
}
