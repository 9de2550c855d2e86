import { z } from 'zod';
import type { Services } from '../types';
import { createStoredValue } from './stored-value';

/** A value of the signed-in employee that outlives their session. Only they can read it. */
export function createEmployeeValue<Value>(
  { store, stateStore }: Pick<Services, 'store' | 'stateStore'>,
  key: string,
  schema: z.ZodType<Value>,
) {
  const stored = createStoredValue(
    stateStore,
    key,
    z.record(z.string(), schema),
  );

  return {
    read(): Value | undefined {
      const { employeeId } = store.getState().auth;
      return employeeId ? stored.read()?.[employeeId] : undefined;
    },
    /** Returns whether `value` is durable. Does nothing while nobody is signed in. */
    write(value: Value): boolean {
      const { employeeId: id } = store.getState().auth;
      return id !== null && stored.write({ ...stored.read(), [id]: value });
    },
  };
}
