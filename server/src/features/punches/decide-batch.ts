import type { BatchResult } from '@muster/domain/api/batch';
import { getIntervalBounds } from '@muster/domain/attendance/input-bounds';
import type { PunchHistory } from '@muster/domain/punches/history';
import { listPairedEvents, pairPunches } from '@muster/domain/punches/pairing';
import type { AdminPunch } from '@muster/domain/punches/schemas';
import { checkEmployment } from '@muster/domain/regularizations/violations';
import { DAY_MS } from '@muster/domain/time/calendar';
import { toPunchHistory } from '../attendance/history-queries';
import type { BatchFacts } from './batch-queries';
import { checkRecords, type CheckedEntry } from './check-records';
import type { ParsedBatch } from './parse-batch';

export interface BatchDecision {
  results: BatchResult[];
  /** Includes unpaired punches, which are rejected but kept. */
  newPunches: AdminPunch[];
  refusalsById: Map<string, AdminPunch>;
  /** Stored unpaired punches that were sent again and now count. */
  reinstatedIds: string[];
}

/** Builds no plan for the time of a record that is too old to be accepted. */
function buildHistory(
  { bounds, nowMs }: ParsedBatch,
  facts: BatchFacts,
): PunchHistory {
  const oldestMs = nowMs - facts.rules.max_offline_days * DAY_MS;
  const limits = getIntervalBounds({ startMs: oldestMs, endMs: bounds.endMs });
  return toPunchHistory(facts, bounds.from < limits.from ? limits : bounds);
}

/** Pairs the new punches, and refuses those whose work date is outside the employment. */
function pairEntries(
  entries: CheckedEntry[],
  history: PunchHistory,
): { checkedEntries: CheckedEntry[]; countedIds: Set<string> } {
  const newPunches = entries.flatMap(entry =>
    entry.kind === 'new' ? [entry.row] : [],
  );
  const pairing = pairPunches({
    ...history,
    punches: [...history.punches, ...newPunches],
  });
  const pairedEvents = listPairedEvents(pairing);
  const unemployedIds = new Set(
    [...pairedEvents, ...pairing.unpaired]
      .filter(event => checkEmployment(event.date, history))
      .map(event => event.id),
  );
  if (!newPunches.some(punch => unemployedIds.has(punch.id))) {
    const countedIds = new Set(pairedEvents.map(event => event.id));
    return { checkedEntries: entries, countedIds };
  }
  // Without the refused punches, the others can pair differently.
  return pairEntries(
    entries.map(entry =>
      entry.kind === 'new' && unemployedIds.has(entry.row.id)
        ? { ...entry, kind: 'refused', code: 'outside_employment' }
        : entry,
    ),
    history,
  );
}

/** Decides the answer to each record, and the rows to write. */
export function decideBatch(
  batch: ParsedBatch,
  facts: BatchFacts,
): BatchDecision {
  const history = buildHistory(batch, facts);
  const { checkedEntries, countedIds } = pairEntries(
    checkRecords(batch, facts, history),
    history,
  );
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
