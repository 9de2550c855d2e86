import { createTextSchema } from '@muster/domain/api/fields';
import { z } from 'zod';
import type { AdminActor } from '../../core/auth/actors';
import { parseInput } from '../../core/parse-input';
import { REVOCATION_ENTITY } from '../../core/writes/log-queries';
import type { Context } from '../../core/context';
import { requireRecord } from '../../core/errors';
import { runWrite, type Write } from '../../core/writes/run-write';
import {
  generateAdminKey,
  hashAdminKey,
} from '../../core/auth/admin-key-format';
import { insertAdminKey, markAdminKeyRevoked, type AdminKey } from './queries';

const newKeySchema = z.object({ name: createTextSchema(100) });

/** `admin_key` is the secret. Only its hash is stored, so it is shown once. */
export async function issueAdminKey(
  write: Write,
  name: string,
): Promise<AdminKey & { admin_key: string }> {
  const secret = generateAdminKey();
  const key = await insertAdminKey(write.db, {
    companyId: write.actor.companyId,
    name,
    keyHash: hashAdminKey(secret),
    createdAt: write.now,
  });
  write.recordAudit('admin_key', { id: key.id, employee_id: null }, 'create', {
    name,
  });
  return { ...key, admin_key: secret };
}

export function createAdminKey(
  context: Context,
  actor: AdminActor,
  name: string,
) {
  const fields = parseInput(newKeySchema, { name });
  return runWrite(context, actor, write => issueAdminKey(write, fields.name));
}

export function revokeAdminKey(
  context: Context,
  actor: AdminActor,
  id: string,
): Promise<AdminKey> {
  return runWrite(context, actor, async write => {
    const key = requireRecord(
      await markAdminKeyRevoked(write.db, actor.companyId, id, write.now),
      'admin key',
    );
    write.recordAudit('admin_key', { id, employee_id: null }, 'revoke');
    write.publishChange(REVOCATION_ENTITY, { id, employee_id: null });
    return key;
  });
}
