import type { BatchResult } from '@muster/domain/api/batch';
import { listStretchEvents, pairPunches } from '@muster/domain/punches/pairing';
import type { AdminPunch } from '@muster/domain/punches/schemas';
import type { BatchFacts } from './batch-queries';
import { checkRecords, type CheckedEntry } from './check-records';
import type { ParsedBatch } from './parse-batch';

export interface BatchDecision {
  results: BatchResult[];
  /** Includes extras, which are rejected but kept. */
  newPunches: AdminPunch[];
  refusalsById: Map<string, AdminPunch>;
  /** Stored extras that were sent again and now count. */
  reinstatedIds: string[];
}

function findCountedIds(
  checkedEntries: CheckedEntry[],
  facts: BatchFacts,
): Set<string> {
  const newPunches = checkedEntries.flatMap(entry =>
    entry.kind === 'new' ? [entry.row] : [],
  );
  const { stretches } = pairPunches({
    timezone: facts.timeZone,
    punches: [...facts.punches, ...newPunches],
    pending_regularizations: facts.pending_regularizations,
  });
  return new Set(stretches.flatMap(listStretchEvents).map(event => event.id));
}

/** Decides the answer to each record, and the rows to write. */
export function decideBatch(
  batch: ParsedBatch,
  facts: BatchFacts,
): BatchDecision {
  const checkedEntries = checkRecords(batch, facts);
  const countedIds = findCountedIds(checkedEntries, facts);
  const acceptedIds = new Set(
    facts.lookups
      .filter(lookup => lookup.stored?.rejection_code === null)
      .map(lookup => lookup.id),
  );
  const newPunches: AdminPunch[] = [];
  const refusalsById = new Map<string, AdminPunch>();
  const reinstatedIds: string[] = [];

  function decideEntry(entry: CheckedEntry): Omit<BatchResult, 'id'> {
    if (entry.kind === 'refused') {
      const { row, code } = entry;
      if (row) {
        refusalsById.set(row.id, { ...row, rejection_code: code });
      }
      return { status: 'rejected', code };
    }

    const { kind, row } = entry;
    if (acceptedIds.has(row.id)) {
      return { status: 'duplicate' };
    }
    if (!countedIds.has(row.id)) {
      if (kind === 'new') {
        newPunches.push({ ...row, rejection_code: 'punch_order' });
      }
      return { status: 'rejected', code: 'punch_order' };
    }
    if (kind === 'new') {
      newPunches.push(row);
    } else {
      reinstatedIds.push(row.id);
    }
    acceptedIds.add(row.id);
    return { status: 'accepted' };
  }

  const results = checkedEntries.map(entry => ({
    id: entry.sentId,
    ...decideEntry(entry),
  }));
  return { results, newPunches, refusalsById, reinstatedIds };
}
