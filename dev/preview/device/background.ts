import type { Background, PeriodicTask } from '../../../src/device/background';

interface SimulatedBackground extends Background {
  runPeriodicTask(): Promise<void>;
}

/** A page is never suspended, and its periodic task runs only on demand. */
export function createBackground(): SimulatedBackground {
  const tasks = new Set<PeriodicTask>();
  return {
    keepRunningUntil: work => work,
    onPeriodicTask(task) {
      tasks.add(task);
      return () => tasks.delete(task);
    },
    async runPeriodicTask() {
      await Promise.all([...tasks].map(task => task()));
    },
  };
}
