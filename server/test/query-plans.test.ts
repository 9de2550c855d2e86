import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import sql from 'sql-template-tag';
import { listEmployeeActors } from '../src/core/auth/queries';
import { getAttendanceRow } from '../src/features/attendance/queries';
import { insertSession } from '../src/features/auth/session-queries';
import {
  executeStatement,
  queryRow,
  type Database,
} from '../src/core/db/query';
import { runTransaction } from '../src/core/db/transaction';
import { listNotifications } from '../src/features/notifications/queries';
import { startTestServer } from './support/test-server';

/** PostgreSQL keeps a prepared statement's plan from its sixth call on. */
const CALLS_UNTIL_PLAN_IS_KEPT = 6;

const server = await startTestServer();
after(() => server.stop());
const company = await server.createCompany();
const employee = await company.addEmployee();

/** `db` must be in a transaction, which also hides new rows from autovacuum. */
async function countRowsRead(
  db: Database,
  tableName: string,
  runQuery: () => Promise<unknown>,
): Promise<number> {
  const getTotal = () =>
    queryRow<{ count: number }>(
      db,
      sql`
        SELECT seq_tup_read + idx_tup_fetch AS count
        FROM pg_stat_xact_user_tables
        WHERE relname = ${tableName}`,
    );
  const totalBefore = await getTotal();
  await runQuery();
  return (await getTotal()).count - totalBefore.count;
}

async function countIndexBlocksRead(
  db: Database,
  tableName: string,
): Promise<number> {
  const { count } = await queryRow<{ count: number }>(
    db,
    sql`
      SELECT sum(pg_stat_get_xact_blocks_fetched(indexrelid))::integer AS count
      FROM pg_index
      WHERE indrelid = ${tableName}::regclass`,
  );
  return count;
}

describe('a table that has outgrown its statistics', () => {
  it('is not scanned by a statement that was prepared while it was small', () =>
    runTransaction(server.context.db, async db => {
      const session = await insertSession(db, employee.id, new Date());
      await db.query('ANALYZE sessions');
      for (let call = 0; call < CALLS_UNTIL_PLAN_IS_KEPT; call++) {
        await listEmployeeActors(db, [session.sessionId]);
      }
      await executeStatement(
        db,
        sql`
          INSERT INTO sessions (employee_id, refreshed_at)
          SELECT ${employee.id}, now() FROM generate_series(1, 1000)`,
      );

      const rowCount = await countRowsRead(db, 'sessions', () =>
        listEmployeeActors(db, [session.sessionId]),
      );
      assert.ok(rowCount < 10, `The statement read ${rowCount} rows.`);
    }));

  it("costs a phone's read no more blocks while a first roster is imported", () =>
    runTransaction(server.context.db, async db => {
      const scope = { companyId: company.id, employeeId: employee.id };
      const readWeek = () =>
        getAttendanceRow(db, scope, { from: '2027-02-08', to: '2027-02-14' });
      await db.query('ANALYZE shifts');
      await db.query('SET LOCAL plan_cache_mode = force_generic_plan');
      await readWeek();
      await executeStatement(
        db,
        sql`
          INSERT INTO shifts (company_id, employee_id, date, kind)
          SELECT ${company.id}, ${employee.id}, date '2028-01-01' + day, 'work'
          FROM generate_series(1, 5000) AS day`,
      );

      const totalBefore = await countIndexBlocksRead(db, 'shifts');
      await readWeek();
      const blockCount =
        (await countIndexBlocksRead(db, 'shifts')) - totalBefore;
      assert.ok(blockCount < 20, `The statement read ${blockCount} blocks.`);
    }));

  it('is read no further than the first page', () =>
    runTransaction(server.context.db, async db => {
      await executeStatement(
        db,
        sql`
          INSERT INTO notifications (id, employee_id, entity, record_id, event, created_at)
          SELECT gen_random_uuid(), ${employee.id}, 'task', gen_random_uuid(), 'assigned', now()
          FROM generate_series(1, 5000)`,
      );

      const rowCount = await countRowsRead(db, 'notifications', () =>
        listNotifications(db, employee.id, { limit: 50 }),
      );
      assert.equal(rowCount, 51);
    }));
});
