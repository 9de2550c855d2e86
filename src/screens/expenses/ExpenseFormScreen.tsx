export function ExpenseFormScreen() {
  return null;
}
