import type { StatusListQuery } from '@muster/domain/api/pagination';
import type { NewTask, Task, TaskState } from '@muster/domain/tasks/schemas';
import sql, { type Sql } from 'sql-template-tag';
import type { Actor } from '../../core/auth/actors';
import { filterByActor, filterByListQuery } from '../../core/db/actor-filter';
import { filterByDates } from '../../core/db/filters';
import { queryPage } from '../../core/db/pagination';
import { queryOptionalRow, queryRow, type Database } from '../../core/db/query';
import { selectUnreadCount } from '../../core/db/unread-count';
import { requireRecord } from '../../core/errors';
import type { Write } from '../../core/writes/run-write';

const TASK_COLUMNS = sql`
  id, employee_id, title, description, due_date, status, progress_pct,
  progress_before_done_pct, logged_minutes, unread, version, created_at`;

export function listTasks(db: Database, actor: Actor, query: StatusListQuery) {
  return queryPage<Task>(db, query, {
    select: TASK_COLUMNS,
    from: sql`tasks`,
    where: [filterByListQuery(actor, query), filterByDates('due_date', query)],
    ...(actor.kind === 'admin'
      ? { orderBy: ['position'], direction: 'DESC' }
      : { orderBy: ['is_done', 'due_rank', 'position'], direction: 'ASC' }),
  });
}

/** A scalar subquery. `employeeId` is a value or a column of the outer query. */
export function selectUnreadTaskCount(employeeId: string | Sql): Sql {
  return selectUnreadCount(
    sql`SELECT FROM tasks WHERE tasks.employee_id = ${employeeId} AND tasks.unread`,
  );
}

function selectTask(actor: Actor, id: string): Sql {
  return sql`SELECT ${TASK_COLUMNS} FROM tasks WHERE id = ${id} AND ${filterByActor(actor)}`;
}

export async function getTask(db: Database, actor: Actor, id: string) {
  return requireRecord(
    await queryOptionalRow<Task>(db, selectTask(actor, id)),
    'task',
  );
}

export async function getLockedTask({ db, actor }: Write, id: string) {
  const statement = sql`${selectTask(actor, id)} FOR NO KEY UPDATE`;
  return requireRecord(await queryOptionalRow<Task>(db, statement), 'task');
}

export function insertTask(
  db: Database,
  companyId: string,
  task: NewTask & TaskState,
  now: Date,
) {
  return queryRow<Task>(
    db,
    sql`
      INSERT INTO tasks (
        company_id, employee_id, title, description,
        due_date, status, progress_pct, created_at
      )
      VALUES (
        ${companyId}, ${task.employee_id}, ${task.title}, ${task.description ?? ''},
        ${task.due_date}, ${task.status}, ${task.progress_pct}, ${now}
      )
      RETURNING ${TASK_COLUMNS}`,
  );
}

/** `task` must derive from a row that `getLockedTask` read in this transaction. */
export function saveTask(db: Database, task: Task) {
  return queryRow<Task>(
    db,
    sql`
      UPDATE tasks
      SET title = ${task.title},
        description = ${task.description},
        due_date = ${task.due_date},
        status = ${task.status},
        progress_pct = ${task.progress_pct},
        progress_before_done_pct = ${task.progress_before_done_pct},
        logged_minutes = ${task.logged_minutes},
        unread = ${task.unread},
        version = ${task.version}
      WHERE id = ${task.id}
      RETURNING ${TASK_COLUMNS}`,
  );
}
