import sql from 'sql-template-tag';
import {
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
} from '../../core/db/query';

export interface AdminKey {
  id: string;
  name: string;
  created_at: string;
  revoked_at: string | null;
}

const ADMIN_KEY_COLUMNS = sql`id, name, created_at, revoked_at`;

export function listAdminKeys(db: Database, companyId: string) {
  return queryRows<AdminKey>(
    db,
    sql`
      SELECT ${ADMIN_KEY_COLUMNS}
      FROM admin_keys
      WHERE company_id = ${companyId}
      ORDER BY created_at`,
  );
}

export function insertAdminKey(
  db: Database,
  key: { companyId: string; name: string; keyHash: string; createdAt: Date },
) {
  return queryRow<AdminKey>(
    db,
    sql`
      INSERT INTO admin_keys (company_id, name, key_hash, created_at)
      VALUES (${key.companyId}, ${key.name}, ${key.keyHash}, ${key.createdAt})
      RETURNING ${ADMIN_KEY_COLUMNS}`,
  );
}

export function markAdminKeyRevoked(
  db: Database,
  companyId: string,
  id: string,
  now: Date,
) {
  return queryOptionalRow<AdminKey>(
    db,
    sql`
      UPDATE admin_keys
      SET revoked_at = coalesce(revoked_at, ${now})
      WHERE company_id = ${companyId} AND id = ${id}
      RETURNING ${ADMIN_KEY_COLUMNS}`,
  );
}
