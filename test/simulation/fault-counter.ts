export type FaultCounter = ReturnType<typeof createFaultCounter>;

export function createFaultCounter() {
  const counts = new Map<string, number>();
  return {
    countFault(name: string): void {
      counts.set(name, (counts.get(name) ?? 0) + 1);
    },
    getCounts: () => Object.fromEntries([...counts].sort()),
  };
}
