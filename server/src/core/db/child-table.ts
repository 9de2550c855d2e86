import { pageQuerySchema, type PageQuery } from '@muster/domain/api/pagination';
import sql, { join, raw } from 'sql-template-tag';
import type { Actor } from '../auth/actors';
import { requireRecord } from '../errors';
import { filterByActor } from './actor-filter';
import { queryPage } from './pagination';
import { queryOptionalRow, queryRow, type Database } from './query';

const FIRST_PAGE = pageQuerySchema.parse({});

/** The queries of an append-only `tableName` whose rows belong to a task or a ticket. */
export function defineChildTable<Row extends object>(
  tableName: string,
  parentName: 'task' | 'ticket',
  columnNames: (keyof Row & string)[],
) {
  const table = raw(tableName);
  const columns = raw(columnNames.join(', '));
  const parentColumn = raw(`${parentName}_id`);
  const selectParent = (actor: Actor, id: string) =>
    sql`SELECT id FROM ${raw(`${parentName}s`)} WHERE id = ${id} AND ${filterByActor(actor)}`;

  /** Newest first. The caller has checked its access to `parentId`. */
  function listRows(db: Database, parentId: string, query = FIRST_PAGE) {
    return queryPage<Row>(db, query, {
      select: columns,
      from: table,
      where: [sql`${parentColumn} = ${parentId}`],
      orderBy: ['position'],
      direction: 'DESC',
    });
  }

  /** Throws a 404 unless `actor` can see the parent `id`. */
  async function getPage(
    db: Database,
    actor: Actor,
    id: string,
    query: PageQuery,
  ) {
    requireRecord(
      await queryOptionalRow(db, selectParent(actor, id)),
      parentName,
    );
    return listRows(db, id, query);
  }

  function findRow(db: Database, actor: Actor, parentId: string, id: string) {
    return queryOptionalRow<Row>(
      db,
      sql`
        SELECT ${columns} FROM ${table}
        WHERE id = ${id} AND ${parentColumn} = (${selectParent(actor, parentId)})`,
    );
  }

  function insertRow(db: Database, row: Row) {
    const values = join(columnNames.map(name => row[name]));
    return queryRow<Row>(
      db,
      sql`INSERT INTO ${table} (${columns}) VALUES (${values}) RETURNING ${columns}`,
    );
  }

  return { listRows, getPage, findRow, insertRow };
}
