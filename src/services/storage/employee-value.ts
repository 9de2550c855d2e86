import { z } from 'zod';
import type { Services } from '../types';
import { createStoredValue } from './stored-value';

/** A value of the signed-in employee that outlives their session. It must hold nothing private. */
export function createEmployeeValue<Value>(
  { store, stateStore }: Pick<Services, 'store' | 'stateStore'>,
  key: string,
  schema: z.ZodType<Value>,
) {
  const storedValues = createStoredValue(
    stateStore,
    key,
    z.record(z.string(), schema),
  );

  return {
    read(): Value | undefined {
      const { employeeId } = store.getState().auth;
      return employeeId ? storedValues.read()?.[employeeId] : undefined;
    },
    /** Does nothing while nobody is signed in. */
    write(value: Value): void {
      const { employeeId } = store.getState().auth;
      if (employeeId) {
        storedValues.write({ ...storedValues.read(), [employeeId]: value });
      }
    },
  };
}
