import type { Unsubscribe } from './types';

/** The app is kept running until the returned promise settles. */
export type PeriodicTask = () => Promise<void>;

/** Running time while the app is not on screen. The system can end it after 30 seconds. */
export interface Background {
  /** Keeps the app from being suspended until `work` settles, and settles like it. */
  keepRunningUntil(work: Promise<void>): Promise<void>;
  /** The system runs `task` at most every 15 minutes, also after a reboot. */
  onPeriodicTask(task: PeriodicTask): Unsubscribe;
}
