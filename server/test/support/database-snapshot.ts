import type { Pool } from 'pg';

/** A refused request counts as an attempt in these. */
const ATTEMPT_TABLES = ['rate_limits', 'sign_in_codes'];

/** The server moves rows from one to the other in the background. */
const CHANGE_TABLES = ['pending_changes', 'changes'];

const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

export interface StoredRow {
  json: string;
  /** The UUID in the row's `id`, or in the `path` of a file. */
  ownId: string | undefined;
  /** Every other UUID in the row. */
  referencedIds: string[];
}

export function listUuids(text: string): string[] {
  return text.match(UUID_PATTERN) ?? [];
}

function parseRow(json: string): StoredRow {
  const { id, path } = JSON.parse(json);
  const [ownId] = listUuids(String(id ?? path));
  const referencedIds = listUuids(json).filter(uuid => uuid !== ownId);
  return { json, ownId, referencedIds };
}

export async function listTableNames(db: Pool): Promise<string[]> {
  const { rows } = await db.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1",
  );
  return rows.map(row => row.tablename);
}

/** Reads every table, so that a new one is covered without being named. */
export async function createDatabaseReader(db: Pool) {
  const tableNames = (await listTableNames(db)).filter(
    name => !ATTEMPT_TABLES.includes(name),
  );

  function selectFromAllTables(recordValue: string, changeValue: string) {
    return tableNames
      .map(name => {
        const value = CHANGE_TABLES.includes(name) ? changeValue : recordValue;
        return `SELECT ${value} AS value FROM ${name} AS stored`;
      })
      .join(' UNION ALL ');
  }

  const parsedRows = new Map<string, StoredRow>();

  return {
    async readRows(): Promise<StoredRow[]> {
      const { rows } = await db.query({
        name: 'read_rows',
        text: selectFromAllTables(
          'to_json(stored)::text',
          'json_build_array(company_id, employee_id, entity, record_id)::text',
        ),
      });
      return rows.map(({ value: json }) => {
        const row = parsedRows.get(json) ?? parseRow(json);
        parsedRows.set(row.json, row);
        return row;
      });
    },

    /** Changes with any committed write: `xmin` is the transaction that wrote a row. */
    async readChecksum(): Promise<string> {
      const versions = selectFromAllTables('xmin::text::bigint', '0');
      const { rows } = await db.query({
        name: 'read_checksum',
        text: `SELECT count(*) || ':' || sum(value) AS checksum FROM (${versions}) AS versions`,
      });
      return rows[0].checksum;
    },
  };
}

/** The rows of `rows` that `otherRows` lacks or holds with other values. */
export function subtractRows(rows: StoredRow[], otherRows: StoredRow[]) {
  const otherTexts = new Set(otherRows.map(row => row.json));
  return rows.filter(row => !otherTexts.has(row.json));
}

export function listRowsReferencing(rows: StoredRow[], ids: Set<string>) {
  return rows.filter(row => row.referencedIds.some(id => ids.has(id)));
}

/** `rootId`, and the ids of the rows that refer to it directly or through others. */
export function collectOwnedIds(rows: StoredRow[], rootId: string) {
  const ids = new Set([rootId]);
  let previousSize = 0;
  while (ids.size > previousSize) {
    previousSize = ids.size;
    for (const { ownId } of listRowsReferencing(rows, ids)) {
      ids.add(ownId ?? rootId);
    }
  }
  return ids;
}
