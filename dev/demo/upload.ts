import type { PunchBatch } from '@muster/domain/punches/schemas';
import type { LocationPointBatch } from '@muster/domain/tracking/schemas';
import type { EmployeeActor } from '../../server/src/core/auth/actors';
import type { Context } from '../../server/src/core/context';
import { requireRecord } from '../../server/src/core/errors';
import {
  readPunchBatch,
  uploadPunches,
} from '../../server/src/features/punches/batch-service';
import {
  readPointBatch,
  uploadPoints,
} from '../../server/src/features/tracking/batch-service';

export async function sendPunches(
  context: Context,
  employee: EmployeeActor,
  body: PunchBatch,
) {
  const { facts, batch } = await readPunchBatch(context, employee, body);
  return uploadPunches(
    context,
    requireRecord(facts ?? undefined, 'session'),
    batch,
  );
}

export async function sendPoints(
  context: Context,
  employee: EmployeeActor,
  body: LocationPointBatch,
) {
  const { facts, batch } = await readPointBatch(context, employee, body);
  return uploadPoints(context, requireRecord(facts, 'session'), batch);
}
