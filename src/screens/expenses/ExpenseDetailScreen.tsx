export function ExpenseDetailScreen() {
  return null;
}
