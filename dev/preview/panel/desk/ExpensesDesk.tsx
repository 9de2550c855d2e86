export function ExpensesDesk() {
  return null;
}
