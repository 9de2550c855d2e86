export function TasksDesk() {
  return null;
}
