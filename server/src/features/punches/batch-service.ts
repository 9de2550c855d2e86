import type { BatchResult } from '@muster/domain/api/batch';
import type { PunchBatch } from '@muster/domain/punches/schemas';
import pg from 'pg';
import type { AccessClaims } from '../../core/auth/tokens';
import type { Context } from '../../core/context';
import { createUnauthorizedError, createBusyError } from '../../core/errors';
import { insertUploadedPunches, loadBatchFacts } from './batch-loaders';
import type { BatchFacts } from './batch-queries';
import { decideBatch, type BatchDecision } from './decide-batch';
import { attachLateSelfies } from './late-selfies';
import { parseBatch, type ParsedBatch } from './parse-batch';
import {
  clearRejectionCodes,
  insertPunches,
  upsertRefusedPunches,
} from './queries';

const MAX_ATTEMPTS = 5;

/** The constraints that a commit between the read and the write can violate. */
const RACE_CONSTRAINTS = [
  'punches_pkey',
  'punches_selfie_path_key',
  'punches_selfie_path_fkey',
  'refused_punches_selfie_path_fkey',
];

function isRaceError(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError &&
    RACE_CONSTRAINTS.includes(error.constraint ?? '')
  );
}

function loadFacts(
  db: pg.Pool,
  sessionId: string,
  { entries, bounds }: ParsedBatch,
): Promise<BatchFacts | null> {
  const records = entries.flatMap(entry => entry.record ?? []);
  return loadBatchFacts(db, { sessionId, records, bounds });
}

export async function readPunchBatch(
  { db, clock }: Context,
  claims: AccessClaims,
  body: PunchBatch,
) {
  const batch = parseBatch(body, claims.employeeId, clock.now());
  return { batch, facts: await loadFacts(db, claims.sessionId, batch) };
}

/** Needs no transaction: after a partial write, the phone's retry does the rest. */
async function saveDecision(
  db: pg.Pool,
  companyId: string,
  { newPunches, refusalsById, reinstatedIds }: BatchDecision,
  { isRetry }: { isRetry: boolean },
): Promise<void> {
  if (refusalsById.size > 0) {
    await upsertRefusedPunches(db, companyId, [...refusalsById.values()]);
  }
  if (newPunches.length > 0) {
    const rows = newPunches.map(punch => ({ ...punch, company_id: companyId }));
    // A retry has its own statement, so that another request cannot fail it again.
    await (isRetry ? insertPunches(db, rows) : insertUploadedPunches(db, rows));
  }
  if (reinstatedIds.length > 0) {
    await clearRejectionCodes(db, reinstatedIds);
  }
}

/**
 * Takes one read and one write, and no lock. When a concurrent request claims an
 * id or a selfie in between, the write fails and the batch is decided again.
 */
export async function uploadPunches(
  { db }: Context,
  firstFacts: BatchFacts,
  batch: ParsedBatch,
): Promise<{ results: BatchResult[] }> {
  for (let attempt = 1; attempt <= MAX_ATTEMPTS; attempt++) {
    const facts =
      attempt === 1
        ? firstFacts
        : await loadFacts(db, firstFacts.sessionId, batch);
    if (!facts) {
      throw createUnauthorizedError();
    }
    const decision = decideBatch(batch, facts);
    try {
      await saveDecision(db, facts.companyId, decision, {
        isRetry: attempt > 1,
      });
      return {
        results: await attachLateSelfies(
          db,
          facts.employeeId,
          batch,
          decision.results,
        ),
      };
    } catch (error) {
      if (!isRaceError(error)) {
        throw error;
      }
    }
  }
  throw createBusyError(
    `The batch conflicted with concurrent uploads ${MAX_ATTEMPTS} times. Retry shortly.`,
  );
}
