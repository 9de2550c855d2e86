import { z } from 'zod';
import { watchStore } from '../../redux/store';
import type { Services } from '../types';
import { createStoredValue } from './stored-value';

export type SessionStorage = Pick<Services, 'store' | 'stateStore'>;

/** A stored value that only the employee who wrote it can read. */
export function createSessionValue<Value>(
  { store, stateStore }: SessionStorage,
  key: string,
  schema: z.ZodType<Value>,
) {
  const storedValue = createStoredValue(
    stateStore,
    key,
    z.object({ employeeId: z.string(), value: schema }),
  );

  return {
    read(): Value | undefined {
      const stored = storedValue.read();
      const { employeeId } = store.getState().auth;
      return stored?.employeeId === employeeId ? stored.value : undefined;
    },
    /** Returns whether `value` is durable. Does nothing while nobody is signed in. */
    write(value: Value): boolean {
      const { employeeId } = store.getState().auth;
      return employeeId !== null && storedValue.write({ employeeId, value });
    },
    remove: storedValue.remove,
    /** Removes the value whenever a session starts or ends. */
    start: () =>
      watchStore(store, state => state.auth.employeeId, storedValue.remove),
  };
}
