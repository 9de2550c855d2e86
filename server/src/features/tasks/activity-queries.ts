import type { PageQuery } from '@muster/domain/api/pagination';
import type { TaskComment, TimeLog } from '@muster/domain/tasks/schemas';
import sql, { type Sql } from 'sql-template-tag';
import type { Actor } from '../../core/auth/actors';
import { filterByActor } from '../../core/db/actor-filter';
import { queryPage } from '../../core/db/pagination';
import { queryOptionalRow, queryRow, type Database } from '../../core/db/query';

const TIME_LOG_COLUMNS = sql`id, task_id, minutes, note, logged_at`;

const COMMENT_COLUMNS = sql`id, task_id, author_role, author_id, body, created_at`;

function filterByTask(actor: Actor, taskId: string): Sql {
  return sql`task_id = (SELECT id FROM tasks WHERE id = ${taskId} AND ${filterByActor(actor)})`;
}

export function listTimeLogs(db: Database, taskId: string, query: PageQuery) {
  return queryPage<TimeLog>(db, query, {
    select: TIME_LOG_COLUMNS,
    from: sql`task_time_logs`,
    where: [sql`task_id = ${taskId}`],
    orderBy: ['position'],
    direction: 'DESC',
  });
}

export function findTimeLog(
  db: Database,
  actor: Actor,
  taskId: string,
  id: string,
) {
  return queryOptionalRow<TimeLog>(
    db,
    sql`
      SELECT ${TIME_LOG_COLUMNS}
      FROM task_time_logs
      WHERE id = ${id} AND ${filterByTask(actor, taskId)}`,
  );
}

export function insertTimeLog(db: Database, log: TimeLog) {
  return queryRow<TimeLog>(
    db,
    sql`
      INSERT INTO task_time_logs (${TIME_LOG_COLUMNS})
      VALUES (${log.id}, ${log.task_id}, ${log.minutes}, ${log.note}, ${log.logged_at})
      RETURNING ${TIME_LOG_COLUMNS}`,
  );
}

export function listComments(db: Database, taskId: string, query: PageQuery) {
  return queryPage<TaskComment>(db, query, {
    select: COMMENT_COLUMNS,
    from: sql`task_comments`,
    where: [sql`task_id = ${taskId}`],
    orderBy: ['position'],
    direction: 'DESC',
  });
}

export function findComment(
  db: Database,
  actor: Actor,
  taskId: string,
  id: string,
) {
  return queryOptionalRow<TaskComment>(
    db,
    sql`
      SELECT ${COMMENT_COLUMNS}
      FROM task_comments
      WHERE id = ${id} AND ${filterByTask(actor, taskId)}`,
  );
}

export function insertComment(db: Database, comment: TaskComment) {
  return queryRow<TaskComment>(
    db,
    sql`
      INSERT INTO task_comments (${COMMENT_COLUMNS})
      VALUES (
        ${comment.id}, ${comment.task_id}, ${comment.author_role},
        ${comment.author_id}, ${comment.body}, ${comment.created_at}
      )
      RETURNING ${COMMENT_COLUMNS}`,
  );
}
