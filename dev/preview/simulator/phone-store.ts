import type { Unsubscribe } from '../../../src/device/types';
import { INITIAL_PHONE_STATE, type PhoneState } from './phone-state';

export const PHONE_STATE_KEY = 'phone-state';

export interface PhoneStore {
  getState(): PhoneState;
  setState(patch: Partial<PhoneState>): void;
  subscribe(
    listener: (state: PhoneState, previous: PhoneState) => void,
  ): Unsubscribe;
}

/** Holds the `PhoneState` and persists it in `localStorage`. */
export function createPhoneStore(): PhoneStore {
  const listeners = new Set<Parameters<PhoneStore['subscribe']>[0]>();
  let state: PhoneState = {
    ...INITIAL_PHONE_STATE,
    ...JSON.parse(localStorage.getItem(PHONE_STATE_KEY) ?? '{}'),
  };

  return {
    getState: () => state,
    setState(patch) {
      const previous = state;
      const next = { ...previous, ...patch };
      state = next;
      localStorage.setItem(PHONE_STATE_KEY, JSON.stringify(next));
      [...listeners].forEach(listener => listener(next, previous));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Calls `listener` whenever the result of `selectValue` changes. */
export function watchValue<Value>(
  store: PhoneStore,
  selectValue: (state: PhoneState) => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  return store.subscribe((state, previous) => {
    if (selectValue(state) !== selectValue(previous)) {
      listener(selectValue(state));
    }
  });
}
