import { randomUUID } from 'node:crypto';
import type { Actor } from '../auth/actors';
import type { Context } from '../context';
import { isPrimaryKeyViolation } from '../db/errors';
import type { Database } from '../db/query';
import { createConflictError } from '../errors';
import { lockEmployeeRecords, type LockOptions } from './locks';
import { runWrite, type Write } from './run-write';

interface Creation<Created> extends LockOptions {
  /** The id that the client chose, if any. */
  id: string | undefined;
  /** Must find only the actor's own record. */
  findRecord(db: Database, id: string): Promise<Created | undefined>;
  /** Runs with the employee locked, so its rule checks cannot race. */
  createRecord(write: Write, id: string): Promise<Created>;
}

/** Creates a record of `actor.employeeId`; a retry with the same id gets the first record. */
export async function createRecordOnce<Created>(
  context: Context,
  actor: Actor & { employeeId: string },
  {
    id = randomUUID(),
    findRecord,
    createRecord,
    ...lockOptions
  }: Creation<Created>,
): Promise<Created> {
  try {
    return await runWrite(context, actor, async write => {
      await lockEmployeeRecords(write, actor.employeeId, lockOptions);
      return (await findRecord(write.db, id)) ?? createRecord(write, id);
    });
  } catch (error) {
    if (isPrimaryKeyViolation(error)) {
      throw createConflictError({
        code: 'conflict',
        message: 'This id cannot be used.',
        field: 'id',
      });
    }
    throw error;
  }
}
