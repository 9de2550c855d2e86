import { randomUUID } from 'node:crypto';
import type { Entity } from '@muster/domain/changes/schemas';
import { toLocalDate } from '@muster/domain/time/zone';
import type { PoolClient } from 'pg';
import {
  insertAuditEntries,
  type NewAuditEntry,
  insertPendingChanges,
  type NewChange,
  insertNotifications,
  type NewNotification,
} from './log-queries';
import { SET_LOCK_TIMEOUT, retryOnLockTimeout } from './lock-waits';
import { lockCompanyRecords } from './locks';
import type { Actor } from '../auth/actors';
import type { Context } from '../context';
import { runTransaction, type TransactionOptions } from '../db/transaction';
import { pushNotifications } from '../push/push';

/** What the logs need of a record. */
interface LoggedRecord {
  id: string;
  /** Null for a record of the whole company, whose changes every employee gets. */
  employee_id: string | null;
}

/** An open transaction, with the logs that are committed together with it. */
export interface Write {
  context: Context;
  actor: Actor;
  db: PoolClient;
  now: Date;
  /** The date of `now` in the company's time zone. */
  today: string;
  /** The usual call: `publishChange` and `recordAudit` together. */
  recordChange(
    entity: Entity,
    record: LoggedRecord,
    action: string,
    details?: object,
  ): void;
  /** Adds to the change feed only, for a side effect of a recorded change. */
  publishChange(entity: NewChange['entity'], record: LoggedRecord): void;
  /**
   * Adds to the audit log only, unless the actor is an employee. `details` is
   * stored unencrypted, so it must hold no bank details.
   */
  recordAudit(
    entity: string,
    record: LoggedRecord,
    action: string,
    details?: object,
  ): void;
  /** Adds to the employee's notifications, and pushes it after the commit. */
  notifyEmployee(
    entity: NewNotification['entity'],
    record: LoggedRecord & { employee_id: string },
    event: NewNotification['event'],
  ): void;
  /** Inserts the logs so far, so that a bulk write holds one batch's at a time. */
  flushLogs(): Promise<void>;
}

async function attemptWrite<Result>(
  context: Context,
  actor: Actor,
  work: (write: Write) => Promise<Result>,
  options: TransactionOptions,
): Promise<Result> {
  const now = new Date(context.clock.now());
  const changes: NewChange[] = [];
  const auditEntries: NewAuditEntry[] = [];
  const notifications: NewNotification[] = [];
  let insertedNotificationCount = 0;

  async function flushLogs(db: PoolClient): Promise<void> {
    if (notifications.length > insertedNotificationCount) {
      await insertNotifications(
        db,
        notifications.slice(insertedNotificationCount),
        now,
      );
      insertedNotificationCount = notifications.length;
    }
    if (actor.kind === 'admin' && auditEntries.length > 0) {
      await insertAuditEntries(db, actor, auditEntries.splice(0), now);
    }
    if (changes.length > 0) {
      await insertPendingChanges(db, actor.companyId, changes.splice(0), now);
    }
    context.stopSignal.throwIfAborted();
  }

  async function runAndLog(db: PoolClient): Promise<Result> {
    const write: Write = {
      context,
      actor,
      db,
      now,
      today: toLocalDate(now.getTime(), actor.timeZone),
      recordChange(entity, record, action, details) {
        write.publishChange(entity, record);
        write.recordAudit(entity, record, action, details);
      },
      publishChange(entity, { id, employee_id: employeeId }) {
        changes.push({ entity, id, employeeId });
      },
      recordAudit(entity, { id, employee_id: employeeId }, action, details) {
        auditEntries.push({ entity, id, employeeId, action, details });
      },
      notifyEmployee(entity, { id: recordId, employee_id: employeeId }, event) {
        const id = randomUUID();
        notifications.push({ id, entity, recordId, employeeId, event });
        changes.push({ entity: 'notification', id, employeeId });
      },
      flushLogs: () => flushLogs(db),
    };

    const result = await work(write);
    await flushLogs(db);
    return result;
  }

  const result = await runTransaction(context.db, runAndLog, options);
  if (!options.isDryRun) {
    context.writeEvents.emit('commit');
    pushNotifications(context, notifications);
  }
  return result;
}

/**
 * Runs `work` in one transaction. If it has to wait for a lock, it is rolled back
 * and run again, so `work` must have no effect outside the transaction.
 */
export function runWrite<Result>(
  context: Context,
  actor: Actor,
  work: (write: Write) => Promise<Result>,
  { isDryRun = false } = {},
): Promise<Result> {
  return retryOnLockTimeout(context, () =>
    attemptWrite(context, actor, work, { isDryRun, setup: SET_LOCK_TIMEOUT }),
  );
}

/**
 * For a write to a whole company's records. It waits for its turn without a
 * connection, holds the company's lock exclusively, and runs once. `work` should
 * go in batches, and call `flushLogs` after each.
 */
export function runLongWrite<Result>(
  context: Context,
  actor: Actor,
  work: (write: Write) => Promise<Result>,
  { isDryRun = false } = {},
): Promise<Result> {
  async function lockAndWork(write: Write): Promise<Result> {
    await lockCompanyRecords(write, 'exclusive');
    return work(write);
  }
  return context.queues.longWrites.runTask(actor.companyId, () =>
    attemptWrite(context, actor, lockAndWork, { isDryRun }),
  );
}
