import type { Unsubscribe } from './types';

/** `inactive` is iOS only: the app switcher or a system prompt is on top. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): LifecycleState;
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
}
